import { randomUUID } from 'node:crypto';
import { parseInviteCode } from '@toli/domain';
import { ApiError } from '../../apiError.js';
import { announceToGroup, subscribeUserToGroup } from '../../live/announcements.js';
import { parseField } from '../../parseField.js';
import { requireDisplayName } from '../account/displayName.js';
import { getGroup } from '../groups/groupDocument.js';
import { insertMembership } from '../members/membersQueries.js';
import { requireMemberCapacity } from '../plans/planLimits.js';
import * as queries from './invitesQueries.js';

/** Adds the user to the group that has `fields.inviteCode`, and returns its document. */
export async function joinGroup(context, fields) {
  const { database, user, now } = context;
  requireDisplayName(user);
  const inviteCode = parseField(fields, 'inviteCode', parseInviteCode);
  const group = await queries.incrementGroupVersionByCode(database, inviteCode);
  if (!group) throw new ApiError(404, 'invite_code_not_found', 'no group has inviteCode');

  if (!(await queries.findUserMembership(database, group.id, user.id))) {
    await requireMemberCapacity(context, group);
    await insertMembership(database, {
      id: randomUUID(),
      groupId: group.id,
      userId: user.id,
      role: 'member',
      joinedAt: now,
    });
  }
  subscribeUserToGroup(context, user.id, group.id);
  announceToGroup(context, group.id, { entity: 'group', id: group.id, seq: group.version });
  return getGroup(context, group.id);
}
