import { normalizeText } from '@toli/domain';
import { announceToGroup } from '../../live/announcements.js';
import { parseField } from '../../parseField.js';
import { lockGroup, requireCaptain } from '../groups/groupAccess.js';
import * as queries from './gamesQueries.js';

export async function createGame(context, groupId, fields) {
  const group = await lockGroup(context, groupId);
  requireCaptain(group.actor);
  await queries.insertGame(context.database, {
    ...fields,
    groupId,
    venue: parseField(fields, 'venue', normalizeText),
    createdBy: context.user.id,
    createdAt: context.now,
  });
  announceToGroup(context, groupId, { entity: 'game', id: fields.id, seq: 1 });
}
