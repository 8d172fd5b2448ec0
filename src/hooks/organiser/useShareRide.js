import { getErrorMessage, i18n } from '../../i18n/index.js';
import { showToast } from '../../store/toastStore.js';
import { getFormat } from '../common/useFormat.js';
import { useServices } from '../common/useServices.js';

/** Opens the system share sheet with a summary of `ride` and the link to its page. */
export async function shareRide({ system, config, crashReporter }, ride) {
  const { formatKm, formatLongDateTime } = getFormat();
  // The title is joined, not interpolated, because it may contain `{{placeholders}}` of its own.
  const message = [
    ride.title,
    formatLongDateTime(ride.startsAt, ride.timeZone),
    i18n.t('organiser:share.summary', {
      locality: ride.startLocality,
      distance: formatKm(ride.km),
    }),
    `${config.webBaseUrl}/ride/${ride.id}`,
  ].join('\n');

  try {
    await system.shareText(message);
  } catch (error) {
    crashReporter.recordError(error);
    showToast({ message: getErrorMessage(error), tone: 'error' });
  }
}

export function useShareRide() {
  const services = useServices();
  return (ride) => shareRide(services, ride);
}
