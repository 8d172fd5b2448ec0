import { navigateTo } from '../../store/navigationRef.js';

/** These refusals do not concern the position or code, so a retry sends the same one again. */
const RESENDABLE_REASONS = ['ride-not-started', 'server-error'];

/** Key of `{ reason, details, proof }`, kept in the stored cache so that it outlasts its toast. */
export const getCheckInRefusalKey = (rideId) => ['checkInRefusal', rideId];

/** Clears the stored refusal and opens Check-in, which resends the proof or captures a new one. */
export function retryCheckIn({ queryClient, enqueueAction }, rideId) {
  const refusal = queryClient.getQueryData(getCheckInRefusalKey(rideId));
  if (RESENDABLE_REASONS.includes(refusal?.reason)) {
    enqueueAction({ type: 'checkIn', rideId, proof: refusal.proof });
  }
  queryClient.setQueryData(getCheckInRefusalKey(rideId), null);
  navigateTo('CheckIn', { rideId });
}
