import {
  estimateRidingMinutes,
  estimateRouteKm,
  formatTypedDuration,
  fromWallClock,
  getDefaultStartTime,
  getRepeatStartTime,
  getTimeZone,
  MADRID_TIME_ZONE,
  parseTypedDuration,
  parseTypedKm,
  toWallClock,
} from '@rafaga/domain';

const DEFAULT_RIDER_LIMIT = 10;

export function formatKmText(km) {
  return km === null ? '' : `${km} km`;
}

export function getNewRideValues(now) {
  return {
    title: '',
    startsAt: getDefaultStartTime(now, MADRID_TIME_ZONE),
    start: null,
    stops: [],
    riderLimit: String(DEFAULT_RIDER_LIMIT),
    tags: [],
    km: '',
    minutes: '',
    pace: null,
    notes: '',
    guideId: null,
    guideName: null,
  };
}

/** Returns the form values of a ride record and its stop records. */
export function getRideValues(ride, stops) {
  return {
    title: ride.title,
    startsAt: ride.startsAt,
    start: { lat: ride.startLat, lng: ride.startLng, label: ride.startLabel },
    stops: stops.map(({ lat, lng, label }) => ({ lat, lng, label })),
    riderLimit: String(ride.riderLimit),
    tags: ride.tags,
    km: formatKmText(ride.km),
    minutes: formatTypedDuration(ride.minutes),
    pace: ride.pace,
    notes: ride.notes,
    guideId: ride.guideId,
    guideName: ride.guideName,
  };
}

export function getRepeatValues(ride, stops, now) {
  return { ...getRideValues(ride, stops), startsAt: getRepeatStartTime(ride, now) };
}

export function getRoutePoints({ start, stops }) {
  return start ? [start, ...stops] : [];
}

export function getStartTimeZone(start) {
  return start ? getTimeZone(start) : MADRID_TIME_ZONE;
}

/** Returns whether the organiser has left `values.km` to the estimate. */
export function isKmEstimated(values) {
  const { value: km = null } = parseTypedKm(values.km);
  return km === estimateRouteKm(getRoutePoints(values));
}

function estimateMinutes(kmText) {
  const { value: km } = parseTypedKm(kmText);
  return km ? estimateRidingMinutes(km) : null;
}

/** Returns the changes for a new distance: the riding time follows it until it is edited. */
export function getKmChanges(values, km) {
  const { value: minutes = null } = parseTypedDuration(values.minutes);
  if (minutes !== null && minutes !== estimateMinutes(values.km)) return { km };

  const newMinutes = estimateMinutes(km);
  return { km, minutes: newMinutes === null ? '' : formatTypedDuration(newMinutes) };
}

/**
 * Returns the changes for a new route, whose first point is the start. The distance follows the
 * route until it is edited, and the start time keeps its wall-clock value in a new time zone.
 */
export function getRouteChanges(values, points) {
  const [start, ...stops] = points;
  const wallClock = toWallClock(values.startsAt, getStartTimeZone(values.start));
  const changes = { start, stops, startsAt: fromWallClock(wallClock, getTimeZone(start)) };
  if (values.km !== '' && !isKmEstimated(values)) return changes;

  return { ...changes, ...getKmChanges(values, formatKmText(estimateRouteKm(points))) };
}
