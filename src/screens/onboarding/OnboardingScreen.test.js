import { fireEvent, screen } from '@testing-library/react-native';
import {
  createSubscription,
  pressButton,
  renderScreen,
  setOffline,
} from '../../../test/support/screen/index.js';
import { LocalitySearchScreen } from './LocalitySearchScreen.js';
import { OnboardingScreen } from './OnboardingScreen.js';

const renderOnboarding = (api) =>
  renderScreen(OnboardingScreen, {
    profile: null,
    profileId: 'lucia',
    api,
    routes: { LocalitySearch: LocalitySearchScreen },
  });

async function fillProfile() {
  fireEvent.changeText(screen.getByLabelText('Your name'), '  Lucía   Moreno ');
  await pressButton(/^Home locality/);
  fireEvent.changeText(screen.getByLabelText('Search towns and cities'), 'velez malaga');
  await pressButton('Vélez-Málaga, Málaga');
}

test('names each missing field', async () => {
  await renderOnboarding();

  await pressButton('Continue');

  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose your home locality.')).toBeOnTheScreen();
});

test('creates a discoverable profile from the typed name and chosen locality', async () => {
  const { api } = await renderOnboarding();

  await fillProfile();
  await pressButton('Continue');

  expect(api.profile.createProfile).toHaveBeenCalledWith('lucia', {
    displayName: 'Lucía Moreno',
    homeLocality: 'Vélez-Málaga',
    homeLocalityId: '29094',
    ridingStyle: 'moderate',
    garagePoint: null,
    discoverable: true,
    language: 'en',
  });
});

test('offline, says so and keeps what was typed', async () => {
  await renderOnboarding();
  await fillProfile();
  await setOffline(true);

  await pressButton('Continue');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue(/Lucía\s+Moreno/);
});

test('does not show the form while it is unknown whether a profile exists', async () => {
  await renderOnboarding({ profile: { subscribeToProfile: createSubscription() } });

  await setOffline(true);

  expect(screen.getByText('Not saved on this phone yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen();
});
