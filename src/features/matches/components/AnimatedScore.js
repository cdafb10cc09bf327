import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { Text } from '../../../components';
import { useIsMotionReduced } from '../../../theme';

const SLIDE_DURATION_MS = 160;
const CELEBRATION_DURATION_MS = 240;
const SLIDE_DISTANCE = 10;
const CELEBRATION_SCALE = 1.06;

/** A score that slides up when `value` changes, and also swells if `isCelebrated` is true. */
export function AnimatedScore({ value, isCelebrated = false, ...textProps }) {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(1));
  const shownValueRef = useRef(value);

  useLayoutEffect(() => {
    if (shownValueRef.current === value) return;
    shownValueRef.current = value;
    progress.setValue(0);
    Animated.timing(progress, {
      toValue: 1,
      duration: isCelebrated ? CELEBRATION_DURATION_MS : SLIDE_DURATION_MS,
      easing: Easing.out(Easing.ease),
      useNativeDriver: true,
    }).start();
  }, [value, isCelebrated, progress]);

  const interpolateProgress = (outputRange) =>
    progress.interpolate({ inputRange: [0, 0.5, 1], outputRange });
  const transform = [
    { translateY: interpolateProgress([SLIDE_DISTANCE, SLIDE_DISTANCE / 2, 0]) },
    { scale: interpolateProgress([1, isCelebrated ? CELEBRATION_SCALE : 1, 1]) },
  ];

  return (
    <Animated.View
      style={[{ opacity: interpolateProgress([0.4, 1, 1]) }, !isMotionReduced && { transform }]}
    >
      <Text isTabular {...textProps}>
        {value}
      </Text>
    </Animated.View>
  );
}
