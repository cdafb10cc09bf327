import {
  assignPlayer,
  balanceSides,
  buildBalancedSides,
  convertPlayersToSides,
  DOUBLES_SIDE_SIZE,
  fillSides,
  isRacketSport,
  listAttendeeIds,
  listPlayingIds,
  rotateSides,
  shuffleSides,
  substitutePlayer,
} from '@toli/domain';
import { useGameWrite } from '../games/useGameWrite';
import { useRoster } from '../groups/useRoster';
import { listAvailableIds, listSidesHistory, restoreLineup } from './initialLineup';
import { replaceLineupSides } from './lineupSides';

/** Returns the players of `lineup` by status, and the edits. Each edit calls `onChange(lineup)`. */
export function useLineupEditor({ game, sport, lineup, defaults, onChange }) {
  const roster = useRoster(game.groupId);
  const enqueueGameWrite = useGameWrite(game);
  const sides = convertPlayersToSides(lineup.players);
  const playingIds = listPlayingIds(sides);
  const availableIds = listAvailableIds({ game, sport, roster, playingIds });
  const history = listSidesHistory(game, sport);

  function changeSides(nextSides) {
    onChange(replaceLineupSides(lineup, nextSides, { sport, roster }));
  }

  function addArrivals(ids) {
    enqueueGameWrite('saveAttendance', { attendeeIds: [...listAttendeeIds(game), ...ids] });
    changeSides(
      playingIds.length > 0
        ? fillSides(sides, ids, sport)
        : buildBalancedSides(ids, { sport, recordsById: defaults.recordsById }),
    );
  }

  return {
    roster,
    sides,
    playingIds,
    availableIds,
    sittingOutIds: availableIds.filter((id) => !playingIds.includes(id)),
    isFull: isRacketSport(sport) && playingIds.length >= 2 * DOUBLES_SIDE_SIZE,
    addArrivals,
    addPlayer: (id) => changeSides(fillSides(sides, [id], sport)),
    movePlayer: (id, teams) => changeSides(assignPlayer(sides, id, teams)),
    replacePlayer: (outgoingId, incomingId) =>
      changeSides(substitutePlayer(sides, outgoingId, incomingId)),
    balanceTeams: () => changeSides(balanceSides(sides, defaults.recordsById)),
    shuffleTeams: () => changeSides(shuffleSides(sides, Math.random)),
    rotateTeams: (sideSize) => changeSides(rotateSides({ availableIds, history, sideSize })),
    restoreTeams: () =>
      onChange(restoreLineup({ lastLineup: defaults.lastLineup, availableIds, sport, roster })),
    renameTeam: (team, name) => onChange({ ...lineup, [`team${team}`]: name }),
  };
}
