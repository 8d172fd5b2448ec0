import { HOUR_MS, MINUTE_MS } from '../common/time.js';
import { findPositionRefusal } from './position.js';

const START_OPENS_BEFORE_MS = 30 * MINUTE_MS;
export const START_CLOSES_AFTER_MS = 2 * HOUR_MS;
export const FINISH_AFTER_MS = 12 * HOUR_MS;

const REASON_BY_STATUS = {
  scheduled: 'ride-not-started',
  finished: 'ride-finished',
  cancelled: 'ride-cancelled',
};

/** Returns the period in which `ride` can be started. Both ends are inclusive. */
function getStartWindow(ride) {
  return {
    opensAt: ride.startsAt - START_OPENS_BEFORE_MS,
    closesAt: ride.startsAt + START_CLOSES_AFTER_MS,
  };
}

function findStartTimeRefusal(ride, now) {
  const { opensAt, closesAt } = getStartWindow(ride);
  if (now < opensAt) return { reason: 'start-too-early', opensAt };
  return now > closesAt ? { reason: 'start-too-late' } : null;
}

/** Returns why the organiser cannot start a ride that has never started, or null. */
export function findStartRefusal(ride, position, now) {
  if (ride.status !== 'scheduled') return { reason: REASON_BY_STATUS[ride.status] };
  return findPositionRefusal(ride, position) ?? findStartTimeRefusal(ride, now);
}

/** Returns why the status of `ride` admits no check-in, or null when it does. */
export function findCheckInStatusRefusal(ride) {
  return ride.status === 'started' ? null : { reason: REASON_BY_STATUS[ride.status] };
}

/** Start ride is offered at any time and distance, so that its refusal can name the cause. */
export function canOfferStart(ride, profileId) {
  return ride.status === 'scheduled' && ride.organiserId === profileId;
}

/** Offline the start cannot be observed, so Check in is offered from when starting opens. */
export function canOfferCheckIn(ride, participation, { isOffline, now }) {
  if (!participation || participation.checkedInAt !== null) return false;
  if (ride.status === 'started') return true;

  const isOrganiser = participation.profileId === ride.organiserId;
  const { opensAt, closesAt } = getStartWindow(ride);
  const mayBeUnderWay = now >= opensAt && now <= closesAt + FINISH_AFTER_MS;
  return ride.status === 'scheduled' && isOffline && !isOrganiser && mayBeUnderWay;
}

export function isRideExpired(ride, now) {
  return ride.status === 'scheduled' && now > getStartWindow(ride).closesAt;
}
