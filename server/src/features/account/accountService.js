import { normalizeText, parseUpiId } from '@toli/domain';
import { ApiError } from '../../apiError.js';
import { announceToUsers } from '../../live/announcements.js';
import { parseField } from '../../parseField.js';
import { deleteMediaNamingUser } from '../cards/cardsQueries.js';
import { announceUserChange } from '../groups/groupAccess.js';
import { anonymizeUserMemberships } from '../members/memberArchive.js';
import { deleteAuthoredGroupNotifications } from '../notifications/groupNotificationsQueries.js';
import { replaceCollectorUpiId } from '../payments/collector.js';
import { eraseCollectorUpiIds } from '../payments/upiIdErasure.js';
import { countOwnedGroups, lockUserPlan } from '../plans/plansQueries.js';
import * as queries from './accountQueries.js';

export function getUser({ database, user }) {
  return queries.findUser(database, user.id);
}

export async function updateUser(context, fields) {
  const { database, user } = context;
  const displayName = parseField(fields, 'displayName', normalizeText);
  const upiId = parseField(fields, 'upiId', parseUpiId);

  if (displayName) await announceUserChange(context, user.id);
  if (upiId && user.upiId) {
    await replaceCollectorUpiId(context, {
      userId: user.id,
      oldUpiId: user.upiId,
      newUpiId: upiId,
    });
  }
  await queries.updateUser(database, user.id, { ...fields, displayName, upiId });
  announceToUsers(context, [user.id], { entity: 'account' });
}

export async function deleteUser(context) {
  const { database, user } = context;
  // Creating or receiving a group takes the same lock, so the count cannot change.
  await lockUserPlan(database, user.id);
  const groupCount = await countOwnedGroups(database, user.id);
  if (groupCount > 0) {
    throw new ApiError(409, 'owned_groups_remain', `user ${user.id} owns ${groupCount} groups`, {
      groupCount,
    });
  }
  await deleteMediaNamingUser(database, user.id);
  await eraseCollectorUpiIds(context, user.id);
  await anonymizeUserMemberships(context, user.id);
  // This waits for a concurrent distribution, whose rows anonymizeUser then deletes.
  await deleteAuthoredGroupNotifications(database, user.id);
  await queries.anonymizeUser(database, user);
  // The user's other phones refetch the account, receive status 401 and sign out.
  announceToUsers(context, [user.id], { entity: 'account' });
}
