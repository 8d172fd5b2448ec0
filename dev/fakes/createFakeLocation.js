import {
  applyPositionTimeout,
  createPositionError,
} from '../../src/services/device/positionTimeout.js';
import { createFakePermission } from './createFakePermission.js';

const MALAGA_CENTER = { lat: 36.7213, lng: -4.4214 };
const DEFAULT_ACCURACY_METERS = 10;

export function createFakeLocation(options) {
  const { state, configure, getPermission, requestPermission } = createFakePermission(options);

  async function getPosition() {
    const { permission, position = MALAGA_CENTER, isUnresponsive } = state;
    if (permission !== 'granted' || position === null) {
      throw createPositionError('position-unavailable', `No position; permission=${permission}`);
    }
    if (isUnresponsive) return applyPositionTimeout(new Promise(() => {}));
    return { accuracy: DEFAULT_ACCURACY_METERS, ...position };
  }

  return { configure, getPermission, requestPermission, getPosition };
}
