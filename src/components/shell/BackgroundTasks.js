import { usePushDisplay } from '../../hooks/notifications/usePushDisplay.js';
import { useRideReminders } from '../../hooks/notifications/useRideReminders.js';
import { useCheckInCodePrefetch } from '../../hooks/ride-day/useCheckInCodePrefetch.js';
import { useProfileLanguageSync } from '../../hooks/session/useProfileLanguageSync.js';
import { useLinkedRideNavigation } from '../../hooks/session/useRideLinks.js';

/** Runs the work of a signed-in session. As a component of its own, it re-renders no screen. */
export function BackgroundTasks() {
  useLinkedRideNavigation();
  useProfileLanguageSync();
  usePushDisplay();
  useRideReminders();
  useCheckInCodePrefetch();
  return null;
}
