import { Svg, Ellipse, G, Circle, Path } from 'react-native-svg';

export function OtherMotorcycle(props) {
  return (
    <Svg fill="none" strokeLinecap="round" strokeLinejoin="round" viewBox="0 0 320 200" {...props}>
      <Ellipse cx={160} cy={185} fill="#64748B" opacity={0.14} rx={136} ry={6.5} />
      <Ellipse cx={160} cy={184.5} fill="#64748B" opacity={0.2} rx={114} ry={3.5} />
      <G transform="translate(72 146)">
        <Circle r={28} fill="#2B3A4E" />
        <Circle r={27} stroke="#2B3A4E" strokeWidth={4} />
        <Circle r={33} stroke="#0D1B2A" strokeWidth={10} />
        <Circle r={27.5} stroke="currentColor" strokeWidth={1.8} />
        <Circle r={7} fill="#2B3A4E" />
      </G>
      <G transform="translate(248 146)">
        <Circle r={28} fill="#2B3A4E" />
        <Circle r={27} stroke="#2B3A4E" strokeWidth={4} />
        <Circle r={33} stroke="#0D1B2A" strokeWidth={10} />
        <Circle r={27.5} stroke="currentColor" strokeWidth={1.8} />
        <Circle r={17.5} fill="#64748B" />
        <Circle r={14.5} stroke="#CBD5E1" strokeWidth={3.5} />
        <Circle r={11} fill="#2B3A4E" />
      </G>
      <Circle cx={72} cy={146} r={16} stroke="#64748B" strokeWidth={3} />
      <Path fill="#0D1B2A" d="M100 90h40v50l-18-4q0-26-22-46" />
      <Path fill="#64748B" d="m140 127-70 13q-6 6 0 12l70-3Z" />
      <Path fill="#CBD5E1" d="m140 127-70 13-2 3 72-10Z" opacity={0.5} />
      <Circle cx={72} cy={146} r={3} fill="#CBD5E1" />
      <Path fill="#0D1B2A" d="m124 90 90-18 4 14-16 56q-5 20-22 20h-32q-14-2-16-18Z" />
      <Path fill="#2B3A4E" d="M144 98h62l-10 42q-4 16-18 16h-22q-10-4-12-16Z" />
      <Path stroke="#64748B" strokeWidth={2} d="M160 134h32m-32 7h30m-30 7h25" />
      <Circle cx={140} cy={139} r={13} fill="#0D1B2A" />
      <Circle cx={140} cy={139} r={9} stroke="#CBD5E1" strokeWidth={2} />
      <Circle cx={140} cy={139} r={3} fill="#64748B" />
      <Path stroke="#64748B" strokeWidth={7} d="m248 146-17-37" />
      <Path stroke="#CBD5E1" strokeWidth={4.5} d="m248 146-17-37" />
      <Path stroke="#2B3A4E" strokeWidth={9} d="m233 113-22-48" />
      <Path
        fill="currentColor"
        d="M216 122q12-20 34-19 14 0 25 10l-3 3q-14-8-30-4l2 14-6 2-7-13q-7 3-11 10Z"
      />
      <Circle cx={248} cy={146} r={3.5} fill="#CBD5E1" />
      <Path stroke="#2B3A4E" strokeWidth={3.5} d="m211 64-3-9-8-2" />
      <Path stroke="#0D1B2A" strokeWidth={5} d="M202 53h-14" />
      <Path fill="#0D1B2A" d="m213 66 17 2q7 1 9 10l1 8q0 5-6 5h-11Z" />
      <Path stroke="#FFB020" strokeWidth={5} d="M233 73q3 5 3 13" />
      <Path
        fill="currentColor"
        d="M52 76h82q14-11 32-11h32q10 0 13 11l1 8-10 34q-2 7-10 7h-26q-8 0-14-7l-14-15q-5-5-14-6L62 87q-8-2-10-11"
      />
      <Path
        fill="#000"
        d="m55 83 75 8q8 1 13 7l13 15q4 5 12 5h34q-2 7-10 7h-26q-8 0-14-7l-14-15q-5-5-14-6L62 87q-5-1-7-4"
        opacity={0.22}
      />
      <Path fill="#FFF" d="M150 74q7-6 17-6h30q6 0 8 5-29-3-55 1" opacity={0.35} />
      <Path fill="#FFF" d="m186 83-11 15h6l-3 11 12-15h-6Z" opacity={0.8} />
      <Path fill="#0D1B2A" d="M58 77q0-7 10-7l44 3q18 1 32-4-6 16-20 15Z" />
    </Svg>
  );
}
