import { DAY_MS } from '@rafaga/domain';
import { act, screen } from '@testing-library/react-native';
import {
  createSubscription,
  getPointNorthOf,
  pressButton,
  renderScreen,
  setOffline,
  SEVILLA,
} from '../../../test/support/screen/index.js';
import { marcos, me, renderDetail, rocio } from '../../../test/support/screen/rideDetail.js';
import { pressButtonTwice } from '../../../test/support/screen/rides.js';
import { DOUBLE_TAP_INTERVAL_MS } from '../../hooks/rides/useDoubleTapGuard.js';
import { RideDetailScreen } from './RideDetailScreen.js';

const getLastScope = (api) => api.rides.subscribeToParticipants.mock.lastCall[0];

describe('content', () => {
  test('lists each stop with its distance from the previous point', async () => {
    await renderDetail();

    expect(await screen.findByText('Cantillana')).toBeVisible();
    expect(screen.getByText('24 km')).toBeVisible();
  });

  test('does not label a moved stop with its previous name', async () => {
    const { api, ride } = await renderDetail();
    const routeCoordinates = [SEVILLA, getPointNorthOf(SEVILLA, 60)];

    act(() => api.rides.subscribeToRide.emit({ ...ride, routeCoordinates }));

    expect(await screen.findByText('Stop 1')).toBeVisible();
  });

  test('shows notes as text', async () => {
    await renderDetail({ notes: '<b>Full tank</b> {{count}} 🏍️' });

    expect(screen.getByText('<b>Full tank</b> {{count}} 🏍️')).toBeVisible();
  });

  test('Directions opens the start point in the maps app', async () => {
    const { services } = await renderDetail();

    await pressButton('Directions');

    expect(services.system.directions).toEqual([SEVILLA]);
  });

  test('a cancelled ride offers no directions', async () => {
    await renderDetail({ status: 'cancelled', cancelReason: 'organiser' });

    expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
  });

  test('follows the live count', async () => {
    const { api, ride } = await renderDetail();

    act(() => api.rides.subscribeToRide.emit({ ...ride, participantCount: 9 }));

    expect(await screen.findByText('1 place left')).toBeVisible();
  });

  test('names a deleted organiser without a link', async () => {
    await renderDetail({ organiserId: null, organiserName: null, status: 'finished' });

    expect(screen.getByText('Deleted rider')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Organiser/ })).toBeNull();
  });

  test('says that an unknown ride was not found', async () => {
    const rides = { subscribeToRide: createSubscription(null) };

    await renderScreen(RideDetailScreen, { params: { rideId: 'unknown' }, api: { rides } });

    expect(await screen.findByText('Ride not found')).toBeVisible();
  });

  test('does not report an uncached ride as unknown while offline', async () => {
    await renderScreen(RideDetailScreen, { params: { rideId: 'uncached' } });

    await setOffline(true);

    expect(screen.getByText('Not saved on this phone yet')).toBeVisible();
  });
});

