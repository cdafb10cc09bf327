import { StyleSheet } from 'react-native';
import { Icon, OptionSheet, Text, Touchable, useSheet } from '../../../components';
import { sizes, spacing, sportIcons } from '../../../theme';
import { buildGroupOptions } from '../../groups/groupOptions';

export function GroupPicker({ groups, selectedGroup, onChange }) {
  const { openSheet } = useSheet();
  const hasChoice = groups.length > 1;

  function handlePress() {
    openSheet(
      <OptionSheet
        title="Show stats for"
        options={buildGroupOptions(groups)}
        value={selectedGroup.id}
        onSelect={onChange}
      />,
    );
  }

  return (
    <Touchable
      aria-label={`Group: ${selectedGroup.name}`}
      isDisabled={!hasChoice}
      style={styles.picker}
      onPress={handlePress}
    >
      <Icon name={sportIcons[selectedGroup.sport]} />
      <Text variant="subtitle" numberOfLines={1} style={styles.name}>
        {selectedGroup.name}
      </Text>
      {hasChoice && <Icon name="chevron-down" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  name: { flexShrink: 1 },
});
