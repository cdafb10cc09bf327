import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';

/** `isInverse` is for a yellow background. */
export function Logo({ size = 32, isInverse }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={isInverse ? colors.onPrimary : colors.primary} />
      <G fill={isInverse ? colors.primary : colors.onPrimary}>
        <Circle cx={26} cy={29} r={7.5} />
        <Circle cx={48} cy={25} r={9} />
        <Circle cx={70} cy={29} r={7.5} />
        <Path d="M17 50a9 9 0 0 1 9-9h44a9 9 0 0 1 9 9v4a3 3 0 0 1-3 3H61a4 4 0 0 0-4 4v16a3 3 0 0 1-3 3H42a3 3 0 0 1-3-3V61a4 4 0 0 0-4-4H20a3 3 0 0 1-3-3z" />
      </G>
    </Svg>
  );
}
