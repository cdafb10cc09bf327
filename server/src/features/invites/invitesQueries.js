import { buildJsonArray } from '../../database/jsonSql.js';
import { PLAYER_NAME } from '../members/membersQueries.js';

const PLAYERS_JSON = buildJsonArray(`
  SELECT id, ${PLAYER_NAME} AS name, role FROM memberships
  WHERE group_id = groups.id AND NOT is_archived ORDER BY joined_at, id`);

// $2 is the current time. A game that was moved from its weekly slot does not count as weekly.
const NEXT_GAME_JSON = `
  SELECT json_build_object('startsAt', format_iso(starts_at), 'isWeekly', series.id IS NOT NULL)
  FROM games LEFT JOIN series ON series.id = series_id AND is_active
    AND occurrence_date + time_of_day = starts_at AT TIME ZONE 'Asia/Kolkata'
  WHERE games.group_id = groups.id AND status = 'scheduled' AND starts_at > $2
  ORDER BY starts_at LIMIT 1`;

export function incrementGroupVersionByCode(database, inviteCode) {
  return database.queryRow(
    `UPDATE groups SET version = version + 1 WHERE invite_code = $1
     RETURNING id, version, name, owner_id AS "ownerId"`,
    [inviteCode],
  );
}

/** Returns the group that has `inviteCode`, with its owner's plan, active players and next game. */
export function findGroupByCode(database, inviteCode, now) {
  return database.queryRow(
    `SELECT groups.id, name, sport, owners.display_name AS "ownerName", owners.plan,
       owners.plan_expires_at AS "planExpiresAt",
       ${PLAYERS_JSON} AS players, (${NEXT_GAME_JSON}) AS "nextGame"
     FROM groups JOIN users owners ON owners.id = owner_id
     WHERE invite_code = $1`,
    [inviteCode, now],
  );
}

/** Returns `{ id, isMember, isRemoved }` for the account of `email`, or undefined if there is none. */
export function findInvitee(database, groupId, email) {
  return database.queryRow(
    `SELECT users.id, is_archived IS FALSE AS "isMember",
       archive_reason IS NOT DISTINCT FROM 'removed' AS "isRemoved"
     FROM users LEFT JOIN memberships ON user_id = users.id AND group_id = $1
     WHERE email = $2`,
    [groupId, email],
  );
}

export function allowRejoining(database, groupId, userId) {
  return database.executeStatement(
    "UPDATE memberships SET archive_reason = 'left' WHERE group_id = $1 AND user_id = $2",
    [groupId, userId],
  );
}
