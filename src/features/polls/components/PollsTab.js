import { useNavigation } from '@react-navigation/native';
import { compareTimes, isPollOpen, POLL_LIMITS } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../../api/errorMessages';
import {
  Button,
  Column,
  EmptyState,
  ScreenBody,
  ScreenFooter,
  ScreenList,
  SectionHeader,
  useErrorToast,
  useSheet,
} from '../../../components';
import { spacing } from '../../../theme';
import { useNow } from '../../../utils/useNow';
import { useGroupQuery } from '../../groups/useGroup';
import { useRoster } from '../../groups/useRoster';
import { ClosedPollCard } from './ClosedPollCard';
import { OpenPollCard } from './OpenPollCard';
import { PollVotesSheet } from './PollVotesSheet';

function NewPollButton({ groupId, openPollCount }) {
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();

  function handlePress() {
    if (openPollCount < POLL_LIMITS.maxOpenPollCount) {
      navigation.navigate('NewPoll', { groupId });
    } else {
      showErrorToast(getErrorMessage({ code: 'poll_limit_reached' }));
    }
  }

  return <Button label="New poll" icon="plus" onPress={handlePress} />;
}

export function PollsTab({ groupId }) {
  const { group, refetch } = useGroupQuery(groupId);
  const { isCaptain } = useRoster(groupId);
  const { openSheet } = useSheet();
  const now = useNow();

  const openPolls = group.polls.filter((poll) => isPollOpen(poll, now)).reverse();
  const closedPolls = group.polls
    .filter((poll) => !isPollOpen(poll, now))
    .sort((a, b) => compareTimes(b.closesAt, a.closesAt));

  function renderPoll({ item: poll, index }) {
    const openVotes = () => openSheet(<PollVotesSheet groupId={groupId} initialPoll={poll} />);
    return (
      <Column gap="sm" style={styles.item}>
        {index === openPolls.length && <SectionHeader title="Closed" />}
        {index < openPolls.length ? (
          <OpenPollCard groupId={groupId} poll={poll} now={now} onOpenVotes={openVotes} />
        ) : (
          <ClosedPollCard poll={poll} onOpenVotes={openVotes} />
        )}
      </Column>
    );
  }

  return (
    <>
      {group.polls.length > 0 ? (
        <ScreenList
          data={[...openPolls, ...closedPolls]}
          keyExtractor={(poll) => poll.id}
          renderItem={renderPoll}
          onRefresh={refetch}
        />
      ) : (
        <ScreenBody onRefresh={refetch}>
          <EmptyState
            icon="poll"
            title="No polls yet"
            message={
              isCaptain
                ? 'Settle the venue, the time or the ball. Everyone votes with one tap.'
                : 'When a captain asks the group something, you vote here.'
            }
          />
        </ScreenBody>
      )}
      {isCaptain && (
        <ScreenFooter>
          <NewPollButton groupId={groupId} openPollCount={openPolls.length} />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: spacing.sm, paddingBottom: spacing.xxs } });
