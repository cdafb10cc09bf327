export const USER_COLUMNS = `
  users.id, users.email, users.display_name AS "displayName", users.upi_id AS "upiId", users.plan,
  users.plan_period AS "planPeriod", format_iso(users.plan_expires_at) AS "planExpiresAt",
  users.is_email_enabled AS "isEmailEnabled", format_iso(users.created_at) AS "createdAt"`;

export function findUser(database, userId) {
  return database.queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

/** An undefined field keeps its value. A null `upiId` removes it. */
export function updateUser(database, userId, { displayName, upiId, isEmailEnabled }) {
  return database.executeStatement(
    `UPDATE users SET display_name = coalesce($2, display_name),
       upi_id = CASE WHEN $3 THEN $4 ELSE upi_id END,
       is_email_enabled = coalesce($5, is_email_enabled)
     WHERE id = $1`,
    [userId, displayName, upiId !== undefined, upiId, isEmailEnabled],
  );
}

/** Removes the user's personal data and sessions. The row stays, because games refer to its id. */
export function anonymizeUser(database, { id, email }) {
  return database.executeStatement(
    `WITH deleted_sessions AS (DELETE FROM sessions WHERE user_id = $1),
       deleted_codes AS (DELETE FROM sign_in_codes WHERE email = $2),
       deleted_invites AS (DELETE FROM invite_mails WHERE sender_id = $1 OR email = $2),
       deleted_notifications AS (DELETE FROM notifications WHERE user_id = $1 OR author_id = $1)
     UPDATE users
     SET auth_id = NULL, email = NULL, display_name = NULL, upi_id = NULL, push_token = NULL
     WHERE id = $1`,
    [id, email],
  );
}
