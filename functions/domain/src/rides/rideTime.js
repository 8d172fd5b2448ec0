import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { DAY_MS } from '../common/index.js';
import { formatZonedTime } from '../geo/timeZone.js';

const DEFAULT_START = { isoWeekday: 7, clockTime: '09:00' };

/** Returns the wall-clock `{ date, clockTime }` of `time`, as `2027-01-17` and `09:00`. */
export function toWallClock(time, timeZone) {
  const [date, clockTime] = formatZonedTime(time, timeZone, 'yyyy-MM-dd HH:mm').split(' ');
  return { date, clockTime };
}

export function fromWallClock({ date, clockTime }, timeZone) {
  return fromZonedTime(`${date}T${clockTime}`, timeZone).getTime();
}

function addCalendarDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the first weekly repetition of a ride, at the same local time, that is after `now`. */
export function getRepeatStartTime({ startsAt, timeZone }, now) {
  const { date, clockTime } = toWallClock(startsAt, timeZone);
  for (let dayCount = 7; ; dayCount += 7) {
    const time = fromWallClock({ date: addCalendarDays(date, dayCount), clockTime }, timeZone);
    if (time > now) return time;
  }
}

/** Returns the time that a new ride's form proposes: 09:00 on the first Sunday after today. */
export function getDefaultStartTime(now, timeZone) {
  const isoWeekday = Number(formatZonedTime(now, timeZone, 'i'));
  const dayCount = DEFAULT_START.isoWeekday - isoWeekday || 7;
  const date = addCalendarDays(toWallClock(now, timeZone).date, dayCount);
  return fromWallClock({ date, clockTime: DEFAULT_START.clockTime }, timeZone);
}
