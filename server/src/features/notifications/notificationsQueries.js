const MAX_UNREAD_COUNT = 100;

export function insertNotifications(database, userIds, notification) {
  const { groupId, type, title, body, subject, createdAt, pushDueAt } = notification;
  return database.executeStatement(
    `INSERT INTO notifications (user_id, group_id, type, title, body, subject, created_at, push_due_at)
     SELECT unnest($1::uuid[]), $2, $3, $4, $5, $6, $7, $8`,
    [userIds, groupId, type, title, body, subject, createdAt, pushDueAt],
  );
}

export async function listMemberUserIds(database, groupId) {
  const rows = await database.queryRows(
    `SELECT user_id AS "userId" FROM memberships
     WHERE group_id = $1 AND user_id IS NOT NULL AND NOT is_archived`,
    [groupId],
  );
  return rows.map((row) => row.userId);
}

/** The count stops at MAX_UNREAD_COUNT, so that its cost does not grow with the inbox. */
export async function countUnreadNotifications(database, userId) {
  const row = await database.queryRow(
    `SELECT count(*) FROM (
       SELECT FROM notifications WHERE user_id = $1 AND read_at IS NULL LIMIT ${MAX_UNREAD_COUNT}
     ) unread`,
    [userId],
  );
  return row.count;
}
