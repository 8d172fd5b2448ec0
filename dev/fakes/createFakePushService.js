import { createListenerSet } from '../../src/services/device/createListenerSet.js';

/**
 * Emits start and cancel events on demand. Given an `api`, it also relays the notification
 * documents that the emulated server writes.
 */
export function createFakePushService(api) {
  const listeners = createListenerSet();

  function emitRideEvent(kind, ride) {
    listeners.emit({
      id: `${kind}-${ride.id}`,
      kind,
      rideId: ride.id,
      rideTitle: ride.title,
      rideStartsAt: ride.startsAt,
      timeZone: ride.timeZone,
      actorId: null,
      createdAt: Date.now(),
      readAt: null,
    });
  }

  return {
    register: () => (api ? api.notifications.subscribeToUnread(listeners.emit) : () => {}),
    onMessage: listeners.subscribe,
    emitMessage: listeners.emit,
    emitRideStarted: (ride) => emitRideEvent('ride-started', ride),
    emitRideCancelled: (ride) => emitRideEvent('ride-cancelled', ride),
  };
}
