import { tallyVotes } from '@toli/domain';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Icon,
  IconButton,
  MenuSheet,
  Row,
  Text,
  Touchable,
  useSheet,
} from '../../../components';
import { sizes, spacing } from '../../../theme';
import { useRoster } from '../../groups/useRoster';
import { listVoters } from '../pollVoters';
import { usePollActions } from '../usePollActions';
import { PollHeader } from './PollHeader';
import { PollOption } from './PollOption';

export function OpenPollCard({ groupId, poll, now, onOpenVotes }) {
  const { players, viewer, isCaptain, getPlayer } = useRoster(groupId);
  const { castVote, confirmClose, confirmDelete } = usePollActions(groupId, poll);
  const { openSheet } = useSheet();
  const ownVote = poll.votes.find((vote) => vote.userId === viewer?.userId);
  const memberCount = players.filter((player) => !player.isGuest).length;

  function openMenu() {
    const items = [
      { icon: 'account-check-outline', title: 'See who voted', onPress: onOpenVotes },
      { icon: 'lock-outline', title: 'Close poll', onPress: confirmClose },
      {
        icon: 'trash-can-outline',
        title: 'Delete poll',
        isDestructive: true,
        onPress: confirmDelete,
      },
    ];
    openSheet(<MenuSheet title={poll.question} items={items} />);
  }

  return (
    <Card style={styles.card}>
      <Column gap="md">
        <PollHeader poll={poll} author={getPlayer(poll.authorId)} now={now} />
        <Row align="flex-start">
          <Text role="heading" variant="title" style={styles.question}>
            {poll.question}
          </Text>
          {isCaptain && (
            <IconButton
              icon="dots-vertical"
              label="Manage poll"
              color="textSubtle"
              style={styles.menuButton}
              onPress={openMenu}
            />
          )}
        </Row>
        <Column role="radiogroup" aria-label={poll.question} gap="sm">
          {tallyVotes(poll).map((tally, optionIndex) => (
            <PollOption
              key={optionIndex}
              tally={tally}
              voters={listVoters(players, tally.voterIds)}
              isSelected={optionIndex === ownVote?.optionIndex}
              onSelect={viewer && (() => castVote(optionIndex))}
            />
          ))}
        </Column>
      </Column>
      <Row>
        <Touchable accessibilityHint="Shows who voted" style={styles.turnout} onPress={onOpenVotes}>
          <Icon name="circle" size={10} color="success" />
          <Text variant="caption" color="textSubtle">
            Live · {poll.votes.length} of {memberCount} voted
          </Text>
          <Icon name="chevron-right" size={16} color="textSubtle" />
        </Touchable>
        {viewer && (
          <Text variant="caption" color="textSubtle" align="right" style={styles.hint}>
            {ownVote ? 'Tap another to change' : 'Tap one to vote'}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  question: { flex: 1 },
  // Offsets the 44-point target, so that the row is as high as one line of the question.
  menuButton: { margin: -10 },
  turnout: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  hint: { flex: 1 },
});
