import { Svg, Ellipse, G, Path, Circle, Rect } from 'react-native-svg';

export function ClassicMotorcycle(props) {
  return (
    <Svg fill="none" strokeLinecap="round" strokeLinejoin="round" viewBox="0 0 320 200" {...props}>
      <Ellipse cx={160} cy={185} fill="#64748B" opacity={0.14} rx={136} ry={6.5} />
      <Ellipse cx={160} cy={184.5} fill="#64748B" opacity={0.2} rx={114} ry={3.5} />
      <G transform="translate(70 146)">
        <Path
          stroke="#2B3A4E"
          strokeWidth={0.8}
          d="m28 0-54 10m50 4L-28-5m42 29-35-42M0 28l-10-54m-4 50L5-28m-29 42 42-35M-28 0l54-10m-50-4L28 5m-42-29 35 42M0-28l10 54m4-50L-5 28m29-42-42 35"
        />
        <Circle r={27} stroke="#64748B" strokeWidth={4} />
        <Circle r={33} stroke="#0D1B2A" strokeWidth={10} />
        <Circle r={27.5} stroke="#CBD5E1" strokeWidth={1.8} />
        <Circle r={11} fill="#2B3A4E" />
        <Circle r={8.5} stroke="#CBD5E1" strokeWidth={2.5} />
        <Circle r={7} fill="#2B3A4E" />
      </G>
      <G transform="translate(250 145)">
        <Path
          stroke="#2B3A4E"
          strokeWidth={0.8}
          d="m30 0-58 10m54 5L-30-5m45 31-38-45M0 30l-10-58m-5 54L5-30m-31 45 45-38M-30 0l58-10m-54-5L30 5m-45-31 38 45M0-30l10 58m5-54L-5 30m31-45-45 38"
        />
        <Circle r={29} stroke="#64748B" strokeWidth={4} />
        <Circle r={34.5} stroke="#0D1B2A" strokeWidth={9} />
        <Circle r={29.5} stroke="#CBD5E1" strokeWidth={1.8} />
        <Circle r={16.5} fill="#64748B" />
        <Circle r={13.5} stroke="#CBD5E1" strokeWidth={3.5} />
        <Circle r={10} fill="#2B3A4E" />
      </G>
      <Path fill="#0D1B2A" d="m96 92 116-16-15 74-7 12h-58l-12-34Z" />
      <Path
        stroke="#0D1B2A"
        strokeWidth={6}
        d="M200 74h14l-16 74q-2 14-16 14h-48l-10-28-28-38H58m70 44-58 6"
      />
      <Path fill="#0D1B2A" d="M58 94h54l18 49-26 1q-8-34-40-34Z" />
      <Path fill="currentColor" d="M27 132q7-31 41-32 34 0 45 34l-7 3q-8-27-36-27-26 0-35 25Z" />
      <Path stroke="#FFF" strokeWidth={1.6} d="M40 114q10-10 26-11" opacity={0.4} />
      <Path stroke="#0D1B2A" strokeWidth={9} d="m79 143 14-45" />
      <Path
        stroke="#CBD5E1"
        strokeDasharray="2.4 1.6"
        strokeLinecap="butt"
        strokeWidth={7}
        d="m83 130 8.5-28"
      />
      <Path fill="#2B3A4E" d="M162 102h28l-3 30h-25Z" />
      <Path stroke="#CBD5E1" strokeWidth={2} d="M160 110h31m-31 5h31m-30 5h28m-27 5h26" />
      <Rect width={26} height={7} x={163} y={99} fill="#64748B" rx={3.5} />
      <Path stroke="#64748B" strokeWidth={7} d="M146 113h10" />
      <Path fill="#64748B" d="M144 132h36q12 2 11 14-1 11-13 11h-32q-12-2-12-13 1-10 10-12" />
      <Circle cx={174} cy={144} r={9.5} fill="#CBD5E1" />
      <Circle cx={174} cy={144} r={4} fill="#64748B" />
      <Circle cx={150} cy={145} r={7} fill="#2B3A4E" />
      <Path stroke="#64748B" strokeWidth={6.5} d="M192 114q13 4 10 24-3 25-22 25h-58" />
      <Path stroke="#CBD5E1" strokeWidth={4} d="M192 114q13 4 10 24-3 25-22 25h-58" />
      <Path fill="#64748B" d="m128 160-26-6-52-3-1 9 51 8 28-2Z" />
      <Path fill="#CBD5E1" d="m130 161-28-6-49-2v4l48 7 29 1Z" />
      <Path fill="currentColor" d="M209 134q7-32 41-33 18 0 31 12l-3 5q-12-10-28-10-28 1-36 28Z" />
      <Path stroke="#64748B" strokeWidth={7} d="m250 145-39-81" />
      <Path stroke="#64748B" strokeWidth={8} d="m248 141-12-25" />
      <Path stroke="#CBD5E1" strokeWidth={5.5} d="m248 141-12-25" />
      <Path
        stroke="#0D1B2A"
        strokeDasharray="3 1"
        strokeLinecap="butt"
        strokeWidth={10}
        d="m232 108-9-19"
      />
      <Circle cx={250} cy={145} r={3} fill="#CBD5E1" />
      <Path stroke="#64748B" strokeWidth={3} d="m211 64-3-9-10-3m6 0V39" />
      <Path stroke="#0D1B2A" strokeWidth={5} d="m199 52-12 1" />
      <Circle cx={203} cy={35} r={5} fill="#2B3A4E" />
      <Path fill="#2B3A4E" d="m214 58 9-3q3 11-4 13l-7-2Z" />
      <Path stroke="#2B3A4E" strokeWidth={5} d="M217 76h13" />
      <Path fill="#2B3A4E" d="M225 75q2-13 18-13v26q-16 0-18-13" />
      <Path fill="#FFB020" d="M243 62q13 13 0 26Z" />
      <Path stroke="#64748B" strokeWidth={2.5} d="M242 62v26" />
      <Path fill="currentColor" d="M108 98h32v14q-1 12-14 12-8-2-18-26" />
      <Path fill="#000" d="M114 112h26q-1 12-14 12-6-1-12-12" opacity={0.22} />
      <Path fill="currentColor" d="M138 90q4-20 38-24 28-2 31 14 1 15-13 16h-52Z" />
      <Path fill="#000" d="M139 91q43 1 68-9 0 13-13 14h-52Z" opacity={0.22} />
      <Path fill="#FFF" d="M154 75q22-10 44-4l4 5q-24-6-48-1" opacity={0.35} />
      <Path fill="#2B3A4E" d="M149 84q7-6 18-6 5 0 4 6-1 5-6 5h-13q-4-1-3-5" />
      <Path stroke="#64748B" strokeWidth={3} d="M182 65h7" />
      <Path fill="#0D1B2A" d="M52 92q-2-12 12-12h66q10-1 11 6v9H56Z" />
      <Path stroke="#2B3A4E" strokeWidth={1.8} d="M68 83v6m12-6v6m12-6v6m12-6v6m12-6v6m12-6v6" />
      <Path stroke="#64748B" strokeWidth={1.4} d="M55 94h84" />
    </Svg>
  );
}
