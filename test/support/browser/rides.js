import { db, expect } from './index.js';

export function getCardButton(page, label, ride) {
  return page.getByRole('button', { name: `${label}: ${ride.title}` });
}

/** Waits until both the ride's counter and its participation documents equal `expectedCount`. */
export async function expectParticipantCount(ride, expectedCount) {
  async function readCounts() {
    const rideSnapshot = await db.doc(`rides/${ride.id}`).get();
    const participations = await db.collection(`rides/${ride.id}/participations`).get();
    return [rideSnapshot.get('participantCount'), participations.size];
  }
  await expect.poll(readCounts).toEqual([expectedCount, expectedCount]);
}

/** Waits until the app has saved `text` on the device, which it does shortly after a change. */
export async function waitUntilStored(page, text) {
  const readStorage = () => page.evaluate(() => Object.values(localStorage).join());
  await expect.poll(readStorage).toContain(text);
}
