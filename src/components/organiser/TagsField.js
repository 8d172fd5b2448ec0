import { RIDE_BOUNDS, RIDE_TAGS } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { useRideField } from '../../hooks/organiser/useRideField.js';
import { Chip } from '../common/Chip.js';
import { Field } from '../common/Field.js';
import { TAG_ICONS } from '../rides/tagIcons.js';
import { ChipGroup } from './ChipGroup.js';

export function TagsField() {
  const { t } = useTranslation('organiser');
  const { value: tags, error, onChange } = useRideField('tags');
  const isFull = tags.length >= RIDE_BOUNDS.tags.max;

  function toggleTag(tag) {
    onChange(tags.includes(tag) ? tags.filter((otherTag) => otherTag !== tag) : [...tags, tag]);
  }

  return (
    <Field label={t('form.tags')} error={error} hint={t('form.tagsHint', RIDE_BOUNDS.tags)}>
      <ChipGroup label={t('form.tags')}>
        {RIDE_TAGS.map((tag) => (
          <Chip
            key={tag}
            label={t(`tags.${tag}`)}
            icon={TAG_ICONS[tag]}
            isSelected={tags.includes(tag)}
            disabled={isFull && !tags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
