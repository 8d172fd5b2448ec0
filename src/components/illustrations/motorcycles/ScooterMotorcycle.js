import { Svg, Ellipse, G, Path, Circle } from 'react-native-svg';

export function ScooterMotorcycle(props) {
  return (
    <Svg fill="none" strokeLinecap="round" strokeLinejoin="round" viewBox="0 0 320 200" {...props}>
      <Ellipse cx={160} cy={185} fill="#64748B" opacity={0.14} rx={124} ry={6.5} />
      <Ellipse cx={160} cy={184.5} fill="#64748B" opacity={0.2} rx={102} ry={3.5} />
      <G transform="translate(86 155)">
        <Path
          stroke="#2B3A4E"
          strokeWidth={5}
          d="m0 0 3-18M0 0l18-3M0 0l8 16M0 0l-13 13M0 0l-16-8"
        />
        <Circle r={17} stroke="#2B3A4E" strokeWidth={4} />
        <Circle r={23.5} stroke="#0D1B2A" strokeWidth={11} />
        <Circle r={17.5} stroke="#64748B" strokeWidth={1.8} />
        <Circle r={7} fill="#2B3A4E" />
      </G>
      <G transform="translate(242 155)">
        <Path
          stroke="#2B3A4E"
          strokeWidth={5}
          d="m0 0 3-18M0 0l18-3M0 0l8 16M0 0l-13 13M0 0l-16-8"
        />
        <Circle r={17} stroke="#2B3A4E" strokeWidth={4} />
        <Circle r={23.5} stroke="#0D1B2A" strokeWidth={11} />
        <Circle r={17.5} stroke="#64748B" strokeWidth={1.8} />
        <Circle r={11} fill="#2B3A4E" />
        <Circle r={8.5} stroke="#CBD5E1" strokeWidth={2.5} />
        <Circle r={7} fill="#2B3A4E" />
      </G>
      <Path fill="#0D1B2A" d="M74 128h56l12 32h-32Z" />
      <Path stroke="#64748B" strokeWidth={7} d="m242 155-16-8-4-27" />
      <Circle cx={242} cy={155} r={3} fill="#CBD5E1" />
      <Path stroke="#2B3A4E" strokeWidth={5} d="M132 157h-24" />
      <Path stroke="#64748B" strokeWidth={13} d="m108 160-42-6" />
      <Path stroke="#CBD5E1" strokeWidth={4} d="m102 158-30-4.5" />
      <Path stroke="#2B3A4E" strokeWidth={3} d="m76 91-20-4q-5-1-5-8" />
      <Path fill="#2B3A4E" d="M197 58h11q8 42 0 72l-12 22h-24q20-6 23-30 3-30 2-64" />
      <Path
        fill="currentColor"
        d="M36 141q12-41 42-51h70q-9 22-7 38 3 20 21 20h20q18-2 22-28 3-30-5-62l14-2q17 26 23 60l-22 20q-6 26-26 26h-48l-16-15H41q-6 0-5-6"
      />
      <Path
        fill="#000"
        d="m36 143 24-23q52-36 74 14 4 21 26 21h24q24-2 27-33 3-34-6-65 17 35 15 71l-6 8q-6 26-26 26h-48l-16-15H41q-5 0-5-4"
        opacity={0.2}
      />
      <Path fill="currentColor" d="M39 139q15-36 51-37 28 1 36 29 2 10-9 10H41Z" />
      <Path fill="#FFF" d="M59 119q13-13 31-14 14 1 22 11-26-10-53 3" opacity={0.35} />
      <Path stroke="#CBD5E1" strokeWidth={1.8} d="M52 133h64" />
      <Path stroke="#0D1B2A" strokeWidth={3.5} d="M157 148h27" />
      <Path fill="currentColor" d="M208 146q2-30 33-31 23 0 33 22 1 4-5 3-31-8-51 8Z" />
      <Path fill="#FFF" d="M226 125q17-13 35 1-18-6-35-1" opacity={0.35} />
      <Path fill="#000" d="M209 141q29-17 65-4 1 4-5 3-31-8-51 8l-10-2Z" opacity={0.2} />
      <Path fill="#FFF" d="M214 66q12 20 16 42-8-22-16-42" opacity={0.45} />
      <Path fill="#0D1B2A" d="M70 86q-2-11 12-12h20q10 5 24 5l17-2q11 2 9 11l-4 4H76Z" />
      <Path stroke="#64748B" strokeWidth={1.2} d="M79 81h21q18 6 44 2" />
      <Path stroke="#64748B" strokeWidth={2.5} d="m202 45-5-14" />
      <Circle cx={196} cy={28} r={5} fill="#2B3A4E" />
      <Path stroke="#0D1B2A" strokeWidth={5.5} d="M200 49h-18" />
      <Path fill="currentColor" d="M193 48q4-8 25-9v19l-20 3Z" />
      <Path fill="#000" d="m195 54 23-2v6l-20 3Z" opacity={0.2} />
      <Path fill="#FFB020" d="M219 39q11 9 0 19Z" />
      <Path stroke="#64748B" strokeWidth={2.5} d="M218 39v19" />
    </Svg>
  );
}
