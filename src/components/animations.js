import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

export function startTiming(value, toValue, duration) {
  Animated.timing(value, { toValue, duration, useNativeDriver: true }).start();
}

/** Returns an Animated.Value that starts at `initialValue` and animates to each new `toValue`. */
export function useTiming(toValue, durationMs, initialValue = toValue) {
  const [value] = useState(() => new Animated.Value(initialValue));
  useEffect(() => startTiming(value, toValue, durationMs), [value, toValue, durationMs]);
  return value;
}

/**
 * Returns the `pressHandlers` of a Pressable, and `interpolatePress(releasedValue, pressedValue)`,
 * which returns an animated style value.
 */
export function usePressAnimation(durationMs) {
  const [progress] = useState(() => new Animated.Value(0));
  return {
    pressHandlers: {
      onPressIn: () => startTiming(progress, 1, durationMs),
      onPressOut: () => startTiming(progress, 0, durationMs),
    },
    interpolatePress: (releasedValue, pressedValue) =>
      progress.interpolate({ inputRange: [0, 1], outputRange: [releasedValue, pressedValue] }),
  };
}
