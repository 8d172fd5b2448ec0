import { createPersistedStore } from './createPersistedStore.js';

/**
 * Mirrors the Auth user. Auth makes a network request before it reports a stored user, so the app
 * starts from this copy and shows cached data at once.
 */
export const useSessionStore = createPersistedStore('session', {
  profileId: null,
  isGarageOfferPending: false,
});

export function setSessionProfileId(profileId) {
  if (profileId === useSessionStore.getState().profileId) return;
  useSessionStore.setState({ profileId, isGarageOfferPending: false });
}

export function setGarageOfferPending(isGarageOfferPending) {
  useSessionStore.setState({ isGarageOfferPending });
}

/** Calls `listener(profileId)` when that rider's session ends, so that their device data is cleared. */
export function subscribeToSignOut(listener) {
  return useSessionStore.subscribe((state, previousState) => {
    const { profileId } = previousState;
    if (profileId !== null && profileId !== state.profileId) listener(profileId);
  });
}
