import { html } from '../common/html.js';

const WIDTH = 320;
const HEIGHT = 160;
const PADDING = 28;
const GRID_PATH =
  'M0 40H320M0 80H320M0 120H320M40 0V160M80 0V160M120 0V160M160 0V160M200 0V160M240 0V160M280 0V160';

function getExtent(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: Math.max(max - min, Number.EPSILON) };
}

/** Projects coordinates into the sketch, centred and with the route's proportions kept. */
function projectRoute(coordinates) {
  const lngScale = Math.cos((coordinates[0].lat * Math.PI) / 180);
  const points = coordinates.map(({ lat, lng }) => ({ x: lng * lngScale, y: -lat }));
  const xExtent = getExtent(points.map(({ x }) => x));
  const yExtent = getExtent(points.map(({ y }) => y));
  const scale = Math.min(
    (WIDTH - 2 * PADDING) / xExtent.span,
    (HEIGHT - 2 * PADDING) / yExtent.span,
  );
  return points.map(({ x, y }) => ({
    x: Math.round(WIDTH / 2 + (x - xExtent.center) * scale),
    y: Math.round(HEIGHT / 2 + (y - yExtent.center) * scale),
  }));
}

/** Draws the shape of a route. The page is public, so the sketch carries no coordinates. */
export function renderRouteSketch(coordinates) {
  const points = projectRoute(coordinates);
  const [start, ...stops] = points;
  return html`<svg class="route" viewBox="0 0 ${WIDTH} ${HEIGHT}" aria-hidden="true">
    <path class="grid" d="${GRID_PATH}" />
    <polyline points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}" />
    ${stops.map(({ x, y }) => html`<circle class="stop" cx="${x}" cy="${y}" r="6" />`)}
    <circle class="halo" cx="${start.x}" cy="${start.y}" r="19" />
    <circle class="start" cx="${start.x}" cy="${start.y}" r="10" />
  </svg>`;
}
