import { getLocalityById } from '@rafaga/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  getPointNorthOf,
  pressButton,
  renderScreen,
  SEVILLA,
} from '../../../test/support/screen/index.js';
import { Button } from '../../components/common/Button.js';
import { useScreenRequest, useScreenResponse } from '../../hooks/common/useScreenRequest.js';
import { PointPickerScreen } from './PointPickerScreen.js';

const NEW_POINT = getPointNorthOf(SEVILLA, 1);
const RONDA = { lat: 36.7423, lng: -5.1671 };
const LISBON = { lat: 38.72, lng: -9.14 };

const pressMap = (point) => fireEvent(screen.getByTestId('map'), 'press', point);

function RondaSearchScreen() {
  const respond = useScreenResponse();
  return <Button label="Ronda" onPress={() => respond(getLocalityById('29084'))} />;
}

async function openPicker(params, options) {
  const onResponse = jest.fn();
  function CallerScreen() {
    const openScreen = useScreenRequest();
    const requestParams = { purpose: 'start', point: null, ...params };
    return (
      <Button
        label="Pick"
        onPress={() => openScreen('PointPicker', requestParams).then(onResponse)}
      />
    );
  }
  const routes = { PointPicker: PointPickerScreen, LocalitySearch: RondaSearchScreen };
  const result = await renderScreen(CallerScreen, { routes, ...options });
  await pressButton('Pick');
  return { ...result, onResponse };
}

test('responds with a first point without a question', async () => {
  const { onResponse } = await openPicker();
  pressMap(NEW_POINT);
  await pressButton('Use this point');

  expect(onResponse).toHaveBeenCalledWith(NEW_POINT);
});

test('responds with the new point once its replacement is confirmed', async () => {
  const { onResponse } = await openPicker({ point: SEVILLA });
  pressMap(NEW_POINT);
  await pressButton('Use this point');
  await pressButton('Replace');

  expect(onResponse).toHaveBeenCalledWith(NEW_POINT);
});

test('returns the pin to the chosen point when its replacement is cancelled', async () => {
  const { onResponse } = await openPicker({ point: SEVILLA });
  pressMap(NEW_POINT);
  await pressButton('Use this point');
  await pressButton('Cancel');
  await pressButton('Use this point');

  expect(onResponse.mock.calls).toEqual([[SEVILLA]]);
});

test("keeps the exact chosen point despite the map's rounding", async () => {
  const { onResponse } = await openPicker({ point: SEVILLA });
  const map = screen.getByTestId('map');
  fireEvent(map, 'regionChange', {
    ...map.props.initialRegion,
    ...getPointNorthOf(SEVILLA, 0.003),
  });
  await pressButton('Use this point');

  expect(onResponse).toHaveBeenCalledWith(SEVILLA);
});

test('asks before discarding a moved pin', async () => {
  const { getRouteName } = await openPicker();
  pressMap(NEW_POINT);
  await pressButton('Back');

  expect(await screen.findByText('Discard this point?')).toBeOnTheScreen();
  expect(getRouteName()).toBe('PointPicker');
});

test('closes without a question when the pin has not moved', async () => {
  const { getRouteName } = await openPicker();
  await pressButton('Back');

  expect(getRouteName()).toBe('Tested');
});

test('jumps to a locality', async () => {
  await openPicker();
  await pressButton('Search for a locality');
  await pressButton('Ronda');

  expect(await screen.findByText('Ronda')).toBeOnTheScreen();
});

test('jumps to my position', async () => {
  await openPicker({}, { location: { permission: 'granted', position: RONDA } });
  await pressButton('Go to my position');

  expect(await screen.findByText('Ronda')).toBeOnTheScreen();
});

test('says that the map still works when location is denied', async () => {
  await openPicker({}, { location: { permission: 'denied', permissionAnswer: 'denied' } });
  await pressButton('Go to my position');

  expect(await screen.findByText(/You can still move the map/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this point' })).toBeEnabled();
});

test('does not accept a start outside Spain', async () => {
  await openPicker();
  pressMap(LISBON);

  expect(screen.getByText(/has to start in Spain/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this point' })).toBeDisabled();
});

test('accepts a stop outside Spain', async () => {
  const { onResponse } = await openPicker({ purpose: 'stop', route: [SEVILLA] });
  pressMap(LISBON);
  await pressButton('Use this point');

  expect(onResponse).toHaveBeenCalledWith(LISBON);
});

test('explains who sees the garage, during onboarding', async () => {
  await openPicker({ purpose: 'garage' }, { profile: null, profileId: 'lucia' });

  expect(screen.getByText(/Only you see the exact point/)).toBeOnTheScreen();
});
