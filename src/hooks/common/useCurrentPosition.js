import { usePermission } from './usePermission.js';
import { useServices } from './useServices.js';

/**
 * Returns the location permission and `requestPosition()`, which asks for the permission if needed.
 * It rejects with the reason `location-denied`, `position-timeout` or `position-unavailable`.
 */
export function useCurrentPosition() {
  const { location } = useServices();
  const { status, requestPermission } = usePermission('location');

  async function requestPosition() {
    if ((await requestPermission()) !== 'granted') {
      throw Object.assign(new Error('Location permission is not granted'), {
        reason: 'location-denied',
      });
    }
    return location.getPosition();
  }

  return { permission: status, requestPosition };
}
