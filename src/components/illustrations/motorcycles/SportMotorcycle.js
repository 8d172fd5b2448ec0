import { Svg, Ellipse, G, Path, Circle } from 'react-native-svg';

export function SportMotorcycle(props) {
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
      <G transform="translate(246 146)">
        <Path
          stroke="#2B3A4E"
          strokeWidth={2.6}
          d="M-1-29 1-4l9-23M27-9 4-1l25 3M17 23 2 4l6 24m-25-4L-3 3l-21 13m-4-24 24 6-19-16"
        />
        <Circle r={28} stroke="#2B3A4E" strokeWidth={4} />
        <Circle r={33.5} stroke="#0D1B2A" strokeWidth={9} />
        <Circle r={28.5} stroke="currentColor" strokeWidth={1.8} />
        <Circle r={19.5} fill="#64748B" />
        <Circle r={16.5} stroke="#CBD5E1" strokeWidth={3.5} />
        <Circle r={13} fill="#2B3A4E" />
      </G>
      <Path fill="#0D1B2A" d="m96 86 54-2 44-12 22-6 16 30-30 54-12 12h-52l-10-32-8-20Z" />
      <Path fill="#2B3A4E" d="m140 122-28-1-42 19q-5 5 0 11l70-8Z" />
      <Circle cx={72} cy={145} r={3} fill="#CBD5E1" />
      <Circle cx={160} cy={133} r={13} fill="#2B3A4E" />
      <Circle cx={160} cy={133} r={8} stroke="#64748B" strokeWidth={2} />
      <Path fill="#64748B" d="m204 80-4 18-42 12q-12 6-12 34h-12q-6-34 12-44Z" />
      <Path stroke="#64748B" strokeWidth={6} d="M142 159q-16-1-26-12" />
      <Path fill="#CBD5E1" d="m124 143-9 11-35-21 7-14Z" />
      <Path fill="#64748B" d="m120 149-5 5-35-21 3-5Z" opacity={0.55} />
      <Path fill="#64748B" d="m88 119-7 15-7-6 5-10Z" />
      <Path stroke="#CBD5E1" strokeWidth={2.5} d="m138 128-12 4h-6" />
      <Path stroke="#64748B" strokeWidth={7} d="m246 146-16-36" />
      <Path stroke="#CBD5E1" strokeWidth={4.5} d="m246 146-16-36" />
      <Path stroke="#2B3A4E" strokeWidth={9} d="m232 114-20-40" />
      <Path stroke="#0D1B2A" strokeWidth={7} d="m231 140 2 10" />
      <Path fill="currentColor" d="M219 116q21-20 51-8l5 6q-19-6-31 2l1 16-7 1-9-17Z" />
      <Circle cx={246} cy={146} r={3} fill="#CBD5E1" />
      <Path fill="currentColor" d="M44 54q24-1 46 7l18 19 38 6-12 16-30-7Q74 81 48 63Z" />
      <Path fill="#000" d="m48 63 34 9 26 16 33 5-7 9-30-7Q74 81 48 63" opacity={0.22} />
      <Path fill="#FFF" d="M52 57q18-1 33 6l3 4Z" opacity={0.3} />
      <Path fill="currentColor" d="m136 82 10-16q4-5 14-6 22-1 35 11l7 13-44 18-16-4Z" />
      <Path fill="#000" d="m140 90 26-10 35-2 1 6-44 18-16-4Z" opacity={0.22} />
      <Path fill="#FFF" d="M146 71q5-7 15-8 17-2 26 5-21-3-41 3" opacity={0.35} />
      <Path fill="#0D1B2A" d="M86 59q8 2 14 12 5 8 18 8l21-2 4 10-9 4-28-6q-10-7-20-26" />
      <Path fill="#2B3A4E" d="M208 47q25 2 43 21l-17 7-19-12Z" />
      <Path stroke="#FFF" strokeWidth={1.6} d="M219 53q11 3 20 10" opacity={0.5} />
      <Path
        fill="currentColor"
        d="m214 60 19 9 16-3q17 11 27 25l-12 7q-30-1-46 18-15 20-11 50h-65l-8-10 32-7 14-27-14-19 38-19Z"
      />
      <Path
        fill="#000"
        d="m276 91-12 7q-30-1-46 18-15 20-11 50h-65l-8-10 32-7 24-9q10-34 40-47Z"
        opacity={0.22}
      />
      <Path fill="#FFF" d="m166 103 38-19 34-6-31 13-36 19Z" opacity={0.8} />
      <Path
        fill="#0D1B2A"
        d="m184 110 30-13-8 11-18 9Zm4 13 14-7-5 10-12 5ZM242 80l25 2 6 7h-17Z"
      />
      <Path fill="#FFB020" d="m247 81 20 2 4 5-14-1Z" />
      <Path fill="#0D1B2A" d="m139 162 67.5-2 .5 6h-65Z" />
      <Path stroke="#0D1B2A" strokeWidth={5} d="m206 69-17 3" />
      <Path stroke="#64748B" strokeWidth={4} d="m205 66 2 6" />
    </Svg>
  );
}
