import { formatInteger } from '@toli/domain';
import { Avatar, ListCardItem, ListRow, Row, ScreenList, Text } from '../../../components';
import { useColumnScale } from '../../../utils/useColumnScale';

const DIGIT_WIDTH = 9.5;
const MIN_RANK_DIGIT_COUNT = 2;

export function RankingRow({ entry, player, maxRank }) {
  const digitCount = Math.max(String(maxRank).length, MIN_RANK_DIGIT_COUNT);
  const rankWidth = digitCount * DIGIT_WIDTH * useColumnScale();
  return (
    <ListRow
      leading={
        <Row>
          <Text variant="bodyStrong" color="textSubtle" isTabular style={{ minWidth: rankWidth }}>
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
          <RankingRow
            entry={entry}
            player={getPlayer(entry.membershipId)}
            maxRank={entries.at(-1).rank}
          />
        </ListCardItem>
      )}
      {...listProps}
    />
  );
}
