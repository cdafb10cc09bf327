import { PLAN_KEYS, PLAN_LIMITS } from './planLimits.js';

/**
 * @typedef {object} LimitViolation
 * @property {string} plan
 * @property {'groupCount' | 'memberCount' | 'monthlyGameCount'} limitName
 * @property {number} maxCount The limit on `plan`.
 * @property {number} requiredCount The lowest limit that would allow the action.
 * @property {boolean} [isGroupReadOnly] The group itself exceeds the limit, so it takes no new games.
 * @property {boolean} [isBonusAvailable] The owner can create the game as the month's bonus game.
 */

/** @returns {LimitViolation | null} */
export function findLimitViolation(plan, limitName, requiredCount) {
  const maxCount = PLAN_LIMITS[plan][limitName];
  return requiredCount > maxCount ? { plan, limitName, maxCount, requiredCount } : null;
}

/**
 * Checks a new game against its group owner's `plan` and this month's usage. `groupRank` is the
 * group's position among the owner's groups, where the oldest is 1.
 * @returns {LimitViolation | null}
 */
export function findGameLimitViolation(plan, { gamesCreated, bonusUsed, groupRank, memberCount }) {
  const groupViolation =
    findLimitViolation(plan, 'groupCount', groupRank) ??
    findLimitViolation(plan, 'memberCount', memberCount);
  if (groupViolation) return { ...groupViolation, isGroupReadOnly: true };

  const quotaViolation = findLimitViolation(plan, 'monthlyGameCount', gamesCreated + 1);
  if (!quotaViolation) return null;
  return { ...quotaViolation, isBonusAvailable: PLAN_LIMITS[plan].hasBonusGame && !bonusUsed };
}

/** Returns the plans that do not have the LimitViolation, lowest first. */
export function listSufficientPlans({ limitName, requiredCount }) {
  return PLAN_KEYS.filter((plan) => !findLimitViolation(plan, limitName, requiredCount));
}
