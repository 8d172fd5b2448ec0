import { formatZonedTime } from '@rafaga/domain';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Returns the part of `timestamp` that a picker in `mode` edits, as ISO 8601 text. */
export function formatZonedPart(timestamp, { mode, timeZone }) {
  return formatZonedTime(timestamp, timeZone, PATTERN_BY_MODE[mode]);
}

/** Returns `value` with its date or its time of day in `timeZone` replaced by the ISO 8601 `part`. */
export function replaceZonedPart(value, part, { mode, timeZone }) {
  const date = mode === 'date' ? part : formatZonedPart(value, { mode: 'date', timeZone });
  const time = mode === 'time' ? part : formatZonedPart(value, { mode: 'time', timeZone });
  return fromZonedTime(`${date}T${time}`, timeZone).getTime();
}
