import { getGeohashFields, getTimeZone } from '../geo/index.js';
import { findNearestLocality } from '../localities/index.js';

/** Returns the fields of a ride record that follow from a parsed `rideInputSchema` value. */
export function getRideFields(input) {
  const { start, stops } = input;
  const locality = findNearestLocality(start);
  return {
    title: input.title,
    notes: input.notes,
    pace: input.pace,
    startsAt: input.startsAt,
    timeZone: getTimeZone(start),
    startLat: start.lat,
    startLng: start.lng,
    startLabel: start.label,
    startLocality: locality.name,
    region: locality.region,
    ...getGeohashFields(start),
    routeCoordinates: [start, ...stops].map(({ lat, lng }) => ({ lat, lng })),
    km: input.km,
    minutes: input.minutes,
    riderLimit: input.riderLimit,
    tags: input.tags,
    guideId: input.guideId,
  };
}

/** Returns the record of a ride that `organiser` has just created. */
export function buildNewRide(input, { organiser, guideName, now }) {
  return {
    id: input.rideId,
    ...getRideFields(input),
    organiserId: organiser.id,
    organiserName: organiser.displayName,
    guideName,
    participantCount: 1,
    status: 'scheduled',
    startedAt: null,
    finishedAt: null,
    cancelledAt: null,
    cancelReason: null,
    createdAt: now,
    revision: 0,
  };
}

/** Returns the stop records of a ride's input, numbered from 1. */
export function buildStops({ rideId, stops }) {
  return stops.map(({ lat, lng, label }, index) => ({ rideId, order: index + 1, lat, lng, label }));
}
