const HOUR_UNIT = '(?:h|hrs?|horas?|hours?)';
const MINUTE_UNIT = '(?:m|mins?|minutos?|minutes?)';
const HOURS = new RegExp(`^(\\d+(?:[.,]5)?)${HOUR_UNIT}$`);
const HOURS_AND_MINUTES = new RegExp(`^(\\d+)(?:${HOUR_UNIT}|:)([0-5]?\\d)(?:${MINUTE_UNIT}|h)?$`);
const MINUTES = new RegExp(`^(\\d+)${MINUTE_UNIT}$`);
const DIGITS = /^\d+$/;

/** A smaller number without a unit could as well mean hours. */
const MIN_UNITLESS_MINUTES = 15;

/**
 * Parses a duration as people type it: `1 h 20`, `1:20`, `1,5 h`, `80 min`, `80`.
 * Returns `{ value }` in minutes, or `{ error }` with `required` or `ambiguous-duration`.
 */
export function parseTypedDuration(text) {
  const compactText = text
    .trim()
    .toLowerCase()
    .replace(/\s*([a-z:]+)\.?\s*/g, '$1');
  if (compactText === '') return { error: 'required' };

  const hoursMatch = compactText.match(HOURS);
  if (hoursMatch) return { value: Number(hoursMatch[1].replace(',', '.')) * 60 };

  const mixedMatch = compactText.match(HOURS_AND_MINUTES);
  if (mixedMatch) return { value: Number(mixedMatch[1]) * 60 + Number(mixedMatch[2]) };

  const minutesMatch = compactText.match(MINUTES);
  if (minutesMatch) return { value: Number(minutesMatch[1]) };

  if (DIGITS.test(compactText) && Number(compactText) >= MIN_UNITLESS_MINUTES) {
    return { value: Number(compactText) };
  }
  return { error: 'ambiguous-duration' };
}

/** Formats minutes as `45 min`, `2 h` or `1 h 20`, which `parseTypedDuration` reads back. */
export function formatTypedDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}
