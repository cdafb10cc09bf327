import { Animated } from 'react-native';
import { useIsMotionReduced, useTheme } from '../theme';
import { useTiming } from './animations';

const ENTER_DURATION_MS = 180;

/** The bar under a tab, which scales in when `isActive` becomes true. */
export function Indicator({ isActive, width }) {
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const progress = useTiming(Number(isActive), ENTER_DURATION_MS);

  return (
    <Animated.View
      style={{
        width,
        height: 3,
        borderRadius: 2,
        backgroundColor: colors.primary,
        opacity: progress,
        transform: [{ scaleX: isMotionReduced ? 1 : progress }],
      }}
    />
  );
}
