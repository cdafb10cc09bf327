import { searchMemberships } from '@toli/domain';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Avatar, Divider, ListRow, Text } from '../../../components';
import { spacing } from '../../../theme';
import { PlayerSearchField } from '../../members/components/PlayerSearch';

const MAX_UNSEARCHED_COUNT = 12;

/** The list in a sheet that picks one of `players`. A long list has a search field. */
export function PlayerList({ players, emptyMessage, getCaption, getRowProps, onSelect }) {
  const [searchText, setSearchText] = useState('');

  return (
    <>
      {players.length > MAX_UNSEARCHED_COUNT && (
        <PlayerSearchField value={searchText} onChange={setSearchText} />
      )}
      {/* Unlike FlashList, FlatList takes the height of its rows, so a short list gives a short sheet. */}
      <FlatList
        data={searchMemberships(players, searchText)}
        keyExtractor={(player) => player.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.section}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="textSubtle">{searchText ? 'Nobody by that name.' : emptyMessage}</Text>
        }
        renderItem={({ item: player }) => (
          <ListRow
            aria-label={player.name}
            leading={<Avatar player={player} />}
            title={player.name}
            caption={getCaption(player)}
            hasChevron
            onPress={() => onSelect(player)}
            {...getRowProps?.(player)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ section: { paddingHorizontal: spacing.lg } });
