import { DAY_MS, HOUR_MS } from '@rafaga/domain';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildListedRide, renderRides } from '../../../test/support/screen/rides.js';
import {
  buildParticipation,
  buildProfile,
  createSubscription,
  flushUpdates,
  getPointNorthOf,
  pressButton,
  setOffline,
  SEVILLA,
} from '../../../test/support/screen/index.js';
import { ApiError } from '../../services/firebase/apiError.js';

const ride = buildListedRide();

const getLastCriteria = (api) => api.nearby.fetchRidePage.mock.lastCall[0];

describe('list', () => {
  test('shows the distance, figures and tags of a ride', async () => {
    await renderRides([ride]);

    expect(await screen.findByText('Sevilla · 8 km away')).toBeVisible();
    expect(screen.getByLabelText('120 km, 2 h 25, 1 of 10 riders')).toBeVisible();
  });

  test('opens a ride', async () => {
    const { onNavigate } = await renderRides([ride]);

    await pressButton(/^Sierra Norte loop/);

    expect(onNavigate).toHaveBeenCalledWith('RideDetail', { rideId: ride.id });
  });

  test.each([
    ['Full', { participantCount: 10 }],
    ['Your ride', { organiserId: 'lucia' }],
    ['Under way', { status: 'started', startsAt: Date.now() }],
    ['Cancelled', { status: 'cancelled', cancelledAt: Date.now() }],
  ])('marks a ride as %s', async (label, fields) => {
    await renderRides([buildListedRide(fields)]);

    expect(await screen.findByRole('button', { name: `${label}: ${ride.title}` })).toBeVisible();
  });

  test('omits a ride that was cancelled more than 24 hours ago', async () => {
    const cancelledAt = Date.now() - DAY_MS - HOUR_MS;

    await renderRides([buildListedRide({ status: 'cancelled', cancelledAt })]);

    expect(await screen.findByText('No rides nearby')).toBeVisible();
  });

  test('shows my next ride although the filters exclude it', async () => {
    const rides = {
      subscribeToMyParticipations: createSubscription([buildParticipation(ride, buildProfile())]),
      subscribeToRide: createSubscription(ride),
    };

    await renderRides([], { api: { rides } });

    expect(await screen.findByRole('button', { name: /^Your next ride, Sierra/ })).toBeVisible();
  });

  test('loads the next page when every ride of a page is from a blocked organiser', async () => {
    const fetchRidePage = jest
      .fn()
      .mockResolvedValueOnce({
        rides: [buildListedRide({ id: 'hidden', organiserId: 'blocked' })],
        nextCursor: {},
      })
      .mockResolvedValueOnce({ rides: [ride], nextCursor: null });
    const riders = { subscribeToOutgoingBlocks: createSubscription([{ blockedId: 'blocked' }]) };

    await renderRides([], { api: { nearby: { fetchRidePage }, riders } });

    expect(await screen.findByTestId(`ride-card-${ride.id}`)).toBeVisible();
    expect(screen.queryByTestId('ride-card-hidden')).toBeNull();
  });

  test('offers a retry after an error', async () => {
    const fetchRidePage = jest
      .fn()
      .mockRejectedValueOnce(new ApiError('server-error'))
      .mockResolvedValue({ rides: [ride], nextCursor: null });
    await renderRides([], { api: { nearby: { fetchRidePage } } });

    await pressButton('Try again');

    expect(await screen.findByText(ride.title)).toBeVisible();
  });
});

