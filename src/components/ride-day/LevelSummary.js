import { getCurrentStreak, getLevelName, getLevelProgress } from '@rafaga/domain';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/common/useFormat.js';
import { useNow } from '../../hooks/common/useNow.js';
import { LevelPanel } from '../common/LevelPanel.js';
import { StatRow } from '../common/StatRow.js';
import { LevelProgressBar } from './LevelProgressBar.js';

/** Level, progress, points, km and streak on the brand gradient. `trailing` ends the title row. */
export function LevelSummary({ profile, trailing }) {
  const { t } = useTranslation('rideDay');
  const { formatNumber } = useFormat();
  const now = useNow();
  const { level, nextLevel, missingPoints, fraction } = getLevelProgress(profile.points);
  const stats = [
    { value: formatNumber(profile.points), label: t('levelCard.points') },
    { value: formatNumber(profile.totalKm), label: t('levelCard.km') },
    {
      value: formatNumber(getCurrentStreak(profile, now)),
      label: t('levelCard.streak'),
      icon: Flame,
    },
  ];

  const subtitle =
    nextLevel === null
      ? t('levelCard.topLevel')
      : t('levelCard.toNextLevel', { count: missingPoints, name: getLevelName(nextLevel) });

  return (
    <LevelPanel level={level} subtitle={subtitle} trailing={trailing}>
      <LevelProgressBar fraction={fraction} isOnBrand />
      <StatRow stats={stats} isOnBrand />
    </LevelPanel>
  );
}
