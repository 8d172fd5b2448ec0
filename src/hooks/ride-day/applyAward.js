import { isLevelUp } from '@rafaga/domain';
import { StackActions } from '@react-navigation/native';
import { navigateTo, navigationRef } from '../../store/navigationRef.js';
import { MY_PARTICIPATIONS_KEY } from '../rides/rideCache.js';
import { HISTORY_KEY } from './useHistory.js';

function isCheckInOpen(rideId) {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : null;
  return route?.name === 'CheckIn' && route.params.rideId === rideId;
}

function openLevelUp(rideId, award) {
  // The celebration also confirms the check-in, so it takes the place of that screen.
  if (isCheckInOpen(rideId)) {
    navigationRef.dispatch(StackActions.replace('LevelUp', { award }));
  } else {
    navigateTo('LevelUp', { award });
  }
}

/** Writes the result of `checkIn` or `startRide` to the cache, and celebrates a new level. */
export function applyAward(queryClient, rideId, award) {
  const { checkedInAt, method } = award;
  queryClient.setQueryData(MY_PARTICIPATIONS_KEY, (participations) =>
    participations?.map((participation) =>
      participation.rideId === rideId ? { ...participation, checkedInAt, method } : participation,
    ),
  );
  queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
  if (isLevelUp(award)) openLevelUp(rideId, award);
}
