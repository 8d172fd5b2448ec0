import { act, screen } from '@testing-library/react-native';
import {
  buildListedRide,
  pressButtonTwice,
  renderRides,
} from '../../../test/support/screen/rides.js';
import {
  buildParticipation,
  buildProfile,
  flushUpdates,
  getPointNorthOf,
  pressButton,
  setOffline,
  SEVILLA,
} from '../../../test/support/screen/index.js';
import { RouteThumbnail } from '../../components/rides/RouteThumbnail.js';
import { ApiError } from '../../services/firebase/apiError.js';
import { navigationRef } from '../../store/navigationRef.js';

// Each render of a card renders its thumbnail, so the calls of this mock count card renders.
jest.mock('../../components/rides/RouteThumbnail.js', () => ({
  RouteThumbnail: jest.fn(() => null),
}));

const ride = buildListedRide();

const findCardButton = (label) => screen.findByRole('button', { name: `${label}: ${ride.title}` });
const pressJoin = () => pressButton(`Join: ${ride.title}`);

function buildJoinResult(joinedRide) {
  return {
    ride: { ...joinedRide, participantCount: 2, revision: 1 },
    participation: buildParticipation(joinedRide, buildProfile()),
  };
}

test('Join changes the card before any response', async () => {
  await renderRides([ride]);

  await pressJoin();

  expect(await findCardButton('Joined')).toBeVisible();
  expect(screen.getByText('2/10')).toBeVisible();
});

test('a double tap on Join does not open the ride', async () => {
  const { onNavigate } = await renderRides([ride]);

  await pressButtonTwice(/^Join(ed)?:/, 200);

  expect(onNavigate).not.toHaveBeenCalled();
});

describe('after a first join, my next ride', () => {
  const NEXT_RIDE = { name: /^Your next ride/ };

  test('is not inserted above the tapped card', async () => {
    await renderRides([ride]);

    await pressJoin();

    expect(screen.queryByRole('button', NEXT_RIDE)).toBeNull();
  });

  test('is shown when I return to the list', async () => {
    await renderRides([ride], { routes: { RideDetail: () => null } });
    await pressJoin();
    await pressButton(/^Sierra Norte loop/);

    act(() => navigationRef.goBack());

    expect(await screen.findByRole('button', NEXT_RIDE)).toBeOnTheScreen();
  });
});

test('a confirmed join counts me once', async () => {
  const joinRide = jest.fn().mockResolvedValue(buildJoinResult(ride));
  await renderRides([ride], { api: { rides: { joinRide } } });

  await pressJoin();

  expect(joinRide.mock.calls).toEqual([[{ rideId: ride.id }]]);
  expect(await screen.findByText('2/10')).toBeVisible();
});

test('a refused join rolls back with the reason', async () => {
  const joinRide = jest.fn().mockRejectedValue(new ApiError('removed-from-ride'));
  await renderRides([ride], { api: { rides: { joinRide } } });

  await pressJoin();

  expect(await screen.findByText(/The organiser removed you from this ride/)).toBeOnTheScreen();
  expect(await findCardButton('Join')).toBeVisible();
  expect(screen.getByText('1/10')).toBeVisible();
});

test('a tap on Full says so and sends nothing', async () => {
  const { api } = await renderRides([buildListedRide({ participantCount: 10 })]);

  await pressButton(`Full: ${ride.title}`);

  expect(screen.getByText('Full: there are no places left.')).toBeOnTheScreen();
  expect(api.rides.joinRide).not.toHaveBeenCalled();
});

test('a join made offline shows as pending', async () => {
  await renderRides([ride]);
  await setOffline(true);

  await pressJoin();

  expect(await findCardButton('Pending')).toBeVisible();
});

test('Undo of an unsent join sends nothing on reconnect', async () => {
  const { api } = await renderRides([ride]);
  await setOffline(true);
  await pressJoin();

  await pressButton('Undo');
  await setOffline(false);

  expect(await findCardButton('Join')).toBeVisible();
  expect(api.rides.joinRide).not.toHaveBeenCalled();
  expect(api.rides.leaveRide).not.toHaveBeenCalled();
});

test.each([20, 200])('one join re-renders one card among %i', async (rideCount) => {
  const otherRides = Array.from({ length: rideCount - 1 }, (_, index) =>
    buildListedRide({
      id: `other-${index}`,
      title: `Other ${index}`,
      start: getPointNorthOf(SEVILLA, index + 1),
    }),
  );
  const result = buildJoinResult(ride);
  const joinRide = jest.fn().mockResolvedValue(result);
  const { api } = await renderRides([ride, ...otherRides], { api: { rides: { joinRide } } });
  await screen.findByText('Other 1');
  RouteThumbnail.mockClear();

  await pressJoin();
  act(() => api.rides.subscribeToMyParticipations.emit([result.participation]));
  act(() => api.rides.subscribeToRide.emit(result.ride));
  await flushUpdates();

  const renderedStartLats = RouteThumbnail.mock.calls.map(([{ points }]) => points[0].lat);
  expect(new Set(renderedStartLats)).toEqual(new Set([ride.startLat]));
});
