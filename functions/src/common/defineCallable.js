import { FUNCTIONS_REGION } from '@rafaga/domain';
import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { getDependencies } from './dependencies.js';

function getCaller(request) {
  // Google's front end appends the peer address; earlier entries are supplied by the caller.
  const forwardedFor = request.rawRequest.headers['x-forwarded-for'];
  return {
    profileId: request.auth?.uid ?? null,
    ipAddress: forwardedFor?.split(',').at(-1).trim() ?? null,
  };
}

function parseInput(schema, data) {
  const result = schema.safeParse(data);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = issue.path.join('.');
  throw new HttpsError('invalid-argument', `Invalid input at "${field}": ${issue.message}`, {
    reason: 'invalid-input',
    field,
    issue: issue.message,
  });
}

/** Wraps `handler(dependencies, caller, input)` with authentication and input validation. */
export function defineCallable(schema, handler, { isPublic = false, ...functionOptions } = {}) {
  return onCall({ region: FUNCTIONS_REGION, ...functionOptions }, async (request) => {
    const caller = getCaller(request);
    if (!isPublic && caller.profileId === null) {
      throw new HttpsError('unauthenticated', `${handler.name} requires an ID token`, {
        reason: 'unauthenticated',
      });
    }
    const input = parseInput(schema, request.data);

    try {
      return await handler(getDependencies(), caller, input);
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      logger.error(`${handler.name} threw an unexpected exception`, error);
      throw new HttpsError('internal', `${handler.name} failed`, { reason: 'server-error' });
    }
  });
}
