import { useEffect, useRef } from 'react';
import { useServices } from '../../hooks/common/useServices.js';
import { getRegionForPoints } from '../../utils/mapRegion.js';
import { createRouteMarkers } from './createRouteMarkers.js';

/** Shows the start and the numbered stops in `points`, and fits them again when they change. */
export function RouteMap({ points, padding, isInteractive = false, style }) {
  const { MapView } = useServices();
  const mapRef = useRef(null);
  const region = getRegionForPoints(points);
  const { lat, lng, latDelta, lngDelta } = region;

  useEffect(() => {
    mapRef.current?.moveToRegion({ lat, lng, latDelta, lngDelta });
  }, [lat, lng, latDelta, lngDelta]);

  return (
    <MapView
      ref={mapRef}
      initialRegion={region}
      markers={createRouteMarkers(points)}
      polyline={points}
      padding={padding}
      isInteractive={isInteractive}
      style={style}
    />
  );
}
