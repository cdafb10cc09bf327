export function incrementGroupVersionByCode(database, inviteCode) {
  return database.queryRow(
    `UPDATE groups SET version = version + 1 WHERE invite_code = $1
     RETURNING id, version, name, owner_id AS "ownerId"`,
    [inviteCode],
  );
}

export function findUserMembership(database, groupId, userId) {
  return database.queryRow('SELECT id FROM memberships WHERE group_id = $1 AND user_id = $2', [
    groupId,
    userId,
  ]);
}
