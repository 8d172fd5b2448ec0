import { createRequire } from 'node:module';
import { geoArea, geoBounds, geoCentroid, geoContains } from 'd3-geo';
import { feature } from 'topojson-client';
import { getDistanceKm } from '../../functions/domain/src/geo/distance.js';

const topology = createRequire(import.meta.url)('es-atlas/es/municipalities.json');

/** Higher codes are shared territories and Gibraltar, which are not municipalities. */
const MAX_PROVINCE_CODE = 52;
const BOUNDS_MARGIN_DEGREES = 0.03;
const GRID_SIZE = 12;

function readAreas(objectName) {
  return feature(topology, topology.objects[objectName]).features.map((shape) => ({
    id: shape.id,
    name: shape.properties.name,
    shape,
    bounds: geoBounds(shape),
  }));
}

function hasProvinceCode({ id }) {
  return Number(id.slice(0, 2)) <= MAX_PROVINCE_CODE;
}

export const municipalities = readAreas('municipalities').filter(hasProvinceCode);
export const provinces = readAreas('provinces').filter(hasProvinceCode);
export const regions = readAreas('autonomous_regions');

function listPolygons({ geometry }) {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

function getVertexDistanceKm(shape, point) {
  const vertices = listPolygons(shape).flat(2);
  return Math.min(...vertices.map(([lng, lat]) => getDistanceKm(point, { lat, lng })));
}

/** Returns 0 inside `area`, the distance to its nearest vertex next to it, else Infinity. */
export function getAreaDistanceKm({ shape, bounds }, point) {
  const [[west, south], [east, north]] = bounds;
  const overshoot = Math.max(
    west - point.lng,
    point.lng - east,
    south - point.lat,
    point.lat - north,
  );
  if (overshoot > BOUNDS_MARGIN_DEGREES) return Infinity;
  return geoContains(shape, [point.lng, point.lat]) ? 0 : getVertexDistanceKm(shape, point);
}

function listGridPoints(polygon) {
  const [[west, south], [east, north]] = geoBounds(polygon);
  const fractions = Array.from({ length: GRID_SIZE }, (_, index) => (index + 0.5) / GRID_SIZE);
  return fractions.flatMap((x) =>
    fractions.map((y) => ({ lat: south + y * (north - south), lng: west + x * (east - west) })),
  );
}

/** Returns the centroid of the largest polygon of `area`, or the interior point nearest to it. */
export function getInteriorPoint({ shape }) {
  const [polygon] = listPolygons(shape)
    .map((coordinates) => ({ type: 'Polygon', coordinates }))
    .sort((first, second) => geoArea(second) - geoArea(first));
  const [lng, lat] = geoCentroid(polygon);
  const centroid = { lat, lng };
  if (geoContains(polygon, [lng, lat])) return centroid;

  const [nearestPoint = centroid] = listGridPoints(polygon)
    .filter((point) => geoContains(polygon, [point.lng, point.lat]))
    .sort((first, second) => getDistanceKm(centroid, first) - getDistanceKm(centroid, second));
  return nearestPoint;
}
