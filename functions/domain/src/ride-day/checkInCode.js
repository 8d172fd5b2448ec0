const CHECK_IN_CODE_PATTERN = /^ride:([^:]{1,64}):.{1,128}$/;

export function formatCheckInCode(rideId, qrSecret) {
  return `ride:${rideId}:${qrSecret}`;
}

/**
 * Returns why scanned text cannot be the check-in code of `rideId`, or null when it can.
 * Only the server can verify the secret.
 */
export function findCodeRefusal(rideId, code) {
  const match = CHECK_IN_CODE_PATTERN.exec(code);
  if (!match) return { reason: 'not-a-check-in-code' };
  return match[1] === rideId ? null : { reason: 'another-ride-code' };
}

export function canShowCheckInCode(ride, profileId) {
  const isActive = ride.status === 'scheduled' || ride.status === 'started';
  return isActive && (ride.organiserId === profileId || ride.guideId === profileId);
}
