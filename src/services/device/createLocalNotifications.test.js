import notifee, { AlarmType, AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../i18n/index.js';
import { createLocalNotifications } from './createLocalNotifications.js';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const HOUR_MS = 3_600_000;
const NOTIFICATION = {
  id: 'started',
  title: 'Ronda',
  body: 'The ride has started',
  rideId: 'ronda',
};

const localNotifications = createLocalNotifications({ recordError: jest.fn() });

const buildReminder = (id, hourCount) => ({
  ...NOTIFICATION,
  id,
  at: Date.now() + hourCount * HOUR_MS,
});
const getScheduledIds = () => notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);

test.each([
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
  [AuthorizationStatus.DENIED, 'denied'],
])('reports authorization status %i as %s', async (authorizationStatus, expectedStatus) => {
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus });

  expect(await localNotifications.requestPermission()).toBe(expectedStatus);
});

describe('display', () => {
  test('shows a notification that opens the app with its ride', async () => {
    await localNotifications.display(NOTIFICATION);

    expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
      id: 'started',
      data: { rideId: 'ronda' },
      android: { channelId: 'updates', pressAction: { id: 'default' } },
    });
  });

  test("names the channel in the rider's language", async () => {
    await i18n.changeLanguage('es');

    await localNotifications.display(NOTIFICATION);

    expect(notifee.createChannel.mock.calls[0][0]).toMatchObject({
      id: 'updates',
      name: 'Avisos de rutas',
    });
  });

  test('keeps markup in a title as text', async () => {
    await localNotifications.display({ ...NOTIFICATION, title: '<b>R&R</b>' });

    expect(notifee.displayNotification.mock.calls[0][0].title).toBe(
      Platform.select({ ios: '<b>R&R</b>', android: '&lt;b&gt;R&amp;R&lt;/b&gt;' }),
    );
  });

  test('still works after an earlier operation failed', async () => {
    notifee.displayNotification.mockRejectedValueOnce(new Error('Notifications are off'));
    await expect(localNotifications.display(NOTIFICATION)).rejects.toThrow('Notifications are off');

    await expect(localNotifications.display(NOTIFICATION)).resolves.toBeUndefined();
  });
});

describe('replaceReminders', () => {
  test('schedules an inexact alarm that fires while the phone is idle', async () => {
    const reminder = buildReminder('ronda', 2);

    await localNotifications.replaceReminders([reminder]);

    expect(notifee.createTriggerNotification.mock.calls[0][1]).toMatchObject({
      timestamp: reminder.at,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('skips a reminder whose time has passed', async () => {
    await localNotifications.replaceReminders([
      buildReminder('past', -1),
      buildReminder('future', 1),
    ]);

    expect(getScheduledIds()).toEqual(['future']);
  });

  test('keeps the earliest 50 reminders', async () => {
    const reminders = Array.from({ length: 50 }, (_, index) =>
      buildReminder(`ride-${index}`, index + 1),
    );

    await localNotifications.replaceReminders([buildReminder('latest', 99), ...reminders]);

    expect(getScheduledIds()).toEqual(reminders.map(({ id }) => id));
  });

  test('cancels the reminders of an overlapping earlier call', async () => {
    await Promise.all([
      localNotifications.replaceReminders([buildReminder('ronda', 2)]),
      localNotifications.replaceReminders([]),
    ]);

    const [scheduleOrder] = notifee.createTriggerNotification.mock.invocationCallOrder;
    const [, lastCancelOrder] = notifee.cancelTriggerNotifications.mock.invocationCallOrder;
    expect(lastCancelOrder).toBeGreaterThan(scheduleOrder);
  });
});

test('clearAll removes displayed and scheduled notifications', async () => {
  await localNotifications.clearAll();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});
