export function insertMembership(database, { id, groupId, userId, guestName, role, joinedAt }) {
  return database.executeStatement(
    `INSERT INTO memberships (id, group_id, user_id, guest_name, role, joined_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, groupId, userId, guestName, role, joinedAt],
  );
}

/** Converts each membership of `userId` to an archived guest. Returns their `id` and `groupId`. */
export function anonymizeMemberships(database, userId, guestName) {
  return database.queryRows(
    `UPDATE memberships
     SET user_id = NULL, guest_name = $2, role = 'guest',
       archive_reason = coalesce(archive_reason, 'left')
     WHERE user_id = $1
     RETURNING id, group_id AS "groupId"`,
    [userId, guestName],
  );
}
