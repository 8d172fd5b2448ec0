import { HOUR_MS } from '@rafaga/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationStore } from '../../store/notificationStore.js';
import { useFormat } from '../common/useFormat.js';
import { useServices } from '../common/useServices.js';
import { useMyParticipations } from '../rides/useMyParticipations.js';
import { useMyRides } from '../rides/useMyRides.js';

const REMINDER_LEAD_MS = 2 * HOUR_MS;

/** Keeps one reminder for each scheduled ride of mine, and asks for permission with the first. */
export function useRideReminders() {
  const { t } = useTranslation('notifications');
  const { formatTime } = useFormat();
  const { localNotifications, crashReporter } = useServices();
  const hasAskedPermission = useNotificationStore((state) => state.hasAskedPermission);
  // With no stored cache and no connection, an empty list does not mean that I have no rides.
  const areRidesKnown = useMyParticipations().data !== undefined;

  const reminders = useMyRides()
    .filter(({ ride }) => ride.status === 'scheduled')
    .map(({ ride }) => ({
      id: `reminder-${ride.id}`,
      rideId: ride.id,
      title: ride.title,
      body: t('reminder', {
        time: formatTime(ride.startsAt, ride.timeZone),
        startLabel: ride.startLabel,
      }),
      at: ride.startsAt - REMINDER_LEAD_MS,
    }));
  // Compared by value, so that a change of a ride's participant count reschedules nothing.
  const remindersJson = JSON.stringify(reminders);
  const needsPermission = reminders.length > 0 && !hasAskedPermission;

  useEffect(() => {
    if (!needsPermission) return;
    localNotifications
      .requestPermission()
      .catch(crashReporter.recordError)
      .then(() => useNotificationStore.setState({ hasAskedPermission: true }));
  }, [needsPermission, localNotifications, crashReporter]);

  useEffect(() => {
    if (needsPermission || !areRidesKnown) return;
    localNotifications.replaceReminders(JSON.parse(remindersJson)).catch(crashReporter.recordError);
  }, [remindersJson, needsPermission, areRidesKnown, localNotifications, crashReporter]);
}
