import { START_MARKER_SIZE, StartMarker } from './StartMarker.js';
import { STOP_MARKER_SIZE, StopMarker } from './StopMarker.js';

/** Returns the map markers of a route. The first of `points` is the start. */
export function createRouteMarkers(points) {
  return points.map(({ lat, lng }, order) => {
    const size = order === 0 ? START_MARKER_SIZE : STOP_MARKER_SIZE;
    return {
      key: `route-${order}`,
      point: { lat, lng },
      width: size,
      height: size,
      element: order === 0 ? <StartMarker /> : <StopMarker order={order} isOnMap />,
    };
  });
}
