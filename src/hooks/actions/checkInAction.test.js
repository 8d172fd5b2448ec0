import { DAY_MS } from '@rafaga/domain';
import { act, screen } from '@testing-library/react-native';
import {
  buildParticipation,
  buildProfile,
  buildRide,
  createSubscription,
  flushUpdates,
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
import { CheckInScreen } from '../../screens/ride-day/CheckInScreen.js';
import { LevelUpScreen } from '../../screens/ride-day/LevelUpScreen.js';
import { ApiError } from '../../services/firebase/apiError.js';
import { navigateTo } from '../../store/navigationRef.js';
import { useEnqueueAction } from '../common/useEnqueueAction.js';

const dueRide = buildRide({ startsAt: Date.now() });
const refuseWith = (reason) => () => Promise.reject(new ApiError(reason));

/** Renders an offline phone at the start point. Returns the result with `enqueueAction`. */
async function renderOffline(api) {
  const onRender = jest.fn();
  function QueueScreen() {
    onRender(useEnqueueAction());
    return null;
  }
  const result = await renderScreen(QueueScreen, {
    api,
    location: { position: SEVILLA },
    routes: { CheckIn: CheckInScreen, LevelUp: LevelUpScreen },
  });
  await setOffline(true);
  return { ...result, enqueueAction: onRender.mock.lastCall[0] };
}

async function queueCheckIn(ride) {
  act(() => navigateTo('CheckIn', { rideId: ride.id }));
  await screen.findByText('Saved, not sent yet');
}

async function emitUpdate(subscription, data) {
  act(() => subscription.emit(data));
  await flushUpdates();
}

describe('a check-in that arrived before the start', () => {
  async function renderRefusedCheckIn() {
    const rides = createJoinedRideApi(dueRide);
    await renderOffline({ rides, rideDay: { checkIn: refuseWith('ride-not-started') } });
    await queueCheckIn(dueRide);
    await setOffline(false);
    await screen.findByRole('button', { name: 'Retry check-in' });
    return rides;
  }

  test('asks for a retry once the ride has started', async () => {
    const { subscribeToRide } = await renderRefusedCheckIn();
    await emitUpdate(subscribeToRide, { ...dueRide, status: 'started', startedAt: Date.now() });
    expect(screen.getByText(/The ride has started now, so try again/)).toBeOnTheScreen();
  });

  test('cannot be resent after the ride is rescheduled', async () => {
    const { subscribeToRide } = await renderRefusedCheckIn();
    await emitUpdate(subscribeToRide, { ...dueRide, startsAt: dueRide.startsAt + DAY_MS });
    expect(screen.queryByRole('button', { name: 'Retry check-in' })).toBeNull();
  });
});

describe('a check-in queued behind a join', () => {
  async function queueJoinAndCheckIn() {
    const rides = {
      subscribeToRide: createSubscription(dueRide),
      subscribeToMyParticipations: createSubscription([]),
      joinRide: refuseWith('ride-full'),
    };
    const rideDay = { checkIn: refuseWith('not-joined') };
    const { enqueueAction } = await renderOffline({ rides, rideDay });
    await act(() => enqueueAction({ type: 'join', rideId: dueRide.id, rideTitle: dueRide.title }));
    await queueCheckIn(dueRide);
    return rides;
  }

  test('warns that the join is not confirmed either', async () => {
    await queueJoinAndCheckIn();
    expect(screen.getByText(/You aren't on the rider list yet/)).toBeOnTheScreen();
  });

  test('leaves no refusal for a later join to show', async () => {
    const { subscribeToMyParticipations } = await queueJoinAndCheckIn();
    await setOffline(false);
    await screen.findByText(/^Your check-in didn't count\./);

    await emitUpdate(subscribeToMyParticipations, [buildParticipation(dueRide, buildProfile())]);

    expect(screen.queryByRole('heading', { name: "Your check-in didn't count" })).toBeNull();
  });
});

test('a new level from one ride keeps the Check-in screen of another ride', async () => {
  const ride = buildStartedRide();
  const checkIn = jest
    .fn(() => new Promise(() => {}))
    .mockResolvedValueOnce(buildAward({ totalPoints: 130 }));
  const { enqueueAction, getRouteName } = await renderOffline({
    rides: createJoinedRideApi(ride),
    rideDay: { checkIn },
  });
  await act(() => enqueueAction({ type: 'checkIn', rideId: 'ronda', proof: { code: 'code' } }));
  await queueCheckIn(ride);
  await setOffline(false);

  await pressButton('Continue');

  expect(getRouteName()).toBe('CheckIn');
});

test('a check-in whose request got no answer can be left to send itself', async () => {
  const ride = buildStartedRide();
  const checkIn = jest.fn(refuseWith('network'));
  await renderOffline({ rides: createJoinedRideApi(ride), rideDay: { checkIn } });
  await queueCheckIn(ride);

  await setOffline(false);
  await setOffline(true);
  await setOffline(false);

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});
