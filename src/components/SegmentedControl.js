import { createStyles, radius, sizes, spacing, typography } from '../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;
const MAX_EQUAL_SEGMENT_COUNT = 3;

/** Selects a value. `options` is `[{ value, label }]`; `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const hasEqualSegments = options.length <= MAX_EQUAL_SEGMENT_COUNT;
  return (
    <Row role="radiogroup" aria-label={label} gap="none" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, hasEqualSegments && styles.equalSegment]}
            onPress={() => onChange(option.value)}
          >
            <Column justify="center" style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onInverse' : 'textSubtle'}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={typography.label.maxScale}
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
  segment: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touchTarget, padding: THUMB_INSET },
  equalSegment: { flexBasis: 0 },
  thumb: {
    minHeight: sizes.touchTarget - 2 * THUMB_INSET,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md - THUMB_INSET,
  },
  selectedThumb: { backgroundColor: colors.inverse },
}));
