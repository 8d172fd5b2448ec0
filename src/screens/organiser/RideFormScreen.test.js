import { DAY_MS, HOUR_MS } from '@rafaga/domain';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  buildProfile,
  flushUpdates,
  pressButton,
  renderScreen,
  setOffline,
  SEVILLA,
} from '../../../test/support/screen/index.js';
import { renderRideForm, STOPS } from '../../../test/support/screen/rideForm.js';
import { Button } from '../../components/common/Button.js';
import { useScreenResponse } from '../../hooks/common/useScreenRequest.js';
import { ApiError } from '../../services/firebase/apiError.js';
import { RideFormScreen } from './RideFormScreen.js';

const renderEditForm = (options) => renderRideForm('rideId', options);
const getPicker = () => screen.getByTestId('date-time-picker');

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await flushUpdates();
}

async function saveAndGetInput(api) {
  await pressButton('Save changes');
  return api.organiser.updateRide.mock.lastCall[0];
}

function createPickerScreen(response) {
  return function PickerScreen() {
    const respond = useScreenResponse();
    return <Button label="Respond" onPress={() => respond(response)} />;
  };
}

describe('a new ride', () => {
  test('names every missing field and sends nothing', async () => {
    const { api } = await renderScreen(RideFormScreen);
    await pressButton('Publish ride');

    for (const message of [
      'Give the ride a title.',
      'Choose where the ride starts.',
      'Enter the distance.',
      'Enter the riding time.',
      'Choose at least one tag.',
    ]) {
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
    expect(api.organiser.createRide).not.toHaveBeenCalled();
  });

  test('labels a picked point with its nearest locality', async () => {
    await renderScreen(RideFormScreen, { routes: { PointPicker: createPickerScreen(SEVILLA) } });
    await pressButton('Choose start point');
    await pressButton('Respond');

    expect(screen.getByRole('button', { name: 'Start point: Sevilla' })).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    await renderScreen(RideFormScreen);
    await enterText('Title', 'Curvas');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('tells a hidden organiser that their name is shown', async () => {
    await renderScreen(RideFormScreen, { profile: buildProfile({ discoverable: false }) });

    expect(screen.getByText(/your name is shown/)).toBeOnTheScreen();
  });
});

describe('fields', () => {
  test.each([
    ['Title', 'ab', 'Use at least 3 characters.'],
    ['Title', 'a'.repeat(61), 'Use at most 60 characters.'],
    ['Distance', '2001', 'From 1 to 2,000 km.'],
    ['Distance', '1.2.3', 'Check the dots and commas: 85.5 or 1200.'],
    ['Riding time', '73 h', 'From 5 min to 72 h.'],
    ['Riding time', '3', 'Hours or minutes? Write 2 h 30 or 45 min.'],
    ['Rider limit', '51', 'Enter a limit from 2 to 50.'],
    ['Rider limit', '3', 'More riders than that have already joined.'],
    ['Notes (optional)', 'a'.repeat(501), 'Use at most 500 characters.'],
  ])('%s explains invalid text (case %#)', async (label, text, message) => {
    await renderEditForm({ rideFields: { participantCount: 4 } });
    await enterText(label, text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('shows and saves a typed 85,5 as 86 km', async () => {
    const { api } = await renderEditForm();
    await enterText('Distance', '85,5');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('86 km');
    expect((await saveAndGetInput(api)).km).toBe(86);
  });

  test('offers no fifth tag', async () => {
    await renderEditForm({ rideFields: { tags: ['curves', 'road', 'trail'] } });
    await userEvent.press(screen.getByRole('checkbox', { name: 'Trips' }));

    expect(screen.getByRole('checkbox', { name: 'Night' })).toBeDisabled();
  });

  test('holds the picked date and time through a render and a dismissed picker', async () => {
    const { api, ride } = await renderEditForm();
    await pressButton(/^Date/);
    fireEvent(getPicker(), 'confirm', ride.startsAt + DAY_MS);
    await enterText('Title', 'Another title');
    await pressButton(/^Time/);
    fireEvent(getPicker(), 'confirm', getPicker().props.value + HOUR_MS);
    await pressButton(/^Date/);
    fireEvent(getPicker(), 'dismiss');

    expect(screen.queryByTestId('date-time-picker')).toBeNull();
    expect((await saveAndGetInput(api)).startsAt).toBe(ride.startsAt + DAY_MS + HOUR_MS);
  });

  test('reports a picked time that has passed', async () => {
    await renderEditForm();
    await pressButton(/^Time/);
    fireEvent(getPicker(), 'confirm', Date.now() - HOUR_MS);

    expect(await screen.findByText(/That time has passed/)).toBeOnTheScreen();
  });
});

describe('the guide', () => {
  const rideFields = { guideId: 'marta', guideName: 'Marta Gil' };

  test.each([
    [{ id: 'paco', displayName: 'Paco Ruiz' }, 'paco'],
    [null, null],
  ])('is saved when %j is picked', async (guide, expectedId) => {
    const routes = { GuidePicker: createPickerScreen(guide) };
    const { api } = await renderEditForm({ rideFields, routes });
    await pressButton('Guide (optional): Marta Gil');
    await pressButton('Respond');

    expect((await saveAndGetInput(api)).guideId).toBe(expectedId);
  });

  test('is not sent when it was not edited', async () => {
    const { api } = await renderEditForm({ rideFields });

    expect(await saveAndGetInput(api)).not.toHaveProperty('guideId');
  });

  test('leaves the open form on stepping down', async () => {
    const { api, ride } = await renderEditForm({ rideFields });

    act(() => api.rides.subscribeToRide.emit({ ...ride, guideId: null, guideName: null }));

    expect(await screen.findByRole('button', { name: /No guide$/ })).toBeOnTheScreen();
  });
});

describe('the route', () => {
  test.each([
    ['Move up', ['Cazalla', 'Cantillana']],
    ['Remove stop', ['Cantillana']],
  ])('applies %s to the last stop', async (action, expectedLabels) => {
    const { api } = await renderEditForm();
    await pressButton('Stop 2: Cazalla');
    await pressButton(action);

    expect((await saveAndGetInput(api)).stops.map(({ label }) => label)).toEqual(expectedLabels);
  });

  test('renames a stop', async () => {
    await renderEditForm();
    await pressButton('Stop 1: Cantillana');
    await pressButton('Rename');
    await enterText('Name', ' Venta  El Cruce ');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Stop 1: Venta El Cruce' })).toBeOnTheScreen();
  });

  test('offers no ninth stop', async () => {
    await renderEditForm({ rideFields: { stops: Array(8).fill(STOPS[0]) } });

    expect(screen.getByRole('button', { name: 'Add stop' })).toBeDisabled();
  });

  test('warns of a start beside my garage', async () => {
    await renderEditForm({ garagePoint: SEVILLA });

    expect(await screen.findByText(/close to your garage/)).toBeOnTheScreen();
  });
});

describe('saving an edit', () => {
  test('closes the form without a question', async () => {
    const updateRide = jest.fn(async ({ rideId }) => ({ ride: { id: rideId, revision: 0 } }));
    const { getRouteName } = await renderEditForm({ organiserApi: { updateRide } });
    await enterText('Title', 'Another title');
    await pressButton('Save changes');

    expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
    expect(getRouteName()).toBe('Previous');
  });

  test('keeps the contents offline and says why', async () => {
    await renderEditForm();
    await enterText('Title', 'Another title');
    await setOffline(true);
    await pressButton('Save changes');

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Another title');
  });

  test("gives the reason of the server's refusal", async () => {
    const error = new ApiError('limit-below-joined', { details: { participantCount: 11 } });
    await renderEditForm({ organiserApi: { updateRide: jest.fn().mockRejectedValue(error) } });
    await pressButton('Save changes');

    expect(await screen.findByText(/11 riders have joined/)).toBeOnTheScreen();
  });
});
