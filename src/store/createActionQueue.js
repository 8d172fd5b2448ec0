import { createStore } from 'zustand';
import { addPendingAction, getRetryDelayMs, storedActionsSchema } from './pendingActions.js';

const MAX_SERVER_ERROR_COUNT = 3;

/**
 * Creates the persisted queue of join, leave, create and check-in actions. It stores an action
 * before sending it, and sends in order, one at a time, between `resume()` and `pause()`. `stop()`
 * also ignores the response in flight, which no longer belongs to this queue's session.
 *
 * `onConfirmed(action, result)` and `onRefused(action, error)` run before the action is removed.
 * `onError(error)` receives storage and callback failures, which never block the queue.
 */
export function createActionQueue({
  storage,
  storageKey,
  createId,
  sendAction,
  onConfirmed,
  onRefused,
  onError,
}) {
  const store = createStore(() => ({ actions: [] }));
  let status = 'paused';
  let isSending = false;
  let retryTimeoutId = null;

  const getActions = () => store.getState().actions;

  async function saveActions(actions) {
    if (status === 'stopped') return;
    store.setState({ actions });
    await storage.setItem(storageKey, JSON.stringify({ version: 1, actions })).catch(onError);
  }

  function updateAction(actionId, changes) {
    return saveActions(
      getActions().map((action) => (action.id === actionId ? { ...action, ...changes } : action)),
    );
  }

  async function settleAction(actionId, notify) {
    if (status === 'stopped') return;
    try {
      await notify();
    } catch (error) {
      onError(error);
    }
    await saveActions(getActions().filter(({ id }) => id !== actionId));
  }

  /** Returns whether the action left the queue. */
  async function attemptAction(action) {
    await updateAction(action.id, { attemptCount: action.attemptCount + 1 });
    try {
      const result = await sendAction(action);
      await settleAction(action.id, () => onConfirmed(action, result));
      return true;
    } catch (error) {
      if (error.reason === 'network') return false;
      const serverErrorCount = action.serverErrorCount + 1;
      if (error.reason === 'server-error' && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
        await updateAction(action.id, { serverErrorCount });
        return false;
      }
      await settleAction(action.id, () => onRefused(action, error));
      return true;
    }
  }

  async function flushActions() {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimeoutId);
    while (status === 'running' && getActions().length > 0) {
      const isSettled = await attemptAction(getActions()[0]);
      if (!isSettled) {
        retryTimeoutId = setTimeout(flushActions, getRetryDelayMs(getActions()[0].attemptCount));
        break;
      }
    }
    isSending = false;
  }

  return {
    store,

    async restore() {
      try {
        const storedJson = await storage.getItem(storageKey);
        if (storedJson === null) return;
        store.setState({ actions: storedActionsSchema.parse(JSON.parse(storedJson)).actions });
      } catch (error) {
        onError(error);
      }
    },

    /** `action` is `{ type, rideId }` plus any JSON fields that its type needs. */
    async enqueue(action) {
      const newAction = { ...action, id: createId(), attemptCount: 0, serverErrorCount: 0 };
      await saveActions(addPendingAction(getActions(), newAction));
      flushActions();
    },

    resume() {
      status = 'running';
      flushActions();
    },

    pause() {
      status = 'paused';
      clearTimeout(retryTimeoutId);
    },

    stop() {
      status = 'stopped';
      clearTimeout(retryTimeoutId);
    },
  };
}
