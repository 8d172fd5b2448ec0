import { Svg, Path } from 'react-native-svg';

export function Logo(props) {
  return (
    <Svg fill="none" strokeLinecap="round" strokeLinejoin="round" viewBox="0 0 96 96" {...props}>
      <Path
        fill="#FFF"
        fillRule="evenodd"
        d="M39 19h21c12 0 19 7 18 17-1 9-8 14-17 16 9 5 19 12 21 25H54c0-9-3-15-7.4-18.6L43.7 77H29.8Zm12 11-2.1 13.5H54c6 0 10-2.5 10.6-7C65 32.5 62 30 57 30Zm4.4 27.6 1.8-1.6q3 2.4 5.2 5.4L60 63q-2-3-4.6-5.4m6.6 8.6 2.8-1.4q2.6 4.2 3.8 9.2h-3.8q-.8-4-2.8-7.8"
      />
      <Path stroke="#FFB020" strokeWidth={8} d="M18 23h10.5M15.8 36.5h10.5M13.7 50h10.5" />
    </Svg>
  );
}
