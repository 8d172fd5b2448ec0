import { createHash, createHmac } from 'node:crypto';

/** Document ids are digests, so that no e-mail or IP address is stored in them. */
export function getDigest(text) {
  return createHash('sha256').update(text).digest('hex');
}

export function getSignInCodeRef(db, email) {
  return db.doc(`signInCodes/${getDigest(email)}`);
}

export function getEmailLimitKey(email) {
  return `email-${getDigest(email)}`;
}

/** A keyed hash, because an unkeyed one of six digits is reversed by enumeration. */
export function hashCode(config, email, code) {
  return createHmac('sha256', config.getSignInCodeKey()).update(`${email}:${code}`).digest();
}

/** Deletes the code and the request history of `email`. */
export async function deleteSignInRecords(db, email) {
  await Promise.all([
    getSignInCodeRef(db, email).delete(),
    db.doc(`rateLimits/${getEmailLimitKey(email)}`).delete(),
  ]);
}
