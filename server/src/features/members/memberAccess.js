import { findMemberActionViolation } from '@toli/domain';
import { ApiError, createNotFoundError } from '../../apiError.js';
import { lockGroup } from '../groups/groupAccess.js';
import { findMembership } from './membersQueries.js';

/** Like lockGroup, and reads `membershipId` in the same round trip. `membership` can be undefined. */
export async function lockGroupWithMembership(context, { groupId, membershipId }) {
  const [group, membership] = await Promise.all([
    lockGroup(context, groupId),
    findMembership(context.database, groupId, membershipId),
  ]);
  return { group, membership };
}

/**
 * Throws status 404 unless `membership`, the row of `membershipId`, is active, and status 409 if
 * `action` is not allowed on it. `group` is the result of lockGroup.
 */
export function requireActionTarget(group, action, { membershipId, membership }) {
  if (!membership || membership.isArchived) throw createNotFoundError('membershipId', membershipId);
  const { actor, ownerId } = group;
  const code = findMemberActionViolation(action, { membership, actor, ownerId });
  if (code) throw new ApiError(409, code, `${action} is not allowed on membership ${membershipId}`);
}
