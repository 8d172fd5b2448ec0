import { useId } from 'react';
import { useMapColors } from '../../../src/services/device/useMapColors.js';
import { getVisiblePath } from './atlas.js';
import { convertPixelToWorld, convertWorldToPixel } from './projection.js';

const MIN_MUNICIPALITY_SCALE = 110;

/** The atlas has no streets, so a grid shows the movement of a map that is zoomed in. */
const MIN_GRID_SCALE = 2000;
const GRID_CELL_DEGREES = 0.004;

/** The outlines of neighboring countries are coarse: this stroke closes the gaps at the border. */
const NEIGHBOR_STROKE_DEGREES = 0.12;

export function BaseLayer({ camera, viewport }) {
  const colors = useMapColors();
  const gridId = useId();
  const bounds = {
    min: convertPixelToWorld({ x: 0, y: 0 }, camera, viewport),
    max: convertPixelToWorld({ x: viewport.width, y: viewport.height }, camera, viewport),
  };
  const origin = convertWorldToPixel({ x: 0, y: 0 }, camera, viewport);
  const layer = camera.scale < MIN_MUNICIPALITY_SCALE ? 'provinces' : 'municipalities';
  const landPath = getVisiblePath(layer, bounds);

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
      <path d={landPath} stroke={colors.boundary} vectorEffect="non-scaling-stroke" />
      <pattern
        id={gridId}
        width={GRID_CELL_DEGREES}
        height={GRID_CELL_DEGREES}
        viewBox="0 0 20 20"
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(18)"
      >
        <path d="M0 10H20M10 0V20" stroke={colors.boundary} strokeWidth={0.6} />
      </pattern>
      {camera.scale > MIN_GRID_SCALE && <path d={landPath} fill={`url(#${gridId})`} />}
    </g>
  );
}
