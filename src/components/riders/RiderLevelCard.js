import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/common/useFormat.js';
import { LevelPanel } from '../common/LevelPanel.js';
import { StatRow } from '../common/StatRow.js';

/** Another rider's level and ride counts. */
export function RiderLevelCard({ profile }) {
  const { t } = useTranslation('riders');
  const { formatNumber } = useFormat();
  const { level, points, checkedInRideCount, totalKm, organisedRideCount } = profile;
  const stats = [
    {
      value: formatNumber(checkedInRideCount),
      label: t('profile.rides', { count: checkedInRideCount }),
    },
    { value: formatNumber(totalKm), label: 'km' },
    {
      value: formatNumber(organisedRideCount),
      label: t('profile.organised', { count: organisedRideCount }),
    },
  ];

  return (
    <LevelPanel level={level} subtitle={t('profile.points', { points: formatNumber(points) })}>
      <StatRow isOnBrand stats={stats} />
    </LevelPanel>
  );
}
