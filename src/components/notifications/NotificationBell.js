import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { useUnreadNotificationCount } from '../../hooks/notifications/useNotifications.js';
import { IconButton } from '../common/IconButton.js';
import { Text } from '../common/Text.js';

export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('bell', { count }) : t('title')}
      onPress={() => navigation.navigate('Notifications')}
    >
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" color="ink" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const createStyles = (colors) => ({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
});
