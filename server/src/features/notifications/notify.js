import { announceToOtherMembers, announceToUsers } from '../../live/announcements.js';
import { insertGroupNotification } from './groupNotificationsQueries.js';
import { insertUserNotifications } from './notificationsQueries.js';

/**
 * @typedef {object} Notification
 * @property {string} type A NotificationType in openapi/notifications.yaml.
 * @property {string} groupId
 * @property {string} title
 * @property {string} body
 * @property {object} [subject] The ids that the inbox row opens, such as `gameId`.
 * @property {string} [authorId] The user whom `title` names.
 * @property {boolean} [isPushed] Whether PushSender also sends it.
 */

/** Stores `notification` for each of `userIds` in the caller's transaction. */
export async function notifyUsers(context, userIds, notification) {
  await insertUserNotifications(context.database, userIds, notification, context.now);
  announceToUsers(context, userIds, { entity: 'notification' });
}

/** Notifies every active member of `notification.groupId` except the acting user. */
export async function notifyGroup(context, notification) {
  const { database, user, now } = context;
  await insertGroupNotification(database, user?.id, notification, now);
  announceToOtherMembers(context, notification.groupId, { entity: 'notification' });
}
