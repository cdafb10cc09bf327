import { buildReaderCondition } from '../groups/groupsQueries.js';

// The attendees of listAttendeeIds. A null limit is no limit.
const ATTENDEE_IDS = `
  SELECT membership_id FROM rsvps
  WHERE game_id = games.id AND CASE WHEN is_attendance_saved THEN attended ELSE response = 'going' END
  ORDER BY response_version, membership_id
  LIMIT CASE WHEN NOT is_attendance_saved THEN player_cap END`;

const CLAIMED_PAISE = `
  SELECT coalesce(sum(amount_paise), 0) FROM payments WHERE game_id = games.id AND status = 'claimed'`;

const COLLECTION = `
  SELECT coalesce(sum(paid_paise), 0) AS "collectedPaise",
    coalesce(sum(greatest(balance_paise, 0)), 0) + (${CLAIMED_PAISE}) AS "pendingPaise",
    count(*) FILTER (WHERE status IN ('owed', 'claimed')) AS "pendingShareCount"
  FROM shares WHERE game_id = games.id`;

/** Returns `{ isExample, playedGames }`, or undefined if the user may not read the group. */
export function findGroupAnalytics(database, { groupId, userId, now, gameCount }) {
  return database.queryRow(
    `SELECT is_example AS "isExample", (
       SELECT coalesce(json_agg(played), '[]') FROM (
         SELECT id, format_iso(starts_at) AS "startsAt", player_cap AS "playerCap",
           ARRAY(${ATTENDEE_IDS}) AS "attendeeIds", collection.*
         FROM (
           SELECT id, starts_at, player_cap, is_attendance_saved FROM games
           WHERE group_id = $1 AND status <> 'cancelled'
             AND (status <> 'scheduled' OR starts_at <= $3)
           ORDER BY starts_at DESC, id DESC LIMIT $4
         ) games, LATERAL (${COLLECTION}) collection
         ORDER BY starts_at, id
       ) played
     ) AS "playedGames"
     FROM groups WHERE id = $1 AND ${buildReaderCondition('$1', '$2')}`,
    [groupId, userId, now, gameCount],
  );
}
