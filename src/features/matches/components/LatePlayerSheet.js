import {
  getOpponent,
  getSmallerTeam,
  getTeamName,
  isRacketSport,
  listAttendeeIds,
  listOpenTeams,
  listPlayingIds,
} from '@toli/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet, Button, SegmentedControl, useSheet, useToast } from '../../../components';
import { spacing } from '../../../theme';
import { useGameWrite } from '../../games/useGameWrite';
import { AddGuestSheet } from '../../members/components/AddGuestSheet';
import { usePlanGate } from '../../plans/usePlanGate';
import { PlayerList } from './PlayerList';

/** Adds a player from the roster, or a new guest, to one side of a live match. */
export function LatePlayerSheet({ session: { game, group, match, state, roster, recordEvents } }) {
  const { pushSheet, closeAllSheets } = useSheet();
  const showToast = useToast();
  const { guardMemberAddition } = usePlanGate();
  const enqueueGameWrite = useGameWrite(game);
  const [team, setTeam] = useState(getSmallerTeam(state.players));
  const teamName = getTeamName(match, team);
  const openTeams = listOpenTeams(state.players, match.sport);

  const isOpponent = (player) => state.players[getOpponent(team)].includes(player.id);
  const candidates = roster.players
    .filter((player) => !state.players[team].includes(player.id))
    .filter((player) => !isRacketSport(match.sport) || !isOpponent(player))
    .sort((a, b) => Number(isOpponent(a)) - Number(isOpponent(b)));

  function markPresent(membershipId) {
    const attendeeIds = listAttendeeIds(game);
    if (attendeeIds.includes(membershipId)) return;
    const presentIds = new Set([...attendeeIds, ...listPlayingIds(state.players), membershipId]);
    enqueueGameWrite('saveAttendance', { attendeeIds: [...presentIds] });
  }

  function addPlayer(membershipId) {
    closeAllSheets();
    if (roster.isCaptain) markPresent(membershipId);
    const { violation } = recordEvents([{ type: 'player_added', payload: { team, membershipId } }]);
    if (!violation) showToast({ message: `Added to ${teamName}` });
  }

  function openGuestSheet() {
    pushSheet(<AddGuestSheet groupId={group.id} onAdded={addPlayer} />);
  }

  return (
    <BottomSheet
      title="Add a late player"
      caption={
        roster.isCaptain
          ? 'They’re marked present and share any cost'
          : 'Ask a captain to mark them present'
      }
      isScrollable={false}
      footer={
        roster.isCaptain && (
          <Button
            label="New guest"
            icon="account-plus-outline"
            variant="secondary"
            onPress={() => guardMemberAddition(group, openGuestSheet)}
          />
        )
      }
    >
      <SegmentedControl
        label="Side"
        options={openTeams.map((value) => ({ value, label: getTeamName(match, value) }))}
        value={team}
        style={styles.sideControl}
        onChange={setTeam}
      />
      <PlayerList
        players={candidates}
        emptyMessage={`Everyone in the group already plays for ${teamName}.`}
        getCaption={(player) =>
          isOpponent(player) ? 'Would play for both sides' : 'Not in this match'
        }
        onSelect={(player) => addPlayer(player.id)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ sideControl: { marginHorizontal: spacing.lg } });
