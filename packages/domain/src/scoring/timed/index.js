export { buildTotals, findTotalsViolation, parseEnteredPoints } from './enteredTotals.js';
export { findClockViolation, getClockAt, readTimer } from './matchTimer.js';
export { formatClock, parseClock, splitClock } from './minutes.js';
export {
  formatPeriodRules,
  getBreakName,
  getExtraTimeName,
  getPeriodAbbreviation,
  getPeriodEndMinute,
  getPeriodName,
  getPeriodNoun,
  isFinalPeriod,
} from './periods.js';
export { formatScoreline, sumScoreChanges } from './teamScores.js';
export * from './timeline.js';
