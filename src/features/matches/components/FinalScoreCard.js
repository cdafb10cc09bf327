import { Card, Row, Text } from '../../../components';
import { EnteredLaterBadge } from './EnteredLaterBadge';
import { LiveBadge } from './LiveBadge';
import { MatchScoreRows } from './MatchScoreRows';

/** The score at the top of a scorecard. Any `children` replace the two team rows. */
export function FinalScoreCard({ session: { match }, children }) {
  const isLive = match.status === 'live';
  return (
    <Card gap="md">
      <Row justify="space-between">
        <Text variant="overline" color="textSubtle">
          {isLive ? 'Score so far' : 'Final score'}
        </Text>
        {isLive && <LiveBadge />}
        <EnteredLaterBadge match={match} />
      </Row>
      {children ?? <MatchScoreRows match={match} isLarge />}
    </Card>
  );
}
