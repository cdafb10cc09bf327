import { View } from 'react-native';
import { createStyles, radius, sizes } from '../theme';
import { Touchable } from './Touchable';

/** `label` is read by screen readers. */
export function Switch({ label, value, onChange, isDisabled }) {
  const styles = useStyles();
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
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { width: 50, padding: 4, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
