import { HttpsError } from 'firebase-functions/https';

/** Returns the error for a request that a product rule refuses. The app maps `reason` to text. */
export function createRefusal(reason, message, details = {}) {
  return new HttpsError('failed-precondition', message, { reason, ...details });
}
