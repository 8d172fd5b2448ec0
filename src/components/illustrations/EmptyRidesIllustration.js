import { Svg, Circle, Path, Ellipse } from 'react-native-svg';

export function EmptyRidesIllustration(props) {
  return (
    <Svg fill="none" strokeLinecap="round" strokeLinejoin="round" viewBox="0 0 240 160" {...props}>
      <Circle cx={140} cy={62} r={20} fill="#FFB020" />
      <Path stroke="#CFE0F7" strokeWidth={4} d="M24 42h24m-14 7h22m122-17h24" />
      <Path fill="#CFE0F7" d="m14 112 62-66 26 24 12-6 28 16 36-22 50 54v18H14Z" />
      <Path fill="#A3C3EE" d="m76 46 26 24 12-6 28 16-26-6-16 8-18-16Z" opacity={0.6} />
      <Path
        fill="#A3C3EE"
        d="M8 116q0-8 10-13 52-23 110-20 56 1 94 20 10 5 10 13v18q0 14-14 14H22q-14 0-14-14Z"
      />
      <Path
        fill="#6B9CDF"
        d="M8 120q52-16 112-2 60 12 112-2v18q0 14-14 14H22q-14 0-14-14Z"
        opacity={0.45}
      />
      <Path
        fill="#2B3A4E"
        d="M130 83c-26 4-38 8-32 14s28 7 22 14c-6 8-54 11-72 37h80c4-14 36-22 32-37-3-13-44-14-45-18s11-7 22-9.6Z"
      />
      <Path stroke="#FFF" strokeWidth={2.6} d="M88 144q3-5 8-8m9-5.5 10-4.5" />
      <Path stroke="#FFF" strokeWidth={2} d="m125 122 8-4m6-5q2-3-1-6" />
      <Path stroke="#FFF" strokeWidth={1.2} d="m131 103.5-7-2m-7-2-6-2m-5-3.5q-1-2 2-3.5" />
      <Path fill="#2F70C7" d="M36 120q-10.8-8.6 0-36 10.8 27.4 0 36" />
      <Path fill="#2F70C7" d="M50 115q-7.5-6 0-25 7.5 19 0 25" />
      <Ellipse cx={192} cy={136} fill="#0D1B2A" opacity={0.15} rx={12} ry={2.5} />
      <Path stroke="#2B3A4E" strokeWidth={4} d="M192 135V72" />
      <Path fill="#2F70C7" d="M176 77h34l8 7.5-8 7.5h-34Z" />
      <Path stroke="#FFF" strokeWidth={2.5} d="M183 84.5h22" />
      <Path fill="#FFF" d="M207 96h-29l-7 6.5 7 6.5h29Z" />
      <Path stroke="#64748B" strokeWidth={2.5} d="M182 102.5h18" />
    </Svg>
  );
}
