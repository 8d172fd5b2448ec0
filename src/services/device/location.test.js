import * as Location from 'expo-location';
import { location } from './location.js';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

function mockPosition({ accuracy, permissionDetails }) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...permissionDetails });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 36.7, longitude: -4.4, accuracy },
  });
}

afterEach(() => jest.useRealTimers());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the stored permission %j as %s', async (response, expectedStatus) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expectedStatus);
});

test('reports a refused prompt as denied even when it can be shown again', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });

  expect(await location.requestPermission()).toBe('denied');
});

test('returns the position with its accuracy', async () => {
  mockPosition({ accuracy: 8 });

  expect(await location.getPosition()).toEqual({ lat: 36.7, lng: -4.4, accuracy: 8 });
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'reports a large accuracy under the approximate permission %j',
  async (permissionDetails) => {
    mockPosition({ accuracy: 8, permissionDetails });

    expect((await location.getPosition()).accuracy).toBe(3000);
  },
);

test('reports a large accuracy when the device gives none', async () => {
  mockPosition({ accuracy: null });

  expect((await location.getPosition()).accuracy).toBe(3000);
});

test('rejects with position-unavailable when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  await expect(location.getPosition()).rejects.toMatchObject({ reason: 'position-unavailable' });
});

test('rejects with position-timeout when no position arrives in 10 s', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const onError = jest.fn();
  location.getPosition().catch(onError);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.calls[0][0].reason).toBe('position-timeout');
});
