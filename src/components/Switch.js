import { Animated, View } from 'react-native';
import { createStyles, radius, sizes, useIsMotionReduced } from '../theme';
import { useTiming } from './animations';
import { FillFade } from './FillFade';
import { Touchable } from './Touchable';

const SLIDE_DURATION_MS = 160;
const SLIDE_DISTANCE = 20;

/** `label` is read by screen readers. */
export function Switch({ label, value, onChange, isDisabled }) {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const translateX = useTiming(value ? SLIDE_DISTANCE : 0, isMotionReduced ? 0 : SLIDE_DURATION_MS);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      style={styles.target}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <FillFade color={value ? 'primary' : 'surfaceMuted'} borderRadius={radius.pill} />
        <Animated.View
          style={[styles.thumb, value && styles.checkedThumb, { transform: [{ translateX }] }]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { width: 50, padding: 4, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
