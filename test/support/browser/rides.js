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
