import { BOOKING_COLUMNS } from './gamesQueries.js';

export function listRsvps(database, gameId) {
  return database.queryRows(
    `SELECT membership_id AS "membershipId", response FROM rsvps
     WHERE game_id = $1 ORDER BY response_version, membership_id`,
    [gameId],
  );
}

/** Returns the user ids of `membershipIds`, without guests. */
export async function listUserIds(database, membershipIds) {
  const rows = await database.queryRows(
    'SELECT user_id AS "userId" FROM memberships WHERE id = ANY($1) AND user_id IS NOT NULL',
    [membershipIds],
  );
  return rows.map((row) => row.userId);
}

/**
 * Returns false unless `membershipId` is active in the game's group. An unchanged `response` keeps
 * its position in the reply order.
 */
export async function upsertRsvp(database, game, { membershipId, response, now }) {
  const rowCount = await database.queryRowCount(
    `INSERT INTO rsvps (group_id, game_id, membership_id, response, response_version, updated_at)
     SELECT group_id, $2, id, $4, $5, $6 FROM memberships
     WHERE group_id = $1 AND id = $3 AND NOT is_archived
     ON CONFLICT (game_id, membership_id) DO UPDATE SET response = $4, updated_at = $6,
       response_version = CASE WHEN rsvps.response = $4 THEN rsvps.response_version ELSE $5 END`,
    [game.groupId, game.id, membershipId, response, game.version, now],
  );
  return rowCount === 1;
}

export function updateAttendance(database, game, { attendeeIds, now }) {
  return database.executeStatement(
    `WITH saved AS (UPDATE games SET is_attendance_saved = true WHERE id = $2)
     INSERT INTO rsvps (group_id, game_id, membership_id, attended, response_version, updated_at)
     SELECT $1, $2, id, id = ANY($3), $4, $5
     FROM (
       SELECT unnest($3::uuid[]) AS id UNION SELECT membership_id FROM rsvps WHERE game_id = $2
     ) players
     ON CONFLICT (game_id, membership_id) DO UPDATE SET attended = excluded.attended, updated_at = $5
       WHERE rsvps.attended IS DISTINCT FROM excluded.attended`,
    [game.groupId, game.id, attendeeIds, game.version, now],
  );
}

/** Returns the ids of the scheduled games after `now` that a membership replied to or sponsors. */
export async function listFutureGameIds(database, { groupId, membershipId, now }) {
  const rows = await database.queryRows(
    `SELECT id FROM games
     WHERE group_id = $1 AND starts_at > $3 AND status = 'scheduled' AND (
       EXISTS (SELECT FROM rsvps WHERE game_id = games.id AND membership_id = $2)
       OR EXISTS (SELECT FROM sponsors WHERE game_id = games.id AND membership_id = $2)
     )
     ORDER BY id`,
    [groupId, membershipId, now],
  );
  return rows.map((row) => row.id);
}

export function deleteRsvpAndSponsor(database, gameId, membershipId) {
  return database.executeStatement(
    `WITH deleted AS (DELETE FROM sponsors WHERE game_id = $1 AND membership_id = $2)
     DELETE FROM rsvps WHERE game_id = $1 AND membership_id = $2`,
    [gameId, membershipId],
  );
}

/**
 * Marks the reminder as sent for each game that starts within 24 hours, and returns those games
 * with `unansweredUserIds`. A game that was created inside that period has no reminder.
 */
export function claimRsvpReminders(database, now) {
  return database.queryRows(
    `UPDATE games SET is_rsvp_reminder_sent = true
     WHERE status = 'scheduled' AND NOT is_rsvp_reminder_sent
       AND starts_at > $1 AND starts_at <= $1 + interval '24 hours'
       AND created_at < starts_at - interval '24 hours'
     RETURNING ${BOOKING_COLUMNS}, ARRAY(
       SELECT user_id FROM memberships
       WHERE memberships.group_id = games.group_id AND user_id IS NOT NULL AND NOT is_archived
         AND NOT EXISTS (
           SELECT FROM rsvps
           WHERE game_id = games.id AND membership_id = memberships.id AND response IS NOT NULL
         )
     ) AS "unansweredUserIds"`,
    [now],
  );
}
