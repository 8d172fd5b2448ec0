import { formatCheckInCode } from '@rafaga/domain';
import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

export function createRideDayApi(client) {
  const { db } = client;

  /** Every check-in has exactly one `km` points event. */
  function fetchKmEvents(profileId, { pageSize, cursor }) {
    return client.readRecords(
      query(
        collection(db, 'pointsEvents'),
        where('profileId', '==', profileId),
        where('kind', '==', 'km'),
        orderBy('at', 'desc'),
        orderBy(documentId(), 'desc'),
        ...(cursor ? [startAfter(Timestamp.fromMillis(cursor.at), cursor.id)] : []),
        limit(pageSize),
      ),
    );
  }

  /** Returns the rides in the order of `rideIds`, of which Firestore allows at most 30. */
  async function fetchRides(rideIds) {
    if (rideIds.length === 0) return [];
    const rides = await client.readRecords(
      query(collection(db, 'rides'), where(documentId(), 'in', rideIds)),
    );
    return rideIds.flatMap((rideId) => rides.filter((ride) => ride.id === rideId));
  }

  return {
    startRide: (input) => client.callFunction('startRide', input),
    checkIn: (input) => client.callFunction('checkIn', input),

    /** Only the ride's organiser and guide can read the secret. */
    async fetchCheckInCode(rideId) {
      const { qrSecret } = await client.readRecord(doc(db, 'rides', rideId, 'private', 'checkIn'));
      return formatCheckInCode(rideId, qrSecret);
    },

    /** Emits the scheduled and started rides whose guide is `profileId`, joined or not. */
    subscribeToGuidedRides(profileId, onData, onError) {
      const guidedRides = query(
        collection(db, 'rides'),
        where('guideId', '==', profileId),
        where('status', 'in', ['scheduled', 'started']),
      );
      return client.subscribeToRecords(guidedRides, onData, onError);
    },

    /** Returns `{ rides, nextCursor }`, latest check-in first. `cursor` is null for the first page. */
    async fetchHistoryPage(profileId, { pageSize, cursor }) {
      const events = await fetchKmEvents(profileId, { pageSize, cursor });
      const rides = await fetchRides(events.map((event) => event.rideId));
      if (events.length < pageSize) return { rides, nextCursor: null };

      const { id, at } = events.at(-1);
      return { rides, nextCursor: { id, at } };
    },
  };
}
