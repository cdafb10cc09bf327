import { randomUUID } from 'node:crypto';
import { getEffectivePlan, getFirstName, PLAN_LIMITS } from '@toli/domain';
import { ApiError } from '../../apiError.js';
import { subscribeUserToGroup } from '../../live/announcements.js';
import { requireDisplayName } from '../account/displayName.js';
import { announceGroupChange } from '../groups/groupAccess.js';
import { getGroup } from '../groups/groupDocument.js';
import * as memberQueries from '../members/membersQueries.js';
import { notifyUsers } from '../notifications/notify.js';
import { requireMemberCapacity } from '../plans/planLimits.js';
import * as queries from './invitesQueries.js';

const PREVIEW_NAME_COUNT = 4;

function createUnknownCodeError() {
  return new ApiError(404, 'invite_code_not_found', 'no group has inviteCode');
}

async function listClaimableGuests({ database, now }, group) {
  const guests = group.players.filter((player) => player.role === 'guest');
  if (guests.length === 0) return [];
  const { gameCountsById } = await memberQueries.countPlayedGames(database, group.id, now);
  return guests.map(({ id, name }) => ({ id, name, gameCount: gameCountsById[id] ?? 0 }));
}

export async function previewInvite(context, inviteCode) {
  const { database, user, now } = context;
  const group = await queries.findGroupByCode(database, inviteCode, now);
  if (!group) throw createUnknownCodeError();
  const membership = await memberQueries.findMembershipByUser(database, group.id, user.id);
  return {
    groupId: group.id,
    name: group.name,
    sport: group.sport,
    ownerName: getFirstName(group.ownerName),
    playerCount: group.players.length,
    playerNames: group.players.slice(0, PREVIEW_NAME_COUNT).map(({ name }) => getFirstName(name)),
    nextGame: group.nextGame,
    isFull: group.players.length >= PLAN_LIMITS[getEffectivePlan(group, now)].memberCount,
    membershipStatus: membership ? (membership.archiveReason ?? 'active') : 'none',
    guests: membership ? [] : await listClaimableGuests(context, group),
  };
}

async function addMember(context, group) {
  await requireMemberCapacity(context, group);
  await memberQueries.insertMembership(context.database, {
    id: randomUUID(),
    groupId: group.id,
    userId: context.user.id,
    role: 'member',
    joinedAt: context.now,
  });
}

/** The row keeps its id, and so its history and dues. The player count does not change. */
async function claimGuest(context, group, guestId) {
  const { database, user } = context;
  const [guest, captainUserIds] = await Promise.all([
    memberQueries.findMembership(database, group.id, guestId),
    memberQueries.listCaptainUserIds(database, group.id),
  ]);
  if (guest?.role !== 'guest' || guest.isArchived) {
    throw new ApiError(409, 'guest_unavailable', `guestId ${guestId} is not an active guest`);
  }
  await memberQueries.updateMembership(database, { ...guest, userId: user.id, role: 'member' });
  await notifyUsers(context, captainUserIds, {
    type: 'guest_claimed',
    groupId: group.id,
    authorId: user.id,
    title: `${user.displayName} joined as your guest ${guest.guestName}`,
    body: group.name,
  });
}

async function restoreMembership(context, group, membership, guestId) {
  if (membership.archiveReason === 'removed') {
    throw new ApiError(403, 'member_removed', `membership ${membership.id} needs an email invite`);
  }
  // A retry of a successful claim has the id of the user's own row as guestId.
  if (guestId && guestId !== membership.id) {
    const message = `guestId ${guestId} cannot be claimed by the user of membership ${membership.id}`;
    throw new ApiError(409, 'claim_not_allowed', message);
  }
  if (!membership.isArchived) return;
  await requireMemberCapacity(context, group);
  await memberQueries.updateMembership(context.database, { ...membership, archiveReason: null });
}

/**
 * Adds the user to the group that has `inviteCode`, in the row of the optional `guestId`.
 * Returns the group document.
 */
export async function joinGroup(context, inviteCode, guestId) {
  const { database, user } = context;
  requireDisplayName(user);
  const [group, membership] = await Promise.all([
    queries.incrementGroupVersionByCode(database, inviteCode),
    memberQueries.findMembershipByInviteCode(database, inviteCode, user.id),
  ]);
  if (!group) throw createUnknownCodeError();

  if (membership) await restoreMembership(context, group, membership, guestId);
  else if (guestId) await claimGuest(context, group, guestId);
  else await addMember(context, group);

  subscribeUserToGroup(context, user.id, group.id);
  announceGroupChange(context, group);
  return getGroup(context, group.id);
}
