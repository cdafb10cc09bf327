import { CODE_LENGTH, INVITE_CODE_ALPHABET, normalizeText, parseUpiId } from '@toli/domain';
import { announceToUsers, subscribeUserToGroup } from '../../live/announcements.js';
import { parseField } from '../../parseField.js';
import { generateCode } from '../../secrets.js';
import { requireDisplayName } from '../account/displayName.js';
import { insertMembership } from '../members/membersQueries.js';
import { requireGroupCapacity } from '../plans/planLimits.js';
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
