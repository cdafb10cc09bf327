import { formatInteger } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Avatar, ListCardItem, ListRow, Row, ScreenList, Text } from '../../../components';

function RankingRow({ entry, player }) {
  return (
    <ListRow
      leading={
        <Row>
          <Text variant="bodyStrong" color="textSubtle" isTabular style={styles.rank}>
            {entry.rank}
          </Text>
          <Avatar player={player} />
        </Row>
      }
      title={player.isCurrentUser ? 'You' : player.name}
      caption={entry.caption}
      trailing={
        <Text variant="title" isTabular>
          {formatInteger(entry.value)}
        </Text>
      }
    />
  );
}

/** A ScreenList of `entries`: `[{ membershipId, rank, value, caption }]`. */
export function RankingList({ entries, getPlayer, ...listProps }) {
  return (
    <ScreenList
      data={entries}
      keyExtractor={(entry) => entry.membershipId}
      renderItem={({ item: entry, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === entries.length - 1}>
          <RankingRow entry={entry} player={getPlayer(entry.membershipId)} />
        </ListCardItem>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 18 } });
