import {
  assignPlayer,
  balanceSides,
  convertPlayersToSides,
  DOUBLES_SIDE_SIZE,
  fillSides,
  isRacketSport,
  listPlayingIds,
  rotateSides,
  shuffleSides,
  substitutePlayer,
} from '@toli/domain';
import { useState } from 'react';
import { useRoster } from '../groups/useRoster';
import { listAvailableIds, listSidesHistory, restoreLineup } from './initialLineup';
import { replaceLineupSides } from './lineupSides';

/** Returns the players of `lineup` by status, and the edits. Each edit calls `onChange(lineup)`. */
export function useLineupEditor({ game, sport, lineup, defaults, onChange }) {
  const roster = useRoster(game.groupId);
  // Keeps a player who is not an attendee available after they leave a side.
  const [addedIds, setAddedIds] = useState([]);
  const sides = convertPlayersToSides(lineup.players);
  const playingIds = listPlayingIds(sides);
  const availableIds = listAvailableIds({
    game,
    sport,
    roster,
    addedIds: [...addedIds, ...playingIds],
  });
  const history = listSidesHistory(game, sport);

  function changeSides(nextSides, newIds = []) {
    setAddedIds([...new Set([...addedIds, ...playingIds, ...newIds])]);
    onChange(replaceLineupSides(lineup, nextSides, { sport, roster }));
  }

  return {
    roster,
    sides,
    playingIds,
    availableIds,
    sittingOutIds: availableIds.filter((id) => !playingIds.includes(id)),
    isFull: isRacketSport(sport) && playingIds.length >= 2 * DOUBLES_SIDE_SIZE,
    addPlayers: (ids) => changeSides(fillSides(sides, ids, sport), ids),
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
