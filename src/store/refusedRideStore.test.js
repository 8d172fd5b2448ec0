import { addRefusedRide, useRefusedRideStore } from './refusedRideStore.js';
import { setSessionProfileId } from './sessionStore.js';

const DRAFT = { rideId: 'ronda', values: { title: 'Ronda' }, error: { reason: 'start-in-past' } };

test('keeps one draft when a ride is refused twice', () => {
  const secondDraft = { ...DRAFT, error: { reason: 'daily-ride-limit' } };
  addRefusedRide(DRAFT);
  addRefusedRide(secondDraft);

  expect(useRefusedRideStore.getState().drafts).toEqual([secondDraft]);
});

test('drops the drafts on sign-out', () => {
  setSessionProfileId('lucia');
  addRefusedRide(DRAFT);
  setSessionProfileId(null);

  expect(useRefusedRideStore.getState().drafts).toEqual([]);
});
