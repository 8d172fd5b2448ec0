import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { MyProfileContext, useMyProfileQuery } from '../../hooks/common/useMyProfile.js';
import { RiderScopeContext } from '../../hooks/common/useRiderScope.js';
import { useServices } from '../../hooks/common/useServices.js';
import { createRiderScope } from '../../hooks/session/createRiderScope.js';

function MyProfileProvider({ children }) {
  const { data: profile } = useMyProfileQuery();
  return <MyProfileContext value={profile ?? null}>{children}</MyProfileContext>;
}

/**
 * Provides one rider's query cache and action queue, and renders once both have been read from
 * storage. Its `key` must be `profileId`, so that no state passes from one rider to the next.
 */
export function RiderScopeProvider({ profileId, children }) {
  const services = useServices();
  const [scope] = useState(() => createRiderScope(services, profileId));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    scope.restore().then(() => setIsRestored(true));
  }, [scope]);

  useEffect(() => (isRestored ? scope.start() : undefined), [scope, isRestored]);

  if (!isRestored) return null;
  return (
    <RiderScopeContext value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        <MyProfileProvider>{children}</MyProfileProvider>
      </QueryClientProvider>
    </RiderScopeContext>
  );
}
