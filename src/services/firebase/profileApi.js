import { withProfileDefaults } from '@rafaga/domain';
import { doc, serverTimestamp } from 'firebase/firestore';

export function createProfileApi(client) {
  const getProfileRef = (profileId) => doc(client.db, 'profiles', profileId);
  const getGarageRef = (profileId) => doc(client.db, 'profiles', profileId, 'private', 'garage');

  function writeGaragePoint(transaction, profileId, point) {
    if (point) transaction.set(getGarageRef(profileId), { lat: point.lat, lng: point.lng });
    else transaction.delete(getGarageRef(profileId));
  }

  return {
    subscribeToProfile: (profileId, onData, onError) =>
      client.subscribeToRecord(
        getProfileRef(profileId),
        (profile) => onData(profile && withProfileDefaults(profile)),
        onError,
      ),

    subscribeToGaragePoint: (profileId, onData, onError) =>
      client.subscribeToRecord(
        getGarageRef(profileId),
        (garage) => onData(garage && { lat: garage.lat, lng: garage.lng }),
        onError,
      ),

    /** Does nothing when the profile exists, so a retry after a lost response succeeds. */
    createProfile: (profileId, { garagePoint, ...fields }) =>
      client.commitWrites(async (transaction) => {
        if ((await transaction.get(getProfileRef(profileId))).exists()) return;
        transaction.set(getProfileRef(profileId), {
          ...fields,
          primaryMotorcycleId: null,
          createdAt: serverTimestamp(),
        });
        if (garagePoint) writeGaragePoint(transaction, profileId, garagePoint);
      }),

    /** Saves owner-written fields. `garagePoint` is a point, `null` to remove it, or absent to keep it. */
    saveProfile: (profileId, { garagePoint, ...fields }) =>
      client.commitWrites((transaction) => {
        transaction.update(getProfileRef(profileId), fields);
        if (garagePoint !== undefined) writeGaragePoint(transaction, profileId, garagePoint);
      }),
  };
}
