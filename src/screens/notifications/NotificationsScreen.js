import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState.js';
import { QueryBoundary } from '../../components/common/QueryBoundary.js';
import { RowGroup } from '../../components/common/RowGroup.js';
import { RowsSkeleton } from '../../components/common/RowsSkeleton.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { ScrollScreen } from '../../components/common/ScrollScreen.js';
import { NotificationRow } from '../../components/notifications/NotificationRow.js';
import { useNotificationList } from '../../hooks/notifications/useNotifications.js';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const { query, isNew } = useNotificationList();

  function renderList(notifications) {
    if (notifications.length === 0)
      return <EmptyState icon={Bell} title={t('empty.title')} message={t('empty.message')} />;
    return (
      <RowGroup>
        {notifications.map((notification) => (
          <NotificationRow
            key={notification.id}
            notification={notification}
            isNew={isNew(notification)}
            onPress={() => navigation.navigate('RideDetail', { rideId: notification.rideId })}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />}>
      <QueryBoundary query={query} skeleton={<RowsSkeleton />}>
        {renderList}
      </QueryBoundary>
    </ScrollScreen>
  );
}
