import { formatCount, tallyVotes } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Text } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { VoteBar } from './VoteBar';

function formatResult(leaders) {
  if (leaders.length === 0) return 'Nobody voted';
  const labels = leaders.map((tally) => tally.label).join(', ');
  return leaders.length > 1 ? `Tied: ${labels}` : labels;
}

export function ClosedPollCard({ poll, onOpenVotes }) {
  const leaders = tallyVotes(poll).filter((tally) => tally.isLeading);
  const [leader] = leaders;
  return (
    <Card gap="sm" onPress={onOpenVotes}>
      <Column gap="xxs">
        <Row align="baseline">
          <Text color="textSubtle" numberOfLines={2} style={styles.text}>
            {poll.question}
          </Text>
          <Text variant="caption" color="textSubtle">
            {formatDate(poll.closesAt)}
          </Text>
        </Row>
        <Row align="baseline">
          <Text variant="subtitle" numberOfLines={2} style={styles.text}>
            {formatResult(leaders)}
          </Text>
          {leader && (
            <Text variant="caption" weight={600}>
              {leader.voterIds.length} of {formatCount(poll.votes.length, 'vote')}
            </Text>
          )}
        </Row>
      </Column>
      {leader && <VoteBar tally={leader} />}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
