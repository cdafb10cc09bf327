import { normalizeText } from '@toli/domain';
import { parseField } from '../../parseField.js';
import { lockGroup, requireCaptain } from '../groups/groupAccess.js';
import { requireMemberCapacity } from '../plans/planLimits.js';
import * as queries from './membersQueries.js';

export async function addGuest(context, groupId, fields) {
  const group = await lockGroup(context, groupId);
  requireCaptain(group.actor);
  await requireMemberCapacity(context, group);
  await queries.insertMembership(context.database, {
    id: fields.id,
    groupId,
    guestName: parseField(fields, 'guestName', normalizeText),
    role: 'guest',
    joinedAt: context.now,
  });
}
