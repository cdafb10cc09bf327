import { useNavigation } from '@react-navigation/native';
import { formatCount, formatSeriesHeadline, listAttendeeIds } from '@toli/domain';
import moment from 'moment';
import { StyleSheet } from 'react-native';
import { Badge, Card, Icon, Row, Text } from '../../../components';
import { spacing, sportIcons } from '../../../theme';
import { formatDay, formatFullDate } from '../../../utils/dates';
import { LatestPostRow } from '../../cards/components/LatestPostRow';
import { MatchScoreRows } from '../../matches/components/MatchScoreRows';
import { CollectionBadge } from '../../payments/components/CollectionBadge';

function formatOutcome(game) {
  const { matches } = game;
  const attendeeCount = listAttendeeIds(game).length;
  if (matches.length === 0) return attendeeCount > 0 ? `${attendeeCount} played` : 'No attendance';
  if (matches.length === 1) return matches[0].resultText || 'Not finished';
  return formatSeriesHeadline(game) ?? formatCount(matches.length, 'match', 'matches');
}

function formatPastDay(time) {
  return moment().isSame(time, 'year') ? formatDay(time) : formatFullDate(time);
}

/** A played or cancelled game, with the score of its last match. */
export function PastGameSummary({ game }) {
  const isCancelled = game.status === 'cancelled';
  const dayText = formatPastDay(game.startsAt);

  return (
    <>
      <Row style={styles.header}>
        <Text variant="caption" color="textSubtle" numberOfLines={2} style={styles.flexible}>
          {isCancelled ? dayText : `${dayText} · ${formatOutcome(game)}`}
        </Text>
        {isCancelled ? <Badge label="Cancelled" /> : <CollectionBadge game={game} />}
      </Row>
      {game.matches.length > 0 ? (
        <MatchScoreRows match={game.matches.at(-1)} />
      ) : (
        <Row>
          <Icon name={sportIcons[game.sport]} size={22} color="textSubtle" />
          <Text variant="bodyStrong" numberOfLines={1} style={styles.flexible}>
            {game.venue}
          </Text>
        </Row>
      )}
    </>
  );
}

export function PastGameCard({ game }) {
  const navigation = useNavigation();
  return (
    <Card
      gap="xs"
      style={styles.card}
      onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
    >
      <PastGameSummary game={game} />
      <LatestPostRow game={game} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingTop: spacing.md },
  header: { minHeight: 24 },
  flexible: { flex: 1 },
});
