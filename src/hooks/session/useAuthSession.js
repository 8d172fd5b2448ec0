import { useEffect } from 'react';
import { clearRiderStorage } from '../../store/riderStorage.js';
import {
  setSessionProfileId,
  subscribeToSignOut,
  useSessionStore,
} from '../../store/sessionStore.js';
import { useServices } from '../common/useServices.js';

/** Returns the signed-in rider's id, or null, and clears a rider's device data when they sign out. */
export function useAuthSession() {
  const { api, crashReporter, localNotifications } = useServices();

  useEffect(
    () =>
      subscribeToSignOut((profileId) => {
        Promise.all([clearRiderStorage(profileId), localNotifications.clearAll()]).catch((error) =>
          crashReporter.recordError(error),
        );
      }),
    [crashReporter, localNotifications],
  );

  useEffect(() => api.session.subscribeToProfileId(setSessionProfileId), [api]);

  return useSessionStore((state) => state.profileId);
}
