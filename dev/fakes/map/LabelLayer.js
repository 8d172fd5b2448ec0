import {
  getLatitudes,
  getLocalityAt,
  getLongitudes,
} from '../../../functions/domain/src/localities/localityTable.js';
import { useMapColors } from '../../../src/services/device/useMapColors.js';

const MAX_LABEL_COUNT = 14;
const HALF_CHARACTER_WIDTH = 3.2;
const LABEL_GAP = { x: 24, y: 46 };
const EDGE_MARGIN = 8;
const SAMPLES_PER_SEGMENT = 20;

const isOverlapping = (first, second) =>
  Math.abs(first.x - second.x) < first.halfWidth + second.halfWidth &&
  Math.abs(first.y - second.y) < first.halfHeight + second.halfHeight;

const isInsideViewport = ({ x, y }, halfWidth, { center, innerWidth, innerHeight }) =>
  Math.abs(x - center.x) < innerWidth / 2 - halfWidth &&
  Math.abs(y - center.y) < innerHeight / 2 - EDGE_MARGIN;

function getMarkerBox({ point, width, height, anchor = { x: 0.5, y: 0.5 } }, getPixel) {
  const { x, y } = getPixel(point);
  return {
    x: x + width * (0.5 - anchor.x),
    y: y + height * (0.5 - anchor.y),
    halfWidth: width / 2,
    halfHeight: height / 2,
  };
}

function getLineBoxes(pixels) {
  return pixels.slice(1).flatMap((end, index) =>
    Array.from({ length: SAMPLES_PER_SEGMENT }, (_, sampleIndex) => {
      const start = pixels[index];
      const fraction = sampleIndex / SAMPLES_PER_SEGMENT;
      return {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
        halfWidth: 4,
        halfHeight: 4,
      };
    }),
  );
}

/** The table is sorted by population, so the largest localities that fit are labelled. */
function selectLabels({ viewport, markers, polyline = [], getPixel }) {
  const occupiedBoxes = [
    ...markers.map((marker) => getMarkerBox(marker, getPixel)),
    ...getLineBoxes(polyline.map(getPixel)),
  ];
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
