import { collection, doc, serverTimestamp } from 'firebase/firestore';

export function createGarageApi(client) {
  const getProfileRef = (profileId) => doc(client.db, 'profiles', profileId);
  const getGarageRef = (profileId) => collection(getProfileRef(profileId), 'motorcycles');

  return {
    subscribeToMotorcycles: (profileId, onData, onError) =>
      client.subscribeToRecords(getGarageRef(profileId), onData, onError),

    /** Creates or updates the motorcycle `id`, so a retry after a lost response adds no duplicate. */
    saveMotorcycle: (profileId, { id, isPrimary, ...fields }) =>
      client.commitWrites(async (transaction) => {
        const motorcycleRef = doc(getGarageRef(profileId), id);
        if ((await transaction.get(motorcycleRef)).exists()) {
          transaction.update(motorcycleRef, fields);
        } else {
          transaction.set(motorcycleRef, {
            ...fields,
            ownerId: profileId,
            createdAt: serverTimestamp(),
          });
        }
        if (isPrimary) transaction.update(getProfileRef(profileId), { primaryMotorcycleId: id });
      }),

    /** The server promotes the oldest remaining motorcycle when the primary one is deleted. */
    deleteMotorcycle: (profileId, motorcycleId) =>
      client.commitWrites((transaction) => {
        transaction.delete(doc(getGarageRef(profileId), motorcycleId));
      }),
  };
}
