import { projectRoute } from '@rafaga/domain';
import { html } from '../common/html.js';

const VIEW_BOX = { width: 320, height: 160, margin: 28 };
const GRID_PATH =
  'M0 40H320M0 80H320M0 120H320M40 0V160M80 0V160M120 0V160M160 0V160M200 0V160M240 0V160M280 0V160';

/** Draws the shape of a route. The page is public, so the sketch carries no coordinates. */
export function renderRouteSketch(coordinates) {
  const points = projectRoute(coordinates, VIEW_BOX);
  const [start, ...stops] = points;
  return html`<svg
    class="route"
    viewBox="0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}"
    aria-hidden="true"
  >
    <path class="grid" d="${GRID_PATH}" />
    <polyline points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}" />
    ${stops.map(({ x, y }) => html`<circle class="stop" cx="${x}" cy="${y}" r="6" />`)}
    <circle class="halo" cx="${start.x}" cy="${start.y}" r="19" />
    <circle class="start" cx="${start.x}" cy="${start.y}" r="10" />
  </svg>`;
}
