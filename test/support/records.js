import {
  DAY_MS,
  getApproximatePoint,
  getGeohashFields,
  getNamePrefixes,
  INITIAL_PROGRESS,
  MADRID_TIME_ZONE,
} from '@rafaga/domain';

export const SEVILLA = { lat: 37.3886, lng: -5.9953 };

const KM_PER_LATITUDE_DEGREE = 111.195;

export function getPointNorthOf({ lat, lng }, distanceKm) {
  return { lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng };
}

/** Returns a profile record. Its search fields follow `displayName` and `garagePoint`. */
export function buildProfile({
  displayName = 'Lucía Romero',
  garagePoint = SEVILLA,
  ...fields
} = {}) {
  const approximatePoint = getApproximatePoint(garagePoint);
  return {
    id: 'lucia',
    displayName,
    homeLocality: 'Sevilla',
    homeLocalityId: '41091',
    ridingStyle: 'moderate',
    discoverable: true,
    primaryMotorcycleId: null,
    language: 'en',
    createdAt: Date.parse('2026-01-01T12:00:00Z'),
    ...INITIAL_PROGRESS,
    garageLat: approximatePoint.lat,
    garageLng: approximatePoint.lng,
    ...getGeohashFields(approximatePoint),
    primaryMotorcycle: null,
    namePrefixes: getNamePrefixes(displayName),
    motorcycleTypes: {},
    availabilitySlots: {},
    ...fields,
  };
}

/** Returns a motorcycle as profiles and participations copy it. */
export function buildMotorcycle(fields = {}) {
  return {
    id: 'mt-07',
    type: 'naked',
    make: 'Yamaha',
    model: 'MT-07',
    cc: 689,
    color: 'blue',
    ...fields,
  };
}

/** Returns a scheduled ride record that starts at `start`, two days after `now`. */
export function buildRide({ now = Date.now(), start = SEVILLA, stops = [], ...fields } = {}) {
  return {
    id: 'sierra-norte',
    organiserId: 'marcos',
    organiserName: 'Marcos Vidal',
    guideId: null,
    guideName: null,
    title: 'Sierra Norte loop',
    notes: '',
    pace: null,
    startsAt: now + 2 * DAY_MS,
    timeZone: MADRID_TIME_ZONE,
    startLat: start.lat,
    startLng: start.lng,
    startLabel: start.label ?? 'Sevilla',
    startLocality: 'Sevilla',
    region: 'Andalucía',
    ...getGeohashFields(start),
    routeCoordinates: [start, ...stops].map(({ lat, lng }) => ({ lat, lng })),
    km: 120,
    minutes: 145,
    riderLimit: 10,
    participantCount: 1,
    tags: ['curves'],
    status: 'scheduled',
    startedAt: null,
    finishedAt: null,
    cancelledAt: null,
    cancelReason: null,
    createdAt: now - DAY_MS,
    revision: 0,
    ...fields,
  };
}

export function buildParticipation(ride, profile, fields = {}) {
  return {
    id: profile.id,
    rideId: ride.id,
    profileId: profile.id,
    joinedAt: ride.createdAt,
    checkedInAt: null,
    method: null,
    displayName: profile.displayName,
    level: profile.level,
    discoverable: profile.discoverable,
    motorcycle: profile.primaryMotorcycle,
    rideStartsAt: ride.startsAt,
    ...fields,
  };
}
