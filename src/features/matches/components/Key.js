import { memo } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { Text, usePressAnimation } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { createStyles, radius, spacing, useIsMotionReduced, useTheme } from '../../../theme';
import { useStableCallback } from '../../../utils/useStableCallback';

const PRESS_DURATION_MS = 60;
const PRESS_DISTANCE = 3;
const EDGE_HEIGHT = 4;

const MemoizedKey = memo(function KeyButton({
  label,
  caption,
  fill = 'surfaceMuted',
  content = 'textDefault',
  variant = 'subtitle',
  height = 54,
  hapticType = 'selection',
  isDisabled = false,
  onPress,
  style,
  children,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { haptics } = useServices();
  const isMotionReduced = useIsMotionReduced();
  const { pressHandlers, interpolatePress } = usePressAnimation(PRESS_DURATION_MS);
  const color = isDisabled ? 'textSubtle' : content;

  function handlePress() {
    haptics.triggerFeedback(hapticType);
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={caption ? `${label} ${caption}` : String(label)}
      disabled={isDisabled}
      style={[styles.target, style]}
      onPress={handlePress}
      {...pressHandlers}
      {...pressableProps}
    >
      <Animated.View
        style={[
          styles.key,
          {
            minHeight: height,
            backgroundColor: colors[isDisabled ? 'surfaceMuted' : fill],
            opacity: interpolatePress(1, 0.85),
            transform: [{ translateY: interpolatePress(0, isMotionReduced ? 0 : PRESS_DISTANCE) }],
          },
        ]}
      >
        {children}
        <View style={[StyleSheet.absoluteFill, styles.edge]} />
        <Text variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color={color} weight={600} numberOfLines={1}>
            {caption}
          </Text>
        )}
      </Animated.View>
    </Pressable>
  );
});

/**
 * A key in a Row of a Keypad. `fill` and `content` are colour tokens, and `variant` is the label's
 * typography token. `children` are drawn behind the label. A new `onPress` does not re-render it.
 */
export function Key({ onPress, ...keyProps }) {
  return <MemoizedKey {...keyProps} onPress={useStableCallback(onPress)} />;
}

const useStyles = createStyles((colors) => ({
  target: { flex: 1 },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: EDGE_HEIGHT,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  edge: { borderRadius: radius.md, borderBottomWidth: EDGE_HEIGHT, borderColor: colors.keyEdge },
}));
