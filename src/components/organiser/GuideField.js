import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { useScreenRequest } from '../../hooks/common/useScreenRequest.js';
import { useRideField } from '../../hooks/organiser/useRideField.js';
import { PickerField } from '../common/PickerField.js';

export function GuideField() {
  const { t } = useTranslation('organiser');
  const openScreen = useScreenRequest();
  const guideId = useRideField('guideId');
  const guideName = useRideField('guideName');

  async function pickGuide() {
    const guide = await openScreen('GuidePicker', { guideId: guideId.value });
    if (guide === undefined) return;
    guideId.onChange(guide?.id ?? null);
    guideName.onChange(guide?.displayName ?? null);
  }

  return (
    <PickerField
      label={t('form.guide')}
      icon={Compass}
      trailingIcon={ChevronRight}
      value={guideName.value}
      placeholder={t('form.noGuide')}
      onPress={pickGuide}
    />
  );
}
