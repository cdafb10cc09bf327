import { FlashList } from '@shopify/flash-list';
import { normalizeText } from '@toli/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, BottomSheet, ListRow, Text, TextField, useSheet } from '../../../components';
import { spacing } from '../../../theme';

const ROW_HEIGHT = 52;
const MIN_SEARCHABLE_COUNT = 12;

/** Selects one of `players`. A press closes the sheet and calls `onSelect(player)`. */
export function PlayerListSheet({ title, players, onSelect }) {
  const { closeSheet } = useSheet();
  const [searchText, setSearchText] = useState('');
  const query = normalizeText(searchText).toLowerCase();

  function handleSelect(player) {
    closeSheet();
    onSelect(player);
  }

  return (
    <BottomSheet title={title} isScrollable={false}>
      {players.length >= MIN_SEARCHABLE_COUNT && (
        <TextField
          label="Search players"
          isLabelHidden
          icon="magnify"
          placeholder="Search by name"
          autoCorrect={false}
          value={searchText}
          style={styles.section}
          onChangeText={setSearchText}
        />
      )}
      <View style={[styles.list, { height: players.length * ROW_HEIGHT }]}>
        <FlashList
          data={players.filter((player) => player.name.toLowerCase().includes(query))}
          keyExtractor={(player) => player.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.section}
          ListEmptyComponent={<Text color="textSubtle">Nobody in the group has that name.</Text>}
          renderItem={({ item: player }) => (
            <ListRow
              leading={<Avatar player={player} />}
              title={player.name}
              minHeight={ROW_HEIGHT}
              hasChevron
              onPress={() => handleSelect(player)}
            />
          )}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg },
  list: { flexShrink: 1 },
});
