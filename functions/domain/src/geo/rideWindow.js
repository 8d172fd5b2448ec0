import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { DAY_MS, MADRID_TIME_ZONE } from '../common/time.js';
import { formatZonedTime } from './timeZone.js';

export const RIDE_WINDOW_IDS = ['thisWeek', 'thisWeekend', 'nextTwoWeeks', 'all'];

const ALL_WINDOW_DAY_COUNT = 90;
const ISO_FRIDAY = 5;
const ISO_SUNDAY = 7;

/** Returns the instant of the Madrid wall-clock `time` on the day `dayOffset` days from today. */
function getMadridInstant(now, dayOffset, time) {
  // Days are added to a UTC date, which has no clock changes.
  const todayUtc = Date.parse(formatZonedTime(now, MADRID_TIME_ZONE, 'yyyy-MM-dd'));
  const [day] = new Date(todayUtc + dayOffset * DAY_MS).toISOString().split('T');
  return fromZonedTime(`${day}T${time}`, MADRID_TIME_ZONE);
}

function getWeekendWindow(now) {
  const isoWeekday = Number(formatZonedTime(now, MADRID_TIME_ZONE, 'i'));
  return {
    start: getMadridInstant(now, ISO_FRIDAY - isoWeekday, '15:00'),
    end: getMadridInstant(now, ISO_SUNDAY - isoWeekday, '23:59'),
  };
}

/** Returns the inclusive `{ start, end }` Dates of a window. `now` is a Date or milliseconds. */
export function getRideWindow(windowId, now) {
  const start = new Date(now);
  switch (windowId) {
    case 'thisWeek':
      return { start, end: getMadridInstant(now, 7, '23:59') };
    case 'thisWeekend':
      return getWeekendWindow(now);
    case 'nextTwoWeeks':
      return { start, end: getMadridInstant(now, 14, '23:59') };
    case 'all':
      return { start, end: new Date(start.getTime() + ALL_WINDOW_DAY_COUNT * DAY_MS) };
    default:
      throw new RangeError(`windowId "${windowId}" is not one of ${RIDE_WINDOW_IDS.join(', ')}`);
  }
}
