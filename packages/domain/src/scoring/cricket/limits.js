import { TEAMS } from '../sides.js';

export const MAX_OVER_COUNT = 50;
export const MIN_PLAYERS_PER_SIDE = 2;

/** Returns the highest `playersPerSide` that has an effect for `lineup`: its larger side. */
export function getMaxPlayersPerSide(lineup) {
  const sideSizes = TEAMS.map(
    (team) => lineup.players.filter((player) => player.team === team).length,
  );
  return Math.max(MIN_PLAYERS_PER_SIDE, ...sideSizes);
}
