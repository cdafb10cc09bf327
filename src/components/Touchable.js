import { Animated, Pressable } from 'react-native';
import { useIsMotionReduced } from '../theme';
import { usePressAnimation } from './animations';

const PRESS_DURATION_MS = 80;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: a Pressable with a role and press feedback. */
export function Touchable({ role = 'button', isDisabled = false, style, ...pressableProps }) {
  const { pressHandlers, interpolatePress } = usePressAnimation(PRESS_DURATION_MS);
  const pressedScale = useIsMotionReduced() ? 1 : 0.98;

  return (
    <AnimatedPressable
      role={role}
      disabled={isDisabled}
      {...pressHandlers}
      style={[
        style,
        {
          opacity: interpolatePress(1, 0.8),
          transform: [{ scale: interpolatePress(1, pressedScale) }],
        },
      ]}
      {...pressableProps}
    />
  );
}
