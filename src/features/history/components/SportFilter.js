import { SPORT_KEYS, SPORT_NAMES } from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components';
import { spacing, sportIcons } from '../../../theme';

/** A group can play any sport, so all are offered, after the main sports of `groups`. */
export function SportFilter({ groups, value, onChange }) {
  const sports = new Set([...groups.map((group) => group.sport), ...SPORT_KEYS]);
  return (
    <View style={styles.filter}>
      <ChipRow>
        <Chip label="All" isSelected={!value} onPress={() => onChange(undefined)} />
        {[...sports].map((sport) => (
          <Chip
            key={sport}
            label={SPORT_NAMES[sport]}
            icon={sportIcons[sport]}
            isSelected={sport === value}
            onPress={() => onChange(sport)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
