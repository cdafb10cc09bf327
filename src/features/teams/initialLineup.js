import {
  buildBalancedSides,
  convertPlayersToSides,
  filterSides,
  findSidesViolation,
  listAttendeeIds,
  listPlayingIds,
} from '@toli/domain';
import { replaceLineupSides } from './lineupSides';

const EMPTY_LINEUP = { teamA: 'Tigers', teamB: 'Falcons', players: [] };

/** Returns the sides of each match of `sport` in `game`, oldest first. */
export function listSidesHistory(game, sport) {
  return game.matches
    .filter((match) => match.sport === sport)
    .map((match) => convertPlayersToSides(match.players));
}

/** Returns the active players who attend `game`, have played in it, or are in `playingIds`. */
export function listAvailableIds({ game, sport, roster, playingIds = [] }) {
  const playedIds = listSidesHistory(game, sport).flatMap(listPlayingIds);
  const ids = new Set([...listAttendeeIds(game), ...playedIds, ...playingIds]);
  return roster.players.map((player) => player.id).filter((id) => ids.has(id));
}

/**
 * Returns `lastLineup` limited to `availableIds`. If those cannot make a match, as when nobody has
 * replied, it keeps everyone who is still in the group.
 */
export function restoreLineup({ lastLineup, availableIds, sport, roster }) {
  const lastSides = convertPlayersToSides(lastLineup.players);
  const availableSides = filterSides(lastSides, (id) => availableIds.includes(id));
  const sides = findSidesViolation(availableSides, sport)
    ? filterSides(lastSides, (id) => !roster.getPlayer(id).isArchived)
    : availableSides;
  return replaceLineupSides(lastLineup, sides, { sport, roster });
}

/** A game's first match balances its attendees, and each later match keeps the last teams. */
export function buildInitialLineup({ game, sport, roster, defaults }) {
  const { lastLineup, recordsById } = defaults;
  const availableIds = listAvailableIds({ game, sport, roster });
  if (lastLineup && listSidesHistory(game, sport).length > 0) {
    return restoreLineup({ lastLineup, availableIds, sport, roster });
  }
  const sides = buildBalancedSides(availableIds, { sport, recordsById });
  return replaceLineupSides(lastLineup ?? EMPTY_LINEUP, sides, { sport, roster });
}
