/** Returns `points` as `{ x, y }`, centred in a square of `size` and `margin` away from its edges. */
export function projectRoute(points, { size, margin }) {
  const lngScale = Math.cos((points[0].lat * Math.PI) / 180);
  const xValues = points.map(({ lng }) => lng * lngScale);
  const yValues = points.map(({ lat }) => -lat);
  const getSpan = (values) => Math.max(...values) - Math.min(...values);
  const getCenter = (values) => (Math.max(...values) + Math.min(...values)) / 2;

  const span = Math.max(getSpan(xValues), getSpan(yValues));
  const scale = span === 0 ? 0 : (size - 2 * margin) / span;
  return points.map((_, index) => ({
    x: size / 2 + (xValues[index] - getCenter(xValues)) * scale,
    y: size / 2 + (yValues[index] - getCenter(yValues)) * scale,
  }));
}
