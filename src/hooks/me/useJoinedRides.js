import { useProfileId } from '../common/useProfileId.js';
import { useNow } from '../common/useNow.js';
import { useMyParticipations } from '../rides/useMyParticipations.js';
import { useMyRides } from '../rides/useMyRides.js';
import { isUpcoming } from '../../utils/myRides.js';

/** Returns the live query of other organisers' upcoming rides that I have joined, earliest first. */
export function useJoinedRides() {
  const profileId = useProfileId();
  const now = useNow();
  const participations = useMyParticipations();
  const rides = useMyRides()
    .map(({ ride }) => ride)
    .filter((ride) => ride.organiserId !== profileId && isUpcoming(ride, now));
  const isKnown = participations.data !== undefined || rides.length > 0;
  return { ...participations, data: isKnown ? rides : undefined };
}
