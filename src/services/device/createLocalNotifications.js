import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { LIGHT_COLORS } from '../../constants/colors.js';
import { i18n } from '../../i18n/index.js';
import { createNotificationOpenSource } from './createNotificationOpenSource.js';

/** iOS keeps at most 64 scheduled notifications, and Notifee at most 50 on Android. */
const MAX_REMINDER_COUNT = 50;

/** Android renders the title and body as HTML. */
function escapeText(text) {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** Creating a channel again only renames it, which keeps its name in the current language. */
function createChannel(id) {
  const name = i18n.t(`device:channels.${id}`);
  return notifee.createChannel({ id, name, importance: AndroidImportance.HIGH, sound: 'default' });
}

function buildNotification({ id, title, body, rideId }, channelId) {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { rideId },
    android: {
      channelId,
      smallIcon: 'notification_icon',
      color: LIGHT_COLORS.brand,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: { sound: 'default' },
  };
}

async function requestPermission() {
  const { authorizationStatus } = await notifee.requestPermission();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}

async function display(notification) {
  await createChannel('updates');
  await notifee.displayNotification(buildNotification(notification, 'updates'));
}

async function replaceReminders(reminders) {
  await notifee.cancelTriggerNotifications();
  await createChannel('reminders');
  // Notifee throws on a timestamp in the past.
  const upcomingReminders = reminders
    .filter(({ at }) => at > Date.now())
    .sort((first, second) => first.at - second.at)
    .slice(0, MAX_REMINDER_COUNT);
  await Promise.all(
    upcomingReminders.map((reminder) =>
      notifee.createTriggerNotification(buildNotification(reminder, 'reminders'), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.at,
        // Android silently drops an exact alarm without the SCHEDULE_EXACT_ALARM permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      }),
    ),
  );
}

/** Registers Notifee's background handler, so call this from the entry point, outside React. */
export function createLocalNotifications(crashReporter) {
  let lastOperation = Promise.resolve();

  // Interleaved replacements would leave the reminders of the older one scheduled.
  function runInOrder(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    requestPermission,
    display: (notification) => runInOrder(() => display(notification)),
    replaceReminders: (reminders) => runInOrder(() => replaceReminders(reminders)),
    clearAll: () => runInOrder(() => notifee.cancelAllNotifications()),
    onOpenRide: createNotificationOpenSource(crashReporter.recordError),
  };
}
