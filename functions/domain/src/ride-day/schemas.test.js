import { checkInInputSchema } from './schemas.js';

const position = { lat: 36.72, lng: -4.42, accuracy: 10 };
const code = 'ride:ronda:s3cret';

test.each([
  ['a position', { position }, true],
  ['a code', { code }, true],
  ['neither', {}, false],
  ['both', { position, code }, false],
  ['a position without accuracy', { position: { lat: 36.72, lng: -4.42 } }, false],
  ['an oversized code', { code: 'x'.repeat(257) }, false],
])('check-in input with %s', (_, proof, isValid) => {
  expect(checkInInputSchema.safeParse({ rideId: 'ronda', ...proof }).success).toBe(isValid);
});
