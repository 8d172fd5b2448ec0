import { useMutation, useQueryClient } from '@tanstack/react-query';
import { setRideFilters } from '../../store/rideFilterStore.js';
import { useCurrentPosition } from '../common/useCurrentPosition.js';
import { useScreenRequest } from '../common/useScreenRequest.js';
import { SEARCH_POSITION_KEY } from './useSearchOrigin.js';

/** Returns the functions that change the search origin, and the state of the position request. */
export function useOriginChoices() {
  const queryClient = useQueryClient();
  const openScreen = useScreenRequest();
  const { permission, requestPosition } = useCurrentPosition();

  const positionRequest = useMutation({ mutationFn: requestPosition });

  function choosePosition() {
    positionRequest.mutate(undefined, {
      onSuccess({ lat, lng }) {
        queryClient.setQueryData(SEARCH_POSITION_KEY, { lat, lng });
        setRideFilters({ originKind: 'position' });
      },
    });
  }

  // `reset` detaches a position request in progress, so its late result cannot replace this choice.
  function chooseGarage() {
    positionRequest.reset();
    setRideFilters({ originKind: 'garage' });
  }

  async function chooseLocality() {
    positionRequest.reset();
    const locality = await openScreen('LocalitySearch');
    if (locality) setRideFilters({ originKind: 'locality', localityId: locality.id });
  }

  return {
    chooseGarage,
    choosePosition,
    chooseLocality,
    isLocationDenied: permission === 'denied',
    isLocating: positionRequest.isPending,
    positionError: positionRequest.error,
  };
}
