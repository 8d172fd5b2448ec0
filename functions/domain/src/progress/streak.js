import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subWeeks } from 'date-fns/subWeeks';
import { MADRID_TIME_ZONE } from '../common/time.js';
import { formatZonedTime } from '../geo/timeZone.js';

/** Returns an ISO week such as `2027-W01`. These strings sort chronologically. */
function getMadridWeek(now, { weeksAgo }) {
  // Subtracting from the calendar date avoids the 167-hour and 169-hour weeks of a clock change.
  const today = parseISO(formatZonedTime(now, MADRID_TIME_ZONE, 'yyyy-MM-dd'));
  return format(subWeeks(today, weeksAgo), "RRRR-'W'II");
}

/** Returns the stored streak until a whole ISO week has passed without a check-in, then 0. */
export function getCurrentStreak({ streakWeeks, lastCheckInWeek }, now) {
  const previousWeek = getMadridWeek(now, { weeksAgo: 1 });
  return lastCheckInWeek !== null && lastCheckInWeek >= previousWeek ? streakWeeks : 0;
}

/** Returns the streak fields of `progress` after a check-in at `now`. */
export function extendStreak(progress, now) {
  const currentWeek = getMadridWeek(now, { weeksAgo: 0 });
  const addedWeekCount = progress.lastCheckInWeek === currentWeek ? 0 : 1;
  return {
    streakWeeks: getCurrentStreak(progress, now) + addedWeekCount,
    lastCheckInWeek: currentWeek,
  };
}
