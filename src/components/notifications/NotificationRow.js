import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radio from 'lucide-react-native/icons/radio';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useFormat } from '../../hooks/common/useFormat.js';
import { getNotificationText } from '../../hooks/notifications/getNotificationText.js';
import { ListRow } from '../common/ListRow.js';
import { Tag } from '../common/Tag.js';
import { Text } from '../common/Text.js';

const KIND_ICONS = {
  'ride-started': { icon: Radio, tone: 'success' },
  'ride-cancelled': { icon: CalendarX, tone: 'error' },
  'ride-expired': { icon: CalendarX, tone: 'neutral' },
  'ride-time-changed': { icon: Clock, tone: 'warning' },
  'ride-start-point-changed': { icon: MapPin, tone: 'warning' },
  'participant-removed': { icon: UserMinus, tone: 'error' },
  'guide-assigned': { icon: Compass, tone: 'info' },
  'guide-resigned': { icon: Compass, tone: 'neutral' },
};

export function NotificationRow({ notification, isNew, onPress }) {
  const { t } = useTranslation('notifications');
  const { formatPattern } = useFormat();
  const { title, body } = getNotificationText(notification);
  const trailing = (
    <View style={styles.trailing}>
      <Text variant="caption" color="textSecondary">
        {formatPattern(notification.createdAt, 'd MMM')}
      </Text>
      {isNew && <Tag label={t('new')} tone="warning" />}
    </View>
  );
  return (
    <ListRow
      {...KIND_ICONS[notification.kind]}
      label={[title, body, isNew && t('new')].filter(Boolean).join(', ')}
      title={title}
      subtitle={body}
      trailing={trailing}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  trailing: { alignSelf: 'flex-start', alignItems: 'flex-end', gap: SPACING.xs },
});
