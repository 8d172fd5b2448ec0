import { useMapColors } from '../../../src/services/device/useMapColors.js';
import { getVisiblePath } from './atlas.js';
import { convertPixelToWorld, convertWorldToPixel } from './projection.js';

const MIN_MUNICIPALITY_SCALE = 110;

/** The outlines of neighboring countries are coarse: this stroke closes the gaps at the border. */
const NEIGHBOR_STROKE_DEGREES = 0.12;

export function BaseLayer({ camera, viewport }) {
  const colors = useMapColors();
  const bounds = {
    min: convertPixelToWorld({ x: 0, y: 0 }, camera, viewport),
    max: convertPixelToWorld({ x: viewport.width, y: viewport.height }, camera, viewport),
  };
  const origin = convertWorldToPixel({ x: 0, y: 0 }, camera, viewport);
  const layer = camera.scale < MIN_MUNICIPALITY_SCALE ? 'provinces' : 'municipalities';

  return (
    <g
      transform={`translate(${origin.x} ${origin.y}) scale(${camera.scale})`}
      fill={colors.land}
      strokeLinejoin="round"
    >
      <path
        d={getVisiblePath('neighbors', bounds)}
        stroke={colors.land}
        strokeWidth={NEIGHBOR_STROKE_DEGREES}
      />
      <path
        d={getVisiblePath(layer, bounds)}
        stroke={colors.boundary}
        vectorEffect="non-scaling-stroke"
      />
    </g>
  );
}
