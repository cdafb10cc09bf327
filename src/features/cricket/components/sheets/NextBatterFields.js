import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Column, FieldLabel, SegmentedRow } from '../../../../components';
import { spacing } from '../../../../theme';

/** Selects who comes in. With the optional pair `batters`, it also selects who faces next. */
export function NextBatterFields({ availableIds, incomingId, batters, getName, onChange }) {
  return (
    <>
      <Column gap="sm">
        <FieldLabel>Next batter</FieldLabel>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.chips}
        >
          {availableIds.map((id) => (
            <Chip
              key={id}
              label={getName(id)}
              icon={id === incomingId ? 'check' : undefined}
              isSelected={id === incomingId}
              style={styles.chip}
              onPress={() => onChange({ incomingId: id })}
            />
          ))}
        </ScrollView>
      </Column>
      {Boolean(batters?.nonStrikerId) && (
        <SegmentedRow
          label="Faces next"
          options={[batters.batterId, batters.nonStrikerId]
            .sort((first, second) => Number(first === incomingId) - Number(second === incomingId))
            .map((id) => ({ value: id, label: getName(id) }))}
          value={batters.batterId}
          onChange={(strikerId) => onChange({ strikerId })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: { flexGrow: 1 },
});
