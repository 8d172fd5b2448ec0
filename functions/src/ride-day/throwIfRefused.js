import { createRefusal } from '../common/refusal.js';

/** Throws the result of a domain `find…Refusal` function, unless it is null. */
export function throwIfRefused(refusal, rideId) {
  if (refusal === null) return;
  const { reason, ...details } = refusal;
  throw createRefusal(
    reason,
    `Request for ride ${rideId} was refused with ${JSON.stringify(refusal)}`,
    details,
  );
}
