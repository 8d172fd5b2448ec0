import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useRiderScope } from '../common/useRiderScope.js';

/** Returns the ids of the rides whose join was queued since the calling screen gained focus. */
export function useRecentlyJoinedRideIds() {
  const { store } = useRiderScope().actionQueue;
  const [rideIds, setRideIds] = useState([]);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = store.subscribe(({ actions }, previousState) => {
        const lastAction = actions.at(-1);
        const isAdded = actions.length > previousState.actions.length;
        if (isAdded && lastAction.type === 'join') setRideIds((ids) => [...ids, lastAction.rideId]);
      });
      return () => {
        unsubscribe();
        setRideIds([]);
      };
    }, [store]),
  );

  return rideIds;
}
