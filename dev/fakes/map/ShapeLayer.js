import { getDistanceKm } from '@rafaga/domain';
import { ROUTE_COLORS } from '../../../src/constants/mapColors.js';
import { useMapColors } from '../../../src/services/device/useMapColors.js';

export function ShapeLayer({ polyline, circle, getPixel }) {
  return (
    <>
      {circle && <RadiusCircle {...circle} getPixel={getPixel} />}
      {polyline && <RouteLine pixels={polyline.map(getPixel)} />}
    </>
  );
}

function RadiusCircle({ center, radiusKm, getPixel }) {
  const colors = useMapColors();
  const lngPerKm = 1 / getDistanceKm(center, { ...center, lng: center.lng + 1 });
  const { x, y } = getPixel(center);
  const edge = getPixel({ ...center, lng: center.lng + radiusKm * lngPerKm });

  return (
    <circle
      cx={x}
      cy={y}
      r={edge.x - x}
      fill={colors.circleFill}
      stroke={colors.circleStroke}
      strokeDasharray="5 5"
    />
  );
}

function RouteLine({ pixels }) {
  const points = pixels.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <g fill="none" strokeLinecap="round" strokeLinejoin="round">
      <polyline points={points} stroke={ROUTE_COLORS.casing} strokeWidth={7} />
      <polyline points={points} stroke={ROUTE_COLORS.line} strokeWidth={4} />
    </g>
  );
}
