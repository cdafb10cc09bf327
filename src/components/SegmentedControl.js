import { createStyles, radius, sizes, spacing } from '../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;

/** Selects a value. `options` is `[{ value, label }]`; `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <Column justify="center" style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onInverse' : 'textSubtle'}
                align="center"
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: radius.md, backgroundColor: colors.surfaceMuted },
  segment: { flex: 1, padding: THUMB_INSET },
  thumb: {
    minHeight: sizes.touchTarget - 2 * THUMB_INSET,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md - THUMB_INSET,
  },
  selectedThumb: { backgroundColor: colors.inverse },
}));
