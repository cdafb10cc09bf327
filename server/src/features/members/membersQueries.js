/** A player's name, for a query over `memberships`. With a join, the planner can scan every user. */
export const PLAYER_NAME =
  'coalesce((SELECT display_name FROM users WHERE users.id = memberships.user_id), guest_name)';

const SELECT_MEMBERSHIP = `
  SELECT id, group_id AS "groupId", user_id AS "userId", guest_name AS "guestName", role,
    archive_reason AS "archiveReason", is_archived AS "isArchived"
  FROM memberships`;

export function findMembership(database, groupId, membershipId) {
  return database.queryRow(`${SELECT_MEMBERSHIP} WHERE group_id = $1 AND id = $2`, [
    groupId,
    membershipId,
  ]);
}

export function findMembershipByUser(database, groupId, userId) {
  return database.queryRow(`${SELECT_MEMBERSHIP} WHERE group_id = $1 AND user_id = $2`, [
    groupId,
    userId,
  ]);
}

export function findMembershipByInviteCode(database, inviteCode, userId) {
  return database.queryRow(
    `${SELECT_MEMBERSHIP}
     WHERE group_id = (SELECT id FROM groups WHERE invite_code = $1) AND user_id = $2`,
    [inviteCode, userId],
  );
}

export function insertMembership(database, { id, groupId, userId, role, joinedAt }) {
  return database.executeStatement(
    `INSERT INTO memberships (id, group_id, user_id, role, joined_at) VALUES ($1, $2, $3, $4, $5)`,
    [id, groupId, userId, role, joinedAt],
  );
}

/** Inserts a guest, or updates the same guest's archived row. Returns false if `id` is another row's. */
export async function upsertGuest(database, { id, groupId, guestName, archiveReason, joinedAt }) {
  const rowCount = await database.queryRowCount(
    `INSERT INTO memberships (id, group_id, guest_name, role, archive_reason, joined_at)
     VALUES ($1, $2, $3, 'guest', $4, $5)
     ON CONFLICT (id) DO UPDATE SET archive_reason = $4
     WHERE memberships.is_archived
       AND (memberships.group_id, memberships.guest_name, memberships.role) = ($2, $3, 'guest')`,
    [id, groupId, guestName, archiveReason, joinedAt],
  );
  return rowCount === 1;
}

/** Overwrites every mutable column. The caller read the row while holding the group's lock. */
export function updateMembership(database, { id, userId, guestName, role, archiveReason }) {
  return database.executeStatement(
    `UPDATE memberships SET user_id = $2, guest_name = $3, role = $4, archive_reason = $5
     WHERE id = $1`,
    [id, userId, guestName, role, archiveReason],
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

/** Includes archived guests. */
export async function countGuests(database, groupId) {
  const row = await database.queryRow(
    'SELECT count(*) FROM memberships WHERE group_id = $1 AND user_id IS NULL',
    [groupId],
  );
  return row.count;
}

export async function listCaptainUserIds(database, groupId) {
  const rows = await database.queryRows(
    `SELECT user_id AS "userId" FROM memberships
     WHERE group_id = $1 AND role = 'captain' AND NOT is_archived`,
    [groupId],
  );
  return rows.map((row) => row.userId);
}

/**
 * Returns `{ gameCount, gameCountsById }`: the number of games that the group has played by `now`,
 * and the number for each membership that attended one. Attendees are those of listAttendeeIds.
 */
export function countPlayedGames(database, groupId, now) {
  return database.queryRow(
    `WITH group_games AS (
       SELECT id, is_attendance_saved, player_cap,
         status <> 'cancelled' AND (status <> 'scheduled' OR starts_at <= $2) AS is_played
       FROM games WHERE group_id = $1
     ), attendees AS (
       SELECT membership_id, game_count FROM attendance_totals WHERE group_id = $1
       UNION ALL
       SELECT membership_id, -1 FROM group_games JOIN rsvps ON game_id = group_games.id
       WHERE is_attendance_saved AND NOT is_played AND attended
       UNION ALL
       SELECT membership_id, 1 FROM group_games, LATERAL (
         SELECT membership_id FROM rsvps WHERE game_id = group_games.id AND response = 'going'
         ORDER BY response_version, membership_id LIMIT player_cap
       ) going
       WHERE is_played AND NOT is_attendance_saved
     )
     SELECT (SELECT count(*) FROM group_games WHERE is_played) AS "gameCount",
       coalesce(json_object_agg(membership_id, game_count), '{}') AS "gameCountsById"
     FROM (
       SELECT membership_id, sum(game_count) AS game_count FROM attendees GROUP BY membership_id
     ) counts
     WHERE game_count > 0`,
    [groupId, now],
  );
}