describe('origin', () => {
  test('is the garage when I have one', async () => {
    const garagePoint = getPointNorthOf(SEVILLA, 3);

    const { api } = await renderRides([ride], { garagePoint });

    expect(getLastCriteria(api)).toMatchObject({
      origin: garagePoint,
      radiusKm: 50,
      windowId: 'thisWeek',
    });
  });

  test('is the home locality, with Garage disabled, when I have no garage', async () => {
    await renderRides([ride]);

    await pressButton(/^From a locality: Sevilla/);

    expect(screen.getByRole('radio', { name: 'Garage' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: /^Locality search/ })).toBeChecked();
  });

  test('disables Current location with an explanation when the permission is denied', async () => {
    await renderRides([ride], { location: { permission: 'denied' } });

    await pressButton(/^From a locality/);

    expect(screen.getByRole('radio', { name: 'Current location' })).toBeDisabled();
    expect(screen.getByText(/allow Ráfaga to use your location/)).toBeVisible();
  });

  test('is unchanged, with the reason, when no position is available', async () => {
    await renderRides([ride], { location: { position: null } });
    await pressButton(/^From a locality/);

    await userEvent.press(screen.getByRole('radio', { name: 'Current location' }));

    expect(await screen.findByText(/Your position isn't available/)).toBeVisible();
    expect(screen.getByRole('radio', { name: /^Locality search/ })).toBeChecked();
  });

  test('searches once for a drag of the radius slider', async () => {
    const { api } = await renderRides([ride]);
    await pressButton(/^From a locality/);
    api.nearby.fetchRidePage.mockClear();

    fireEvent(screen.getByLabelText('Radius'), 'slidingStart', 50);
    fireEvent(screen.getByLabelText('Radius'), 'valueChange', 60);
    fireEvent(screen.getByLabelText('Radius'), 'slidingComplete', 85);
    await flushUpdates();

    expect(api.nearby.fetchRidePage.mock.calls).toEqual([
      [expect.objectContaining({ radiusKm: 85 })],
    ]);
  });

  test('searches with a radius that a screen reader sets without a drag', async () => {
    const { api } = await renderRides([ride]);
    await pressButton(/^From a locality/);

    fireEvent(screen.getByLabelText('Radius'), 'valueChange', 60);
    await flushUpdates();

    expect(getLastCriteria(api).radiusKm).toBe(60);
  });
});

describe('empty state', () => {
  test('Widen radius reaches the nearest ride', async () => {
    const nearestRide = buildListedRide({ startLocality: 'Granada', distanceKm: 131.2 });
    const fetchNearestRide = jest.fn().mockResolvedValue(nearestRide);
    const { api } = await renderRides([], { api: { nearby: { fetchNearestRide } } });
    await screen.findByText('The nearest one this week leaves from Granada, 131 km away.');

    await pressButton('Widen radius');

    expect(getLastCriteria(api).radiusKm).toBe(135);
  });

  test('Create ride opens the form', async () => {
    const { onNavigate } = await renderRides([]);

    await pressButton('Create ride');

    expect(onNavigate).toHaveBeenCalledWith('RideForm', {});
  });
});

describe('offline', () => {
  test('an empty result is not reported as no rides', async () => {
    await renderRides([]);
    await screen.findByText('No rides nearby');

    await setOffline(true);

    expect(screen.queryByText('No rides nearby')).toBeNull();
    expect(screen.getByText('Searching needs a connection')).toBeVisible();
  });

  test('filters with no cached result show the last list with a note', async () => {
    const { api } = await renderRides([ride]);
    await screen.findByText(ride.title);
    api.nearby.fetchRidePage.mockRejectedValue(new ApiError('network'));
    await setOffline(true);

    await userEvent.press(screen.getByRole('radio', { name: 'All' }));

    expect(await screen.findByText(/your last saved list/)).toBeVisible();
    expect(screen.getByText(ride.title)).toBeVisible();
  });
});

describe('map', () => {
  test('loads every page', async () => {
    const farRide = buildListedRide({
      id: 'far',
      title: 'Far ride',
      start: getPointNorthOf(SEVILLA, 45),
    });
    const fetchRidePage = jest.fn(async ({ cursor }) =>
      cursor ? { rides: [farRide], nextCursor: null } : { rides: [ride], nextCursor: {} },
    );
    await renderRides([], { api: { nearby: { fetchRidePage } } });

    await pressButton('Show map');

    expect(await screen.findByRole('button', { name: /^Far ride/ })).toBeVisible();
  });

  test('lists the rides of coincident pins', async () => {
    await renderRides(['a', 'b', 'c'].map((id) => buildListedRide({ id })));
    await pressButton('Show map');

    await pressButton('3 rides');

    expect(screen.getByText('3 rides leave from here')).toBeVisible();
  });
});
