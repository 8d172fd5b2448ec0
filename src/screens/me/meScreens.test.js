import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  buildMotorcycle,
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
import { useEnqueueAction } from '../../hooks/common/useEnqueueAction.js';
import { ApiError } from '../../services/firebase/apiError.js';
import { Button } from '../../components/common/Button.js';
import { SettingsScreen } from '../settings/SettingsScreen.js';
import { EditAvailabilityScreen } from './EditAvailabilityScreen.js';
import { EditProfileScreen } from './EditProfileScreen.js';
import { MeScreen } from './MeScreen.js';
import { MyRidesScreen } from './MyRidesScreen.js';

function createJoinedRideApi(ride) {
  return {
    subscribeToMyParticipations: createSubscription([buildParticipation(ride, buildProfile())]),
    subscribeToRide: createSubscription(ride),
  };
}

describe('Me', () => {
  test.each([
    [1, 1],
    [3, 3],
    [200, 3],
  ])('a garage of %d first draws %d cards', async (count, expectedCardCount) => {
    const motorcycles = Array.from({ length: count }, (_, index) =>
      buildMotorcycle({ id: `m${index}`, createdAt: index }),
    );
    await renderScreen(MeScreen, {
      api: { garage: { subscribeToMotorcycles: createSubscription(motorcycles) } },
    });

    expect(screen.getByText(`My garage · ${count}`)).toBeOnTheScreen();
    expect(screen.getAllByText('Yamaha MT-07')).toHaveLength(expectedCardCount);
  });

  test('names the riding style as a pace in Spanish', async () => {
    await renderScreen(MeScreen, { language: 'es' });

    expect(screen.getByText('Sevilla · Ritmo medio')).toBeOnTheScreen();
  });

  test('summarizes each availability row for screen readers', async () => {
    const subscribeToAvailability = createSubscription(['5_morning', '6_morning']);
    await renderScreen(MeScreen, { api: { me: { subscribeToAvailability } } });

    expect(screen.getByLabelText('Morning: Saturday, Sunday')).toBeOnTheScreen();
  });

  test('opens an upcoming ride that I joined', async () => {
    const ride = buildRide();
    const { onNavigate } = await renderScreen(MeScreen, {
      api: { rides: createJoinedRideApi(ride) },
    });

    fireEvent.press(await screen.findByText(ride.title));

    expect(onNavigate).toHaveBeenCalledWith('RideDetail', { rideId: ride.id });
  });

  test('lists a ride that I organise only once', async () => {
    const ride = buildRide({ organiserId: 'lucia' });
    const fetchOrganisedRidePage = jest.fn().mockResolvedValue({ rides: [ride], nextCursor: null });
    await renderScreen(MeScreen, {
      api: { rides: createJoinedRideApi(ride), me: { fetchOrganisedRidePage } },
    });

    expect(await screen.findAllByText(ride.title)).toHaveLength(1);
  });

  test('the discoverable switch stays on when the change cannot be saved', async () => {
    await renderScreen(MeScreen);
    await setOffline(true);

    fireEvent(screen.getByLabelText('Discoverable'), 'valueChange', false);

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(await screen.findByText(/^Other riders can find you/)).toBeOnTheScreen();
  });
});

describe('My rides', () => {
  test('a failed load offers a retry', async () => {
    const ride = buildRide({ organiserId: 'lucia', status: 'finished' });
    const fetchOrganisedRidePage = jest
      .fn()
      .mockRejectedValueOnce(new ApiError('server-error'))
      .mockResolvedValue({ rides: [ride], nextCursor: null });
    await renderScreen(MyRidesScreen, {
      params: { kind: 'organised' },
      api: { me: { fetchOrganisedRidePage } },
    });

    await pressButton('Try again');

    expect(await screen.findByText(ride.title)).toBeOnTheScreen();
  });
});

describe('Edit availability', () => {
  test('saves only the slots that changed', async () => {
    const me = {
      subscribeToAvailability: createSubscription(['0_evening', '5_morning']),
      saveAvailability: jest.fn(),
    };
    await renderScreen(EditAvailabilityScreen, { api: { me } });
    await userEvent.press(screen.getByRole('checkbox', { name: 'Monday, Evening' }));
    await userEvent.press(screen.getByRole('checkbox', { name: 'Sunday, Afternoon' }));

    await pressButton('Save');

    expect(me.saveAvailability).toHaveBeenCalledWith('lucia', {
      addedSlots: [{ weekday: 6, slot: 'afternoon' }],
      removedSlots: [{ weekday: 0, slot: 'evening' }],
    });
  });

  test('keeps a slot that arrives from the server after the form has opened', async () => {
    const me = { subscribeToAvailability: createSubscription([]), saveAvailability: jest.fn() };
    await renderScreen(EditAvailabilityScreen, { api: { me } });
    await userEvent.press(screen.getByRole('checkbox', { name: 'Sunday, Afternoon' }));
    act(() => me.subscribeToAvailability.emit(['5_morning']));
    await flushUpdates();

    await pressButton('Save');

    expect(me.saveAvailability).toHaveBeenCalledWith('lucia', {
      addedSlots: [{ weekday: 6, slot: 'afternoon' }],
      removedSlots: [],
    });
  });
});

describe('Edit profile', () => {
  test('saves only the field that changed', async () => {
    const saveProfile = jest.fn();
    await renderScreen(EditProfileScreen, {
      garagePoint: SEVILLA,
      api: { profile: { saveProfile } },
    });
    await userEvent.press(screen.getByRole('radio', { name: 'Sporty' }));

    await pressButton('Save');

    expect(saveProfile).toHaveBeenCalledWith('lucia', { ridingStyle: 'sporty' });
  });

  test('offers no Save until the garage point is known', async () => {
    await renderScreen(EditProfileScreen, {
      api: { profile: { subscribeToGaragePoint: createSubscription() } },
    });

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

describe('Settings', () => {
  function SettingsWithJoinButton(props) {
    const enqueueAction = useEnqueueAction();
    return (
      <>
        <Button label="Join" onPress={() => enqueueAction({ type: 'join', rideId: 'ronda' })} />
        <SettingsScreen {...props} />
      </>
    );
  }

  test('signs out after confirmation', async () => {
    const { api } = await renderScreen(SettingsScreen);

    await pressButton('Sign out');
    await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

    expect(api.session.signOut).toHaveBeenCalledTimes(1);
  });

  test('warns that signing out loses unsent actions', async () => {
    await renderScreen(SettingsWithJoinButton);
    await setOffline(true);
    await pressButton('Join');

    await pressButton('Sign out');

    expect(screen.getByText(/^1 action hasn't been sent yet/)).toBeOnTheScreen();
  });

  test.each(['Ráfaga 1.0.0', /IGN.*CC BY 4\.0/, /GeoNames.*CC BY 4\.0/])(
    'shows %s',
    async (text) => {
      await renderScreen(SettingsScreen);

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );
});