describe('join and leave', () => {
  test('Join lists me with my main motorcycle before any response', async () => {
    await renderDetail();

    await pressButton('Join');

    expect(screen.getByText('You · Yamaha Africa Twin')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Leave' })).toBeVisible();
  });

  test.each([
    ['a double tap on Join joins', 200, 'Leave'],
    ['a later second tap leaves', DOUBLE_TAP_INTERVAL_MS + 1, 'Join'],
  ])('%s', async (_, intervalMs, expectedLabel) => {
    await renderDetail();

    await pressButtonTwice(/^(Join|Leave)$/, intervalMs);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeVisible();
  });

  test('a ride of a blocked organiser explains why it has no Join button', async () => {
    await renderDetail({ blockedIds: [marcos.id] });

    expect(await screen.findByText(/rides aren't available to you/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
  });

  test('I can leave a ride after blocking its organiser', async () => {
    await renderDetail({ riders: [marcos, me], blockedIds: [marcos.id] });

    expect(screen.getByRole('button', { name: 'Leave' })).toBeVisible();
  });

  test('a leave made offline is confirmed when it arrives', async () => {
    const { api, ride } = await renderDetail({ riders: [marcos, me] });
    api.rides.leaveRide.mockResolvedValue({ ride: { ...ride, participantCount: 1, revision: 1 } });
    await setOffline(true);
    await pressButton('Leave');

    await setOffline(false);

    expect(await screen.findByText(`You've left ${ride.title}`)).toBeOnTheScreen();
  });

  test('Leave frees my place without a confirmation', async () => {
    const { api, ride } = await renderDetail({ riders: [marcos, me] });

    await pressButton('Leave');

    expect(api.rides.leaveRide).toHaveBeenCalledWith({ rideId: ride.id });
    expect(screen.getByText('9 places left')).toBeVisible();
  });

  test('Undo of a leave rejoins a ride that was full', async () => {
    await renderDetail({ riders: [marcos, me], riderLimit: 2 });
    await pressButton('Leave');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Leave' })).toBeVisible();
  });

  test('the organiser has no Leave button', async () => {
    await renderDetail({ riders: [me] });

    expect(screen.queryByRole('button', { name: 'Leave' })).toBeNull();
  });

  test.each([
    [{ status: 'started', startedAt: Date.now() }, /already set off/],
    [{ status: 'finished' }, /has finished/],
    [{ status: 'cancelled', cancelReason: 'organiser' }, /called it off/],
    [{ status: 'cancelled', cancelReason: 'not-started' }, /wasn't started/],
    [{ status: 'cancelled', cancelReason: 'account-deleted' }, /no longer on Ráfaga/],
  ])('a ride with %j explains why it has no Join button', async (fields, expectedText) => {
    await renderDetail(fields);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
  });
});

describe('participants', () => {
  test('a row opens the rider in the context of this ride', async () => {
    const { onNavigate, ride } = await renderDetail({ riders: [marcos, rocio] });

    await pressButton('Rocío Vega, Yamaha MT-07');

    expect(onNavigate).toHaveBeenCalledWith('RiderProfile', {
      profileId: 'rocio',
      displayName: 'Rocío Vega',
      rideId: ride.id,
    });
  });

  test('a blocked rider is counted but not named', async () => {
    await renderDetail({ riders: [marcos, rocio], blockedIds: [rocio.id] });

    expect(await screen.findByText("1 rider isn't shown because of a block.")).toBeVisible();
    expect(screen.queryByText('Rocío Vega')).toBeNull();
  });

  test('a rider who has not joined requests only discoverable ones', async () => {
    const { api } = await renderDetail();

    expect(getLastScope(api).isDiscoverableOnly).toBe(true);
  });

  test('a participant of a past ride requests all', async () => {
    const { api } = await renderDetail({
      riders: [marcos, me],
      status: 'finished',
      startsAt: Date.now() - 30 * DAY_MS,
    });

    expect(getLastScope(api).isDiscoverableOnly).toBe(false);
  });

  test('another rider requests none once the ride has finished', async () => {
    const { api } = await renderDetail({ status: 'finished' });

    expect(api.rides.subscribeToParticipants).not.toHaveBeenCalled();
    expect(screen.getByText(/only its riders see who was on it/)).toBeVisible();
  });

  test('the organiser removes one after a confirmation', async () => {
    const { api, ride } = await renderDetail({ riders: [me, rocio] });
    await pressButton('Manage');

    await pressButton('Remove Rocío Vega');
    await pressButton('Remove');

    expect(api.organiser.removeParticipant).toHaveBeenCalledWith({
      rideId: ride.id,
      profileId: 'rocio',
    });
  });
});

test('the menu lets another rider report the ride', async () => {
  const { onNavigate, ride } = await renderDetail();
  await pressButton('More options');

  await pressButton('Report ride');

  expect(onNavigate).toHaveBeenCalledWith('Report', { rideId: ride.id });
});
