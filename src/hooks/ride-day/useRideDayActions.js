import { canOfferStart, canShowCheckInCode } from '@rafaga/domain';
import { useProfileId } from '../common/useProfileId.js';
import { useCheckInState } from './useCheckInState.js';

/** Returns which ride-day actions I have on `ride`. */
export function useRideDayActions(ride, participation) {
  const profileId = useProfileId();
  const { status, canRetry, retry } = useCheckInState(ride, participation);
  return {
    canStart: canOfferStart(ride, profileId),
    canShowCode: canShowCheckInCode(ride, profileId),
    canCheckIn: status === 'open',
    canRetryCheckIn: canRetry,
    retryCheckIn: retry,
  };
}
