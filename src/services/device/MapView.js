import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { createGoogleMapStyle } from './googleMapStyle.js';
import { convertToNativeRegion, convertToPoint, convertToRegion } from './mapCoordinates.js';
import { MapMarker, RadiusCircle, RouteLine } from './MapOverlays.js';
import { useMapColors } from './useMapColors.js';

const MOVE_DURATION_MS = 280;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

export function MapView({
  ref,
  initialRegion,
  markers = [],
  polyline = [],
  circle,
  padding,
  isInteractive = true,
  onPress,
  onRegionChange,
  style,
}) {
  const colors = useMapColors();
  const mapStyle = useMemo(() => createGoogleMapStyle(colors), [colors]);
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const [move, setMove] = useState({ region: initialRegion, duration: 0 });

  useImperativeHandle(
    ref,
    () => ({ moveToRegion: (region) => setMove({ region, duration: MOVE_DURATION_MS }) }),
    [],
  );

  // The native map drops a move before it is ready, and Android throws on one before layout. It
  // also fits `initialRegion` before it applies the padding, so the first move repeats that fit.
  const canMove = isReady && hasSize;
  useEffect(() => {
    if (canMove) mapRef.current.animateToRegion(convertToNativeRegion(move.region), move.duration);
  }, [canMove, move]);

  function handlePress({ nativeEvent }) {
    // A press on a marker bubbles up to the map.
    if (nativeEvent.action !== 'marker-press') onPress?.(convertToPoint(nativeEvent.coordinate));
  }

  return (
    <View
      testID="map"
      onLayout={({ nativeEvent: { layout } }) => setHasSize(layout.width > 0 && layout.height > 0)}
      style={[{ backgroundColor: colors.land }, !isInteractive && styles.passive, style]}
    >
      <NativeMapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        customMapStyle={mapStyle}
        initialRegion={convertToNativeRegion(initialRegion)}
        mapPadding={{ ...NO_PADDING, ...padding }}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsIndoors={false}
        onMapReady={() => setIsReady(true)}
        onPress={handlePress}
        // A tap on a petrol station or another point of interest does not fire `onPress`.
        onPoiClick={handlePress}
        onRegionChangeComplete={(region) => onRegionChange?.(convertToRegion(region))}
        style={StyleSheet.absoluteFill}
      >
        {circle && <RadiusCircle {...circle} />}
        {polyline.length > 1 && <RouteLine points={polyline} />}
        {markers.map((marker, index) => (
          <MapMarker key={marker.key} marker={marker} zIndex={index} />
        ))}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({ passive: { pointerEvents: 'none' } });
