import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotificationOpenSource } from './createNotificationOpenSource.js';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const detail = { notification: { id: 'started', data: { rideId: 'ronda' } } };
const listener = jest.fn();

const emitForegroundEvent = (type) => notifee.onForegroundEvent.mock.calls[0][0]({ type, detail });
const emitBackgroundEvent = (type) => notifee.onBackgroundEvent.mock.calls[0][0]({ type, detail });

function createSource(initialNotification = null) {
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  return createNotificationOpenSource(jest.fn());
}

test.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])('opens the ride of a notification pressed in the %s', async (_state, emitEvent) => {
  createSource()(listener);

  await emitEvent(EventType.PRESS);

  expect(listener.mock.calls).toEqual([['ronda']]);
});

test('ignores a dismissed notification', async () => {
  createSource()(listener);

  await emitForegroundEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('keeps the press that launched the app for the first listener', async () => {
  const onOpenRide = createSource(detail);
  await Platform.select({
    ios: () => emitForegroundEvent(EventType.PRESS),
    android: () => notifee.getInitialNotification.mock.results[0].value,
  })();

  onOpenRide(listener);

  expect(listener.mock.calls).toEqual([['ronda']]);
});

test('does not replay a press to a later listener', async () => {
  const onOpenRide = createSource();
  await emitBackgroundEvent(EventType.PRESS);
  onOpenRide(jest.fn());

  onOpenRide(listener);

  expect(listener).not.toHaveBeenCalled();
});
