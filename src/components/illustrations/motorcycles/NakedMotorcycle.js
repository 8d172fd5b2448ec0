import { Svg, Ellipse, G, Path, Circle } from 'react-native-svg';

export function NakedMotorcycle(props) {
  return (
    <Svg fill="none" strokeLinecap="round" strokeLinejoin="round" viewBox="0 0 320 200" {...props}>
      <Ellipse cx={160} cy={185} fill="#64748B" opacity={0.14} rx={136} ry={6.5} />
      <Ellipse cx={160} cy={184.5} fill="#64748B" opacity={0.2} rx={114} ry={3.5} />
      <G transform="translate(72 145)">
        <Path
          stroke="#2B3A4E"
          strokeWidth={2.6}
          d="M0-28 1-4l9-22M26-9 4-1l24 2M17 22 2 4l5 23m-23-4L-3 3l-20 12m-4-23 23 6-18-16"
        />
        <Circle r={27} stroke="#2B3A4E" strokeWidth={4} />
        <Circle r={33.5} stroke="#0D1B2A" strokeWidth={11} />
        <Circle r={27.5} stroke="currentColor" strokeWidth={1.8} />
        <Circle r={13} fill="#2B3A4E" />
        <Circle r={10.5} stroke="#CBD5E1" strokeWidth={2.5} />
        <Circle r={7} fill="#2B3A4E" />
      </G>
      <G transform="translate(248 146)">
        <Path
          stroke="#2B3A4E"
          strokeWidth={2.6}
          d="M-1-29 1-4l9-23M27-9 4-1l25 3M17 23 2 4l6 24m-25-4L-3 3l-21 13m-4-24 24 6-19-16"
        />
        <Circle r={28} stroke="#2B3A4E" strokeWidth={4} />
        <Circle r={33.5} stroke="#0D1B2A" strokeWidth={9} />
        <Circle r={28.5} stroke="currentColor" strokeWidth={1.8} />
        <Circle r={18.5} fill="#64748B" />
        <Circle r={15.5} stroke="#CBD5E1" strokeWidth={3.5} />
        <Circle r={12} fill="#2B3A4E" />
      </G>
      <Path fill="#0D1B2A" d="m96 92 54-8 58-18 10 20-14 44-10 30h-58l-12-26-6-20Z" />
      <Path fill="#2B3A4E" d="m78 82-26 8-9 16-4-2 8-19 19-8Z" />
      <Path
        stroke="#64748B"
        strokeDasharray="2.4 1.6"
        strokeLinecap="butt"
        strokeWidth={7}
        d="m128 122 12-15"
      />
      <Path fill="#64748B" d="m142 127-28-3-44 16q-5 5 0 11l44-10 28 3Z" />
      <Path fill="#0D1B2A" d="m94 137 21-8 13 2-14 5Z" />
      <Circle cx={72} cy={145} r={3} fill="#CBD5E1" />
      <Path fill="#2B3A4E" d="m142 124 24-6 9-20 24 6-7 24v18l-10 11h-34l-8-11Z" />
      <Path fill="#64748B" d="m175 103 22 6-3 9-22-6Z" />
      <Path stroke="#64748B" strokeWidth={1.6} d="m173 118 16 5m-16 0 14 4" />
      <Circle cx={163} cy={139} r={12} fill="#64748B" />
      <Circle cx={163} cy={139} r={8.5} fill="#2B3A4E" />
      <Circle cx={183} cy={143} r={5} fill="#64748B" />
      <Path stroke="#2B3A4E" strokeWidth={7} d="m198 88-40 20q-15 7-17 24" />
      <Path fill="#0D1B2A" d="m136 124 10 2-1 24-8-2-11-13Z" />
      <Path stroke="#64748B" strokeWidth={6} d="M196 119c9 7 5 27-1 36q-5 7-16 7h-27" />
      <Path stroke="#CBD5E1" strokeWidth={3.5} d="M196 119c9 7 5 27-1 36q-5 7-16 7h-27" />
      <Path fill="#2B3A4E" d="m162 156-5 12h-25l-28-10 6-14 26 10Z" />
      <Path fill="#CBD5E1" d="m110 145 28 10-6 9-27-9Z" />
      <Path fill="#0D1B2A" d="m111 143-7 16-7-6 5-10Z" />
      <Path stroke="#CBD5E1" strokeWidth={2.5} d="m132 137 7 4" />
      <Path stroke="#64748B" strokeWidth={7} d="m248 146-17-37" />
      <Path stroke="#CBD5E1" strokeWidth={4.5} d="m248 146-17-37" />
      <Path stroke="#2B3A4E" strokeWidth={9} d="m233 113-22-48" />
      <Path stroke="#0D1B2A" strokeWidth={7} d="m232 141 1 9" />
      <Path fill="currentColor" d="M220 116q20-20 48-10l7 7q-19-6-31 1l1 16-6 2-9-18Z" />
      <Circle cx={248} cy={146} r={3.5} fill="#CBD5E1" />
      <Path fill="#0D1B2A" d="m214 68 17-1 14 17-3 12h-15Z" />
      <Path fill="currentColor" d="M221 60q14 5 23 20l-14-3-10-8Z" />
      <Path fill="#FFB020" d="m231 81 12 4-2 8-6-2Z" />
      <Path stroke="#2B3A4E" strokeWidth={3} d="m211 64-3-8-8-2m6 1 2-12" />
      <Path stroke="#0D1B2A" strokeWidth={5} d="m202 54-12-1" />
      <Path fill="#0D1B2A" d="m201 38 11-2q3 5-2 9l-6-1Z" />
      <Path fill="currentColor" d="m48 62 18 4 32 10 14 12 30 4-14 13-26-8-34-17Z" />
      <Path fill="#000" d="m59 72 47 19 31 6-9 8-26-8-34-17Z" opacity={0.22} />
      <Path fill="currentColor" d="M140 82q10-16 26-23 20-3 42 11l-5 20-27 13-30-6Z" />
      <Path fill="#000" d="m143 90 23-11 24 17-14 7-30-6Z" opacity={0.22} />
      <Path fill="#FFF" d="m152 72 15-10q17-2 31 5l-28-1Z" opacity={0.35} />
      <Path fill="currentColor" d="m166 79 42-7 14 17-13 24-15-13Z" />
      <Path fill="#FFF" d="m166 79 42-7 5 6Z" opacity={0.28} />
      <Path fill="#0D1B2A" d="m186 86 26-3 6 7-7 8Z" />
      <Path fill="#000" d="m186 94 24 8 9-7-10 18-15-13Z" opacity={0.22} />
      <Path fill="#0D1B2A" d="M62 62q20-1 36 7 8 10 22 11 16 0 25-5l4 11-9 9-30-4-15-13-29-9Z" />
      <Path stroke="#64748B" strokeWidth={1.2} d="M108 81q14 5 32 1" />
    </Svg>
  );
}
