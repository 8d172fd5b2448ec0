import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  buildMotorcycle,
  buildProfile,
  createSubscription,
  flushUpdates,
  pressButton,
  renderScreen,
  setOffline,
} from '../../../test/support/screen/index.js';
import { ApiError } from '../../services/firebase/apiError.js';
import { GarageScreen } from './GarageScreen.js';
import { MotorcycleFormScreen } from './MotorcycleFormScreen.js';

const YAMAHA = buildMotorcycle({ createdAt: 1 });
const VESPA = buildMotorcycle({
  id: 'vespa',
  type: 'scooter',
  make: 'Vespa',
  model: 'Elettrica',
  cc: 0,
  createdAt: 2,
});

function renderWithGarage(Screen, motorcycles, { params, saveMotorcycle = jest.fn() } = {}) {
  const garage = {
    subscribeToMotorcycles: createSubscription(motorcycles),
    saveMotorcycle,
    deleteMotorcycle: jest.fn(),
  };
  return renderScreen(Screen, { params, api: { garage, profile: { saveProfile: jest.fn() } } });
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

async function toggleSwitch(label) {
  fireEvent(screen.getByLabelText(label), 'valueChange', true);
  await flushUpdates();
}

async function renderFilledForm(options) {
  const result = await renderWithGarage(MotorcycleFormScreen, [YAMAHA], options);
  await typeText('Make', 'honda');
  await typeText('Model', 'Africa Twin');
  await typeText('Displacement', '1.084 cc');
  return result;
}

const getSavedValues = (api) => api.garage.saveMotorcycle.mock.calls[0][1];

describe('Motorcycle form', () => {
  test('saves the chosen type and color with the normalized text', async () => {
    const { api } = await renderFilledForm();
    await userEvent.press(screen.getByRole('radio', { name: 'Trail' }));
    await userEvent.press(screen.getByRole('radio', { name: 'Red' }));

    await pressButton('Save');

    expect(getSavedValues(api)).toMatchObject({
      type: 'trail',
      color: 'red',
      make: 'Honda',
      model: 'Africa Twin',
      cc: 1084,
    });
  });

  test('closes without a question after a save', async () => {
    const { getRouteName } = await renderFilledForm();

    await pressButton('Save');

    expect(getRouteName()).toBe('Previous');
  });

  test.each([
    ['Electric', { cc: 0 }],
    ['Main motorcycle', { isPrimary: true }],
  ])('the %s switch saves %j', async (label, expectedValues) => {
    const { api } = await renderFilledForm();
    await toggleSwitch(label);

    await pressButton('Save');

    expect(getSavedValues(api)).toMatchObject(expectedValues);
  });

  test('a suggestion fills in the make', async () => {
    await renderWithGarage(MotorcycleFormScreen, []);
    await typeText('Make', 'kaw');

    await pressButton('Kawasaki');

    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Kawasaki');
  });

  test.each([
    ['49', 'It must be between 50 and 2500 cc'],
    ['1.2.00', 'The dots or commas are unclear. Write it like 1200'],
  ])('explains what is wrong with the displacement %j', async (text, message) => {
    await renderFilledForm();
    await typeText('Displacement', text);

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a failed save keeps the contents and says why', async () => {
    await renderFilledForm({
      saveMotorcycle: jest.fn().mockRejectedValue(new ApiError('server-error')),
    });

    await pressButton('Save');

    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Africa Twin');
  });

  test('an offline save sends nothing and says why', async () => {
    const { api } = await renderFilledForm();
    await setOffline(true);

    await pressButton('Save');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(api.garage.saveMotorcycle).not.toHaveBeenCalled();
  });

  test('asks before discarding edits', async () => {
    const { getRouteName } = await renderFilledForm();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getRouteName()).toBe('Tested');
  });

  test('deletes only after confirmation', async () => {
    const { api } = await renderWithGarage(MotorcycleFormScreen, [YAMAHA], {
      params: { motorcycleId: YAMAHA.id },
    });

    await pressButton('Delete');
    expect(api.garage.deleteMotorcycle).not.toHaveBeenCalled();

    await userEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
    expect(api.garage.deleteMotorcycle).toHaveBeenCalledWith('lucia', YAMAHA.id);
  });
});

describe('Garage', () => {
  test('an empty garage invites me to add a motorcycle', async () => {
    const { onNavigate } = await renderWithGarage(GarageScreen, []);

    await pressButton('Add motorcycle');

    expect(onNavigate).toHaveBeenCalledWith('MotorcycleForm', undefined);
  });

  test('marks the oldest motorcycle as main until the profile names one', async () => {
    await renderWithGarage(GarageScreen, [VESPA, YAMAHA]);

    expect(
      screen.getByRole('button', { name: 'Yamaha MT-07, Naked · 689 cc, Main' }),
    ).toBeOnTheScreen();
  });

  test('makes another motorcycle the main one', async () => {
    const { api } = await renderWithGarage(GarageScreen, [YAMAHA, VESPA]);

    await pressButton('Make main: Vespa Elettrica');

    expect(api.profile.saveProfile).toHaveBeenCalledWith('lucia', { primaryMotorcycleId: 'vespa' });
  });

  test("another rider's garage offers only Back", async () => {
    const rider = { profile: buildProfile({ id: 'marcos' }), motorcycles: [YAMAHA, VESPA] };
    await renderScreen(GarageScreen, {
      params: { profileId: 'marcos' },
      api: { riders: { fetchRiderProfile: jest.fn().mockResolvedValue(rider) } },
    });

    expect(await screen.findByText('Scooter · Electric')).toBeOnTheScreen();
    expect(screen.getAllByRole('button')).toHaveLength(1);
  });

  test("a hidden rider's garage says that it is private", async () => {
    await renderScreen(GarageScreen, {
      params: { profileId: 'marcos' },
      api: { riders: { fetchRiderProfile: jest.fn().mockResolvedValue(null) } },
    });

    expect(await screen.findByText('This garage is private')).toBeOnTheScreen();
  });
});
