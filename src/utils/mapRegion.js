import { getDistanceKm } from '@rafaga/domain';

/** Leaves room for the markers at the edges of a route. */
const ROUTE_MARGIN_FACTOR = 1.35;
const RADIUS_MARGIN_FACTOR = 1.1;

/** About 4 km, so a single point is shown with its surroundings. */
const MIN_DELTA_DEGREES = 0.04;

function getExtent(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    center: (min + max) / 2,
    delta: Math.max((max - min) * ROUTE_MARGIN_FACTOR, MIN_DELTA_DEGREES),
  };
}

/** Returns the region that shows all `points`, of which there must be at least one. */
export function getRegionForPoints(points) {
  const lat = getExtent(points.map((point) => point.lat));
  const lng = getExtent(points.map((point) => point.lng));
  return { lat: lat.center, lng: lng.center, latDelta: lat.delta, lngDelta: lng.delta };
}

/** Returns the region that shows the whole circle of `radiusKm` around `center`. */
export function getRegionForRadius(center, radiusKm) {
  const { lat, lng } = center;
  const spanKm = 2 * radiusKm * RADIUS_MARGIN_FACTOR;
  const latDelta = spanKm / getDistanceKm(center, { lat: lat + 1, lng });
  const lngDelta = spanKm / getDistanceKm(center, { lat, lng: lng + 1 });
  return { lat, lng, latDelta, lngDelta };
}
