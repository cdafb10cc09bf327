const MAX_UNREAD_COUNT = 100;

/** `recipientsSql` is an array of user ids. Skips a user who cannot sign in, as in the example. */
function buildInsert(recipientsSql) {
  return `
    INSERT INTO notifications
      (user_id, group_id, type, title, body, subject, author_id, created_at, push_due_at)
    SELECT id, $2, $3, $4, $5, $6, $7, $8, $9
    FROM unnest(${recipientsSql}) id JOIN users USING (id) WHERE auth_id IS NOT NULL`;
}

const INSERT_FOR_USERS = buildInsert('$1::uuid[]');

const INSERT_FOR_GROUP = buildInsert(`ARRAY(
  SELECT user_id FROM memberships
  WHERE group_id = $2 AND NOT is_archived AND user_id IS DISTINCT FROM $1
)`);

function listValues({ groupId, type, title, body, subject = {}, authorId, isPushed }, now) {
  return [groupId, type, title, body, subject, authorId, now, isPushed ? now : null];
}

export function insertUserNotifications(database, userIds, notification, now) {
  return database.executeStatement(INSERT_FOR_USERS, [userIds, ...listValues(notification, now)]);
}

/** Inserts a row for each active member of `notification.groupId` other than `actorUserId`. */
export function insertGroupNotifications(database, actorUserId, notification, now) {
  return database.executeStatement(INSERT_FOR_GROUP, [
    actorUserId,
    ...listValues(notification, now),
  ]);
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

export function listNotifications(database, { userId, beforeId, maxCount }) {
  return database.queryRows(
    `SELECT page.id, type, title, body, page.group_id AS "groupId", groups.name AS "groupName",
       coalesce(games.sport, groups.sport) AS sport, games.starts_at AS "startsAt", subject,
       page.created_at AS "createdAt", read_at IS NOT NULL AS "isRead"
     FROM (
       SELECT * FROM notifications WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3
     ) page
     JOIN groups ON groups.id = page.group_id
     LEFT JOIN games ON games.id = (subject ->> 'gameId')::uuid
     ORDER BY page.id DESC`,
    [userId, beforeId, maxCount],
  );
}

/** Returns the number of notifications that were unread. */
export function markNotificationsRead(database, { userId, firstId, lastId, readAt }) {
  return database.executeStatement(
    `UPDATE notifications SET read_at = $4
     WHERE user_id = $1 AND id BETWEEN $2 AND $3 AND read_at IS NULL`,
    [userId, firstId, lastId, readAt],
  );
}
