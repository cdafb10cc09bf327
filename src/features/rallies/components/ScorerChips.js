import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Column, Row, Text } from '../../../components';
import { spacing } from '../../../theme';

/** Selects who won the last rally. Pressing the selected player calls `onChange(undefined)`. */
export function ScorerChips({ players, value, onChange }) {
  return (
    <Row gap="md" style={styles.row}>
      <Column>
        <Text variant="caption" weight={600}>
          Scored by
        </Text>
        <Text variant="caption" color="textSubtle">
          Optional
        </Text>
      </Column>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {players.map((player) => (
          <Chip
            key={player.id}
            label={player.shortName}
            aria-label={`Scored by ${player.name}`}
            isSelected={player.id === value}
            style={styles.chip}
            onPress={() => onChange(player.id === value ? undefined : player.id)}
          />
        ))}
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The chips scroll through the keypad's padding, so that a cropped one shows that there are more.
  row: { paddingLeft: spacing.sm, marginRight: -spacing.md },
  chips: { flexGrow: 1, gap: spacing.sm, paddingRight: spacing.md },
  chip: { flexGrow: 1, maxWidth: 160 },
});
