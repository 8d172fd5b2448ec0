import { START_RADIUS_METERS } from '@rafaga/domain';
import { getErrorMessage } from '../../i18n/index.js';
import { getFormat } from '../common/useFormat.js';

function formatMeters(meters) {
  const { formatNumber } = getFormat();
  return meters < 1000 ? `${meters} m` : `${formatNumber(Math.round(meters / 100) / 10)} km`;
}

/** Returns the user text of a refused start or check-in. `timeZone` is the ride's. */
export function getRefusalMessage({ reason, details = {} }, timeZone) {
  const { distanceMeters, opensAt } = details;
  const formattedDetails = {
    radius: START_RADIUS_METERS,
    distance: distanceMeters && formatMeters(distanceMeters),
    opensAt: opensAt && getFormat().formatDateTime(opensAt, timeZone),
  };
  return getErrorMessage({ reason, details: formattedDetails }, 'rideDay');
}

/** Returns whether the rider can remove the cause of a position refusal in the phone's Settings. */
export function isResolvedInSettings({ reason }) {
  return reason === 'location-denied' || reason === 'position-imprecise';
}
