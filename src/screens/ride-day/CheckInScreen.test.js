import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildRide,
  getPointNorthOf,
  pressButton,
  renderScreen,
  setOffline,
  SEVILLA,
} from '../../../test/support/screen/index.js';
import {
  buildAward,
  buildStartedRide,
  createJoinedRideApi,
} from '../../../test/support/screen/rideDay.js';
import { ApiError } from '../../services/firebase/apiError.js';
import { CheckInScreen } from './CheckInScreen.js';
import { LevelUpScreen } from './LevelUpScreen.js';

const CODE = 'ride:sierra-norte:s3cret';
const DENIED = { permission: 'denied' };
const SUCCESS_TOAST = "You're checked in: +130 points";

const locateAt = (distanceKm, accuracy = 10) => ({
  position: { ...getPointNorthOf(SEVILLA, distanceKm), accuracy },
});

function renderCheckIn({
  ride = buildStartedRide(),
  checkIn = jest.fn(async () => buildAward()),
  ...options
}) {
  const api = { rides: createJoinedRideApi(ride), rideDay: { checkIn } };
  const routes = { LevelUp: LevelUpScreen };
  return renderScreen(CheckInScreen, { params: { rideId: ride.id }, api, routes, ...options });
}

async function scanCode(code, callbackCount = 1) {
  const { onScan } = (await screen.findByTestId('qr-scanner')).props;
  await act(async () => Array.from({ length: callbackCount }, () => onScan(code)));
}

