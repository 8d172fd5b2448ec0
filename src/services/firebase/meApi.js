import { getAvailabilityKey } from '@rafaga/domain';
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

const ORGANISED_RIDE_PAGE_SIZE = 10;

export function createMeApi(client) {
  const getAvailabilityRef = (profileId) =>
    collection(client.db, 'profiles', profileId, 'availability');

  return {
    /** Emits an array of availability keys. */
    subscribeToAvailability: (profileId, onData, onError) =>
      client.subscribeToRecords(
        getAvailabilityRef(profileId),
        (records) => onData(records.map(({ id }) => id)),
        onError,
      ),

    /** `addedSlots` and `removedSlots` are arrays of `{ weekday, slot }`. */
    saveAvailability: (profileId, { addedSlots, removedSlots }) =>
      client.commitWrites((transaction) => {
        const getSlotRef = ({ weekday, slot }) =>
          doc(getAvailabilityRef(profileId), getAvailabilityKey(weekday, slot));
        addedSlots.forEach(({ weekday, slot }) => {
          transaction.set(getSlotRef({ weekday, slot }), { profileId, weekday, slot });
        });
        removedSlots.forEach((removedSlot) => transaction.delete(getSlotRef(removedSlot)));
      }),

    /** Returns `{ rides, nextCursor }`, latest first. `cursor` is null for the first page. */
    async fetchOrganisedRidePage(profileId, cursor) {
      const rides = await client.readRecords(
        query(
          collection(client.db, 'rides'),
          where('organiserId', '==', profileId),
          orderBy('startsAt', 'desc'),
          orderBy(documentId(), 'desc'),
          ...(cursor ? [startAfter(Timestamp.fromMillis(cursor.startsAt), cursor.id)] : []),
          limit(ORGANISED_RIDE_PAGE_SIZE),
        ),
      );
      if (rides.length < ORGANISED_RIDE_PAGE_SIZE) return { rides, nextCursor: null };

      const { id, startsAt } = rides.at(-1);
      return { rides, nextCursor: { id, startsAt } };
    },
  };
}
