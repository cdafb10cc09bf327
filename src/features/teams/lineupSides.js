import {
  convertPlayersToSides,
  convertSidesToPlayers,
  getTeamName,
  isRacketSport,
} from '@toli/domain';

export const MAX_TEAM_NAME_LENGTH = 60;

function formatPairName(ids, roster) {
  const name = ids.map((id) => roster.getPlayer(id).shortName).join(' and ');
  return [...name].slice(0, MAX_TEAM_NAME_LENGTH).join('');
}

/**
 * Returns `lineup` with the players of `sides`. In a racket sport a name belongs to a pair, so a
 * side whose players change is named after its new players.
 */
export function replaceLineupSides(lineup, sides, { sport, roster }) {
  const previousSides = convertPlayersToSides(lineup.players);

  function getSideName(team) {
    const ids = sides[team];
    if (!isRacketSport(sport)) return getTeamName(lineup, team);
    if (ids.length === 0) return `Side ${team}`;
    const isUnchanged = ids.join() === previousSides[team].join();
    return isUnchanged ? getTeamName(lineup, team) : formatPairName(ids, roster);
  }

  return {
    teamA: getSideName('A'),
    teamB: getSideName('B'),
    players: convertSidesToPlayers(sides),
  };
}
