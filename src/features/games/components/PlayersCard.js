import { groupIdsByRsvpStatus, isGameOpen, listAttendeeIds } from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import { Icon, LinkButton, ListCard, Row, Text, Touchable, useSheet } from '../../../components';
import { sizes, spacing } from '../../../theme';
import { formatNameList, getPlayerLabel } from '../../../utils/names';
import { useRoster } from '../../groups/useRoster';
import { AttendanceSheet } from './AttendanceSheet';
import { PlayerGrid } from './PlayerGrid';
import { RepliesSheet } from './RepliesSheet';

function getAttendeeTitle({ isAttendanceSaved, status }) {
  if (isAttendanceSaved) return 'Present';
  return status === 'completed' ? 'Played' : 'Going';
}

/** Returns `[{ title, ids }]` for the players who are not attendees. */
function listOtherSections(game, players, attendeeIds) {
  const idsByStatus = groupIdsByRsvpStatus(
    game,
    players.map((player) => player.id),
  );
  const sections = game.isAttendanceSaved
    ? [{ title: 'Didn’t come', ids: idsByStatus.going.filter((id) => !attendeeIds.includes(id)) }]
    : [
        { title: 'On the waitlist', ids: idsByStatus.waitlisted },
        { title: 'Can’t make it', ids: idsByStatus.not_going },
        { title: 'Yet to reply', ids: idsByStatus.unanswered },
      ];
  return sections.filter(({ ids }) => ids.length > 0);
}

function SectionRow({ title, players, onPress }) {
  return (
    <Touchable style={styles.sectionRow} onPress={onPress}>
      <Text variant="bodyStrong">{`${players.length} ${title.toLowerCase()}`}</Text>
      <Text color="textSubtle" align="right" numberOfLines={1} style={styles.names}>
        {formatNameList(players.map(getPlayerLabel))}
      </Text>
      <Icon name="chevron-right" size={20} color="textSubtle" />
    </Touchable>
  );
}

/** Who is going or was present, who is waiting, who cannot come and who has not replied. */
export function PlayersCard({ game }) {
  const { openSheet } = useSheet();
  const { players, getPlayer, isCaptain } = useRoster(game.groupId);
  if (game.status === 'cancelled') return null;

  const attendeeIds = listAttendeeIds(game);
  const attendeeTitle = getAttendeeTitle(game);
  const isCapShown = game.playerCap !== null && isGameOpen(game) && !game.isAttendanceSaved;
  const openReplies = (title, ids) =>
    openSheet(<RepliesSheet initialGame={game} title={title} membershipIds={ids} />);

  return (
    <ListCard>
      <View>
        <Row justify="space-between" isWrapped style={styles.header}>
          <Text role="heading" variant="subtitle" style={styles.title}>
            {`${attendeeIds.length} ${attendeeTitle.toLowerCase()}`}
            {isCapShown && <Text color="textSubtle" weight={400}>{` of ${game.playerCap}`}</Text>}
          </Text>
          {isCaptain && (
            <LinkButton
              label={game.isAttendanceSaved ? 'Edit attendance' : 'Mark attendance'}
              icon="playlist-check"
              onPress={() => openSheet(<AttendanceSheet game={game} />)}
            />
          )}
        </Row>
        {attendeeIds.length > 0 && (
          <PlayerGrid
            players={attendeeIds.map(getPlayer)}
            onPress={() => openReplies(attendeeTitle, attendeeIds)}
          />
        )}
      </View>
      {listOtherSections(game, players, attendeeIds).map(({ title, ids }) => (
        <SectionRow
          key={title}
          title={title}
          players={ids.map(getPlayer)}
          onPress={() => openReplies(title, ids)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0 },
  title: { paddingVertical: sizes.cardInset },
  sectionRow: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1, marginLeft: spacing.md },
});
