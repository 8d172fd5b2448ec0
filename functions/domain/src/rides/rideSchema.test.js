import { DAY_MS } from '../common/index.js';
import { createRideFormSchema, rideInputSchema } from './rideSchema.js';

const NOW = Date.parse('2027-01-10T12:00Z');
const STOP = { lat: 36.659, lng: -4.757, label: 'Coín' };
const INPUT = {
  rideId: 'ride-1',
  title: 'Curvas a Ronda',
  startsAt: NOW + DAY_MS,
  start: { lat: 36.7213, lng: -4.4214, label: 'Málaga' },
  stops: [STOP],
  riderLimit: 10,
  tags: ['curves'],
  km: 66,
  minutes: 80,
};

function parseForm(changes, savedRide = null) {
  const values = { ...INPUT, ...changes };
  return createRideFormSchema({ now: NOW, savedRide }).safeParse({
    ...values,
    riderLimit: String(values.riderLimit),
    km: String(values.km),
    minutes: `${values.minutes} min`,
  });
}

/** Returns the issue that the form and the callable wrapper report, or null. */
function getFirstIssue({ error }) {
  const issue = error?.issues[0];
  return issue ? `${issue.path.join('.')}: ${issue.message}` : null;
}

describe.each([
  ['server', (changes) => rideInputSchema.safeParse({ ...INPUT, ...changes })],
  ['form', parseForm],
])('the %s schema', (_, parseRide) => {
  test.each([
    ['lower', { title: 'Sur', stops: [], riderLimit: 2, km: 1, minutes: 5 }],
    [
      'upper',
      {
        title: 'a'.repeat(60),
        stops: Array(8).fill({ ...STOP, label: 'a'.repeat(60) }),
        riderLimit: 50,
        tags: ['curves', 'road', 'trail', 'trips'],
        km: 2000,
        minutes: 4320,
        notes: 'a'.repeat(500),
      },
    ],
  ])('accepts every field at its %s bound', (_, changes) => {
    expect(getFirstIssue(parseRide(changes))).toBeNull();
  });

  test.each([
    ['title: required', { title: '   ' }],
    ['title: too-short', { title: ' ab ' }],
    ['title: too-long', { title: 'a'.repeat(61) }],
    ['start: required', { start: null }],
    ['start: outside-spain', { start: { lat: 38.72, lng: -9.14, label: 'Lisboa' } }],
    ['start.label: too-long', { start: { ...INPUT.start, label: 'a'.repeat(61) } }],
    ['stops: too-many', { stops: Array(9).fill(STOP) }],
    ['stops.0.label: required', { stops: [{ ...STOP, label: '' }] }],
    ['riderLimit: out-of-range', { riderLimit: 1 }],
    ['riderLimit: out-of-range', { riderLimit: 51 }],
    ['tags: required', { tags: [] }],
    ['tags: too-many', { tags: ['curves', 'road', 'trail', 'trips', 'night'] }],
    ['km: out-of-range', { km: 0 }],
    ['km: out-of-range', { km: 2001 }],
    ['minutes: out-of-range', { minutes: 4 }],
    ['minutes: out-of-range', { minutes: 4321 }],
    ['notes: too-long', { notes: 'a'.repeat(501) }],
  ])('reports "%s" (case %#)', (expectedIssue, changes) => {
    expect(getFirstIssue(parseRide(changes))).toBe(expectedIssue);
  });

  test('accepts a stop abroad', () => {
    expect(parseRide({ stops: [{ lat: 38.72, lng: -9.14, label: 'Lisboa' }] }).success).toBe(true);
  });

  test('drops a repeated tag', () => {
    expect(parseRide({ tags: ['road', 'curves', 'road'] }).data.tags).toEqual(['curves', 'road']);
  });
});

describe('the form schema', () => {
  test.each([
    ['85,5', 86],
    ['1.200', 1200],
    [' 66 KM ', 66],
  ])('reads the distance %j as %d km', (km, expected) => {
    expect(parseForm({ km }).data.km).toBe(expected);
  });

  test('names the cause of an ambiguous distance', () => {
    expect(getFirstIssue(parseForm({ km: '1.2.3' }))).toBe('km: ambiguous-number');
  });

  test.each([
    [NOW, 'startsAt: start-in-past'],
    [NOW + 90 * DAY_MS, null],
    [NOW + 90 * DAY_MS + 1, 'startsAt: start-too-late'],
  ])('checks the start time %d', (startsAt, expectedIssue) => {
    expect(getFirstIssue(parseForm({ startsAt }))).toBe(expectedIssue);
  });

  test('accepts the unchanged start time of a ride that is running late', () => {
    const savedRide = { startsAt: NOW - 1, participantCount: 1 };
    expect(parseForm({ startsAt: NOW - 1 }, savedRide).success).toBe(true);
  });

  test('reports a limit below the joined count', () => {
    const savedRide = { startsAt: INPUT.startsAt, participantCount: 6 };
    expect(getFirstIssue(parseForm({ riderLimit: 5 }, savedRide))).toBe(
      'riderLimit: limit-below-joined',
    );
  });
});
