export { buildTotals, findTotalsViolation, parseEnteredPoints } from './enteredTotals.js';
export { getClockAt, readTimer } from './matchTimer.js';
export { formatClock, parseClock } from './minutes.js';
export {
  formatPeriodRules,
  getBreakName,
  getPeriodAbbreviation,
  getPeriodEndMinute,
  getPeriodName,
  getPeriodNoun,
  isFinalPeriod,
} from './periods.js';
export * from './scoreProgress.js';
export * from './timeline.js';
