import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Card,
  Column,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Text,
} from '../../../components';
import { getPlayerLabel } from '../../../utils/names';
import { useRoster } from '../../groups/useRoster';
import { CardThumbnail } from './CardThumbnail';

function PostedCard({ url, playerName, caption, onShare }) {
  return (
    <Card>
      <Row gap="lg" align="flex-start">
        <CardThumbnail url={url} width={136} />
        <Column isFlexible gap="md" justify="space-between" style={styles.details}>
          <Column gap="sm" align="flex-start">
            <Badge label="Posted to group" icon="check" tone="success" />
            <Column>
              <Text variant="caption" color="textSubtle">
                Player of the Match
              </Text>
              <Text variant="title" numberOfLines={2}>
                {playerName}
              </Text>
              <Text numberOfLines={2}>{caption}</Text>
            </Column>
          </Column>
          <Button
            label="Share card"
            icon="share-variant-outline"
            variant="secondary"
            isSmall
            onPress={onShare}
          />
        </Column>
      </Row>
    </Card>
  );
}

function MatchPost({ game, match }) {
  const navigation = useNavigation();
  const { getPlayer } = useRoster(game.groupId);
  const { authorId, card } = match.post;
  const params = { gameId: game.id, matchId: match.id };
  const numberText = game.matches.length > 1 && `Match ${game.matches.indexOf(match) + 1}`;
  const caption = [numberText, card?.summary || match.resultText].filter(Boolean).join(' · ');

  if (card) {
    return (
      <PostedCard
        url={card.url}
        playerName={getPlayer(match.playerOfMatchId).name}
        caption={caption}
        onShare={() => navigation.navigate('MatchCard', params)}
      />
    );
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="scoreboard-outline" />}
        title={`${getPlayerLabel(getPlayer(authorId))} shared the scorecard`}
        caption={caption}
        hasChevron
        minHeight={68}
        onPress={() => navigation.navigate('Scorecard', params)}
      />
    </ListCard>
  );
}

/** The cards and scorecards of `game` that were posted to its group, the latest match first. */
export function GamePosts({ game }) {
  return game.matches
    .filter((match) => match.post)
    .reverse()
    .map((match) => <MatchPost key={match.id} game={game} match={match} />);
}

const styles = StyleSheet.create({ details: { alignSelf: 'stretch' } });
