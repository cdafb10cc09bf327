import { ScrollView, View } from 'react-native';
import { Avatar, Column, FieldLabel, Text, Touchable } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';

function PlayerOption({ player, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={player.name}
      aria-checked={isSelected}
      style={styles.option}
      onPress={onPress}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        {/* The current user's yellow fill would read as the selection. */}
        <Avatar player={{ ...player, isCurrentUser: false }} size={40} isInverse={isSelected} />
      </View>
      <Text
        variant="label"
        color={isSelected ? 'textDefault' : 'textSubtle'}
        weight={isSelected ? 700 : 500}
        numberOfLines={1}
      >
        {player.shortName}
      </Text>
    </Touchable>
  );
}

/** A row of avatars. `value` is a membership id, and pressing the selected player clears it. */
export function PlayerPicker({ label, players, value, onChange }) {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={label} gap="xs">
      <FieldLabel>{label}</FieldLabel>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.options}
      >
        {players.map((player) => (
          <PlayerOption
            key={player.id}
            player={player}
            isSelected={player.id === value}
            onPress={() => onChange(player.id === value ? undefined : player.id)}
          />
        ))}
      </ScrollView>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  // The row scrolls through the gutter, so that a cropped avatar shows that there are more.
  scroller: { marginHorizontal: -spacing.lg },
  options: { gap: spacing.xs, paddingHorizontal: spacing.md },
  option: { minWidth: 50, maxWidth: 76, alignItems: 'center', gap: spacing.xxs },
  ring: { padding: 2, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.accentText },
}));
