import { useStore } from 'zustand';
import { useRiderScope } from './useRiderScope.js';

/**
 * Returns the unsent actions, oldest first, or what `select(actions)` picks from them. `select`
 * must return a primitive or an existing action, so that other changes cause no render.
 */
export function usePendingActions(select = (actions) => actions) {
  return useStore(useRiderScope().actionQueue.store, ({ actions }) => select(actions));
}
