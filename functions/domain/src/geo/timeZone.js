import { MADRID_TIME_ZONE } from '../common/time.js';

const CANARY_TIME_ZONE = 'Atlantic/Canary';
const CANARY_NORTH_EAST_CORNER = { lat: 30, lng: -13 };

/** Returns the IANA time zone of a point in or next to Spain. */
export function getTimeZone({ lat, lng }) {
  const isInCanaries = lat < CANARY_NORTH_EAST_CORNER.lat && lng < CANARY_NORTH_EAST_CORNER.lng;
  return isInCanaries ? CANARY_TIME_ZONE : MADRID_TIME_ZONE;
}
