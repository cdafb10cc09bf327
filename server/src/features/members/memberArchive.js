import { unsubscribeUserFromGroup } from '../../live/announcements.js';
import { announceUserChange } from '../groups/groupAccess.js';
import * as queries from './membersQueries.js';

const ANONYMOUS_NAME = 'Former player';

/** Detaches `userId`, who owns no group, from every roster. Scorecards and totals do not change. */
export async function anonymizeUserMemberships(context, userId) {
  await announceUserChange(context, userId);
  const memberships = await queries.anonymizeMemberships(context.database, userId, ANONYMOUS_NAME);
  memberships.forEach(({ groupId }) => unsubscribeUserFromGroup(context, userId, groupId));
}
