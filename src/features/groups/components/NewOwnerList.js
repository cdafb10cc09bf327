import { searchMemberships } from '@toli/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, ListCardItem, ListRow, ScreenList, Text } from '../../../components';
import { spacing } from '../../../theme';
import { NoSearchResults, PlayerSearchField } from '../../members/components/PlayerSearch';
import { RoleBadge } from '../../members/components/RoleBadge';
import { MIN_SEARCHABLE_PLAYER_COUNT, sortPlayers } from '../../members/rosterItems';

export function NewOwnerList({ candidates, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const players = sortPlayers(searchMemberships(candidates, searchText));
  return (
    <>
      <Text color="textSubtle" style={styles.question}>
        Who should run it and collect the money?
      </Text>
      {candidates.length >= MIN_SEARCHABLE_PLAYER_COUNT && (
        <PlayerSearchField value={searchText} onChange={setSearchText} />
      )}
      <ScreenList
        data={players}
        keyExtractor={(player) => player.id}
        ListEmptyComponent={NoSearchResults}
        renderItem={({ item: player, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === players.length - 1}>
            <ListRow
              aria-label={player.name}
              leading={<Avatar player={player} />}
              title={player.name}
              trailing={<RoleBadge role={player.role} />}
              hasChevron
              onPress={() => onSelect(player.id)}
            />
          </ListCardItem>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
