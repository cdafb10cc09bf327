import { getOpponent } from '../scoring/sides.js';
import { getMaxSideSize, isOnBothSides, listPlayingIds } from './lineup.js';

/** The win rate with one win and one loss added, so that a short record stays close to 0.5. */
function computeRating({ winCount, lossCount } = { winCount: 0, lossCount: 0 }) {
  return (winCount + 1) / (winCount + lossCount + 2);
}

/** Divides the players again with `partitionIds(ids)`. A player on both sides stays on both. */
function repartitionSides(sides, partitionIds) {
  const playingIds = listPlayingIds(sides);
  const sharedIds = playingIds.filter((id) => isOnBothSides(sides, id));
  const partition = partitionIds(playingIds.filter((id) => !sharedIds.includes(id)));
  return { A: [...partition.A, ...sharedIds], B: [...partition.B, ...sharedIds] };
}

function partitionByRating(ids, recordsById) {
  const getRating = (id) => computeRating(recordsById[id]);
  const maxSideSize = Math.ceil(ids.length / 2);
  const sides = { A: [], B: [] };
  const totalRatings = { A: 0, B: 0 };
  for (const id of [...ids].sort((a, b) => getRating(b) - getRating(a))) {
    const weakerTeam = totalRatings.B < totalRatings.A ? 'B' : 'A';
    const team = sides[weakerTeam].length < maxSideSize ? weakerTeam : getOpponent(weakerTeam);
    sides[team].push(id);
    totalRatings[team] += getRating(id);
  }
  return sides;
}

function partitionRandomly(ids, getRandom) {
  const shuffledIds = ids
    .map((id) => ({ id, sortKey: getRandom() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ id }) => id);
  const middleIndex = Math.ceil(ids.length / 2);
  return { A: shuffledIds.slice(0, middleIndex), B: shuffledIds.slice(middleIndex) };
}

/**
 * Assigns each player, best record first, to the side with the lower total rating. Side sizes
 * differ by at most 1. `recordsById` maps a membership id to `{ winCount, lossCount }`.
 */
export function balanceSides(sides, recordsById) {
  return repartitionSides(sides, (ids) => partitionByRating(ids, recordsById));
}

/** Returns balanced Sides of the first `membershipIds` for whom `sport` has room. */
export function buildBalancedSides(membershipIds, { sport, recordsById }) {
  return partitionByRating(membershipIds.slice(0, 2 * getMaxSideSize(sport)), recordsById);
}

/** `getRandom` returns a number from 0 to 1, as Math.random does. */
export function shuffleSides(sides, getRandom) {
  return repartitionSides(sides, (ids) => partitionRandomly(ids, getRandom));
}
