import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { format } from 'date-fns/format';
import { MADRID_TIME_ZONE } from '../common/time.js';

const CANARY_TIME_ZONE = 'Atlantic/Canary';
const CANARY_NORTH_EAST_CORNER = { lat: 30, lng: -13 };

/** Returns the IANA time zone of a point in or next to Spain. */
export function getTimeZone({ lat, lng }) {
  const isInCanaries = lat < CANARY_NORTH_EAST_CORNER.lat && lng < CANARY_NORTH_EAST_CORNER.lng;
  return isInCanaries ? CANARY_TIME_ZONE : MADRID_TIME_ZONE;
}

/**
 * Formats the wall-clock time of `time` in `timeZone`; `pattern` cannot hold a time-zone token.
 * It replaces `formatInTimeZone`, whose import adds every date-fns function to the app.
 */
export function formatZonedTime(time, timeZone, pattern, options) {
  return format(toZonedTime(time, timeZone), pattern, options);
}
