import { findLimitViolation, getEffectivePlan } from '@toli/domain';
import { ApiError } from '../../apiError.js';
import * as queries from './plansQueries.js';

/** `isOwnPlan` tells the app whether the requesting user can lift `violation` by upgrading. */
export function createLimitError(violation, { isOwnPlan }) {
  const { limitName, maxCount, plan } = violation;
  return new ApiError(
    403,
    'plan_limit_reached',
    `${limitName} is limited to ${maxCount} on plan ${plan}`,
    { ...violation, isOwnPlan },
  );
}

/** Locks the user's row and throws status 403 if they cannot own another group. */
export async function requireGroupCapacity({ database, now, user }, userId) {
  const plan = getEffectivePlan(await queries.lockUserPlan(database, userId), now);
  const groupCount = await queries.countOwnedGroups(database, userId);
  const violation = findLimitViolation(plan, 'groupCount', groupCount + 1);
  if (violation) throw createLimitError(violation, { isOwnPlan: userId === user.id });
}

/** Throws status 403 if `group`, which the caller has locked, cannot take another player. */
export async function requireMemberCapacity({ database, now, user }, group) {
  const quota = await queries.findMemberQuota(database, group);
  const plan = getEffectivePlan(quota, now);
  const violation = findLimitViolation(plan, 'memberCount', quota.memberCount + 1);
  if (violation) throw createLimitError(violation, { isOwnPlan: group.ownerId === user.id });
}
