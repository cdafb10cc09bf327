import { StyleSheet, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import { Touchable } from '../../../components';
import { radius, teamTones, useTheme } from '../../../theme';
import { listCourtLines } from '../courtLines';

/** One side of the court, in the colour of `team`. With `onRally`, it is the button for its point. */
export function CourtHalf({ sport, team, teamName, scoreText, onRally, style, children }) {
  const { colors } = useTheme();
  const { fill, content } = teamTones[team];
  const Container = onRally ? Touchable : View;
  const buttonProps = onRally && {
    'aria-label': `Point to ${teamName}`,
    'aria-valuetext': scoreText,
    onPress: () => onRally(team),
  };

  return (
    <Container style={[styles.half, { backgroundColor: colors[fill] }, style]} {...buttonProps}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.markings]}>
        <Svg width="100%" height="100%">
          <G stroke={colors[content]} strokeWidth={2} strokeLinecap="square" opacity={0.22}>
            {listCourtLines(sport, team).map(([x1, y1, x2, y2], index) => (
              <Line key={index} x1={`${x1}%`} y1={`${y1}%`} x2={`${x2}%`} y2={`${y2}%`} />
            ))}
          </G>
        </Svg>
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, borderRadius: radius.xs, overflow: 'hidden' },
  markings: { pointerEvents: 'none' },
});
