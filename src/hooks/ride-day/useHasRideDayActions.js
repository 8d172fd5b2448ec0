import { useRideDayActions } from './useRideDayActions.js';

/** Returns whether `RideDayActions` renders any button. */
export function useHasRideDayActions(ride, participation) {
  const { canStart, canShowCode, canCheckIn, canRetryCheckIn } = useRideDayActions(
    ride,
    participation,
  );
  return canStart || canShowCode || canCheckIn || canRetryCheckIn;
}
