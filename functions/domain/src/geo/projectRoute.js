function getExtent(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  // A route with no stops has no extent, and must not be divided by zero.
  return { center: (min + max) / 2, span: Math.max(max - min, Number.EPSILON) };
}

/** Returns `points` as `{ x, y }`, centred in a box, in proportion and `margin` from its edges. */
export function projectRoute(points, { width, height, margin }) {
  const lngScale = Math.cos((points[0].lat * Math.PI) / 180);
  const planePoints = points.map(({ lat, lng }) => ({ x: lng * lngScale, y: -lat }));
  const xExtent = getExtent(planePoints.map(({ x }) => x));
  const yExtent = getExtent(planePoints.map(({ y }) => y));
  const scale = Math.min((width - 2 * margin) / xExtent.span, (height - 2 * margin) / yExtent.span);
  return planePoints.map(({ x, y }) => ({
    x: Math.round(width / 2 + (x - xExtent.center) * scale),
    y: Math.round(height / 2 + (y - yExtent.center) * scale),
  }));
}
