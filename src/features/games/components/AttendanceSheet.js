import { getRsvpStatus, listAttendeeIds } from '@toli/domain';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { BottomSheet, Button, FieldLabel, Row, Text, useSheet } from '../../../components';
import { spacing } from '../../../theme';
import { toggleItem } from '../../../utils/collections';
import { formatDay } from '../../../utils/dates';
import { useGroup } from '../../groups/useGroup';
import { useRoster } from '../../groups/useRoster';
import { AddGuestSheet } from '../../members/components/AddGuestSheet';
import { SplitLine } from '../../payments/components/SplitLine';
import { usePlanGate } from '../../plans/usePlanGate';
import { buildAttendanceRows } from '../attendanceRows';
import { formatRsvpStatus } from '../gameText';
import { useGameWrite } from '../useGameWrite';
import { AttendanceTile } from './AttendanceTile';

const INITIAL_ROW_COUNT = 16;

function getTileCaption(game, player, isPresent) {
  const status = getRsvpStatus(game, player.id);
  if (status === 'going' && !isPresent) return 'Didn’t come';
  if (status === 'waitlisted' || !isPresent) return formatRsvpStatus(game, player.id);
  if (game.sponsors.some((sponsor) => sponsor.membershipId === player.id)) return 'Sponsor';
  return player.isGuest ? 'Guest' : null;
}

/** The whole roster on one sheet, preselected from the replies or the saved attendance. */
export function AttendanceSheet({ game }) {
  const { closeSheet, pushSheet } = useSheet();
  const { guardMemberAddition } = usePlanGate();
  const group = useGroup(game.groupId);
  const { players, getPlayer } = useRoster(game.groupId);
  const enqueueGameWrite = useGameWrite(game);
  const [attendeeIds, setAttendeeIds] = useState(() => listAttendeeIds(game));
  const isPresent = (membershipId) => attendeeIds.includes(membershipId);

  function togglePlayer(membershipId) {
    setAttendeeIds((ids) => toggleItem(ids, membershipId));
  }

  function handleAddGuest() {
    guardMemberAddition(group, () =>
      pushSheet(<AddGuestSheet groupId={game.groupId} onAdded={togglePlayer} />),
    );
  }

  function handleSave() {
    enqueueGameWrite('saveAttendance', { attendeeIds });
    closeSheet();
  }

  function renderRow({ item: { title, ids } }) {
    if (title) {
      return (
        <Row justify="space-between" style={styles.sectionHeader}>
          <FieldLabel>{title}</FieldLabel>
          <Text variant="caption" color="textSubtle">
            {ids.filter(isPresent).length} of {ids.length} here
          </Text>
        </Row>
      );
    }
    return (
      <Row gap="none" align="stretch" justify="space-between" style={styles.tileRow}>
        {ids.map(getPlayer).map((player) => (
          <AttendanceTile
            key={player.id}
            player={player}
            caption={getTileCaption(game, player, isPresent(player.id))}
            isPresent={isPresent(player.id)}
            onToggle={() => togglePlayer(player.id)}
          />
        ))}
      </Row>
    );
  }

  return (
    <BottomSheet
      title="Who turned up?"
      caption={`${formatDay(game.startsAt)} · ${game.isAttendanceSaved ? 'as last saved' : 'ticked from the replies'}`}
      isScrollable={false}
      footer={
        <>
          <SplitLine game={game} attendeeIds={attendeeIds} />
          <Row>
            <Button
              label="Add guest"
              icon="account-plus-outline"
              variant="secondary"
              onPress={handleAddGuest}
            />
            <Button label={`Save ${attendeeIds.length} present`} isFlexible onPress={handleSave} />
          </Row>
        </>
      }
    >
      <FlatList
        data={buildAttendanceRows(game, players)}
        keyExtractor={({ title, ids }) => title ?? ids[0]}
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerStyle={styles.list}
        renderItem={renderRow}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  sectionHeader: { paddingVertical: spacing.xs },
  tileRow: { paddingBottom: spacing.xs },
});
