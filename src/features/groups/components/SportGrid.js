import { SPORT_KEYS, SPORT_NAMES } from '@toli/domain';
import { Column, CourtIllustration, Icon, Row, Text, Touchable } from '../../../components';
import { createStyles, radius, spacing, sportIcons } from '../../../theme';

function SportTile({ sport, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textDefault';
  return (
    <Touchable
      role="radio"
      aria-label={SPORT_NAMES[sport]}
      aria-checked={isSelected}
      style={[styles.cell, styles.tile, isSelected && styles.selectedTile]}
      onPress={onPress}
    >
      <CourtIllustration
        sport={sport}
        width={80}
        strokeWidth={2.5}
        color={isSelected ? 'onPrimary' : 'borderStrong'}
      />
      <Row gap="xs">
        <Icon name={sportIcons[sport]} size={15} color={color} />
        <Text
          variant="caption"
          weight={600}
          color={color}
          maxFontSizeMultiplier={1.1}
          style={styles.label}
        >
          {SPORT_NAMES[sport]}
        </Text>
      </Row>
      {isSelected && <Icon name="check-circle" size={18} color="onPrimary" style={styles.check} />}
    </Touchable>
  );
}

/** Selects a sport. `note` fills the grid's twelfth cell. */
export function SportGrid({ value, note, onChange }) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Sport" align="stretch" isWrapped>
      {SPORT_KEYS.map((sport) => (
        <SportTile
          key={sport}
          sport={sport}
          isSelected={sport === value}
          onPress={() => onChange(sport)}
        />
      ))}
      <Column justify="center" style={styles.cell}>
        <Text variant="caption" color="textSubtle" style={styles.note}>
          {note}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  cell: { flexBasis: '30%', flexGrow: 1 },
  label: { flexShrink: 1 },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
  check: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  note: { paddingHorizontal: spacing.sm },
}));
