import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Text } from '../../../components';
import { createStyles, radius, spacing, useTheme } from '../../../theme';

const NET_HEIGHT = 14;
const LABEL_HEIGHT = 24;

/** The net between the two halves. `label` is a call that concerns both sides. */
export function CourtNet({ label }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.net}>
      <Svg width="100%" height={LABEL_HEIGHT} style={StyleSheet.absoluteFill}>
        <Line
          x1="2%"
          y1="50%"
          x2="98%"
          y2="50%"
          stroke={colors.borderStrong}
          strokeWidth={2}
          strokeDasharray="5 4"
        />
        <Circle cx="2%" cy="50%" r={4} fill={colors.textDefault} />
        <Circle cx="98%" cy="50%" r={4} fill={colors.textDefault} />
      </Svg>
      {label !== null && (
        <View style={styles.label}>
          <Text variant="bodyStrong" weight={700} isTabular maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // The label overlaps both halves, so that the court does not move when it appears.
  net: {
    height: LABEL_HEIGHT,
    marginVertical: (NET_HEIGHT - LABEL_HEIGHT) / 2,
    alignItems: 'center',
    zIndex: 1,
    pointerEvents: 'none',
  },
  label: {
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
}));
