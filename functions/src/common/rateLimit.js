import { FieldValue } from 'firebase-admin/firestore';
import { createRefusal } from './refusal.js';

function getRetryDelayMs(requestTimes, { maxCount, windowMs }, now) {
  const timesInWindow = requestTimes.filter((time) => time > now - windowMs);
  return timesInWindow.length < maxCount ? 0 : timesInWindow.at(-maxCount) + windowMs - now;
}

/**
 * Counts one request against `key`, or refuses with `rate-limited` and `retryAfterSeconds`.
 * `limits` is a list of sliding windows, `{ maxCount, windowMs }`. `profileId` marks the record
 * for account deletion. Returns a function that takes the request out of the count again.
 */
export async function consumeRateLimit({ db, getNow }, { key, limits, profileId = null }) {
  const now = getNow();
  const limitRef = db.doc(`rateLimits/${key}`);
  const longestWindowMs = Math.max(...limits.map((limit) => limit.windowMs));

  await db.runTransaction(async (transaction) => {
    const storedTimes = (await transaction.get(limitRef)).get('requestTimes') ?? [];
    const retryDelayMs = Math.max(
      ...limits.map((limit) => getRetryDelayMs(storedTimes, limit, now)),
    );
    if (retryDelayMs > 0) {
      throw createRefusal('rate-limited', `Rate limit reached; retry in ${retryDelayMs} ms`, {
        retryAfterSeconds: Math.ceil(retryDelayMs / 1000),
      });
    }
    transaction.set(limitRef, {
      profileId,
      requestTimes: [...storedTimes.filter((time) => time > now - longestWindowMs), now],
      expiresAt: new Date(now + longestWindowMs),
    });
  });

  return () => limitRef.update({ requestTimes: FieldValue.arrayRemove(now) });
}
