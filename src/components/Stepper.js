import { createStyles, radius } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

/** `label` completes the buttons' screen-reader labels: "Increase overs". */
export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
  style,
}) {
  const styles = useStyles();
  return (
    <Row gap="none" justify="space-between" style={[styles.stepper, style]}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      <Text
        variant="title"
        align="center"
        isTabular
        accessibilityLiveRegion="polite"
        style={styles.value}
      >
        {formatValue(value)}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: { borderRadius: radius.md, backgroundColor: colors.surfaceMuted },
  value: { minWidth: 32 },
}));
