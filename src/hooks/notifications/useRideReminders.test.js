import { createFakeLocalNotifications } from '../../../dev/fakes/createFakeLocalNotifications.js';
import { createSubscription, renderScreen } from '../../../test/support/screen/index.js';
import { useRideReminders } from './useRideReminders.js';

function RideReminders() {
  useRideReminders();
  return null;
}

async function renderReminders(participations) {
  const replaceReminders = jest.fn().mockResolvedValue();
  await renderScreen(RideReminders, {
    api: { rides: { subscribeToMyParticipations: createSubscription(participations) } },
    services: { localNotifications: { ...createFakeLocalNotifications(), replaceReminders } },
  });
  return replaceReminders;
}

test('keeps the scheduled reminders until my rides have loaded', async () => {
  expect(await renderReminders(undefined)).not.toHaveBeenCalled();
});

test('removes the reminders when I have no rides', async () => {
  expect(await renderReminders([])).toHaveBeenCalledWith([]);
});
