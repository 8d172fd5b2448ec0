import { useEffect, useEffectEvent, useRef } from 'react';
import { BaseLayer } from './BaseLayer.js';
import { LabelLayer } from './LabelLayer.js';
import { MapMarker } from './MapMarker.js';
import { mountedMaps } from './mountedMaps.js';
import { convertWorldToPixel, getRegionForCamera, projectPoint } from './projection.js';
import { ShapeLayer } from './ShapeLayer.js';
import { useMapGestures } from './useMapGestures.js';

const SETTLE_DELAY_MS = 80;
const SVG_STYLE = { position: 'absolute', cursor: 'grab', touchAction: 'none', userSelect: 'none' };

export function MapCanvas({
  camera,
  viewport,
  markers = [],
  polyline,
  circle,
  onCameraChange,
  onMoveToRegion,
  onPress,
  onRegionChange,
}) {
  const svgRef = useRef(null);
  const gestureHandlers = useMapGestures({ camera, viewport, onCameraChange, onPress });
  const getPixel = (point) => convertWorldToPixel(projectPoint(point), camera, viewport);

  const reportRegion = useEffectEvent(() => onRegionChange?.(getRegionForCamera(camera, viewport)));
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  const getRegion = useEffectEvent(() => getRegionForCamera(camera, viewport));
  const pressPoint = useEffectEvent((point) => onPress?.(point));
  const moveToRegion = useEffectEvent((region) => onMoveToRegion({ ...getRegion(), ...region }));
  useEffect(() => {
    const isVisible = () => svgRef.current.checkVisibility();
    return mountedMaps.register({ isVisible, getRegion, moveToRegion, pressPoint });
  }, []);

  return (
    <>
      <svg
        ref={svgRef}
        width={viewport.width}
        height={viewport.height}
        style={SVG_STYLE}
        aria-hidden
        {...gestureHandlers}
      >
        <BaseLayer camera={camera} viewport={viewport} />
        <LabelLayer viewport={viewport} markers={markers} polyline={polyline} getPixel={getPixel} />
        <ShapeLayer polyline={polyline} circle={circle} getPixel={getPixel} />
      </svg>
      {markers.map((marker) => (
        <MapMarker
          key={marker.key}
          marker={marker}
          pixel={getPixel(marker.point)}
          viewport={viewport}
        />
      ))}
    </>
  );
}
