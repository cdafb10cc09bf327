import { getTeamName, TEAMS } from '@toli/domain';

export function listTeamPlayers({ state, roster }, team) {
  return state.players[team].map(roster.getPlayer);
}

/** Returns the options of a SegmentedControl that selects a side of `teams`, a match or a lineup. */
export function listTeamOptions(teams, getName = getTeamName) {
  return TEAMS.map((team) => ({ value: team, label: getName(teams, team) }));
}

/** True for a name such as "Sneha and Rohan", which makes a list of `players` redundant. */
export function isNamedAfterPlayers(teamName, players) {
  return players.every((player) => teamName.includes(player.shortName));
}
