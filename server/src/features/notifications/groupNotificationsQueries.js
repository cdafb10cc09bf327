// A row for each of 150 members takes longer to insert than the rest of a write. So a write stores
// one row in group_notifications, which inboxes list until it is distributed to `notifications`.

import {
  CONTENT_COLUMNS,
  listContentValues,
  USER_GROUP_CONDITION,
} from './notificationsQueries.js';

/** The recipients are the active members of `notification.groupId` other than `actorUserId`. */
export function insertGroupNotification(database, actorUserId, notification, now) {
  return database.executeStatement(
    `INSERT INTO group_notifications (user_ids, ${CONTENT_COLUMNS})
     VALUES (ARRAY(
       SELECT user_id FROM memberships
       WHERE group_id = $2 AND NOT is_archived AND role <> 'guest' AND user_id IS DISTINCT FROM $1
     ), $2, $3, $4, $5, $6, $7, $8, $9)`,
    [actorUserId, ...listContentValues(notification, now)],
  );
}

/** Locks in id order, so that two such statements cannot deadlock. */
function buildDistribution(conditionSql) {
  return `
    WITH distributed AS (
      DELETE FROM group_notifications
      WHERE id = ANY (ARRAY(
        SELECT id FROM group_notifications WHERE ${conditionSql} ORDER BY id FOR UPDATE
      ))
      RETURNING *
    )
    INSERT INTO notifications (id, user_id, ${CONTENT_COLUMNS}) OVERRIDING SYSTEM VALUE
    SELECT id, user_id, ${CONTENT_COLUMNS} FROM distributed, LATERAL (
      SELECT id AS user_id FROM users WHERE id = ANY (user_ids) AND auth_id IS NOT NULL
    ) recipients`;
}

export function distributeAllNotifications(database) {
  return database.executeStatement(buildDistribution('true'));
}

/** Distributes the group notifications of which `userId` is a recipient. */
export function distributeUserNotifications(database, userId) {
  return database.executeStatement(buildDistribution(USER_GROUP_CONDITION), [userId]);
}

export function deleteAuthoredGroupNotifications(database, authorId) {
  return database.executeStatement('DELETE FROM group_notifications WHERE author_id = $1', [
    authorId,
  ]);
}
