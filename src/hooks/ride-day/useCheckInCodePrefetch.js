import { useQueries } from '@tanstack/react-query';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';
import { useMyRides } from '../rides/useMyRides.js';
import { getCheckInCodeOptions } from './useCheckInCode.js';

/** Caches the codes of the upcoming rides that I organise or guide, so that they open offline. */
export function useCheckInCodePrefetch() {
  const { api } = useServices();
  const profileId = useProfileId();
  const myRides = useMyRides();
  useQueries({ queries: myRides.map(({ ride }) => getCheckInCodeOptions(api, ride, profileId)) });
}
