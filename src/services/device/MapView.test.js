import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import { MapView } from './MapView.js';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function NativeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement('NativeMap', props);
  }
  return {
    __esModule: true,
    default: NativeMapView,
    Circle: 'Circle',
    Marker: 'Marker',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google',
  };
});

const POINT = { lat: 36.7, lng: -4.4 };
const COORDINATE = { latitude: 36.7, longitude: -4.4 };
const REGION = { ...POINT, latDelta: 1, lngDelta: 2 };
const NATIVE_REGION = { ...COORDINATE, latitudeDelta: 1, longitudeDelta: 2 };
const MARKER = { key: 'ronda', point: POINT, width: 60, height: 40, element: <Text>Sun 17</Text> };

const renderMap = (props) => render(<MapView initialRegion={REGION} {...props} />);
const getNativeMap = () => screen.UNSAFE_getByType('NativeMap');
const emitMapReady = () => fireEvent(getNativeMap(), 'mapReady');
const emitLayout = () =>
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 300 } },
  });

describe('camera', () => {
  test('fits the initial region again once the map is ready and has a size', () => {
    renderMap();

    emitMapReady();
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
    emitLayout();
    expect(mockAnimateToRegion.mock.calls).toEqual([[NATIVE_REGION, 0]]);
  });

  test('applies a move requested before the map was ready', () => {
    const ref = createRef();
    renderMap({ ref });

    act(() => ref.current.moveToRegion({ ...REGION, lat: 40 }));
    emitLayout();
    emitMapReady();

    expect(mockAnimateToRegion.mock.calls).toEqual([[{ ...NATIVE_REGION, latitude: 40 }, 280]]);
  });

  test('stays where the rider left it when it is rendered again', () => {
    renderMap();
    emitLayout();
    emitMapReady();

    screen.rerender(<MapView initialRegion={{ ...REGION }} markers={[MARKER]} />);

    expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
  });

  test('reports the settled region', () => {
    const onRegionChange = jest.fn();
    renderMap({ onRegionChange });

    getNativeMap().props.onRegionChangeComplete(NATIVE_REGION);

    expect(onRegionChange).toHaveBeenCalledWith(REGION);
  });

  test('passes all four sides of a partial padding', () => {
    renderMap({ padding: { bottom: 120 } });

    expect(getNativeMap().props.mapPadding).toEqual({ top: 0, right: 0, bottom: 120, left: 0 });
  });
});

describe('presses', () => {
  test.each(['press', 'poiClick'])('reports the point of a native %s event', (eventName) => {
    const onPress = jest.fn();
    renderMap({ onPress });

    fireEvent(getNativeMap(), eventName, { nativeEvent: { coordinate: COORDINATE } });

    expect(onPress).toHaveBeenCalledWith(POINT);
  });

  test('reports a press on a marker to that marker', () => {
    const onPress = jest.fn();
    renderMap({ markers: [{ ...MARKER, onPress }] });

    fireEvent.press(screen.getByText('Sun 17'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('does not report a press on a marker as a press on the map', () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    fireEvent.press(getNativeMap(), {
      nativeEvent: { action: 'marker-press', coordinate: COORDINATE },
    });

    expect(onPress).not.toHaveBeenCalled();
  });

  test('lets touches through when it is not interactive', () => {
    renderMap({ isInteractive: false });

    expect(screen.getByTestId('map')).toHaveStyle({ pointerEvents: 'none' });
  });
});

describe('overlays', () => {
  test('gives a marker one native child of a fixed size', () => {
    renderMap({ markers: [MARKER] });

    const { children } = screen.UNSAFE_getByType('Marker').props;

    expect(children.props).toMatchObject({
      collapsable: false,
      style: expect.arrayContaining([{ width: 60, height: 40 }]),
    });
  });

  test('draws the circle with its radius in meters', () => {
    renderMap({ circle: { center: POINT, radiusKm: 50 } });

    expect(screen.UNSAFE_getByType('Circle').props).toMatchObject({
      center: COORDINATE,
      radius: 50_000,
    });
  });

  test('draws no line for a route with no stops', () => {
    renderMap({ polyline: [POINT] });

    expect(screen.UNSAFE_queryByType('Polyline')).toBeNull();
  });
});
