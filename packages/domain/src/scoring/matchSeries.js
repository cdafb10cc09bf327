import { isGameOpen } from '../games/gameTiming.js';
import { getShortTeamName, getTeamName, TEAMS } from './sides.js';

/**
 * Returns the standing after a game's matches, for example "Chargers lead 2–1". Returns null before
 * the first win, and when more than two teams have played.
 */
export function formatSeriesHeadline({ matches, status }) {
  const teamNames = new Set(matches.flatMap((match) => [match.teamA, match.teamB]));
  const winnerNames = matches
    .filter((match) => TEAMS.includes(match.winner))
    .map((match) => getTeamName(match, match.winner));
  if (teamNames.size !== 2 || winnerNames.length === 0) return null;

  const [first, second] = TEAMS.map((team) => ({
    name: getShortTeamName(matches[0], team),
    winCount: winnerNames.filter((name) => name === getTeamName(matches[0], team)).length,
  })).sort((a, b) => b.winCount - a.winCount);
  const tally = `${first.winCount}–${second.winCount}`;
  if (first.winCount === second.winCount) return `Level at ${tally}`;
  if (matches.length === 1) return `${first.name} won`;
  return `${first.name} ${status === 'completed' ? 'won' : 'lead'} ${tally}`;
}

/** Returns a game's status after its matches change. An open game is live while it has any. */
export function getStatusForMatches(status, hasMatches) {
  if (!isGameOpen({ status })) return status;
  return hasMatches ? 'live' : 'scheduled';
}
