import { formatCount } from '../../input/index.js';
import { getRequiredRuns, getWicketLimit, isInningsClosed } from './progress.js';

function formatWicketMargin(state) {
  const { team, wickets } = state.innings[1];
  if (wickets === null) return null;
  const wicketLimit = state.enteredResult
    ? state.enteredResult.playersPerSide - 1
    : getWicketLimit(state, team);
  return `by ${formatCount(Math.max(wicketLimit - wickets, 1), 'wicket')}`;
}

/** A match that stops before the chase has no result. */
export function getOutcomeByScore(state) {
  const requiredRuns = getRequiredRuns(state);
  const [firstInnings, chase] = state.innings;
  if (requiredRuns === null) return { winner: null, marginText: null };
  if (requiredRuns <= 0) return { winner: chase.team, marginText: formatWicketMargin(state) };
  if (requiredRuns === 1) return { winner: 'draw', marginText: null };
  return { winner: firstInnings.team, marginText: `by ${formatCount(requiredRuns - 1, 'run')}` };
}

export function getOutcome(state) {
  return state.innings.length === 2 && isInningsClosed(state) ? getOutcomeByScore(state) : null;
}
