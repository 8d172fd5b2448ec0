import { Camera } from 'expo-camera';
import { camera } from './camera.js';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

test('reads the permission without prompting', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await camera.getPermission()).toBe('undetermined');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('returns the answer to the prompt', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });

  expect(await camera.requestPermission()).toBe('granted');
});
