import { screen, userEvent } from '@testing-library/react-native';
import {
  buildMotorcycle,
  buildProfile,
  createSubscription,
  pressButton,
  renderScreen,
  setOffline,
} from '../../../test/support/screen/index.js';
import { pressButtonTwice } from '../../../test/support/screen/rides.js';
import { ApiError } from '../../services/firebase/apiError.js';
import { BlockedRidersScreen } from './BlockedRidersScreen.js';
import { FollowsScreen } from './FollowsScreen.js';
import { GuidePickerScreen } from './GuidePickerScreen.js';
import { ReportScreen } from './ReportScreen.js';
import { RiderProfileScreen } from './RiderProfileScreen.js';

const paco = buildProfile({
  id: 'paco',
  displayName: 'Paco Ruiz',
  level: 5,
  checkedInRideCount: 14,
});
const marta = buildProfile({ id: 'marta', displayName: 'Marta Gil' });
const block = { id: 'lucia_paco', blockerId: 'lucia', blockedId: 'paco', blockedName: 'Paco Ruiz' };

const findButton = (name) => screen.findByRole('button', { name });

describe('Rider profile', () => {
  const pacoDetails = {
    profile: paco,
    motorcycles: [buildMotorcycle()],
    availabilityKeys: ['5_morning'],
  };

  function renderProfile({ rider = pacoDetails, params, ...ridersApi } = {}) {
    return renderScreen(RiderProfileScreen, {
      params: { profileId: 'paco', ...params },
      api: {
        riders: {
          fetchRiderProfile: jest.fn().mockResolvedValue(rider),
          subscribeToIsFollowing: createSubscription(false),
          ...ridersApi,
        },
      },
    });
  }

  test('shows the level, riding style, ride count, garage and availability', async () => {
    await renderProfile();

    for (const text of ['Curva', 'Sevilla · Moderate', '14', 'Yamaha MT-07']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText('Morning: Saturday')).toBeOnTheScreen();
  });

  test('Follow becomes Following before the server answers', async () => {
    await renderProfile();

    await pressButton('Follow');

    expect(await findButton('Following')).toBeOnTheScreen();
  });

  test('a double tap on Follow does not unfollow', async () => {
    await renderProfile();

    await pressButtonTwice(/^Follow/, 200);

    expect(await findButton('Following')).toBeOnTheScreen();
  });

  test('a refused follow changes back and says why', async () => {
    await renderProfile({
      followRider: jest.fn().mockRejectedValue(new ApiError('permission-denied')),
    });

    await pressButton('Follow');

    expect(await screen.findByText('This rider is no longer available.')).toBeOnTheScreen();
    expect(await findButton('Follow')).toBeOnTheScreen();
  });

  test('Following unfollows', async () => {
    const { api } = await renderProfile({ subscribeToIsFollowing: createSubscription(true) });

    await pressButton('Following');

    expect(api.riders.unfollowRider).toHaveBeenCalledWith({
      followerId: 'lucia',
      followeeId: 'paco',
    });
  });

  test('my own profile has neither Follow nor a menu', async () => {
    await renderProfile({
      rider: { ...pacoDetails, profile: buildProfile() },
      params: { profileId: 'lucia' },
    });
    await screen.findByText('Lucía Romero');

    expect(screen.queryByRole('button', { name: /Follow|More options/ })).toBeNull();
  });

  test('a rider with a private profile can be blocked', async () => {
    const { api } = await renderProfile({ rider: null, params: { displayName: 'Paco Ruiz' } });
    await screen.findByText('This profile is private');

    await pressButton('More options');
    await pressButton('Block');
    await screen.findByText('Block Paco Ruiz?');
    await pressButton('Block');

    expect(api.riders.blockRider).toHaveBeenCalledWith({
      blockerId: 'lucia',
      blockedId: 'paco',
      blockedName: 'Paco Ruiz',
    });
  });

  test('the profile of a rider who blocked me is unavailable', async () => {
    await renderProfile({ subscribeToIncomingBlocks: createSubscription([{ blockerId: 'paco' }]) });

    expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Follow' })).toBeNull();
  });
});

describe('Follows', () => {
  test('lists the riders of the requested kind', async () => {
    const fetchFollowPage = async (_, { kind }) => ({
      riders: [kind === 'followers' ? marta : paco],
      nextCursor: null,
    });
    await renderScreen(FollowsScreen, {
      params: { kind: 'followers' },
      api: { riders: { fetchFollowPage } },
    });

    expect(await screen.findByText('Marta Gil')).toBeOnTheScreen();
  });
});

describe('Blocked riders', () => {
  test('Unblock deletes the block', async () => {
    const { api } = await renderScreen(BlockedRidersScreen, {
      api: { riders: { subscribeToOutgoingBlocks: createSubscription([block]) } },
    });

    await pressButton('Unblock Paco Ruiz');

    expect(api.riders.unblockRider).toHaveBeenCalledWith({ blockerId: 'lucia', blockedId: 'paco' });
  });
});

describe('Guide picker', () => {
  function renderPicker(fetchFollowPage) {
    const fetchCoRiders = async () => [{ ...paco, sharedRideCount: 2 }];
    return renderScreen(GuidePickerScreen, {
      params: { guideId: null },
      api: { riders: { fetchCoRiders, fetchFollowPage } },
    });
  }

  test('lists a co-rider who is also a follower once', async () => {
    await renderPicker(async () => ({ riders: [paco, marta], nextCursor: null }));
    await screen.findByText('Marta Gil');

    expect(screen.getAllByText('Paco Ruiz')).toHaveLength(1);
  });

  test('a typed name finds a follower on a later page', async () => {
    await renderPicker(async (_, { cursor }) =>
      cursor
        ? { riders: [marta], nextCursor: null }
        : { riders: [paco], nextCursor: { id: 'paco' } },
    );

    await userEvent.paste(screen.getByLabelText('Search by name'), 'gil');

    expect(await screen.findByText('Marta Gil')).toBeOnTheScreen();
    expect(screen.queryByText('Paco Ruiz')).toBeNull();
  });
});

describe('Report', () => {
  const renderReport = (ridersApi = {}) =>
    renderScreen(ReportScreen, { params: { rideId: 'ronda' }, api: { riders: ridersApi } });
  const chooseReason = (name) => userEvent.press(screen.getByRole('radio', { name }));

  test('needs a reason', async () => {
    await renderReport();

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  test('"Something else" needs details', async () => {
    await renderReport();

    await chooseReason('Something else');
    await pressButton('Send report');

    expect(await screen.findByText(/^Tell us what happened/)).toBeOnTheScreen();
  });

  test('sends the ride and the reason, and closes', async () => {
    const { api, getRouteName } = await renderReport({
      reportContent: jest.fn().mockResolvedValue({}),
    });

    await chooseReason('Spam or advertising');
    await pressButton('Send report');
    await screen.findByText('Report sent. Thank you.');

    expect(api.riders.reportContent).toHaveBeenCalledWith(
      expect.objectContaining({ subjectType: 'ride', subjectId: 'ronda', reason: 'spam' }),
    );
    expect(getRouteName()).toBe('Previous');
  });

  test('offline, it says so and keeps the details', async () => {
    await renderReport();
    await setOffline(true);

    await chooseReason('Spam or advertising');
    await userEvent.paste(screen.getByLabelText('Details'), 'Sells helmets');
    await pressButton('Send report');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Details')).toHaveDisplayValue('Sells helmets');
  });
});
