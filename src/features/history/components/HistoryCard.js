import { SPORT_NAMES } from '@toli/domain';
import { Badge, Card, Column, CourtIllustration, Row, Text } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';
import { formatDay } from '../../../utils/dates';
import { LiveBadge } from '../../matches/components/LiveBadge';
import { MatchScoreRows } from '../../matches/components/MatchScoreRows';
import { RESULT_BADGES } from '../playerResults';

function StatusBadge({ match }) {
  if (match.status === 'live') return <LiveBadge />;
  if (match.winner === null) return <Badge label="No result" />;
  if (match.winner === 'draw') return <Badge {...RESULT_BADGES.drawn} />;
  return match.result ? <Badge {...RESULT_BADGES[match.result]} /> : null;
}

export function HistoryCard({ match, onPress }) {
  const styles = useStyles();
  return (
    <Card gap="xs" style={styles.card} onPress={onPress}>
      <Row style={styles.header}>
        <Text variant="caption" color="textSubtle" numberOfLines={1} style={styles.caption}>
          {formatDay(match.startsAt)} · {match.groupName}
        </Text>
        <StatusBadge match={match} />
      </Row>
      <Row gap="md">
        <Column role="img" aria-label={SPORT_NAMES[match.sport]} style={styles.court}>
          <CourtIllustration sport={match.sport} width={56} color="textSubtle" strokeWidth={2.5} />
        </Column>
        <Column isFlexible>
          <MatchScoreRows match={match} isCompact />
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginBottom: spacing.sm, paddingVertical: 10 },
  header: { minHeight: 24 },
  caption: { flex: 1 },
  court: {
    paddingHorizontal: 6,
    paddingVertical: 9,
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
