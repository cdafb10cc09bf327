import { View } from 'react-native';
import { Row, SegmentedControl, Touchable } from '../../../components';
import { createStyles, radius, sizes, spacing } from '../../../theme';
import { cardPalettes } from '../../../theme/cardPalettes';
import { CARD_FORMATS } from '../cardLayout';

const FORMAT_OPTIONS = Object.entries(CARD_FORMATS).map(([value, { label }]) => ({ value, label }));

/** `options` is `{ paletteKey, formatKey }`. */
export function CardOptions({ options, onChange }) {
  const styles = useStyles();
  return (
    <Row justify="space-between" style={styles.options}>
      <Row role="radiogroup" aria-label="Colour" gap="xs">
        {Object.entries(cardPalettes).map(([paletteKey, { label, fill }]) => (
          <Touchable
            key={paletteKey}
            role="radio"
            aria-label={label}
            aria-checked={paletteKey === options.paletteKey}
            style={[styles.ring, paletteKey === options.paletteKey && styles.selectedRing]}
            onPress={() => onChange({ ...options, paletteKey })}
          >
            <View style={[styles.swatch, { backgroundColor: fill }]} />
          </Touchable>
        ))}
      </Row>
      <SegmentedControl
        label="Size"
        options={FORMAT_OPTIONS}
        value={options.formatKey}
        style={styles.formats}
        onChange={(formatKey) => onChange({ ...options, formatKey })}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  options: { marginBottom: spacing.xs },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.textDefault },
  swatch: { flex: 1, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.borderStrong },
  formats: { width: 160 },
}));
