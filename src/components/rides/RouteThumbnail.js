import { projectRoute } from '@rafaga/domain';
import { View } from 'react-native';
import { Circle, Path, Polyline, Svg } from 'react-native-svg';
import { useTheme } from '../../hooks/common/useTheme.js';

const VIEW_BOX = { width: 84, height: 84, margin: 16 };
const GRID_PATH = 'M21 0v84M42 0v84M63 0v84M0 21h84M0 42h84M0 63h84';

/** A decorative sketch of a route. The first of `points` is the start. */
export function RouteThumbnail({ points, size = VIEW_BOX.width }) {
  const { colors } = useTheme();
  const projectedPoints = projectRoute(points, VIEW_BOX);
  const [start, ...stops] = projectedPoints;
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: size / 6,
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  };

  return (
    <View aria-hidden style={frameStyle}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Path d={GRID_PATH} stroke={colors.primary} strokeOpacity={0.1} />
        <Polyline
          points={projectedPoints.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {stops.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={3.2}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={2}
          />
        ))}
        {stops.length === 0 && <Circle cx={start.x} cy={start.y} r={16} fill={colors.accentHalo} />}
        <Circle
          cx={start.x}
          cy={start.y}
          r={6.5}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
