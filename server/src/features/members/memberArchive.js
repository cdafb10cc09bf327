import { announceToUsers, unsubscribeUserFromGroup } from '../../live/announcements.js';
import { withdrawFutureRsvps } from '../games/rsvpService.js';
import { announceUserChange } from '../groups/groupAccess.js';
import { deleteOpenPollVotes } from '../polls/pollsQueries.js';
import * as queries from './membersQueries.js';

const ANONYMOUS_NAME = 'Former player';

/** Withdraws the votes in open polls, and the live updates, of a user who is no longer a member. */
export async function detachUser(context, { groupId, userId }) {
  await deleteOpenPollVotes(context.database, { groupId, userId, now: context.now });
  unsubscribeUserFromGroup(context, userId, groupId);
  // The socket can leave the group's room before the group's own announcement is delivered.
  announceToUsers(context, [userId], { entity: 'group', id: groupId });
}

/** Archives `membership` in a locked group. `archiveReason` is `left` or `removed`. */
export async function archiveMembership(context, membership, archiveReason) {
  // A captain who rejoins does so as a member.
  const role = membership.role === 'guest' ? 'guest' : 'member';
  await queries.updateMembership(context.database, { ...membership, role, archiveReason });
  await withdrawFutureRsvps(context, membership.groupId, membership.id);
  if (membership.userId) await detachUser(context, membership);
}

/** Detaches `userId`, who owns no group, from every roster. Scorecards and totals do not change. */
export async function anonymizeUserMemberships(context, userId) {
  await announceUserChange(context, userId);
  const memberships = await queries.anonymizeMemberships(context.database, userId, ANONYMOUS_NAME);
  for (const { id, groupId } of memberships) {
    await withdrawFutureRsvps(context, groupId, id);
    await detachUser(context, { groupId, userId });
  }
}
