import { checkInAction } from './checkInAction.js';
import { createAction } from './createAction.js';
import { joinAction } from './joinAction.js';
import { leaveAction } from './leaveAction.js';

/**
 * Each handler has `send(context, action)`, `onConfirmed(context, action, result)` and
 * `onRefused(context, action, error)`. `context` is `{ services, queryClient, profileId,
 * enqueueAction }`. `onConfirmed` writes the result to the cache before the action is removed.
 */
export const ACTION_HANDLERS = {
  join: joinAction,
  leave: leaveAction,
  create: createAction,
  checkIn: checkInAction,
};
