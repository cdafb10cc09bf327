import { findMemberActionViolation } from '@toli/domain';
import { ApiError, createNotFoundError } from '../../apiError.js';
import * as queries from './membersQueries.js';

/**
 * Returns the active membership that `action` applies to, in the `group` that lockGroup returned.
 * Throws status 404 if there is none, and status 409 if `action` is not allowed on it.
 */
export async function getActionTarget({ database }, group, action, membershipId) {
  const membership = await queries.findMembership(database, group.id, membershipId);
  if (!membership || membership.isArchived) throw createNotFoundError('membershipId', membershipId);
  const { actor, ownerId } = group;
  const code = findMemberActionViolation(action, { membership, actor, ownerId });
  if (code) throw new ApiError(409, code, `${action} is not allowed on membership ${membershipId}`);
  return membership;
}
