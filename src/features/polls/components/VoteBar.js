import { Animated, StyleSheet, View } from 'react-native';
import { useTiming } from '../../../components';
import { createStyles, radius, useIsMotionReduced, useTheme } from '../../../theme';

const RESIZE_DURATION_MS = 300;

/** Fills `fraction` of its parent from the left, and animates each change. `color` is a token. */
export function VoteFill({ fraction, color, opacity = 1 }) {
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const scaleX = useTiming(fraction, isMotionReduced ? 0 : RESIZE_DURATION_MS);

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: colors[color],
          opacity,
          transformOrigin: 'left',
          transform: [{ scaleX }],
        },
      ]}
    />
  );
}

/** A thin bar for one `tally` of tallyVotes. */
export function VoteBar({ tally }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <VoteFill
        fraction={tally.voteFraction}
        color={tally.isLeading ? 'inverse' : 'borderStrong'}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
}));
