import { DISPLAY_NAME_LENGTH, RIDING_STYLES } from '@rafaga/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useScreenRequest } from '../../hooks/common/useScreenRequest.js';
import { Card } from '../common/Card.js';
import { Field } from '../common/Field.js';
import { PickerField } from '../common/PickerField.js';
import { SegmentedControl } from '../common/SegmentedControl.js';
import { SwitchRow } from '../common/SwitchRow.js';
import { TextField } from '../common/TextField.js';
import { GaragePointField } from './GaragePointField.js';

/** The fields of onboarding and Edit profile. `control` comes from `useProfileForm`. */
export function ProfileFields({ control }) {
  const { t } = useTranslation('profile');
  const openScreen = useScreenRequest();
  const displayName = useController({ control, name: 'displayName' });
  const home = useController({ control, name: 'home' });
  const ridingStyle = useController({ control, name: 'ridingStyle' }).field;
  const discoverable = useController({ control, name: 'discoverable' }).field;

  function getError({ field, fieldState: { error } }) {
    return error && t(`${field.name}.${error.message}`, DISPLAY_NAME_LENGTH);
  }

  async function pickHome() {
    const locality = await openScreen('LocalitySearch');
    if (locality) home.field.onChange({ id: locality.id, name: locality.name });
  }

  return (
    <>
      <TextField
        label={t('displayName.label')}
        placeholder={t('displayName.placeholder')}
        icon={User}
        value={displayName.field.value}
        onChangeText={displayName.field.onChange}
        error={getError(displayName)}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <PickerField
        label={t('home.label')}
        placeholder={t('home.placeholder')}
        icon={MapPin}
        trailingIcon={ChevronRight}
        value={home.field.value?.name}
        error={getError(home)}
        onPress={pickHome}
      />
      <Field label={t('ridingStyle.label')}>
        <SegmentedControl
          label={t('ridingStyle.label')}
          options={RIDING_STYLES.map((value) => ({ value, label: t(`ridingStyles.${value}`) }))}
          value={ridingStyle.value}
          onChange={ridingStyle.onChange}
        />
      </Field>
      <GaragePointField control={control} />
      <Card>
        <SwitchRow
          label={t('discoverable.label')}
          description={t(discoverable.value ? 'discoverable.on' : 'discoverable.off')}
          value={discoverable.value}
          onChange={discoverable.onChange}
        />
      </Card>
    </>
  );
}
