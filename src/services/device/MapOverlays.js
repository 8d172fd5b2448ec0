import { StyleSheet, View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';
import { ROUTE_COLORS } from '../../constants/mapColors.js';
import { convertToCoordinate } from './mapCoordinates.js';
import { useMapColors } from './useMapColors.js';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function RadiusCircle({ center, radiusKm }) {
  const colors = useMapColors();

  return (
    <Circle
      center={convertToCoordinate(center)}
      radius={radiusKm * 1000}
      fillColor={colors.circleFill}
      strokeColor={colors.circleStroke}
      strokeWidth={1}
    />
  );
}

export function RouteLine({ points }) {
  const coordinates = points.map(convertToCoordinate);

  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={ROUTE_COLORS.casing}
        strokeWidth={7}
        zIndex={1}
      />
      <Polyline
        coordinates={coordinates}
        strokeColor={ROUTE_COLORS.line}
        strokeWidth={4}
        zIndex={2}
      />
    </>
  );
}

/** The native marker is a snapshot of its only child, which needs a fixed size and a native view. */
export function MapMarker({ marker, zIndex }) {
  const { point, width, height, anchor = CENTER_ANCHOR, element, onPress } = marker;

  return (
    <Marker
      coordinate={convertToCoordinate(point)}
      anchor={anchor}
      zIndex={zIndex}
      tappable={Boolean(onPress)}
      onPress={() => onPress?.()}
      stopPropagation
    >
      <View collapsable={false} style={[styles.marker, { width, height }]}>
        {element}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center' },
});
