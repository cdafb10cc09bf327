import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components';
import { spacing } from '../../../theme';

/** A keypad's row of optional players. Pressing the selected one clears `value`. */
export function PlayerChips({ players, value, selectedIcon, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {players.map(({ id, shortName }) => (
        <Chip
          key={id}
          label={shortName}
          icon={id === value ? selectedIcon : undefined}
          isSelected={id === value}
          onPress={() => onChange(id === value ? undefined : id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
