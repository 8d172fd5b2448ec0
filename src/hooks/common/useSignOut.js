import { useServices } from './useServices.js';

/** Returns `signOut()`. The end of the session clears the device's cache, queue and reminders. */
export function useSignOut() {
  return useServices().api.session.signOut;
}
