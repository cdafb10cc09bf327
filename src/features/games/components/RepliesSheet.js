import { getRsvpStatus, isGameOpen } from '@toli/domain';
import { FlatList, StyleSheet } from 'react-native';
import { Avatar, BottomSheet, Button, Divider, ListRow, Row } from '../../../components';
import { spacing } from '../../../theme';
import { formatDayAndTime } from '../../../utils/dates';
import { useRoster } from '../../groups/useRoster';
import { formatRsvpStatus } from '../gameText';
import { useGame } from '../useGame';
import { useGameWrite } from '../useGameWrite';

function ReplyToggles({ player, status, onReply }) {
  const isGoing = status === 'going' || status === 'waitlisted';
  const isNotGoing = status === 'not_going';
  return (
    <Row>
      <Button
        label="In"
        aria-label={`${player.name} is in`}
        aria-selected={isGoing}
        variant={isGoing ? 'success' : 'secondary'}
        isSmall
        style={styles.toggle}
        onPress={() => onReply('going')}
      />
      <Button
        label="Out"
        aria-label={`${player.name} is out`}
        aria-selected={isNotGoing}
        variant={isNotGoing ? 'inverse' : 'secondary'}
        isSmall
        style={styles.toggle}
        onPress={() => onReply('not_going')}
      />
    </Row>
  );
}

/** Lists `membershipIds` with their current replies. A row stays in the list when its reply changes. */
export function RepliesSheet({ initialGame, title, membershipIds }) {
  const game = useGame(initialGame.id) ?? initialGame;
  const { getPlayer, isCaptain } = useRoster(game.groupId);
  const enqueueGameWrite = useGameWrite(game);
  const canReply = isCaptain && isGameOpen(game) && !game.isAttendanceSaved;

  function renderRow({ item: membershipId }) {
    const player = getPlayer(membershipId);
    const status = getRsvpStatus(game, membershipId);
    const statusText = formatRsvpStatus(game, membershipId);
    const setResponse = (response) =>
      enqueueGameWrite('setRsvp', { membershipId, response, playerName: player.shortName });
    return (
      <ListRow
        leading={<Avatar player={player} />}
        title={player.name}
        caption={player.isGuest ? `Guest · ${statusText}` : statusText}
        control={canReply && <ReplyToggles player={player} status={status} onReply={setResponse} />}
      />
    );
  }

  return (
    <BottomSheet
      title={title}
      caption={
        canReply ? 'Reply for a guest, or for anyone who told you' : formatDayAndTime(game.startsAt)
      }
      isScrollable={false}
    >
      <FlatList
        data={membershipIds}
        keyExtractor={(membershipId) => membershipId}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        renderItem={renderRow}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  toggle: { minWidth: 58 },
});
