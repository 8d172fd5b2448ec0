import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getPendingRide } from '../actions/createAction.js';
import { useMyProfile } from '../common/useMyProfile.js';
import { usePendingActions } from '../common/usePendingActions.js';

/** Returns the rides whose create is still queued, each with `stops` and `isPending`. */
export function usePendingRides() {
  const profile = useMyProfile();
  const createActions = usePendingActions(
    useShallow((actions) => actions.filter(({ type }) => type === 'create')),
  );
  return useMemo(
    () => createActions.map((action) => ({ ...getPendingRide(action, profile), isPending: true })),
    [createActions, profile],
  );
}
