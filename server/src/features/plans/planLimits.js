import { getEffectivePlan, PLAN_LIMITS } from '@toli/domain';
import { ApiError } from '../../apiError.js';
import * as queries from './plansQueries.js';

function requireBelowLimit(plan, limitName, usedCount) {
  const maxCount = PLAN_LIMITS[plan][limitName];
  if (usedCount >= maxCount) {
    throw new ApiError(
      403,
      'plan_limit_reached',
      `${limitName} is limited to ${maxCount} on plan ${plan}`,
      { limitName, maxCount, plan },
    );
  }
}

/** Locks the user's row and throws status 403 if they cannot own another group. */
export async function requireGroupCapacity({ database, now }, userId) {
  const plan = getEffectivePlan(await queries.lockUserPlan(database, userId), now);
  requireBelowLimit(plan, 'groupCount', await queries.countOwnedGroups(database, userId));
}

/** Throws status 403 if `group`, which the caller has locked, cannot take another player. */
export async function requireMemberCapacity({ database, now }, group) {
  const plan = getEffectivePlan(await queries.findUserPlan(database, group.ownerId), now);
  requireBelowLimit(plan, 'memberCount', await queries.countActiveMemberships(database, group.id));
}
