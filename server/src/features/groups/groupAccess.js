import { ApiError, createNotFoundError } from '../../apiError.js';
import { announceToGroup } from '../../live/announcements.js';
import * as queries from './groupsQueries.js';

export function announceGroupChange(context, { id, version }) {
  announceToGroup(context, id, { entity: 'group', id, seq: version });
}

/**
 * Starts a write to a group document: locks the row, increments its version and announces the
 * change. Returns the group's columns with the user's membership as `actor`: `{ id, role }`.
 * Throws status 404 unless the user is an active member; the example group has no such user.
 */
export async function lockGroup(context, groupId) {
  const group = await queries.incrementGroupVersion(context.database, groupId, context.user.id);
  if (!group) throw createNotFoundError('groupId', groupId);
  announceGroupChange(context, group);
  return group;
}

/** Locks, increments and announces every group whose roster shows the name of `userId`. */
export async function announceUserChange(context, userId) {
  const groups = await queries.incrementUserGroupVersions(context.database, userId);
  groups.forEach((group) => announceGroupChange(context, group));
}

/** Throws status 404 unless the user is an active member or `groupId` is the example group. */
export async function requireGroupReader({ database, user }, groupId) {
  const isReadable = await queries.isGroupReadable(database, groupId, user.id);
  if (!isReadable) throw createNotFoundError('groupId', groupId);
}

export function requireCaptain(actor) {
  if (actor.role !== 'captain') {
    throw new ApiError(403, 'captain_required', `membership ${actor.id} has role ${actor.role}`);
  }
}

export function requireOwner(group, user) {
  if (group.ownerId !== user.id) {
    throw new ApiError(403, 'owner_required', `user ${user.id} does not own group ${group.id}`);
  }
}
