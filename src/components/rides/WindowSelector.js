import { RIDE_WINDOW_IDS } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { setRideFilters, useRideFilterStore } from '../../store/rideFilterStore.js';
import { SegmentedControl } from '../common/SegmentedControl.js';

export function WindowSelector() {
  const { t } = useTranslation('rides');
  return (
    <SegmentedControl
      label={t('windows.label')}
      options={RIDE_WINDOW_IDS.map((value) => ({ value, label: t(`windows.${value}`) }))}
      value={useRideFilterStore((filters) => filters.windowId)}
      onChange={(windowId) => setRideFilters({ windowId })}
    />
  );
}
