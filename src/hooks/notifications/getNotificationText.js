import { i18n } from '../../i18n/index.js';
import { getFormat } from '../common/useFormat.js';

/** Returns the `{ title, body }` of a notification record in the current language. */
export function getNotificationText({ kind, rideTitle, rideStartsAt, timeZone }) {
  return {
    title: i18n.t(`notifications:kinds.${kind}`),
    body: `${rideTitle}\n${getFormat().formatDateTime(rideStartsAt, timeZone)}`,
  };
}
