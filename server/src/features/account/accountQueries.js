export const USER_COLUMNS = `
  users.id, users.email, users.display_name AS "displayName", users.upi_id AS "upiId", users.plan,
  users.plan_period AS "planPeriod", users.plan_expires_at AS "planExpiresAt",
  users.is_email_enabled AS "isEmailEnabled", users.created_at AS "createdAt"`;

export function findUser(database, userId) {
  return database.queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export function updateDisplayName(database, userId, displayName) {
  return database.executeStatement('UPDATE users SET display_name = $2 WHERE id = $1', [
    userId,
    displayName,
  ]);
}
