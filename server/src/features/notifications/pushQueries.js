/** Locks and returns due notifications, skipping those that another process has locked. */
export function lockDueNotifications(database, now, maxCount) {
  return database.queryRows(
    `SELECT id, user_id AS "userId", title, body, push_failure_count AS "failureCount"
     FROM notifications WHERE push_due_at <= $1
     ORDER BY push_due_at, id LIMIT $2
     FOR NO KEY UPDATE SKIP LOCKED`,
    [now, maxCount],
  );
}

/** `outcomes` is `[{ id, userId, dueAt, failureCount }]`. */
export function updatePushOutcomes(database, outcomes) {
  return database.executeStatement(
    `UPDATE notifications SET push_due_at = "dueAt", push_failure_count = "failureCount"
     FROM json_to_recordset($1) AS outcome (
       id bigint, "userId" uuid, "dueAt" timestamptz, "failureCount" integer
     )
     WHERE user_id = "userId" AND notifications.id = outcome.id`,
    [JSON.stringify(outcomes)],
  );
}

/** Returns the user's address, unless they have switched email off or deleted their account. */
export async function findNotificationEmail(database, userId) {
  const row = await database.queryRow(
    'SELECT email FROM users WHERE id = $1 AND is_email_enabled',
    [userId],
  );
  return row?.email;
}

/** Gives `token` to `userId`, and removes it from the user who had that phone before. */
export function assignPushToken(database, token, userId) {
  return database.executeStatement(
    `UPDATE users SET push_token = CASE WHEN id = $2 THEN $1 END WHERE id = $2 OR push_token = $1`,
    [token, userId],
  );
}
