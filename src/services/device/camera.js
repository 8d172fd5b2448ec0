import { Camera } from 'expo-camera';
import { getRequestedStatus, getStoredStatus } from './permissionStatus.js';

export const camera = {
  getPermission: async () => getStoredStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => getRequestedStatus(await Camera.requestCameraPermissionsAsync()),
};
