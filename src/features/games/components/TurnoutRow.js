import { applyRsvp, listAttendeeIds } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { AvatarStack, Row, Text } from '../../../components';
import { useIsNarrowScreen } from '../../../utils/useIsNarrowScreen';
import { useRoster } from '../../groups/useRoster';
import { formatShare } from '../gameText';

/** Who is going and what each pays. `rsvp` is the result of useRsvp. */
export function TurnoutRow({ game, rsvp, isOnPrimary }) {
  const { viewer, getPlayer } = useRoster(game.groupId);
  const isNarrow = useIsNarrowScreen();
  const attendeeIds = listAttendeeIds(game);
  const isCapShown = game.playerCap !== null && !game.isAttendanceSaved;
  const canJoin = rsvp.canReply && rsvp.status !== 'going' && !rsvp.isFull;
  const shareText = formatShare(
    canJoin ? applyRsvp(game, { membershipId: viewer.id, response: 'going' }) : game,
  );

  if (attendeeIds.length === 0) {
    return (
      <Row style={styles.row}>
        <Text>
          {canJoin && rsvp.status === 'unanswered'
            ? 'Nobody’s in yet. Be the first.'
            : 'Nobody’s in yet.'}
        </Text>
      </Row>
    );
  }
  return (
    <Row isWrapped style={styles.row}>
      <AvatarStack
        players={attendeeIds.map(getPlayer).reverse()}
        maxCount={isNarrow ? 2 : 4}
        ringColor={isOnPrimary ? 'primary' : 'surface'}
        isInverse={isOnPrimary}
      />
      <Text style={styles.count}>
        <Text weight={600}>
          {isCapShown ? `${attendeeIds.length} of ${game.playerCap}` : attendeeIds.length}
        </Text>{' '}
        {game.isAttendanceSaved ? 'present' : 'going'}
      </Text>
      {shareText !== null && (
        <Text>
          <Text weight={600}>{shareText}</Text> {canJoin ? 'if you join' : 'each'}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 30 }, count: { flexGrow: 1 } });
