import { collection, collectionGroup, doc, orderBy, query, where } from 'firebase/firestore';

export function createRidesApi(client) {
  const { db } = client;
  const getRideRef = (rideId) => doc(db, 'rides', rideId);
  const getStopsQuery = (rideId) =>
    query(collection(db, 'rides', rideId, 'stops'), orderBy('order'));

  // Rules refuse the unfiltered query to anyone but the ride's participants and guide.
  function getParticipantsQuery({ rideId, isDiscoverableOnly }) {
    const participations = collection(db, 'rides', rideId, 'participations');
    return isDiscoverableOnly
      ? query(participations, where('discoverable', '==', true))
      : participations;
  }

  return {
    joinRide: (input) => client.callFunction('joinRide', input),
    leaveRide: (input) => client.callFunction('leaveRide', input),
    setRideMotorcycle: (input) => client.callFunction('setRideMotorcycle', input),

    fetchStops: (rideId) => client.readRecords(getStopsQuery(rideId)),
    fetchParticipants: (scope) => client.readRecords(getParticipantsQuery(scope)),

    subscribeToRide: (rideId, onData, onError) =>
      client.subscribeToRecord(getRideRef(rideId), onData, onError),

    subscribeToStops: (rideId, onData, onError) =>
      client.subscribeToRecords(getStopsQuery(rideId), onData, onError),

    subscribeToParticipants: (scope, onData, onError) =>
      client.subscribeToRecords(getParticipantsQuery(scope), onData, onError),

    subscribeToParticipation({ rideId, profileId }, onData, onError) {
      const participationRef = doc(db, 'rides', rideId, 'participations', profileId);
      return client.subscribeToRecord(participationRef, onData, onError);
    },

    /** Emits the participations of `profileId` in rides that start at `minStartsAt` or later. */
    subscribeToMyParticipations({ profileId, minStartsAt }, onData, onError) {
      const myParticipations = query(
        collectionGroup(db, 'participations'),
        where('profileId', '==', profileId),
        where('rideStartsAt', '>=', new Date(minStartsAt)),
      );
      return client.subscribeToRecords(myParticipations, onData, onError);
    },
  };
}
