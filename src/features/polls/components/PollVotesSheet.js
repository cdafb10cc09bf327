import { formatCount, isPollOpen, tallyVotes } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { BottomSheet, Button, Card, Column, Row, Text } from '../../../components';
import { formatDayAndTime } from '../../../utils/dates';
import { getPlayerLabel } from '../../../utils/names';
import { useNow } from '../../../utils/useNow';
import { useGroup } from '../../groups/useGroup';
import { useRoster } from '../../groups/useRoster';
import { listVoters } from '../pollVoters';
import { usePollActions } from '../usePollActions';
import { VoteBar } from './VoteBar';

function VoterSection({ title, count, players, children }) {
  return (
    <Column gap="xs">
      <Row>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Text variant="subtitle" isTabular>
          {count}
        </Text>
      </Row>
      {children}
      {players.length > 0 && (
        <Text variant="caption" color="textSubtle">
          {players.map(getPlayerLabel).join(', ')}
        </Text>
      )}
    </Column>
  );
}

function formatCaption({ votes, closesAt }, isOpen) {
  const voteText = formatCount(votes.length, 'vote');
  if (closesAt === null) return voteText;
  return `${voteText} · ${isOpen ? 'closes' : 'closed'} ${formatDayAndTime(closesAt)}`;
}

/** Follows the live results of `initialPoll`, which is shown as it is if the poll is deleted. */
export function PollVotesSheet({ groupId, initialPoll }) {
  const poll = useGroup(groupId)?.polls.find(({ id }) => id === initialPoll.id) ?? initialPoll;
  const { players, isCaptain } = useRoster(groupId);
  const { confirmDelete } = usePollActions(groupId, poll);
  const isOpen = isPollOpen(poll, useNow());
  const nonVoters = players.filter(
    (player) => !player.isGuest && !poll.votes.some((vote) => vote.userId === player.userId),
  );

  return (
    <BottomSheet
      title={poll.question}
      caption={formatCaption(poll, isOpen)}
      footer={
        isCaptain &&
        !isOpen && <Button label="Delete poll" variant="danger" onPress={confirmDelete} />
      }
    >
      <Card gap="lg">
        {tallyVotes(poll).map((tally) => (
          <VoterSection
            key={tally.label}
            title={tally.label}
            count={tally.voterIds.length}
            players={listVoters(players, tally.voterIds)}
          >
            <VoteBar tally={tally} />
          </VoterSection>
        ))}
      </Card>
      {isOpen && nonVoters.length > 0 && (
        <Card>
          <VoterSection title="Yet to vote" count={nonVoters.length} players={nonVoters} />
        </Card>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
