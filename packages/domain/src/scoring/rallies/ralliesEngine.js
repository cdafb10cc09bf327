import { getPlayerFigures } from './rallyFigures.js';
import { applyRallyEvent, createRallyState } from './rallyReducer.js';
import { getOutcome, getOutcomeByScore, getScores } from './rallyResult.js';
import { findViolation } from './rallyViolations.js';

/** @type {import('../sportTable.js').Engine} */
export const ralliesEngine = {
  key: 'rallies',
  drawText: 'Match drawn',
  scoringEventTypes: ['rally', 'sets_replaced'],
  createState: createRallyState,
  applyEvent: applyRallyEvent,
  findViolation,
  getOutcome,
  getOutcomeByScore,
  getScores,
  getPlayerFigures,
};
