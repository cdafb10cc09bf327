import { sumValues } from '../collections.js';
import { getOpponent, TEAMS } from '../scoring/sides.js';
import { listPlayingIds } from './lineup.js';

// Bounds the search at 420 doubles line-ups, for any number of players.
const MAX_CANDIDATE_COUNT = 8;

function listCombinations(items, size) {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}

function listPossibleSides(ids, sideSize) {
  return listCombinations(ids, sideSize).flatMap((A) => {
    const remainingIds = ids.filter((id) => !A.includes(id));
    return listCombinations(remainingIds, sideSize).map((B) => ({ A, B }));
  });
}

function countMatches(history, id) {
  return history.filter((sides) => listPlayingIds(sides).includes(id)).length;
}

function findLastMatchIndex(history, id) {
  return history.findLastIndex((sides) => listPlayingIds(sides).includes(id));
}

function countMatchesTogether(history, ids) {
  return history.filter((sides) =>
    TEAMS.some((team) => ids.every((id) => sides[team].includes(id))),
  ).length;
}

function countMatchesOpposed(history, id, opponentId) {
  return history.filter((sides) =>
    TEAMS.some((team) => sides[team].includes(id) && sides[getOpponent(team)].includes(opponentId)),
  ).length;
}

function computeCosts(sides, history) {
  const oppositionCounts = sides.A.flatMap((id) =>
    sides.B.map((opponentId) => countMatchesOpposed(history, id, opponentId)),
  );
  return {
    matchCost: sumValues(listPlayingIds(sides).map((id) => countMatches(history, id))),
    partnerCost: sumValues(TEAMS.map((team) => countMatchesTogether(history, sides[team]))),
    // Squared, so that a third match against one opponent costs more than a second against two.
    opponentCost: sumValues(oppositionCounts.map((count) => count ** 2)),
  };
}

function compareCosts(a, b) {
  return (
    a.matchCost - b.matchCost || a.partnerCost - b.partnerCost || a.opponentCost - b.opponentCost
  );
}

/**
 * Returns the next Sides of `sideSize` players each. In order of priority: the fewest matches
 * played, new partners, new opponents, the longest rest. `history` is the Sides of the earlier
 * matches, oldest first. `availableIds` has at least `2 * sideSize` entries.
 */
export function rotateSides({ availableIds, history, sideSize }) {
  const candidateIds = [...availableIds]
    .sort(
      (a, b) =>
        countMatches(history, a) - countMatches(history, b) ||
        findLastMatchIndex(history, a) - findLastMatchIndex(history, b),
    )
    .slice(0, MAX_CANDIDATE_COUNT);
  const [bestOption] = listPossibleSides(candidateIds, sideSize)
    .map((sides) => ({ sides, ...computeCosts(sides, history) }))
    .sort(compareCosts);
  return bestOption.sides;
}
