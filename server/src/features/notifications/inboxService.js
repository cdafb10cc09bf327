import { buildPage, decodeCursor, PAGE_SIZE } from '../../http/pagination.js';
import { announceToUsers } from '../../live/announcements.js';
import { distributeUserNotifications } from './groupNotificationsQueries.js';
import * as queries from './notificationsQueries.js';

// Sorts after the id of every notification.
const FIRST_PAGE_KEY = [Number.MAX_SAFE_INTEGER];

export async function listNotifications({ database, user }, cursor) {
  const [beforeId] = decodeCursor(cursor, 1) ?? FIRST_PAGE_KEY;
  const [rows, unreadCount] = await Promise.all([
    queries.listNotifications(database, { userId: user.id, beforeId, maxCount: PAGE_SIZE + 1 }),
    queries.countUnreadNotifications(database, user.id),
  ]);
  const { items, nextCursor } = buildPage(rows, (notification) => [notification.id]);
  return { notifications: items, nextCursor, unreadCount };
}

export async function markNotificationsRead(context, { firstId, lastId }) {
  const { database, now, user } = context;
  await distributeUserNotifications(database, user.id);
  const rowCount = await queries.markNotificationsRead(database, {
    userId: user.id,
    firstId,
    lastId,
    readAt: now,
  });
  if (rowCount > 0) announceToUsers(context, [user.id], { entity: 'notification' });
}
