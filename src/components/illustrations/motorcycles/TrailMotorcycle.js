import { Svg, Ellipse, G, Path, Circle, Rect } from 'react-native-svg';

export function TrailMotorcycle(props) {
  return (
    <Svg fill="none" strokeLinecap="round" strokeLinejoin="round" viewBox="0 0 320 200" {...props}>
      <Ellipse cx={160} cy={185} fill="#64748B" opacity={0.14} rx={142} ry={6.5} />
      <Ellipse cx={160} cy={184.5} fill="#64748B" opacity={0.2} rx={120} ry={3.5} />
      <G transform="translate(68 145)">
        <Path
          stroke="#2B3A4E"
          strokeWidth={0.8}
          d="m27 0-52 9m48 4L-27-5m41 28-35-40M0 27l-9-52m-4 48L5-27m-28 40 40-34M-27 0l52-9m-48-5L27 5m-41-28 35 40M0-27l9 52m5-48L-5 27m28-41-40 35"
        />
        <Circle r={26} stroke="#64748B" strokeWidth={4} />
        <Circle r={32} stroke="#0D1B2A" strokeWidth={10} />
        <Circle
          r={37.5}
          stroke="#0D1B2A"
          strokeDasharray="6 3.06"
          strokeLinecap="butt"
          strokeWidth={3}
        />
        <Circle r={26.5} stroke="#CBD5E1" strokeWidth={1.8} />
        <Circle r={12} fill="#2B3A4E" />
        <Circle r={9.5} stroke="#CBD5E1" strokeWidth={2.5} />
        <Circle r={7} fill="#2B3A4E" />
      </G>
      <G transform="translate(253 141)">
        <Path
          stroke="#2B3A4E"
          strokeWidth={0.8}
          d="m33 0-64 11m60 5L-32-6m49 35-42-50M0 33l-11-64m-5 60L6-32m-35 48 50-41M-33 0l64-11m-60-6L32 6m-49-35 42 50M0-33l11 64m6-60L-6 32m35-49-50 42"
        />
        <Circle r={32} stroke="#64748B" strokeWidth={4} />
        <Circle r={37} stroke="#0D1B2A" strokeWidth={8} />
        <Circle
          r={41.5}
          stroke="#0D1B2A"
          strokeDasharray="6 4.03"
          strokeLinecap="butt"
          strokeWidth={3}
        />
        <Circle r={32.5} stroke="#CBD5E1" strokeWidth={1.8} />
        <Circle r={17.5} fill="#64748B" />
        <Circle r={14.5} stroke="#CBD5E1" strokeWidth={3.5} />
        <Circle r={11} fill="#2B3A4E" />
      </G>
      <Path fill="#0D1B2A" d="m86 80 60-4 60-20 12 26-18 44-10 26h-52l-12-28-8-16Z" />
      <Path fill="#2B3A4E" d="M56 77 36 88l-7 16-4-2 6-19 13-9Z" />
      <Path fill="#64748B" d="m136 122-26 4-44 14q-4 5 1 10l69-12Z" />
      <Circle cx={68} cy={145} r={3} fill="#CBD5E1" />
      <Path fill="#2B3A4E" d="m142 116 24-6 8-16 23 6-7 46h-46Z" />
      <Circle cx={160} cy={130} r={12} fill="#64748B" />
      <Circle cx={160} cy={130} r={7} fill="#2B3A4E" />
      <Path stroke="#2B3A4E" strokeWidth={6} d="M160 98q-24 8-25 38m1-24L92 84" />
      <Path stroke="#64748B" strokeWidth={5} d="M128 138q-12-6-26-25" />
      <Path fill="#CBD5E1" d="m108 106-7 13-49-18 5-16Z" />
      <Path fill="#64748B" d="m104 113-3 6-49-18 2-6Z" opacity={0.55} />
      <Path fill="#0D1B2A" d="m59 86-6 16-8-6 4-11Z" />
      <Path fill="#64748B" d="M138 147h40l14-17 9-2-2 18-13 13h-42Z" />
      <Path fill="#CBD5E1" d="M138 147h40l14-17 9-2-6 15-12 11h-42Z" />
      <Path stroke="#64748B" strokeWidth={7} d="m253 141-21-43" />
      <Path stroke="#CBD5E1" strokeWidth={4.5} d="m253 141-21-43" />
      <Path stroke="#2B3A4E" strokeWidth={9} d="m234 102-25-50" />
      <Path stroke="#64748B" strokeWidth={8} d="m253 141-8-16" />
      <Path fill="currentColor" d="M216 110q20-24 52-16l5 5q-21-6-35 1l3 10-6 2-4-9-11 10Z" />
      <Circle cx={253} cy={141} r={3} fill="#CBD5E1" />
      <Path stroke="#2B3A4E" strokeWidth={3} d="m209 52-4-12-7-3m3-1-1-12" />
      <Path stroke="#0D1B2A" strokeWidth={5} d="M198 37h-14" />
      <Rect width={12} height={8} x={193} y={17} fill="#0D1B2A" rx={3.5} />
      <Path stroke="#2B3A4E" strokeWidth={3.5} d="M28 60h24l12 8m-26-7 6 7" />
      <Path fill="currentColor" d="M36 66h48l20 10 42 2-12 18-34-6-54-12Z" />
      <Path fill="#000" d="m41 72 61 11 38 4-6 9-34-6-54-12Z" opacity={0.22} />
      <Path fill="#64748B" d="M218 15q6-2 11 2 11 14 15 33l-21 2q1-20-5-37" opacity={0.5} />
      <Path stroke="#FFF" strokeWidth={1.8} d="M228 22q6 10 8 20" opacity={0.7} />
      <Path
        fill="currentColor"
        d="M138 76q12-24 34-27 20-1 36 9l14-13 20 2 8 19q16 3 30 14l-4 2-26-4-22 4-20 28-20-2-20-14-26-2Z"
      />
      <Path
        fill="#000"
        d="m141 84 29-6 22 11 34-15 28-1 26 7-4 2-26-4-22 4-20 28-20-2-20-14-26-2Z"
        opacity={0.22}
      />
      <Path fill="#FFF" d="M153 63q8-9 20-11 16-1 27 6-26-3-47 5" opacity={0.33} />
      <Path fill="#FFF" d="m176 74 50-15-6 10-27 13Z" opacity={0.8} />
      <Path fill="#0D1B2A" d="m196 93 25-10-14 21ZM231 51l13-1 6 16h-14Z" />
      <Path fill="#FFB020" d="m237 54 8-1 4 10h-9Z" />
      <Path fill="#0D1B2A" d="M56 61q22-3 38 2 10 9 24 9 16 0 29-9l2 11-11 10-32-3-16-9-32-3Z" />
      <Path stroke="#64748B" strokeWidth={1.2} d="M106 73q16 6 34-1" />
      <Path stroke="#64748B" strokeWidth={3.5} d="m210 104-14 28m10-20h-22l-8-8" />
      <Path fill="currentColor" d="m196 34 12-1q7 2 6 8l-15 2Z" />
    </Svg>
  );
}
