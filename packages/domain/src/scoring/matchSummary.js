import { getMatchOutcome } from './matchState.js';
import { getTeamName } from './sides.js';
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
