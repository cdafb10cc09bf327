import { announceToUsers } from '../../live/announcements.js';
import * as queries from './notificationsQueries.js';

/**
 * @typedef {object} Notification
 * @property {string} type A NotificationType in openapi/notifications.yaml.
 * @property {string} groupId
 * @property {string} title
 * @property {string} body
 * @property {object} [subject] The ids that the inbox row opens, such as `gameId`.
 * @property {boolean} [isPushed] Whether PushSender also sends it.
 */

/** Stores `notification` for each of `userIds` in the caller's transaction. */
export async function notifyUsers(context, userIds, notification) {
  await queries.insertNotifications(context.database, userIds, {
    subject: {},
    ...notification,
    createdAt: context.now,
    pushDueAt: notification.isPushed ? context.now : null,
  });
  announceToUsers(context, userIds, { entity: 'notification' });
}

/** Notifies every active member of `notification.groupId` except the acting user. */
export async function notifyGroup(context, notification) {
  const userIds = await queries.listMemberUserIds(context.database, notification.groupId);
  await notifyUsers(
    context,
    userIds.filter((userId) => userId !== context.user?.id),
    notification,
  );
}
