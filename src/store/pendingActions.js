import { z } from 'zod';

const INVERSE_TYPES = { join: 'leave', leave: 'join' };

/** Stored format of the queue. Fields beyond these belong to the action's type. */
export const storedActionsSchema = z.object({
  version: z.literal(1),
  actions: z.array(
    z.looseObject({
      id: z.string(),
      type: z.enum(['join', 'leave', 'create', 'checkIn']),
      rideId: z.string(),
      attemptCount: z.number(),
      serverErrorCount: z.number(),
    }),
  ),
});

/**
 * Returns `actions` with `action` added. A repeat of the ride's last action adds nothing. An
 * inverse action cancels the last one only if that was never attempted, because an attempt that
 * got no response may have committed.
 */
export function addPendingAction(actions, action) {
  const lastAction = actions.filter(({ rideId }) => rideId === action.rideId).at(-1);
  if (lastAction?.type === action.type) return actions;
  if (lastAction?.attemptCount === 0 && lastAction.type === INVERSE_TYPES[action.type]) {
    return actions.filter(({ id }) => id !== lastAction.id);
  }
  return [...actions, action];
}

export function getRetryDelayMs(attemptCount) {
  return Math.min(1000 * 2 ** (attemptCount - 1), 30_000);
}
