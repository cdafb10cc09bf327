/** Returns an SQL condition that is true if the user may read the group. Both arguments are SQL. */
export function buildReaderCondition(groupIdSql, userIdSql) {
  return `(
    EXISTS (
      SELECT FROM memberships reader
      WHERE reader.group_id = ${groupIdSql} AND reader.user_id = ${userIdSql}
        AND NOT reader.is_archived
    )
    OR EXISTS (SELECT FROM groups example WHERE example.id = ${groupIdSql} AND example.is_example)
  )`;
}

export async function isGroupReadable(database, groupId, userId) {
  const row = await database.queryRow(
    `SELECT ${buildReaderCondition('$1', '$2')} AS "isReadable"`,
    [groupId, userId],
  );
  return row.isReadable;
}

/** Returns false, and inserts nothing, if another group has `inviteCode`. */
export async function insertGroup(database, group) {
  const rowCount = await database.queryRowCount(
    `INSERT INTO groups (id, name, sport, invite_code, upi_id, upi_qr_payload, owner_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (invite_code) DO NOTHING`,
    [
      group.id,
      group.name,
      group.sport,
      group.inviteCode,
      group.upiId,
      group.upiQrPayload,
      group.ownerId,
      group.createdAt,
    ],
  );
  return rowCount === 1;
}

/** Overwrites every editable column. The caller read the row while holding its lock. */
export function updateGroup(database, { id, name, sport, upiId, upiQrPayload, ownerId }) {
  return database.executeStatement(
    `UPDATE groups SET name = $2, sport = $3, upi_id = $4, upi_qr_payload = $5, owner_id = $6
     WHERE id = $1`,
    [id, name, sport, upiId, upiQrPayload, ownerId],
  );
}

/** Returns false, and changes nothing, if any group has `inviteCode`. */
export async function updateInviteCode(database, groupId, inviteCode) {
  const rowCount = await database.queryRowCount(
    `UPDATE groups SET invite_code = $2
     WHERE id = $1 AND NOT EXISTS (SELECT FROM groups WHERE invite_code = $2)`,
    [groupId, inviteCode],
  );
  return rowCount === 1;
}

export function deleteGroup(database, groupId) {
  return database.executeStatement('DELETE FROM groups WHERE id = $1', [groupId]);
}

export function incrementGroupVersion(database, groupId, userId) {
  return database.queryRow(
    `UPDATE groups SET version = version + 1
     FROM memberships actor
     WHERE groups.id = $1 AND actor.group_id = $1 AND actor.user_id = $2 AND NOT actor.is_archived
     RETURNING groups.id, version, name, sport, upi_id AS "upiId",
       upi_qr_payload AS "upiQrPayload", owner_id AS "ownerId", invite_code AS "inviteCode",
       json_build_object('id', actor.id, 'role', actor.role) AS actor`,
    [groupId, userId],
  );
}

/** Locks the rows in id order, so that two such transactions cannot deadlock. */
export function incrementUserGroupVersions(database, userId) {
  return database.queryRows(
    `UPDATE groups SET version = version + 1
     WHERE id IN (
       SELECT groups.id FROM groups JOIN memberships ON group_id = groups.id
       WHERE user_id = $1 ORDER BY groups.id FOR NO KEY UPDATE OF groups
     )
     RETURNING id, version`,
    [userId],
  );
}

export async function listUserGroupIds(database, userId) {
  const rows = await database.queryRows(
    'SELECT group_id AS "groupId" FROM memberships WHERE user_id = $1 AND NOT is_archived',
    [userId],
  );
  return rows.map((row) => row.groupId);
}
