import { CODE_LENGTH, INVITE_CODE_ALPHABET, normalizeText, parseUpiId } from '@toli/domain';
import { ApiError } from '../../apiError.js';
import { announceToUsers, subscribeUserToGroup } from '../../live/announcements.js';
import { parseField } from '../../parseField.js';
import { generateCode } from '../../secrets.js';
import { requireDisplayName } from '../account/displayName.js';
import { lockGroupWithMembership, requireActionTarget } from '../members/memberAccess.js';
import { insertMembership, updateMembership } from '../members/membersQueries.js';
import { replaceCollectorUpiId } from '../payments/collector.js';
import { requireGroupCapacity } from '../plans/planLimits.js';
import { lockGroup, requireCaptain, requireOwner } from './groupAccess.js';
import * as queries from './groupsQueries.js';

/** Calls `storeCode` with new invite codes until it returns true, meaning that the code is unused. */
async function assignInviteCode(storeCode) {
  let isStored = false;
  while (!isStored) isStored = await storeCode(generateCode(INVITE_CODE_ALPHABET, CODE_LENGTH));
}

/** Creates a group with the user as its owner and first captain. */
export async function createGroup(context, fields) {
  const { database, user, now } = context;
  const group = {
    id: fields.id,
    name: parseField(fields, 'name', normalizeText),
    sport: fields.sport,
    upiId: parseField(fields, 'upiId', parseUpiId),
    upiQrPayload: fields.upiQrPayload,
    ownerId: user.id,
    createdAt: now,
  };
  requireDisplayName(user);
  await requireGroupCapacity(context, user.id);

  await assignInviteCode((inviteCode) => queries.insertGroup(database, { ...group, inviteCode }));
  await insertMembership(database, {
    id: fields.membershipId,
    groupId: group.id,
    userId: user.id,
    role: 'captain',
    joinedAt: now,
  });
  subscribeUserToGroup(context, user.id, group.id);
  announceToUsers(context, [user.id], { entity: 'group', id: group.id, seq: 1 });
}

/** Captains change `name` and `sport`. Only the owner changes `upiId`, with its `upiQrPayload`. */
export async function updateGroup(context, groupId, fields) {
  const group = await lockGroup(context, groupId);
  requireCaptain(group.actor);
  const upiId = parseField(fields, 'upiId', parseUpiId);
  if (upiId) requireOwner(group, context.user);

  await queries.updateGroup(context.database, {
    ...group,
    name: parseField(fields, 'name', normalizeText) ?? group.name,
    sport: fields.sport ?? group.sport,
    upiId: upiId ?? group.upiId,
    upiQrPayload: upiId ? fields.upiQrPayload : group.upiQrPayload,
  });
  if (upiId && upiId !== group.upiId) {
    await replaceCollectorUpiId(context, {
      userId: group.ownerId,
      groupId,
      oldUpiId: group.upiId,
      newUpiId: upiId,
    });
  }
}

export async function regenerateInviteCode(context, groupId) {
  const group = await lockGroup(context, groupId);
  requireCaptain(group.actor);
  await assignInviteCode((code) => queries.updateInviteCode(context.database, groupId, code));
}

/** Has its own error code, because an upgrade by the acting user would not lift this limit. */
async function requireNewOwnerCapacity(context, userId) {
  try {
    await requireGroupCapacity(context, userId);
  } catch (error) {
    if (error.code !== 'plan_limit_reached') throw error;
    throw new ApiError(409, 'new_owner_limit_reached', `user ${userId} cannot own another group`);
  }
}

/** Makes a member the owner and a captain. Existing games keep their collector and UPI ID. */
export async function transferGroup(context, groupId, fields) {
  const { membershipId } = fields;
  const { group, membership } = await lockGroupWithMembership(context, { groupId, membershipId });
  requireOwner(group, context.user);
  const upiId = parseField(fields, 'upiId', parseUpiId);
  requireActionTarget(group, 'transferGroup', { membershipId, membership });
  await requireNewOwnerCapacity(context, membership.userId);

  await updateMembership(context.database, { ...membership, role: 'captain' });
  await queries.updateGroup(context.database, {
    ...group,
    ownerId: membership.userId,
    upiId,
    upiQrPayload: fields.upiQrPayload,
  });
}

/** Deletes the group with its roster, games, matches, payments and polls. */
export async function deleteGroup(context, groupId) {
  const group = await lockGroup(context, groupId);
  requireOwner(group, context.user);
  await queries.deleteGroup(context.database, groupId);
}
