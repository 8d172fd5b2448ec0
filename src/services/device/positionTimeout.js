import pTimeout from 'p-timeout';

const POSITION_TIMEOUT_MS = 10_000;

export function createPositionError(reason, message, cause) {
  return Object.assign(new Error(message, { cause }), { reason });
}

/** Rejects with the reason `position-timeout` when `positionRequest` does not settle in time. */
export function applyPositionTimeout(positionRequest) {
  return pTimeout(positionRequest, {
    milliseconds: POSITION_TIMEOUT_MS,
    message: createPositionError('position-timeout', `No position in ${POSITION_TIMEOUT_MS} ms`),
  });
}
