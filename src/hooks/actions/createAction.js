import { buildNewRide, buildStops } from '@rafaga/domain';
import { StackActions } from '@react-navigation/native';
import { getErrorMessage, i18n } from '../../i18n/index.js';
import { navigationRef } from '../../store/navigationRef.js';
import { addRefusedRide } from '../../store/refusedRideStore.js';
import { showToast } from '../../store/toastStore.js';
import { getRideValues } from '../../utils/rideFormValues.js';
import { storeRideChange } from '../organiser/storeRideChange.js';
import { shareRide } from '../organiser/useShareRide.js';
import { getStopsKey, storeParticipation } from '../rides/rideCache.js';

/** Returns a queued create, `{ input, guideName, createdAt }`, as a ride record with its `stops`. */
export function getPendingRide({ input, guideName, createdAt }, organiser) {
  const ride = buildNewRide(input, { organiser, guideName, now: createdAt });
  return { ...ride, stops: buildStops(input) };
}

function isRideDetailOpen(rideId) {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : null;
  return route?.name === 'RideDetail' && route.params.rideId === rideId;
}

export const createAction = {
  send: ({ services }, { input }) => services.api.organiser.createRide(input),

  onConfirmed({ services, queryClient }, { input }, { ride, participation }) {
    storeRideChange(queryClient, ride);
    storeParticipation(queryClient, participation);
    queryClient.setQueryData(getStopsKey(ride.id), buildStops(input));
    showToast({
      message: i18n.t('organiser:toasts.published'),
      action: { label: i18n.t('organiser:share.action'), onPress: () => shareRide(services, ride) },
    });
  },

  onRefused({ profileId }, action, error) {
    const ride = getPendingRide(action, { id: profileId });
    const draft = {
      rideId: ride.id,
      values: getRideValues(ride, ride.stops),
      error: { reason: error.reason, details: error.details },
    };
    addRefusedRide(draft);

    const title = i18n.t('organiser:refused.title', { title: ride.title });
    const toast = { message: `${title} ${getErrorMessage(error, 'organiser')}`, tone: 'error' };
    if (isRideDetailOpen(ride.id)) {
      navigationRef.dispatch(StackActions.replace('RideForm', { draft }));
      showToast(toast);
    } else {
      // `navigate` would reuse a form that is already open for another ride.
      const onPress = () => navigationRef.dispatch(StackActions.push('RideForm', { draft }));
      showToast({ ...toast, action: { label: i18n.t('organiser:refused.reopen'), onPress } });
    }
  },
};
