import { Svg, Ellipse, G, Path, Circle } from 'react-native-svg';

export function TouringMotorcycle(props) {
  return (
    <Svg fill="none" strokeLinecap="round" strokeLinejoin="round" viewBox="0 0 320 200" {...props}>
      <Ellipse cx={160} cy={185} fill="#64748B" opacity={0.14} rx={142} ry={6.5} />
      <Ellipse cx={160} cy={184.5} fill="#64748B" opacity={0.2} rx={120} ry={3.5} />
      <G transform="translate(70 145)">
        <Path
          stroke="#2B3A4E"
          strokeWidth={5}
          d="m0 0 5-28M0 0l28-4M0 0l12 25M0 0l-20 19M0 0l-25-13"
        />
        <Circle r={27} stroke="#2B3A4E" strokeWidth={4} />
        <Circle r={33.5} stroke="#0D1B2A" strokeWidth={11} />
        <Circle r={27.5} stroke="#64748B" strokeWidth={1.8} />
        <Circle r={7} fill="#2B3A4E" />
      </G>
      <G transform="translate(254 146)">
        <Path
          stroke="#2B3A4E"
          strokeWidth={5}
          d="m0 0 5-29M0 0l29-4M0 0l13 26M0 0l-21 20M0 0l-26-14"
        />
        <Circle r={28} stroke="#2B3A4E" strokeWidth={4} />
        <Circle r={33.5} stroke="#0D1B2A" strokeWidth={9} />
        <Circle r={28.5} stroke="#64748B" strokeWidth={1.8} />
        <Circle r={18.5} fill="#64748B" />
        <Circle r={15.5} stroke="#CBD5E1" strokeWidth={3.5} />
        <Circle r={12} fill="#2B3A4E" />
      </G>
      <Path fill="#0D1B2A" d="M84 88h66l60-20 18 26-22 62-22 7h-46l-14-29-28-14Z" />
      <Path stroke="#64748B" strokeWidth={10} d="m136 138-66 7" />
      <Path fill="#2B3A4E" d="m142 126 20-8h30v40h-44l-8-10Z" />
      <Circle cx={160} cy={140} r={12} fill="#64748B" />
      <Circle cx={160} cy={140} r={7} fill="#2B3A4E" />
      <Path stroke="#64748B" strokeWidth={6} d="M184 160h-52l-22-3" />
      <Path fill="#CBD5E1" d="m118 152-2 11-64-9 3-16Z" />
      <Path fill="#64748B" d="m117 158-1 5-64-9 1-7Z" opacity={0.55} />
      <Path fill="#64748B" d="m56 138-3 16-7-3 2-11Z" />
      <Circle cx={134} cy={138} r={3} fill="#CBD5E1" />
      <Path stroke="#64748B" strokeWidth={8} d="m254 146-24-50" />
      <Path stroke="#CBD5E1" strokeWidth={5.5} d="m254 146-24-50" />
      <Path stroke="#2B3A4E" strokeWidth={9} d="m238 112-8-16" />
      <Path stroke="#0D1B2A" strokeWidth={7} d="m240 141 2 9" />
      <Path fill="currentColor" d="M220 124q12-24 40-21 18 2 26 15-20-8-34 0l2 16-8 1-9-17Z" />
      <Circle cx={254} cy={146} r={3} fill="#CBD5E1" />
      <Path stroke="#2B3A4E" strokeWidth={4} d="m212 66-8-14-10-3" />
      <Path stroke="#0D1B2A" strokeWidth={5} d="M196 49h-12" />
      <Path fill="currentColor" d="M30 76h70l50 12-12 26-34-6-70-16Z" />
      <Path fill="#000" d="m102 100 44-2-8 16-34-6Z" opacity={0.22} />
      <Path fill="#64748B" d="M211 13q7-3 14 3 21 18 34 46l-35-4q-3-24-13-45" opacity={0.5} />
      <Path stroke="#FFF" strokeWidth={2} d="M224 22q14 13 21 28" opacity={0.7} />
      <Path
        fill="currentColor"
        d="M142 86q12-26 36-26 18 0 30 6l12-16 32 5q20 13 28 29l-8 12q-32 0-48 16-16 18-14 50l-32 2-2-14 8-22-16-18-24-6Z"
      />
      <Path
        fill="#000"
        d="m280 84-8 12q-32 0-48 16-16 18-14 50l-32 2-2-14 8-22-16-18-24-6-1-9 37-1 46-6Z"
        opacity={0.22}
      />
      <Path
        fill="#FFF"
        d="M156 74q9-11 22-11 12 0 20 4-20-1-42 7m24 16q32-15 64-16-30 6-64 16"
        opacity={0.32}
      />
      <Path fill="#CBD5E1" d="m168 110 8-11 56-9q-24 12-34 42l-14-4Z" />
      <Path stroke="#2B3A4E" strokeWidth={2.5} d="m186 106 19-4m-16 11 10-2" />
      <Path fill="#0D1B2A" d="m204 65 8-7 4 12-22 10ZM244 72l26-1 9 13-4 4-17-2Z" />
      <Path fill="#FFB020" d="m251 74 18-1 7 11-16-1Z" />
      <Path fill="#0D1B2A" d="m210 57 10-8 22 4 2 9-30 9Z" />
      <Path fill="currentColor" d="M219 56h11q8 2 9 6l-17 4q-4-4-3-10" />
      <Path fill="#0D1B2A" d="M66 68q20-2 36 2 6 10 20 11 16 1 27-5l3 12-10 9-32-4-12-10-32-2Z" />
      <Path stroke="#64748B" strokeWidth={1.2} d="M110 83q16 6 34 0" />
      <Path fill="#0D1B2A" d="M26 69h46v11H33Z" />
      <Path fill="currentColor" d="M28 36h24q14 1 16 14v14q0 7-8 7H26q-8-1-9-13l1-12q2-10 10-10" />
      <Path fill="#2B3A4E" d="M17 56h51v8q0 7-8 7H26q-8-1-9-15" />
      <Path stroke="#FFF" strokeWidth={2.5} d="M27 42h25" opacity={0.35} />
      <Path
        fill="#0D1B2A"
        d="M62 42q8-2 10 6l4 22H66ZM38 86h56q12 1 11 14l-6 24q-3 10-13 10H52q-18-2-23-20l-2-16q0-12 11-12"
      />
      <Path fill="currentColor" d="M38 89h55q10 1 9 11l-4 17-66-5-2-14q0-9 8-9" />
      <Path fill="#2B3A4E" d="m32 114 65 5q-2 12-12 12H52q-15-2-20-17" />
      <Path stroke="#FFF" strokeWidth={2.5} d="M39 95h53" opacity={0.35} />
      <Path stroke="#CBD5E1" strokeWidth={3} d="m60 116 12 1" />
    </Svg>
  );
}
