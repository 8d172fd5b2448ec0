import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useIsOffline } from '../common/useIsOffline.js';
import { useLiveQuery } from '../common/useLiveQuery.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';

export function useUnreadNotificationCount() {
  const { api } = useServices();
  const profileId = useProfileId();
  const { data } = useLiveQuery({
    queryKey: ['notifications', 'unread'],
    subscribe: (onData, onError) =>
      api.notifications.subscribeToUnreadList(profileId, onData, onError),
  });
  return data?.length ?? 0;
}

/** Returns the live list and marks it as read. `isNew(notification)` holds until the caller unmounts. */
export function useNotificationList() {
  const { api } = useServices();
  const profileId = useProfileId();
  const isOffline = useIsOffline();
  const [markedIds, setMarkedIds] = useState([]);
  const query = useLiveQuery({
    queryKey: ['notifications', 'list'],
    subscribe: (onData, onError) => api.notifications.subscribeToList(profileId, onData, onError),
  });
  const { mutate: markAsRead } = useMutation({
    mutationFn: (notificationIds) => api.notifications.markAsRead(profileId, notificationIds),
    onMutate: (notificationIds) => setMarkedIds((ids) => [...ids, ...notificationIds]),
  });

  useEffect(() => {
    const unreadIds = (query.data ?? [])
      .filter(({ readAt }) => readAt === null)
      .map(({ id }) => id);
    if (unreadIds.length > 0 && !isOffline) markAsRead(unreadIds);
  }, [query.data, isOffline, markAsRead]);

  return { query, isNew: ({ id, readAt }) => readAt === null || markedIds.includes(id) };
}
