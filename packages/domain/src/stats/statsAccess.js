import { PLAN_KEYS, PLAN_LIMITS } from '../plans/planLimits.js';

/** The length of each period in days, shortest first. */
export const STATS_PERIOD_DAYS = { month: 30, quarter: 90, year: 365, all_time: Infinity };

export const STATS_PERIODS = Object.keys(STATS_PERIOD_DAYS);

function findUpgrade(plan, isSufficient) {
  if (isSufficient(PLAN_LIMITS[plan])) return null;
  return PLAN_KEYS.find((candidate) => isSufficient(PLAN_LIMITS[candidate]));
}

/** Returns the lowest plan whose window covers `period`, or null if that of `plan` does. */
export function findPeriodUpgrade(plan, period) {
  return findUpgrade(plan, (limits) => limits.statsWindowDays >= STATS_PERIOD_DAYS[period]);
}

export function getLongestPeriod(plan) {
  return STATS_PERIODS.findLast((period) => !findPeriodUpgrade(plan, period));
}

/**
 * Returns the lowest plan that has `featureName`, or null if `plan` has it or `group` is the example.
 * @param {'hasGroupStats' | 'hasAnalytics'} featureName
 */
export function findFeatureUpgrade(plan, featureName, group) {
  return group?.isExample ? null : findUpgrade(plan, (limits) => limits[featureName]);
}
