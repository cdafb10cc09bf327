const MAX_UNREAD_COUNT = 100;

export const CONTENT_COLUMNS =
  'group_id, type, title, body, subject, author_id, created_at, push_due_at';

/** Selects the rows of group_notifications that the user $1 receives. */
export const USER_GROUP_CONDITION = `
  group_id = ANY (ARRAY(SELECT group_id FROM memberships WHERE user_id = $1))
  AND $1 = ANY (user_ids)`;

/** Returns the values of CONTENT_COLUMNS. */
export function listContentValues(notification, now) {
  const { groupId, type, title, body, subject = {}, authorId, isPushed } = notification;
  return [groupId, type, title, body, subject, authorId, now, isPushed ? now : null];
}

/** Skips a user who cannot sign in, as in the example group. */
export function insertUserNotifications(database, userIds, notification, now) {
  return database.executeStatement(
    `INSERT INTO notifications (user_id, ${CONTENT_COLUMNS})
     SELECT id, $2, $3, $4, $5, $6, $7, $8, $9
     FROM unnest($1::uuid[]) id JOIN users USING (id) WHERE auth_id IS NOT NULL`,
    [userIds, ...listContentValues(notification, now)],
  );
}

/** The count stops at MAX_UNREAD_COUNT, so that its cost does not grow with the inbox. */
export async function countUnreadNotifications(database, userId) {
  const row = await database.queryRow(
    `SELECT count(*) FROM (
       SELECT FROM notifications WHERE user_id = $1 AND read_at IS NULL
       UNION ALL
       SELECT FROM group_notifications WHERE ${USER_GROUP_CONDITION}
       LIMIT ${MAX_UNREAD_COUNT}
     ) unread`,
    [userId],
  );
  return row.count;
}

export function listNotifications(database, { userId, beforeId, maxCount }) {
  return database.queryRows(
    `SELECT page.id, type, title, body, page.group_id AS "groupId", groups.name AS "groupName",
       coalesce(games.sport, groups.sport) AS sport, games.starts_at AS "startsAt", subject,
       page.created_at AS "createdAt", read_at IS NOT NULL AS "isRead"
     FROM (
       (SELECT id, ${CONTENT_COLUMNS}, read_at FROM notifications
        WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3)
       UNION ALL
       SELECT id, ${CONTENT_COLUMNS}, NULL FROM group_notifications
       WHERE ${USER_GROUP_CONDITION} AND id < $2
       ORDER BY id DESC LIMIT $3
     ) page
     JOIN groups ON groups.id = page.group_id
     LEFT JOIN games ON games.id = (subject ->> 'gameId')::uuid
     ORDER BY page.id DESC`,
    [userId, beforeId, maxCount],
  );
}

/** Returns the number of notifications that were unread. */
export function markNotificationsRead(database, { userId, firstId, lastId, readAt }) {
  return database.queryRowCount(
    `UPDATE notifications SET read_at = $4
     WHERE user_id = $1 AND id BETWEEN $2 AND $3 AND read_at IS NULL`,
    [userId, firstId, lastId, readAt],
  );
}
