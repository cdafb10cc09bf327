import { partitionByKey, sumField, sumValues } from '../collections.js';
import { getUsageMonth } from '../plans/usageMonth.js';
import { rankEntries } from './leaderboards.js';

/** How many of a group's latest games the club dashboard can cover. */
export const ANALYTICS_GAME_COUNTS = [4, 8, 12];
export const DEFAULT_ANALYTICS_GAME_COUNT = 8;

/**
 * A played game in the club dashboard. Every function here takes them oldest first.
 *
 * @typedef {object} AnalyticsGame
 * @property {string} startsAt
 * @property {number | null} playerCap
 * @property {string[]} attendeeIds
 * @property {number} collectedPaise Confirmed payments, with the collector's own share.
 * @property {number} pendingPaise Owed, or claimed and not yet confirmed.
 * @property {number} pendingShareCount
 */

/** `games` must not be empty. `playerCap` is null unless every game has the same one. */
export function summarizeAttendance(games) {
  const attendeeCount = sumValues(games.map((game) => game.attendeeIds.length));
  const fullGames = games.filter((game) => game.attendeeIds.length >= (game.playerCap ?? Infinity));
  const { playerCap } = games[0];
  return {
    averageCount: Math.round((10 * attendeeCount) / games.length) / 10,
    fullGameCount: fullGames.length,
    playerCap: games.every((game) => game.playerCap === playerCap) ? playerCap : null,
  };
}

/** Returns `[{ membershipId, rank, value }]`, where `value` is the number of games attended. */
export function rankAttendees(games) {
  const countsById = new Map();
  for (const membershipId of games.flatMap((game) => game.attendeeIds)) {
    countsById.set(membershipId, (countsById.get(membershipId) ?? 0) + 1);
  }
  return rankEntries([...countsById].map(([membershipId, value]) => ({ membershipId, value })));
}

export function sumCollection(games) {
  const collectedPaise = sumField(games, 'collectedPaise');
  const pendingPaise = sumField(games, 'pendingPaise');
  return { collectedPaise, pendingPaise, totalPaise: collectedPaise + pendingPaise };
}

/** Returns sumCollection with `month` (YYYY-MM in Asia/Kolkata) for each month that has shares. */
export function listMonthlyCollections(games) {
  const getMonth = (game) => getUsageMonth(game.startsAt);
  return partitionByKey(games, getMonth)
    .map((monthGames) => ({ month: getMonth(monthGames[0]), ...sumCollection(monthGames) }))
    .filter((collection) => collection.totalPaise > 0);
}
