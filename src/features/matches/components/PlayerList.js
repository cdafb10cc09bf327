import { normalizeText } from '@toli/domain';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Avatar, Divider, ListRow, Text, TextField } from '../../../components';
import { spacing } from '../../../theme';

const MAX_UNSEARCHED_COUNT = 12;

/** The list in a sheet that picks one of `players`. A long list has a search field. */
export function PlayerList({ players, emptyMessage, getCaption, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const query = normalizeText(searchText).toLowerCase();

  return (
    <>
      {players.length > MAX_UNSEARCHED_COUNT && (
        <TextField
          label="Search players"
          placeholder="Search players"
          icon="magnify"
          isLabelHidden
          autoCorrect={false}
          value={searchText}
          style={styles.section}
          onChangeText={setSearchText}
        />
      )}
      {/* Unlike FlashList, FlatList takes the height of its rows, so a short list gives a short sheet. */}
      <FlatList
        data={players.filter((player) => player.name.toLowerCase().includes(query))}
        keyExtractor={(player) => player.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.section}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="textSubtle">{query ? 'Nobody has that name.' : emptyMessage}</Text>
        }
        renderItem={({ item: player }) => (
          <ListRow
            aria-label={player.name}
            leading={<Avatar player={player} />}
            title={player.name}
            caption={getCaption(player)}
            hasChevron
            onPress={() => onSelect(player)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ section: { paddingHorizontal: spacing.lg } });
