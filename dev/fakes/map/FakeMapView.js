import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapColors } from '../../../src/services/device/useMapColors.js';
import { MapCanvas } from './MapCanvas.js';
import { createViewport, getCameraForRegion } from './projection.js';

/** An SVG map of Spain's municipalities with the interface of the phone's MapView. */
export function FakeMapView({
  ref,
  initialRegion,
  padding,
  isInteractive = true,
  style,
  ...canvasProps
}) {
  const colors = useMapColors();
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState(null);
  const [pendingRegion, setPendingRegion] = useState(initialRegion);
  const viewport = size && createViewport(size, padding);

  // A region can be fitted only once the size is known.
  if (viewport && pendingRegion) {
    setCamera(getCameraForRegion(pendingRegion, viewport));
    setPendingRegion(null);
  }

  useImperativeHandle(ref, () => ({ moveToRegion: setPendingRegion }), []);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another one is laid out with no size.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      testID="map"
      onLayout={handleLayout}
      style={[
        styles.map,
        { backgroundColor: colors.water },
        !isInteractive && styles.passive,
        style,
      ]}
    >
      {camera && (
        <MapCanvas
          {...canvasProps}
          camera={camera}
          viewport={viewport}
          onCameraChange={setCamera}
          onMoveToRegion={setPendingRegion}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'clip' },
  passive: { pointerEvents: 'none' },
});
