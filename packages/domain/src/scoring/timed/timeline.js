import { addScores, sumScoreChanges, ZERO_SCORE } from '../teamScores.js';
import { getBreakName, isFinalPeriod } from './periods.js';

function listPeriods(periodCount) {
  return Array.from({ length: periodCount }, (_, index) => index + 1);
}

/** Returns `[{ period, score }]` for the periods that have started. */
export function listPeriodScores({ entries, timer }) {
  return listPeriods(timer.period).map((period) => ({
    period,
    score: sumScoreChanges(entries.filter((entry) => entry.period === period)),
  }));
}

function isOrderKnown({ entries, totals }) {
  return totals.length === 0 && entries.every((entry) => entry.clock);
}

function getTimelineBreakName({ ending, rules, timer }, period) {
  const isEarlyEnd = ending && period === timer.period && !isFinalPeriod(rules, period);
  return isEarlyEnd ? 'Ended early' : getBreakName(rules, period);
}

/**
 * Returns the entries and the breaks between periods in match order, as `{ key, entry, score }`
 * and `{ key, breakName, score }`. The running `score` is null unless every point has a `clock`.
 */
export function listTimelineRows(state) {
  const { entries, timer } = state;
  const endedPeriods = listPeriods(timer.status === 'break' ? timer.period : timer.period - 1);
  const rows = [];
  let score = isOrderKnown(state) ? ZERO_SCORE : null;

  function appendBreaksBefore(nextPeriod) {
    while (endedPeriods[0] < nextPeriod) {
      const period = endedPeriods.shift();
      rows.push({ key: `break-${period}`, breakName: getTimelineBreakName(state, period), score });
    }
  }

  for (const entry of entries) {
    if (entry.period) appendBreaksBefore(entry.period);
    score = score && addScores(score, entry.scoreChange);
    rows.push({ key: entry.id, entry, score });
  }
  appendBreaksBefore(Infinity);
  return rows;
}
