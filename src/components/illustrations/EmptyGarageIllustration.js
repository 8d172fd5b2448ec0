import { useId } from 'react';
import { Svg, Defs, LinearGradient, Stop, Ellipse, Path, Rect, Circle } from 'react-native-svg';

export function EmptyGarageIllustration(props) {
  const idPrefix = useId();
  return (
    <Svg fill="none" strokeLinecap="round" strokeLinejoin="round" viewBox="0 0 240 160" {...props}>
      <Defs>
        <LinearGradient id={`${idPrefix}a`} x1={0} x2={0} y1={0} y2={1}>
          <Stop offset={0} stopColor="#FFE7BD" stopOpacity={0.75} />
          <Stop offset={1} stopColor="#FFF" stopOpacity={0.08} />
        </LinearGradient>
      </Defs>
      <Ellipse cx={120} cy={140} fill="#64748B" opacity={0.16} rx={110} ry={8} />
      <Path fill="#6B9CDF" d="M26 139q-17.4-13.9 0-58 17.4 44.1 0 58" />
      <Path fill="#CFE0F7" d="m44 54 76-32 76 32v84H44Z" />
      <Rect width={152} height={12} x={44} y={126} fill="#A3C3EE" rx={0} />
      <Path fill="#A3C3EE" d="m44 54 76-32 76 32v7l-76-31-76 31Z" />
      <Path stroke="#2F70C7" strokeWidth={7} d="m37 56 83-36 83 36" />
      <Circle cx={120} cy={44} r={5} fill="#FFF" />
      <Circle cx={120} cy={44} r={3} fill="#6B9CDF" />
      <Rect width={116} height={76} x={62} y={62} fill="#2158A3" rx={0} />
      <Path fill="#173F78" d="m62 62 14 12v46l-14 18Zm116 0-14 12v46l14 18Z" />
      <Path fill="#6B9CDF" d="M76 120h88l14 18H62Z" />
      <Path fill={`url(#${idPrefix}a)`} d="M115 86h10l27 43H88Z" />
      <Ellipse cx={120} cy={129} fill="#FFE7BD" rx={32} ry={5.5} />
      <Path stroke="#0D1B2A" strokeWidth={1.5} d="M120 74v7" />
      <Circle cx={120} cy={87} r={3} fill="#FFF" />
      <Path fill="#FFB020" d="M112 87q1-7 8-7t8 7Z" />
      <Path stroke="#A3C3EE" strokeWidth={2} d="M144 98h16" />
      <Path fill="#FFF" d="M146 97q-2-11 6-11 6 0 6 7l-1 4Z" />
      <Path fill="#0D1B2A" d="M152 90h6v4h-5Z" />
      <Rect width={120} height={15} x={60} y={60} fill="#6B9CDF" rx={2} />
      <Path stroke="#FFF" d="M62 65h116M62 70h116" opacity={0.55} />
      <Rect width={28} height={10} x={192} y={130} fill="#0D1B2A" rx={4.5} />
      <Rect width={28} height={10} x={194} y={120} fill="#2B3A4E" rx={4.5} />
      <Path stroke="#64748B" strokeWidth={1.4} d="M199 133v4m7-4v4m7-4v4m-12-14v4m7-4v4m7-4v4" />
    </Svg>
  );
}
