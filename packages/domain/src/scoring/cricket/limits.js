import { convertPlayersToSides } from '../../teams/lineup.js';

export const MAX_OVER_COUNT = 50;
export const MIN_PLAYERS_PER_SIDE = 2;

/** Returns the highest `playersPerSide` that has an effect for `lineup`: its larger side. */
export function getMaxPlayersPerSide(lineup) {
  const sides = convertPlayersToSides(lineup.players);
  return Math.max(MIN_PLAYERS_PER_SIDE, sides.A.length, sides.B.length);
}
