import { normalizeText } from '@toli/domain';
import { ApiError } from '../../apiError.js';
import { parseField } from '../../parseField.js';
import { lockGroup, requireCaptain, requireGroupReader } from '../groups/groupAccess.js';
import { requireMemberCapacity } from '../plans/planLimits.js';
import { lockGroupWithMembership, requireActionTarget } from './memberAccess.js';
import { archiveMembership, detachUser } from './memberArchive.js';
import * as queries from './membersQueries.js';

// Bounds the group document, which also lists archived players. It is not a plan limit.
const MAX_GUEST_COUNT = 2000;

/** Starts a captain's `action`: locks the group and returns the membership that it applies to. */
async function lockMembership(context, { groupId, membershipId }, action) {
  const { group, membership } = await lockGroupWithMembership(context, { groupId, membershipId });
  requireCaptain(group.actor);
  requireActionTarget(group, action, { membershipId, membership });
  return membership;
}

async function requireGuestCapacity({ database }, groupId) {
  if ((await queries.countGuests(database, groupId)) >= MAX_GUEST_COUNT) {
    const message = `group ${groupId} has ${MAX_GUEST_COUNT} active or archived guests`;
    throw new ApiError(409, 'guest_limit_reached', message);
  }
}

/** An archived guest does not count toward the member limit. */
export async function addGuest(context, groupId, fields) {
  const group = await lockGroup(context, groupId);
  requireCaptain(group.actor);
  await Promise.all([
    requireGuestCapacity(context, groupId),
    !fields.isArchived && requireMemberCapacity(context, group),
  ]);
  const isStored = await queries.upsertGuest(context.database, {
    id: fields.id,
    groupId,
    guestName: parseField(fields, 'guestName', normalizeText),
    archiveReason: fields.isArchived ? 'removed' : null,
    joinedAt: context.now,
  });
  if (!isStored) {
    throw new ApiError(409, 'already_exists', `membership ${fields.id} already exists`);
  }
}

export async function renameGuest(context, ids, fields) {
  const guest = await lockMembership(context, ids, 'renameGuest');
  const guestName = parseField(fields, 'guestName', normalizeText);
  await queries.updateMembership(context.database, { ...guest, guestName });
}

export async function changeRole(context, ids, role) {
  const membership = await lockMembership(context, ids, 'changeRole');
  await queries.updateMembership(context.database, { ...membership, role });
}

/** Makes a claimed row a guest again. Its user is then outside the group, and can join by code. */
export async function reverseClaim(context, ids) {
  const membership = await lockMembership(context, ids, 'reverseClaim');
  await queries.updateMembership(context.database, { ...membership, userId: null, role: 'guest' });
  await detachUser(context, membership);
}

export async function removeMember(context, ids) {
  const membership = await lockMembership(context, ids, 'removeMember');
  await archiveMembership(context, membership, 'removed');
}

export async function leaveGroup(context, groupId) {
  const [group, membership] = await Promise.all([
    lockGroup(context, groupId),
    queries.findMembershipByUser(context.database, groupId, context.user.id),
  ]);
  requireActionTarget(group, 'leaveGroup', { membershipId: group.actor.id, membership });
  await archiveMembership(context, membership, 'left');
}

export async function getGameCounts(context, groupId) {
  await requireGroupReader(context, groupId);
  return queries.countPlayedGames(context.database, groupId, context.now);
}
