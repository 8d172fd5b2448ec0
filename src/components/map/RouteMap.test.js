import { render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { ServicesContext } from '../../hooks/common/useServices.js';
import { getRegionForPoints } from '../../utils/mapRegion.js';
import { RouteMap } from './RouteMap.js';

const MALAGA = { lat: 36.72, lng: -4.42 };
const COIN = { lat: 36.66, lng: -4.76 };
const RONDA = { lat: 36.74, lng: -5.16 };
const moveToRegion = jest.fn();

function MapView({ ref, markers }) {
  useImperativeHandle(ref, () => ({ moveToRegion }));
  return markers.map(({ key, element }) => <View key={key}>{element}</View>);
}

const buildRouteMap = (points) => (
  <ServicesContext value={{ MapView }}>
    <RouteMap points={points} />
  </ServicesContext>
);

test('numbers the stops from 1 and leaves the start unnumbered', () => {
  render(buildRouteMap([MALAGA, COIN, RONDA]));

  expect(screen.getAllByText(/\d/).map(({ children }) => children[0])).toEqual(['1', '2']);
});

test('fits the route again when a stop is added', () => {
  render(buildRouteMap([MALAGA, COIN]));

  screen.rerender(buildRouteMap([MALAGA, COIN, RONDA]));

  expect(moveToRegion).toHaveBeenLastCalledWith(getRegionForPoints([MALAGA, COIN, RONDA]));
});

test('does not move when it is rendered with equal points', () => {
  render(buildRouteMap([MALAGA, COIN]));
  moveToRegion.mockClear();

  screen.rerender(buildRouteMap([{ ...MALAGA }, { ...COIN }]));

  expect(moveToRegion).not.toHaveBeenCalled();
});
