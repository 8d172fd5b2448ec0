import { Svg, Ellipse, G, Path, Circle, Rect } from 'react-native-svg';

export function CustomMotorcycle(props) {
  return (
    <Svg fill="none" strokeLinecap="round" strokeLinejoin="round" viewBox="0 0 320 200" {...props}>
      <Ellipse cx={160} cy={185} fill="#64748B" opacity={0.14} rx={148} ry={6.5} />
      <Ellipse cx={160} cy={184.5} fill="#64748B" opacity={0.2} rx={126} ry={3.5} />
      <G transform="translate(62 146)">
        <Path
          stroke="#2B3A4E"
          strokeWidth={5}
          d="m0 0 4-25M0 0l25-3M0 0l11 22M0 0l-18 17M0 0l-22-12"
        />
        <Circle r={24} stroke="#2B3A4E" strokeWidth={4} />
        <Circle r={31.5} stroke="#0D1B2A" strokeWidth={13} />
        <Circle r={24.5} stroke="#64748B" strokeWidth={1.8} />
        <Circle r={13} fill="#2B3A4E" />
        <Circle r={10.5} stroke="#CBD5E1" strokeWidth={2.5} />
        <Circle r={7} fill="#2B3A4E" />
      </G>
      <G transform="translate(264 145)">
        <Path
          stroke="#2B3A4E"
          strokeWidth={5}
          d="m0 0 5-28M0 0l28-4M0 0l12 25M0 0l-20 19M0 0l-25-13"
        />
        <Circle r={27} stroke="#2B3A4E" strokeWidth={4} />
        <Circle r={33.5} stroke="#0D1B2A" strokeWidth={11} />
        <Circle r={27.5} stroke="#64748B" strokeWidth={1.8} />
        <Circle r={15.5} fill="#64748B" />
        <Circle r={12.5} stroke="#CBD5E1" strokeWidth={3.5} />
        <Circle r={9} fill="#2B3A4E" />
      </G>
      <Path fill="#0D1B2A" d="m78 102 62 2 78-30-22 88-12 5H94l2-37Z" />
      <Path stroke="#0D1B2A" strokeWidth={6} d="m204 80 15-6-18 76q-4 15-17 15h-72l-50-19" />
      <Path fill="#2B3A4E" d="M108 119h26l-6 19h-14q-6-6-6-19" />
      <Path fill="#64748B" d="m152 140-15-24 18-10 11 22 11-22 18 10-15 24Z" />
      <Path
        stroke="#CBD5E1"
        strokeWidth={1.8}
        d="m141 121 15-8m-12 13 15-8m-12 13 14-8m30-2-15-8m12 13-15-8m12 13-14-8"
      />
      <Path stroke="#CBD5E1" strokeWidth={6} d="m139 114 14-7m40 7-14-7" />
      <Rect width={66} height={24} x={124} y={136} fill="#2B3A4E" rx={12} />
      <Circle cx={175} cy={147} r={7} fill="#64748B" />
      <Circle cx={166} cy={126} r={10.5} fill="#0D1B2A" />
      <Circle cx={166} cy={126} r={9} fill="#CBD5E1" />
      <Circle cx={166} cy={126} r={4} fill="#64748B" />
      <Path
        stroke="#64748B"
        strokeWidth={6.5}
        d="M192 125q9 9 4 24-4 13-20 13h-66m33-33q3 21-21 21h-22"
      />
      <Path
        stroke="#CBD5E1"
        strokeWidth={4}
        d="M192 125q9 9 4 24-4 13-20 13h-66m33-33q3 21-21 21h-22"
      />
      <Path stroke="#64748B" strokeWidth={10} d="M132 162H66m48-12H52" />
      <Path stroke="#CBD5E1" strokeWidth={7.5} d="M132 162H66m48-12H52" />
      <Path stroke="#2B3A4E" strokeWidth={3} d="M66 160v4m-14-16v4" />
      <Path stroke="#2B3A4E" strokeWidth={4} d="M201 154h9l6-9" />
      <Path fill="currentColor" d="M222 134q8-32 42-33 19 0 31 14l-3 4q-12-9-28-9-26 1-35 26Z" />
      <Path stroke="#64748B" strokeWidth={8} d="m264 145-18-29M246 116l-29-46" />
      <Path stroke="#CBD5E1" strokeWidth={5.5} d="m246 116-29-46" />
      <Circle cx={264} cy={145} r={3} fill="#CBD5E1" />
      <Path stroke="#64748B" strokeWidth={3.5} d="m216 67-3-11q-2-8-12-7l-9 3m12-4v-9" />
      <Path stroke="#0D1B2A" strokeWidth={5.5} d="m195 51-12 5" />
      <Ellipse cx={203} cy={36} fill="#2B3A4E" rx={5} ry={4} />
      <Path stroke="#2B3A4E" strokeWidth={4} d="M227 81h9" />
      <Path fill="#2B3A4E" d="M227 76q5-10 20-10v20q-15 0-20-10" />
      <Path fill="#FFB020" d="M247 66q12 10 0 20Z" />
      <Path stroke="#64748B" strokeWidth={2.5} d="M246 66v20" />
      <Path fill="currentColor" d="M17 134q9-33 43-34 34 0 48 32l-8 10q-10-24-38-25-24 0-37 20Z" />
      <Path
        fill="#000"
        d="M20 131q16-20 42-19 30 1 42 25l-4 5q-10-24-38-25-24 0-37 20l-8-3Z"
        opacity={0.22}
      />
      <Path fill="#FFF" d="M32 115q10-11 28-11 10 0 18 4-26-4-46 7" opacity={0.33} />
      <Path fill="currentColor" d="M134 100q24-28 56-30 20 0 22 14 0 12-18 14l-52 7Z" />
      <Path fill="#000" d="M137 101q47-7 75-18 0 13-18 15l-52 7Z" opacity={0.22} />
      <Path fill="#FFF" d="M156 86q16-12 34-13 11 0 16 6-24-4-50 7" opacity={0.35} />
      <Path stroke="#64748B" strokeWidth={3} d="M186 69h7" />
      <Path
        fill="#0D1B2A"
        d="M52 102q-2-10 8-11l24 1q7-2 12 4 8 9 22 8l20-7 5 9q-19 13-43 12-16-18-48-16"
      />
      <Path stroke="#64748B" strokeWidth={1.2} d="M96 103q14 10 36 1" />
    </Svg>
  );
}
