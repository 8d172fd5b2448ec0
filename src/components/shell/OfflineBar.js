import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rafaga/domain';
import { useQueryClient } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SIZES, SPACING } from '../../constants/layout.js';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { useNow } from '../../hooks/common/useNow.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';

function getLastUpdateTime(queryClient) {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => !query.meta?.isTransient });
  return Math.max(0, ...queries.map((query) => query.state.dataUpdatedAt));
}

function getLabel(t, lastUpdateTime, now) {
  const ageMs = now - lastUpdateTime;
  if (lastUpdateTime === 0 || ageMs < MINUTE_MS) return t('offline.bar');
  if (ageMs < HOUR_MS) return t('offline.barMinutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('offline.barHours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('offline.barDays', { count: Math.floor(ageMs / DAY_MS) });
}

export function OfflineBar() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const label = getLabel(t, getLastUpdateTime(useQueryClient()), useNow());
  useAnnouncement(t('offline.bar'));
  return (
    <View accessible role="alert" style={styles.bar}>
      <Icon icon={WifiOff} color="onInverseSurface" size={15} />
      <Text variant="label" color="onInverseSurface" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const createStyles = (colors) => ({
  bar: {
    minHeight: SIZES.offlineBar,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.inverseSurface,
  },
  label: { flexShrink: 1 },
});
