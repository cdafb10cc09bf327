import { useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import { useTiming } from './animations';

const FADE_DURATION_MS = 200;

function FadingLayer({ backgroundColor, borderRadius }) {
  const opacity = useTiming(0, FADE_DURATION_MS, 1);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor, borderRadius, opacity }]} />
  );
}

/**
 * Cross-fades its parent's fill, the colour token `color`, by fading out the previous fill over it.
 * A change of theme is not animated.
 */
export function FillFade({ color, borderRadius }) {
  const fill = useTheme().colors[color];
  const [shown, setShown] = useState({ color, fill, previousFill: null });

  if (color !== shown.color) setShown({ color, fill, previousFill: shown.fill });
  else if (fill !== shown.fill) setShown({ color, fill, previousFill: null });

  if (shown.previousFill === null) return null;
  return (
    <FadingLayer key={color} backgroundColor={shown.previousFill} borderRadius={borderRadius} />
  );
}
