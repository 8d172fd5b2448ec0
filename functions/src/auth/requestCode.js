import { randomInt } from 'node:crypto';
import { HOUR_MS, SIGN_IN_CODE } from '@rafaga/domain';
import * as logger from 'firebase-functions/logger';
import { consumeRateLimit } from '../common/rateLimit.js';
import { createRefusal } from '../common/refusal.js';
import { renderCodeEmail } from './renderCodeEmail.js';
import { getDigest, getEmailLimitKey, getSignInCodeRef, hashCode } from './signInRecords.js';

const EMAIL_LIMITS = [
  { maxCount: 1, windowMs: SIGN_IN_CODE.resendDelayMs },
  { maxCount: 5, windowMs: HOUR_MS },
];
const IP_ADDRESS_LIMITS = [{ maxCount: 100, windowMs: HOUR_MS }];

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE.length)).padStart(SIGN_IN_CODE.length, '0');
}

/** Never reads Auth, so neither its response nor its timing reveals whether an account exists. */
export async function requestCode(dependencies, { ipAddress }, { email, language }) {
  const { db, mailer, config, getNow } = dependencies;
  await consumeRateLimit(dependencies, {
    key: `ip-${getDigest(ipAddress ?? 'unknown')}`,
    limits: IP_ADDRESS_LIMITS,
  });
  const refundEmailLimit = await consumeRateLimit(dependencies, {
    key: getEmailLimitKey(email),
    limits: EMAIL_LIMITS,
  });

  const code = generateCode();
  try {
    await mailer.sendMail({ to: email, ...renderCodeEmail(language, code) });
  } catch (error) {
    logger.error(`SMTP did not accept the sign-in code: ${error.code}, ${error.responseCode}`);
    await refundEmailLimit();
    throw createRefusal('mail-not-sent', 'The SMTP server did not accept the message');
  }

  // Stored only after sending: a refunded request must not yield a code with new attempts.
  await getSignInCodeRef(db, email).set({
    codeHash: hashCode(config, email, code),
    attemptCount: 0,
    expiresAt: new Date(getNow() + SIGN_IN_CODE.lifetimeMs),
  });
  return {};
}
