import * as Location from 'expo-location';
import { getRequestedStatus, getStoredStatus } from './permissionStatus.js';
import { applyPositionTimeout, createPositionError } from './positionTimeout.js';

/** The order of magnitude of an approximate position on both platforms. */
const REDUCED_ACCURACY_METERS = 3000;

async function readPosition() {
  try {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    const { ios, android } = await Location.getForegroundPermissionsAsync();
    const isReduced = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
    const accuracy = coords.accuracy ?? REDUCED_ACCURACY_METERS;
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracy: isReduced ? Math.max(accuracy, REDUCED_ACCURACY_METERS) : accuracy,
    };
  } catch (error) {
    throw createPositionError('position-unavailable', `No position: ${error.message}`, error);
  }
}

export const location = {
  getPermission: async () => getStoredStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    getRequestedStatus(await Location.requestForegroundPermissionsAsync()),
  getPosition: () => applyPositionTimeout(readPosition()),
};