describe('by location', () => {
  test('299 m from the start checks in with no further tap', async () => {
    const location = locateAt(0.299);
    const { api } = await renderCheckIn({ location });
    expect(await screen.findByText(SUCCESS_TOAST)).toBeOnTheScreen();
    expect(api.rideDay.checkIn.mock.calls).toEqual([[{ rideId: 'sierra-norte', ...location }]]);
  });

  test('the screen confirms the check-in, without asking for the camera', async () => {
    const { services } = await renderCheckIn({ location: locateAt(0) });
    expect(await screen.findByRole('heading', { name: "You're checked in" })).toBeOnTheScreen();
    expect(await services.camera.getPermission()).toBe('undetermined');
  });

  test('301 m gives the distance and the scanner', async () => {
    await renderCheckIn({ location: locateAt(0.301) });
    expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
    expect(screen.getByText(/You're 301 m from the start point/)).toBeOnTheScreen();
  });

  test('1.2 km at 3,000 m accuracy is imprecise, with the scanner and Settings', async () => {
    await renderCheckIn({ location: locateAt(1.2, 3000) });
    expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
    expect(screen.getByText(/too imprecise/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('a second attempt uses the new position', async () => {
    const { services } = await renderCheckIn({ location: locateAt(2) });
    await screen.findByTestId('qr-scanner');
    services.location.configure(locateAt(0));
    await pressButton('Use my location');
    expect(await screen.findByText(SUCCESS_TOAST)).toBeOnTheScreen();
  });

  test('a new level opens the celebration', async () => {
    await renderCheckIn({
      location: locateAt(0),
      checkIn: async () => buildAward({ totalPoints: 130 }),
    });
    expect(await screen.findByRole('heading', { name: 'Rodaje' })).toBeOnTheScreen();
  });
});

describe('by QR code', () => {
  test('the scanner can be chosen while the position is awaited', async () => {
    const location = {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      getPosition: () => new Promise(() => {}),
    };
    await renderCheckIn({ services: { location } });
    await pressButton('Scan the QR code instead');
    expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
  });

  test('30 callbacks with a foreign code give one error and no request', async () => {
    const { api } = await renderCheckIn({ location: DENIED });
    await scanCode('https://example.com/menu', 30);
    expect(screen.getAllByText("That isn't a Ráfaga check-in code.")).toHaveLength(1);
    expect(api.rideDay.checkIn).not.toHaveBeenCalled();
  });

  test('30 callbacks with the right code give one request and one toast', async () => {
    const { api } = await renderCheckIn({ location: DENIED });
    await scanCode(CODE, 30);
    expect(await screen.findAllByText(SUCCESS_TOAST)).toHaveLength(1);
    expect(api.rideDay.checkIn.mock.calls).toEqual([[{ rideId: 'sierra-norte', code: CODE }]]);
  });

  test("another ride's code is named as such", async () => {
    await renderCheckIn({ location: DENIED });
    await scanCode('ride:ronda:s3cret');
    expect(screen.getByText('That code belongs to another ride.')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  test('refusing the location prompt opens the scanner', async () => {
    await renderCheckIn({ location: { permissionAnswer: 'denied' } });
    expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
  });

  test('with the camera denied, only location and Settings are offered', async () => {
    await renderCheckIn({ location: locateAt(2), camera: { permissionAnswer: 'denied' } });
    expect(await screen.findByText('Check in with your location')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.queryByTestId('qr-scanner')).toBeNull();
  });

  test('with both denied, the screen explains and opens Settings', async () => {
    const { services } = await renderCheckIn({ location: DENIED, camera: DENIED });
    await screen.findByText('Check-in needs your location or camera');
    await pressButton('Open Settings');
    expect(services.system.settingsOpenCount).toBe(1);
  });

  test('a camera that fails to start leaves location check-in', async () => {
    await renderCheckIn({ location: locateAt(2) });
    fireEvent(await screen.findByTestId('qr-scanner'), 'error', new Error('Camera is in use'));
    expect(screen.getByText(/The camera didn't start/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('the check-in shows as not sent, and is sent on reconnection', async () => {
    await renderCheckIn({ location: DENIED });
    await setOffline(true);
    await scanCode(CODE);
    expect(screen.getByText('Saved, not sent yet')).toBeOnTheScreen();

    await setOffline(false);
    expect(await screen.findByText(SUCCESS_TOAST)).toBeOnTheScreen();
  });

  test('a ride not known to have started opens for check-in only while offline', async () => {
    await renderCheckIn({ ride: buildRide({ startsAt: Date.now() }), location: DENIED });
    expect(screen.getByText("The organiser hasn't started the ride yet.")).toBeOnTheScreen();

    await setOffline(true);
    expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
  });
});

describe('refusal', () => {
  const refuseOnce = (reason) =>
    jest.fn(async () => buildAward()).mockRejectedValueOnce(new ApiError(reason));

  test('stays on the screen with its reason', async () => {
    await renderCheckIn({ location: DENIED, checkIn: refuseOnce('wrong-secret') });
    await scanCode(CODE);
    expect(
      await screen.findByRole('heading', { name: "Your check-in didn't count" }),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^That code isn't valid/)).toBeOnTheScreen();
  });

  test('a retry after a wrong secret scans again', async () => {
    await renderCheckIn({ location: DENIED, checkIn: refuseOnce('wrong-secret') });
    await scanCode(CODE);
    await pressButton('Retry check-in');
    expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
  });

  test('a retry dismisses the error toast', async () => {
    await renderCheckIn({ location: DENIED, checkIn: refuseOnce('wrong-secret') });
    await scanCode(CODE);
    await pressButton('Retry check-in');
    await screen.findByTestId('qr-scanner');
    expect(screen.queryByText(/^Your check-in didn't count\./)).toBeNull();
  });

  test('a retry after an early arrival resends the position captured at the start', async () => {
    const checkIn = refuseOnce('ride-not-started');
    const { services } = await renderCheckIn({ location: locateAt(0), checkIn });
    await screen.findByRole('button', { name: 'Retry check-in' });
    services.location.configure(locateAt(20));

    await pressButton('Retry check-in');

    expect(await screen.findByText(SUCCESS_TOAST)).toBeOnTheScreen();
    expect(checkIn.mock.calls[1]).toEqual(checkIn.mock.calls[0]);
  });
});
