import { screen } from '@testing-library/react-native';
import {
  buildParticipation,
  buildProfile,
  buildRide,
  pressButton,
  renderScreen,
  setOffline,
} from '../../../test/support/screen/index.js';
import { buildAward, buildStartedRide } from '../../../test/support/screen/rideDay.js';
import { ApiError } from '../../services/firebase/apiError.js';
import { RideDayActions } from './RideDayActions.js';

const myRide = buildRide({ organiserId: 'lucia' });

const getButtonNames = () =>
  screen
    .queryAllByRole('button')
    .map((button) => button.props['aria-label'] ?? button.props.accessibilityLabel);

function renderActions(ride, { startRide = async () => buildAward(), ...options } = {}) {
  const participation = buildParticipation(ride, buildProfile());
  const Screen = () => <RideDayActions ride={ride} participation={participation} />;
  return renderScreen(Screen, { api: { rideDay: { startRide } }, ...options });
}

const refuseWith = (reason, details) => () => Promise.reject(new ApiError(reason, { details }));

test.each([
  ['organiser of a scheduled ride', myRide, ['Show QR', 'Start ride']],
  ['participant of a scheduled ride', buildRide(), []],
  ['participant of a started ride', buildStartedRide(), ['Check in']],
  ['guide of a started ride', buildStartedRide({ guideId: 'lucia' }), ['Show QR', 'Check in']],
  ['organiser of a finished ride', { ...myRide, status: 'finished' }, []],
])('buttons of the %s', async (_, ride, expectedNames) => {
  await renderActions(ride);
  expect(getButtonNames()).toEqual(expectedNames);
});

describe('Start ride', () => {
  test('success shows the points of the organiser’s own check-in', async () => {
    await renderActions(myRide);
    await pressButton('Start ride');
    expect(
      await screen.findByText("Ride started. You're checked in: +130 points"),
    ).toBeOnTheScreen();
  });

  test('too far away gives the distance', async () => {
    await renderActions(myRide, { startRide: refuseWith('too-far', { distanceMeters: 1240 }) });
    await pressButton('Start ride');
    expect(
      await screen.findByText("You're 1.2 km from the start point. You need to be within 300 m."),
    ).toBeOnTheScreen();
  });

  test('too early says when starting opens, in the time zone of the ride', async () => {
    const startRide = refuseWith('start-too-early', { opensAt: Date.parse('2027-01-17T08:30Z') });
    await renderActions({ ...myRide, timeZone: 'Atlantic/Canary' }, { startRide });
    await pressButton('Start ride');
    expect(await screen.findByText(/You can start from Sun 17 Jan · 08:30/)).toBeOnTheScreen();
  });

  test('an unavailable position offers a retry', async () => {
    const { services } = await renderActions(myRide, { location: { position: null } });
    await pressButton('Start ride');
    await screen.findByText(/Your position isn't available/);
    services.location.configure({ position: undefined });
    await pressButton('Try again');
    expect(await screen.findByText(/^Ride started/)).toBeOnTheScreen();
  });

  test('denied location offers Settings', async () => {
    await renderActions(myRide, { location: { permission: 'denied' } });
    await pressButton('Start ride');
    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('offline it says that a connection is needed', async () => {
    await renderActions(myRide);
    await setOffline(true);
    await pressButton('Start ride');
    expect(await screen.findByText(/Starting the ride needs a connection/)).toBeOnTheScreen();
  });
});
