/**
 * Failure of a request. `reason` is `network` (outcome unknown, safe to retry), `server-error`,
 * `permission-denied`, or the reason of a refusal, whose values are in `details`.
 */
export class ApiError extends Error {
  constructor(reason, { details = {}, cause } = {}) {
    super(`Request failed with reason "${reason}"${cause ? `: ${cause.message}` : ''}`, { cause });
    this.name = 'ApiError';
    this.reason = reason;
    this.details = details;
  }
}

const NETWORK_CODES = ['unavailable', 'deadline-exceeded', 'auth/network-request-failed'];

function getReason(error) {
  // The SDK sends a callable without its ID token when the token refresh cannot reach the network.
  if (error.code === 'functions/unauthenticated') return 'network';
  // Every response of a handler has a reason; without one, the handler was never reached.
  if (error.code?.startsWith('functions/')) return error.details?.reason ?? 'network';
  if (error.name === 'TimeoutError' || NETWORK_CODES.includes(error.code)) return 'network';
  return error.code === 'permission-denied' ? 'permission-denied' : 'server-error';
}

export function toApiError(error) {
  if (error instanceof ApiError) return error;
  return new ApiError(getReason(error), { details: error.details, cause: error });
}
