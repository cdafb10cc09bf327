import { Path } from 'react-native-svg';

const UNIT_STAR =
  'M0 -1L.27 -.37L.95 -.31L.44 .14L.59 .81L0 .46L-.59 .81L-.44 .14L-.95 -.31L-.27 -.37Z';

export function Star({ x, y, radius, color }) {
  return <Path d={UNIT_STAR} fill={color} transform={`translate(${x} ${y}) scale(${radius})`} />;
}
