import { StyleSheet } from 'react-native';
import { EmptyState, IconButton, TextField } from '../../../components';
import { spacing } from '../../../theme';

/** The search field that is pinned above a list of players. */
export function PlayerSearchField({ value, onChange }) {
  return (
    <TextField
      label="Search players"
      placeholder="Search by name"
      icon="magnify"
      isLabelHidden
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      action={
        value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            variant="filled"
            onPress={() => onChange('')}
          />
        )
      }
      style={styles.field}
      onChangeText={onChange}
    />
  );
}

export function NoSearchResults() {
  return (
    <EmptyState
      icon="magnify"
      title="Nobody by that name"
      message="Check the spelling, or try a first name."
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
