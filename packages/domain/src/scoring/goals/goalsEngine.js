import { buildScoreOutcome } from '../teamScores.js';
import { PAUSE_EVENT_TYPES, PERIOD_EVENT_TYPES } from '../timed/timedState.js';
import { getGoalsFigures } from './goalsFigures.js';
import { applyGoalsEvent, createGoalsState } from './goalsState.js';
import { describeGoalsEntry } from './goalsText.js';
import { findGoalsViolation } from './goalsViolations.js';
import { isShootoutDecided } from './shootout.js';

/** A shoot-out stops counting when a correction leaves the match score unequal. */
export function getShootoutScore({ score, shootout }) {
  return shootout && score.A === score.B ? shootout.score : null;
}

function getOutcomeByScore(state) {
  const shootoutScore = getShootoutScore(state);
  if (!shootoutScore) return buildScoreOutcome(state.score);
  const { winner, marginText } = buildScoreOutcome(shootoutScore);
  return { winner, marginText: marginText && `${marginText} on penalties` };
}

/** Only a shoot-out ends by itself, because the scorer decides when time is up. */
function getOutcome(state) {
  const isDecided = state.shootout && isShootoutDecided(state.shootout, state.rules);
  return isDecided ? getOutcomeByScore(state) : null;
}

function getScores(state) {
  const shootoutScore = getShootoutScore(state);
  const describeScore = (team) => ({
    text: String(state.score[team]),
    detail: shootoutScore && `${shootoutScore[team]} pen`,
  });
  return { A: describeScore('A'), B: describeScore('B') };
}

/** @type {import('../sportTable.js').Engine} */
export const goalsEngine = {
  key: 'goals',
  drawText: 'Match drawn',
  scoringEventTypes: ['score', 'card', 'shootout_started', 'shootout_kick', ...PERIOD_EVENT_TYPES],
  undoExemptEventTypes: PAUSE_EVENT_TYPES,
  createState: createGoalsState,
  applyEvent: applyGoalsEvent,
  findViolation: findGoalsViolation,
  getOutcome,
  getOutcomeByScore,
  getScores,
  getPlayerFigures: getGoalsFigures,
  describeEntry: describeGoalsEntry,
};
