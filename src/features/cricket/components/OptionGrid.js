import { Column, Row, Text, Touchable } from '../../../components';
import { createStyles, radius, sizes, spacing } from '../../../theme';

/** Selects one of `options` (`[{ value, label }]`) from equal tiles. `label` is for screen readers. */
export function OptionGrid({ label, options, value, columnCount, onChange }) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" isWrapped style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          style={[styles.cell, { width: `${100 / columnCount}%` }]}
          onPress={() => onChange(option.value)}
        >
          <Column justify="center" style={[styles.tile, option.value === value && styles.selected]}>
            <Text
              variant="bodyStrong"
              color={option.value === value ? 'onInverse' : 'textDefault'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { minHeight: sizes.control, borderRadius: radius.md, backgroundColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.inverse },
}));
