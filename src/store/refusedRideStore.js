import { createPersistedStore } from './createPersistedStore.js';
import { subscribeToSignOut } from './sessionStore.js';

/**
 * Keeps what the organiser entered for each queued ride that the server refused, until they publish
 * it again or discard it. A draft is `{ rideId, values, error: { reason, details } }`.
 */
export const useRefusedRideStore = createPersistedStore('refused-rides', { drafts: [] });

function omitDraft(drafts, rideId) {
  return drafts.filter((draft) => draft.rideId !== rideId);
}

export function addRefusedRide(draft) {
  useRefusedRideStore.setState(({ drafts }) => ({
    drafts: [...omitDraft(drafts, draft.rideId), draft],
  }));
}

export function removeRefusedRide(rideId) {
  useRefusedRideStore.setState(({ drafts }) => ({ drafts: omitDraft(drafts, rideId) }));
}

subscribeToSignOut(() => useRefusedRideStore.setState({ drafts: [] }));
