import { useRiderScope } from './useRiderScope.js';

/** Returns `enqueueAction({ type, rideId, ...fields })`, which is stable for the session. */
export function useEnqueueAction() {
  return useRiderScope().actionQueue.enqueue;
}
