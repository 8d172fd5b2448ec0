import { canShowCheckInCode, findCodeRefusal, formatCheckInCode } from './checkInCode.js';

test('the code is ride:{rideId}:{qrSecret}', () => {
  expect(formatCheckInCode('ronda', 's3cret')).toBe('ride:ronda:s3cret');
});

test('a well-formed code of this ride is left for the server to verify', () => {
  expect(findCodeRefusal('ronda', 'ride:ronda:s3cret')).toBeNull();
});

test('the code of another ride is told apart', () => {
  expect(findCodeRefusal('ronda', 'ride:ronda-2:s3cret')).toEqual({ reason: 'another-ride-code' });
});

test.each([
  '',
  'https://example.com/menu',
  'ride:ronda',
  'ride:ronda:',
  `ride:ronda:${'x'.repeat(129)}`,
])('refuses %j as not a check-in code', (code) => {
  expect(findCodeRefusal('ronda', code)).toEqual({ reason: 'not-a-check-in-code' });
});

test.each([
  ['organiser', 'scheduled', true],
  ['guide', 'started', true],
  ['participant', 'started', false],
  ['organiser', 'finished', false],
  ['organiser', 'cancelled', false],
])('the %s of a %s ride can show the code: %s', (profileId, status, expected) => {
  const ride = { organiserId: 'organiser', guideId: 'guide', status };
  expect(canShowCheckInCode(ride, profileId)).toBe(expected);
});
