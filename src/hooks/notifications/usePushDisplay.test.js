import { DAY_MS, MINUTE_MS } from '@rafaga/domain';
import { renderScreen } from '../../../test/support/screen/index.js';
import { usePushDisplay } from './usePushDisplay.js';

function PushDisplay() {
  usePushDisplay();
  return null;
}

/** Returns the displayed notifications after one message, whose times are relative to now. */
async function receiveMessage({ ageMs, startsInMs }) {
  const { services } = await renderScreen(PushDisplay);
  services.pushService.emitMessage({
    id: 'notification',
    kind: 'ride-cancelled',
    rideId: 'ronda',
    rideTitle: 'Ronda',
    rideStartsAt: Date.now() + startsInMs,
    timeZone: 'Europe/Madrid',
    createdAt: Date.now() - ageMs,
  });
  return services.localNotifications.displayed;
}

test('displays an old message about a future ride', async () => {
  expect(await receiveMessage({ ageMs: DAY_MS, startsInMs: DAY_MS })).toHaveLength(1);
});

test('displays a new message about a ride whose start time has passed', async () => {
  expect(await receiveMessage({ ageMs: 0, startsInMs: -20 * MINUTE_MS })).toHaveLength(1);
});

test('does not display an old message about a past ride', async () => {
  expect(await receiveMessage({ ageMs: DAY_MS, startsInMs: -DAY_MS })).toEqual([]);
});
