import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Avatar, Column, CourtMarkings } from '../../../components';
import { useTheme } from '../../../theme';

// In the court's 200 × 120 view box.
const OPEN_POSITIONS = [
  [76, 25],
  [124, 25],
  [62, 60],
  [138, 60],
  [76, 95],
  [124, 95],
];

/** A pitch with the user on the centre spot and open positions around them. */
export function EmptyPitch({ userName }) {
  const { colors } = useTheme();
  return (
    <Column aria-hidden align="center" justify="center" style={styles.pitch}>
      <Svg width="100%" height="100%" viewBox="10 0 180 120" style={StyleSheet.absoluteFill}>
        <CourtMarkings sport="football" strokeWidth={0.8} opacity={0.5} />
        {OPEN_POSITIONS.map(([x, y]) => (
          <G key={`${x},${y}`} fill="none" strokeWidth={0.7} transform={`translate(${x} ${y})`}>
            <Circle r={9} stroke={colors.borderStrong} strokeDasharray="2 2" />
            <Path d="M-3 0H3M0 -3V3" stroke={colors.textSubtle} strokeLinecap="round" />
          </G>
        ))}
      </Svg>
      <Avatar player={{ name: userName, isCurrentUser: true }} size={52} />
    </Column>
  );
}

const styles = StyleSheet.create({ pitch: { flexGrow: 1, minHeight: 130, maxHeight: 290 } });
