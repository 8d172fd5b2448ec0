import { RIDE_TAGS } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { toggleRideTag, useRideFilterStore } from '../../store/rideFilterStore.js';
import { Chip } from '../common/Chip.js';
import { ChipRow } from '../common/ChipRow.js';
import { TAG_ICONS } from './tagIcons.js';

export function TagFilter() {
  const { t } = useTranslation();
  const selectedTags = useRideFilterStore((filters) => filters.tags);
  return (
    <ChipRow>
      {RIDE_TAGS.map((tag) => (
        <Chip
          key={tag}
          icon={TAG_ICONS[tag]}
          label={t(`tags.${tag}`)}
          isSelected={selectedTags.includes(tag)}
          onPress={() => toggleRideTag(tag)}
        />
      ))}
    </ChipRow>
  );
}
