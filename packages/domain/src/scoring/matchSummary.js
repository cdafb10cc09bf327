import { listPlayingIds } from '../teams/lineup.js';
import { getMatchOutcome } from './matchState.js';
import { getTeamName, TEAMS } from './sides.js';
import { getEngine } from './sportTable.js';

function formatResult(match, { winner, marginText }) {
  if (winner === null) return 'No result';
  if (winner === 'draw') return getEngine(match.sport).drawText;
  return [getTeamName(match, winner), 'won', marginText].filter(Boolean).join(' ');
}

/** Returns the fields of a match that are derived from its log and stored beside it. */
export function summarizeMatch(match, state) {
  const outcome = getMatchOutcome(state);
  return {
    status: outcome ? 'completed' : 'live',
    winner: outcome?.winner ?? null,
    resultText: outcome ? formatResult(match, outcome) : '',
    scores: getEngine(match.sport).getScores(state),
  };
}

function getPlayerTeam(state, membershipId) {
  const teams = TEAMS.filter((team) => state.players[team].includes(membershipId));
  return teams.length === 1 ? teams[0] : 'both';
}

function getPlayerResult(team, winner) {
  if (!winner || team === 'both') return null;
  if (winner === 'draw') return 'drawn';
  return team === winner ? 'won' : 'lost';
}

/**
 * Returns `{ membershipId, team, result, figures }` for each player. `result` is null while the
 * match is live, after no result, and for a player whose `team` is `both`.
 */
export function summarizePlayers(state) {
  const winner = getMatchOutcome(state)?.winner;
  const figuresById = getEngine(state.sport).getPlayerFigures(state);
  return listPlayingIds(state.players).map((membershipId) => {
    const team = getPlayerTeam(state, membershipId);
    return {
      membershipId,
      team,
      result: getPlayerResult(team, winner),
      figures: figuresById[membershipId] ?? {},
    };
  });
}
