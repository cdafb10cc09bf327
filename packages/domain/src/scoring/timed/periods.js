const ORDINALS = ['1st', '2nd', '3rd', '4th'];
const PERIOD_NOUNS = {
  2: { singular: 'half', plural: 'halves' },
  4: { singular: 'quarter', plural: 'quarters' },
};
const DEFAULT_PERIOD_NOUN = { singular: 'period', plural: 'periods' };

export function getPeriodNoun({ periodCount }) {
  return PERIOD_NOUNS[periodCount] ?? DEFAULT_PERIOD_NOUN;
}

/** Returns the match minute at which `period` ends. Periods count from 1, so period 0 gives 0. */
export function getPeriodEndMinute(rules, period) {
  const regularCount = Math.min(period, rules.periodCount);
  return regularCount * rules.periodMinutes + (period - regularCount) * rules.extraPeriodMinutes;
}

export function getPeriodOfMinute(rules, minute) {
  const extraMinutes = minute - getPeriodEndMinute(rules, rules.periodCount);
  if (extraMinutes <= 0) return Math.ceil(minute / rules.periodMinutes);
  return rules.periodCount + Math.ceil(extraMinutes / rules.extraPeriodMinutes);
}

/** Returns whether `period` completes regular time or a round of extra time. */
export function isFinalPeriod(rules, period) {
  return period >= rules.periodCount && (period - rules.periodCount) % rules.extraPeriodCount === 0;
}

function getExtraTimeName(rules) {
  return rules.extraPeriodCount === 1 ? 'Overtime' : 'Extra time';
}

/** For example "2nd half", "Overtime" or "Extra time 2". */
export function getPeriodName(rules, period) {
  const extraNumber = period - rules.periodCount;
  if (extraNumber > 1) return `${getExtraTimeName(rules)} ${extraNumber}`;
  if (extraNumber === 1) return getExtraTimeName(rules);
  if (rules.periodCount === 1) return 'Match';
  return `${ORDINALS[period - 1]} ${getPeriodNoun(rules).singular}`;
}

/** For example "H2", "Q3" or "ET1". */
export function getPeriodAbbreviation(rules, period) {
  const extraNumber = period - rules.periodCount;
  if (extraNumber > 0) return `${rules.extraPeriodCount === 1 ? 'OT' : 'ET'}${extraNumber}`;
  return `${getPeriodNoun(rules).singular[0].toUpperCase()}${period}`;
}

/** Returns the name of the break that follows `period`. */
export function getBreakName(rules, period) {
  if (period === rules.periodCount) return 'Full-time';
  if (period === rules.periodCount / 2) return 'Half-time';
  if (period > rules.periodCount && rules.extraPeriodCount > 1) {
    return isFinalPeriod(rules, period) ? 'After extra time' : 'Extra-time break';
  }
  return `After ${getPeriodName(rules, period).toLowerCase()}`;
}

/** For example "25-minute halves". */
export function formatPeriodRules(rules) {
  const noun = rules.periodCount === 1 ? 'match' : getPeriodNoun(rules).plural;
  return `${rules.periodMinutes}-minute ${noun}`;
}
