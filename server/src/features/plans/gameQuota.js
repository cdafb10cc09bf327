import { findGameLimitViolation, getEffectivePlan, getUsageMonth } from '@toli/domain';
import { announceToUsers } from '../../live/announcements.js';
import { createLimitError } from './planLimits.js';
import * as queries from './usageQueries.js';

/**
 * Counts a new game of `group` against its owner's monthly quota, in the caller's transaction.
 * Returns `{ isBonus }`, which is true only if the owner requested the bonus game and needed it.
 * Throws status 403, and counts nothing, if the plan does not allow the game.
 */
export async function consumeGameQuota(context, group, { isBonus: isBonusRequested } = {}) {
  const { database, now, user } = context;
  const month = getUsageMonth(now);
  const quota = await queries.lockGameQuota(database, group, month);
  const violation = findGameLimitViolation(getEffectivePlan(quota, now), quota);
  const isOwnPlan = group.ownerId === user?.id;
  const isBonus = Boolean(isBonusRequested && isOwnPlan && violation?.isBonusAvailable);
  if (violation && !isBonus) throw createLimitError(violation, { isOwnPlan });

  await queries.incrementUsage(database, { userId: group.ownerId, month, isBonus });
  announceToUsers(context, [group.ownerId], { entity: 'account' });
  return { isBonus };
}
