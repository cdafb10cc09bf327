export function insertMembership(database, { id, groupId, userId, guestName, role, joinedAt }) {
  return database.executeStatement(
    `INSERT INTO memberships (id, group_id, user_id, guest_name, role, joined_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, groupId, userId, guestName, role, joinedAt],
  );
}
