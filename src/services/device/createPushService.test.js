import { createPushService } from './createPushService.js';

const NOTIFICATION = { id: 'notification-1', kind: 'ride-started', rideId: 'ronda' };

function registerPushService() {
  const unsubscribeFromUnread = jest.fn();
  const subscribeToUnread = jest.fn(() => unsubscribeFromUnread);
  const pushService = createPushService({ notifications: { subscribeToUnread } });
  const stop = pushService.register();
  return {
    pushService,
    stop,
    unsubscribeFromUnread,
    emitUnread: subscribeToUnread.mock.calls[0][0],
  };
}

test('delivers an unread notification document as a message', () => {
  const { pushService, emitUnread } = registerPushService();
  const onMessage = jest.fn();
  pushService.onMessage(onMessage);

  emitUnread(NOTIFICATION);

  expect(onMessage).toHaveBeenCalledWith(NOTIFICATION);
});

test('delivers nothing to a listener that unsubscribed', () => {
  const { pushService, emitUnread } = registerPushService();
  const onMessage = jest.fn();
  const unsubscribe = pushService.onMessage(onMessage);

  unsubscribe();
  emitUnread(NOTIFICATION);

  expect(onMessage).not.toHaveBeenCalled();
});

test('detaches the Firestore listener when it is stopped', () => {
  const { stop, unsubscribeFromUnread } = registerPushService();

  stop();

  expect(unsubscribeFromUnread).toHaveBeenCalledTimes(1);
});
