import { StyleSheet } from 'react-native';
import { Column, Divider, IconTile, ListRow } from '../../../components';
import { spacing } from '../../../theme';
import { getPlayerLabel } from '../../../utils/names';
import { useRoster } from '../../groups/useRoster';
import { CardThumbnail } from './CardThumbnail';

/** The post of the last shared match of `game`, at the bottom of its card in a list. */
export function LatestPostRow({ game }) {
  const { getPlayer } = useRoster(game.groupId);
  const match = game.matches.findLast(({ post }) => post);
  if (!match) return null;
  const { authorId, card } = match.post;

  return (
    <Column style={styles.row}>
      <Divider />
      {card ? (
        <ListRow
          leading={<CardThumbnail url={card.url} width={40} />}
          title={getPlayer(match.playerOfMatchId).name}
          caption={['Player of the Match', card.summary].filter(Boolean).join(' · ')}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="scoreboard-outline" />}
          title={`${getPlayerLabel(getPlayer(authorId))} shared the scorecard`}
          caption={match.resultText}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.sm, marginBottom: -spacing.sm } });
