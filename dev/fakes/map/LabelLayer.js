import {
  getLatitudes,
  getLocalityAt,
  getLongitudes,
} from '../../../functions/domain/src/localities/localityTable.js';
import { useMapColors } from '../../../src/services/device/useMapColors.js';

const MAX_LABEL_COUNT = 14;
const HALF_CHARACTER_WIDTH = 3.2;
const LABEL_GAP = { x: 24, y: 46 };
const EDGE_MARGIN = 12;

const isOverlapping = (first, second) =>
  Math.abs(first.x - second.x) < first.halfWidth + second.halfWidth &&
  Math.abs(first.y - second.y) < first.halfHeight + second.halfHeight;

const isInsideViewport = ({ x, y }, halfWidth, { width, height }) =>
  x > halfWidth && x < width - halfWidth && y > EDGE_MARGIN && y < height - EDGE_MARGIN;

/** The table is sorted by population, so the largest localities that fit are labelled. */
function selectLabels({ viewport, markers, getPixel }) {
  const occupiedBoxes = markers.map(({ point, width, height }) => ({
    ...getPixel(point),
    halfWidth: width / 2,
    halfHeight: height / 2,
  }));
  const labels = [];

  for (const [index, lat] of getLatitudes().entries()) {
    const pixel = getPixel({ lat, lng: getLongitudes()[index] });
    if (!isInsideViewport(pixel, 0, viewport)) continue;

    const { id, name } = getLocalityAt(index);
    const halfWidth = name.length * HALF_CHARACTER_WIDTH;
    const box = { ...pixel, halfWidth, halfHeight: 8 };
    if (!isInsideViewport(pixel, halfWidth, viewport)) continue;
    if (occupiedBoxes.some((occupiedBox) => isOverlapping(box, occupiedBox))) continue;

    occupiedBoxes.push({ ...pixel, halfWidth: halfWidth + LABEL_GAP.x, halfHeight: LABEL_GAP.y });
    labels.push({ id, name, ...pixel });
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels;
}

/** CSS draws the names, so a test that looks for a locality by text never finds a map label. */
export function LabelLayer(props) {
  const colors = useMapColors();

  return selectLabels(props).map(({ id, name, x, y }) => (
    <foreignObject key={id} x={x} y={y} width={1} height={1} overflow="visible">
      <span className="fake-map-label" data-name={name} style={{ color: colors.label }} />
    </foreignObject>
  ));
}
