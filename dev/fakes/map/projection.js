const RADIANS_PER_DEGREE = Math.PI / 180;
const MIN_SCALE = 15;
const MAX_SCALE = 40_000;

/** World coordinates are Mercator degrees with `y` growing southwards. */
export function projectPoint({ lat, lng }) {
  return { x: lng, y: -Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE };
}

export function unprojectPoint({ x, y }) {
  return { lat: Math.atan(Math.sinh(-y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE, lng: x };
}

const clampScale = (scale) => Math.min(Math.max(scale, MIN_SCALE), MAX_SCALE);

/** A viewport holds the size of the map, and the size and center of its area inside `padding`. */
export function createViewport({ width, height }, padding) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};
  const innerWidth = Math.max(width - left - right, 1);
  const innerHeight = Math.max(height - top - bottom, 1);
  const center = { x: left + innerWidth / 2, y: top + innerHeight / 2 };
  return { width, height, innerWidth, innerHeight, center };
}

/** A camera holds the world point at the viewport's center and `scale`, in pixels per degree. */
export function getCameraForRegion(region, viewport) {
  const north = projectPoint({ ...region, lat: region.lat + region.latDelta / 2 });
  const south = projectPoint({ ...region, lat: region.lat - region.latDelta / 2 });
  const scale = Math.min(
    viewport.innerWidth / region.lngDelta,
    viewport.innerHeight / (south.y - north.y),
  );
  return { ...projectPoint(region), scale: clampScale(scale) };
}

export function getRegionForCamera(camera, viewport) {
  const halfHeight = viewport.innerHeight / camera.scale / 2;
  const north = unprojectPoint({ ...camera, y: camera.y - halfHeight });
  const south = unprojectPoint({ ...camera, y: camera.y + halfHeight });
  return {
    ...unprojectPoint(camera),
    latDelta: north.lat - south.lat,
    lngDelta: viewport.innerWidth / camera.scale,
  };
}

export function convertWorldToPixel({ x, y }, camera, { center }) {
  return {
    x: center.x + (x - camera.x) * camera.scale,
    y: center.y + (y - camera.y) * camera.scale,
  };
}

export function convertPixelToWorld({ x, y }, camera, { center }) {
  return {
    x: camera.x + (x - center.x) / camera.scale,
    y: camera.y + (y - center.y) / camera.scale,
  };
}

export function panCamera(camera, offset) {
  const { x, y, scale } = camera;
  return { x: x - offset.x / scale, y: y - offset.y / scale, scale };
}

/** Zooms by `factor` and keeps the world point under `pixel` in place. */
export function zoomCamera(camera, viewport, pixel, factor) {
  const zoomed = { ...camera, scale: clampScale(camera.scale * factor) };
  const moved = convertWorldToPixel(convertPixelToWorld(pixel, camera, viewport), zoomed, viewport);
  return panCamera(zoomed, { x: pixel.x - moved.x, y: pixel.y - moved.y });
}
