import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@rafaga/domain';
import { requestCode } from '../../../functions/src/auth/requestCode.js';
import { verifyCode } from '../../../functions/src/auth/verifyCode.js';
import {
  auth,
  clearEmulators,
  createCaller,
  createDependencies,
  db,
  NOW,
} from '../../support/server/index.js';

const EMAIL = 'rider@example.com';
const CALLER = createCaller(null, '203.0.113.7');

let dependencies;

beforeEach(async () => {
  await clearEmulators();
  dependencies = createDependencies();
});

async function receiveCode({ email = EMAIL, language = 'en' } = {}) {
  await requestCode(dependencies, CALLER, { email, language });
  return dependencies.mailer.sentMessages.at(-1).subject.slice(0, 6);
}

const submitCode = (code) => verifyCode(dependencies, CALLER, { email: EMAIL, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function submitWrongCodes(code, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(submitCode(getWrongCode(code))).rejects.toThrow();
  }
}

describe('requestCode', () => {
  test('e-mails a six-digit code in the requested language', async () => {
    await receiveCode({ language: 'es' });

    expect(dependencies.mailer.sentMessages).toMatchObject([
      { to: EMAIL, subject: expect.stringMatching(/^\d{6} es tu código de Ráfaga$/) },
    ]);
  });

  test('stores neither the code nor the address', async () => {
    const code = await receiveCode();

    const [snapshot] = (await db.collection('signInCodes').get()).docs;
    expect(Object.keys(snapshot.data()).sort()).toEqual(['attemptCount', 'codeHash', 'expiresAt']);
    expect(snapshot.get('codeHash').includes(code)).toBe(false);
    expect(snapshot.id).not.toContain('rider');
  });

  test('answers the same whether or not the account exists', async () => {
    await auth.createUser({ email: EMAIL });

    const knownResponse = await requestCode(dependencies, CALLER, { email: EMAIL, language: 'en' });
    const unknownResponse = await requestCode(dependencies, CALLER, {
      email: 'new@example.com',
      language: 'en',
    });

    expect(knownResponse).toEqual(unknownResponse);
  });

  test('refuses a second request within 30 seconds', async () => {
    await receiveCode();
    dependencies.setNow(NOW + 29 * SECOND_MS);

    await expect(receiveCode()).rejects.toMatchObject({
      details: { reason: 'rate-limited', retryAfterSeconds: 1 },
    });
  });

  test('refuses a sixth request within an hour', async () => {
    for (let minute = 0; minute < 5; minute += 1) {
      await receiveCode();
      dependencies.setNow(NOW + (minute + 1) * MINUTE_MS);
    }

    await expect(receiveCode()).rejects.toMatchObject({
      details: { reason: 'rate-limited', retryAfterSeconds: 55 * 60 },
    });
  });

  test('refuses the 101st request of one IP address within an hour', async () => {
    for (let index = 0; index < 100; index += 1)
      await receiveCode({ email: `rider${index}@example.com` });

    await expect(receiveCode()).rejects.toMatchObject({
      details: { reason: 'rate-limited', retryAfterSeconds: HOUR_MS / SECOND_MS },
    });
  });

  test('allows an immediate retry after an SMTP failure', async () => {
    dependencies.mailer.sendMail.mockRejectedValueOnce(new Error('Connection refused'));
    await expect(receiveCode()).rejects.toMatchObject({ details: { reason: 'mail-not-sent' } });

    await expect(receiveCode()).resolves.toMatch(/^\d{6}$/);
  });
});

describe('verifyCode', () => {
  test('returns a token for a new account', async () => {
    const { token } = await submitCode(await receiveCode());

    const claims = JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
    expect(claims.uid).toBe((await auth.getUserByEmail(EMAIL)).uid);
  });

  test('reuses the account of a returning rider', async () => {
    await auth.createUser({ uid: 'returning', email: EMAIL });

    await submitCode(await receiveCode());

    expect((await auth.listUsers()).users.map(({ uid }) => uid)).toEqual(['returning']);
  });

  test('accepts a code once', async () => {
    const code = await receiveCode();
    await submitCode(code);

    await expect(submitCode(code)).rejects.toMatchObject({ details: { reason: 'code-expired' } });
  });

  test('refuses a code after 10 minutes', async () => {
    const code = await receiveCode();
    dependencies.setNow(NOW + 10 * MINUTE_MS);

    await expect(submitCode(code)).rejects.toMatchObject({ details: { reason: 'code-expired' } });
  });

  test('reports the attempts left after a wrong code', async () => {
    const code = await receiveCode();

    await expect(submitCode(getWrongCode(code))).rejects.toMatchObject({
      details: { reason: 'code-wrong', remainingAttemptCount: 4 },
    });
  });

  test('accepts the right code on the fifth attempt', async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 4);

    await expect(submitCode(code)).resolves.toHaveProperty('token');
  });

  test('refuses the right code after five wrong ones', async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 5);

    await expect(submitCode(code)).rejects.toMatchObject({ details: { reason: 'code-locked' } });
  });

  test('a resend replaces a locked code', async () => {
    await submitWrongCodes(await receiveCode(), 5);
    dependencies.setNow(NOW + MINUTE_MS);

    await expect(submitCode(await receiveCode())).resolves.toHaveProperty('token');
  });
});
