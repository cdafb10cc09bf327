import { buildScoreOutcome } from '../teamScores.js';
import { INITIAL_TIMED_STATE, PAUSE_EVENT_TYPES, PERIOD_EVENT_TYPES } from '../timed/timedState.js';
import { getKabaddiFigures } from './kabaddiFigures.js';
import { applyKabaddiEvent } from './kabaddiState.js';
import { describeKabaddiEntry } from './kabaddiText.js';
import { findKabaddiViolation } from './kabaddiViolations.js';

/** @type {import('../sportTable.js').Engine} */
export const kabaddiEngine = {
  key: 'kabaddi',
  drawText: 'Match tied',
  scoringEventTypes: ['raid', 'technical_point', ...PERIOD_EVENT_TYPES],
  undoExemptEventTypes: PAUSE_EVENT_TYPES,
  createState: () => INITIAL_TIMED_STATE,
  applyEvent: applyKabaddiEvent,
  findViolation: findKabaddiViolation,
  // The last raid can outlast the clock, so only the scorer ends a match.
  getOutcome: () => null,
  getOutcomeByScore: ({ score }) => buildScoreOutcome(score),
  getScores: ({ score }) => ({
    A: { text: String(score.A), detail: null },
    B: { text: String(score.B), detail: null },
  }),
  getPlayerFigures: getKabaddiFigures,
  describeEntry: describeKabaddiEntry,
};
