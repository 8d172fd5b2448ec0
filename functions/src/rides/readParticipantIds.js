export async function readParticipantIds(rideRef) {
  const snapshot = await rideRef.collection('participations').select().get();
  return snapshot.docs.map((participation) => participation.id);
}
