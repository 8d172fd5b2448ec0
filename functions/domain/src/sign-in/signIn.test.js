import { emailSchema, verifyCodeSchema } from './signIn.js';

test('trims and lower-cases an e-mail address', () => {
  expect(emailSchema.parse(' Rider@Example.com ')).toBe('rider@example.com');
});

test.each([
  'rider',
  'rider@example',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
])('rejects the address %j', (email) => {
  expect(emailSchema.safeParse(email).error.issues[0].message).toBe('invalid-email');
});

test('keeps the leading zeros of a code pasted with spaces', () => {
  expect(verifyCodeSchema.parse({ email: 'a@example.com', code: ' 004 217 ' }).code).toBe('004217');
});
