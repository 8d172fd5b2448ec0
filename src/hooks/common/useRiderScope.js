import { createContext, useContext } from 'react';

export const RiderScopeContext = createContext(null);

/** Returns `{ profileId, actionQueue }` of the current session. `profileId` is null when signed out. */
export function useRiderScope() {
  return useContext(RiderScopeContext);
}
