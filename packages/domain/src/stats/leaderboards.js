import { formatAppearances } from './sportTotals.js';
import { STATISTICS_BY_SPORT } from './statistics.js';

/** Returns `[{ counterName, label }]`. */
export function listLeaderboards(sport) {
  return STATISTICS_BY_SPORT[sport].leaderboards;
}

/** Returns the counters that buildLeaderboard reads for any leaderboard of `sport`. */
export function listLeaderboardCounterNames(sport) {
  const rankedNames = listLeaderboards(sport).map(({ counterName }) => counterName);
  const inningsNames = sport === 'cricket' ? ['inningsCount', 'enteredRuns'] : [];
  return ['matchCount', ...rankedNames, ...inningsNames];
}

/** Returns the `entries` whose `value` is positive, highest first. Equal values share a `rank`. */
export function rankEntries(entries) {
  const sortedEntries = entries
    .filter((entry) => entry.value > 0)
    .sort((a, b) => b.value - a.value);
  const values = sortedEntries.map((entry) => entry.value);
  return sortedEntries.map((entry) => ({ ...entry, rank: values.indexOf(entry.value) + 1 }));
}

/** Returns `[{ membershipId, rank, value, caption }]`. In a tie, fewer matches are listed first. */
export function buildLeaderboard(players, counterName) {
  const entries = [...players]
    .sort((a, b) => a.matchCount - b.matchCount)
    .map((player) => ({
      membershipId: player.membershipId,
      value: player[counterName],
      caption: formatAppearances(player, counterName),
    }));
  return rankEntries(entries);
}
