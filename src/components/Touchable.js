import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useIsMotionReduced } from '../theme';

const PRESS_DURATION_MS = 80;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: a Pressable with a role and press feedback. */
export function Touchable({ role = 'button', isDisabled = false, style, ...pressableProps }) {
  const [progress] = useState(() => new Animated.Value(0));
  const pressedScale = useIsMotionReduced() ? 1 : 0.98;

  const animateTo = (toValue) =>
    Animated.timing(progress, {
      toValue,
      duration: PRESS_DURATION_MS,
      useNativeDriver: true,
    }).start();
  const interpolateTo = (pressedValue) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });

  return (
    <AnimatedPressable
      role={role}
      disabled={isDisabled}
      onPressIn={() => animateTo(1)}
      onPressOut={() => animateTo(0)}
      style={[
        style,
        { opacity: interpolateTo(0.8), transform: [{ scale: interpolateTo(pressedScale) }] },
      ]}
      {...pressableProps}
    />
  );
}
