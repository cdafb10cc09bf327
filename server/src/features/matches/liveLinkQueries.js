import { MATCH_COLUMNS } from './gameMatchColumns.js';

/** Stores `newToken` unless the match has a token already. Returns the match's token. */
export async function ensureLiveToken(database, matchId, newToken) {
  const row = await database.queryRow(
    `UPDATE matches SET live_token = coalesce(live_token, $2) WHERE id = $1
     RETURNING live_token AS token`,
    [matchId, newToken],
  );
  return row.token;
}

export function clearLiveToken(database, matchId) {
  return database.executeStatement('UPDATE matches SET live_token = NULL WHERE id = $1', [matchId]);
}

/** Returns the match that has `token`, with what its page shows of the game and the players. */
export function findLiveMatch(database, token) {
  return database.queryRow(
    `SELECT ${MATCH_COLUMNS}, ordinal, groups.name AS "groupName", venue,
       games.starts_at AS "startsAt", log_byte_count AS "logByteCount",
       (SELECT occurred_at FROM match_events WHERE match_id = matches.id AND seq = last_seq)
         AS "lastEventAt",
       (SELECT json_object_agg(membership_id, coalesce(display_name, guest_name))
        FROM match_players
        JOIN memberships ON memberships.id = membership_id
        LEFT JOIN users ON users.id = user_id
        WHERE match_id = matches.id) AS "namesById"
     FROM matches
     JOIN games ON games.id = game_id
     JOIN groups ON groups.id = matches.group_id
     WHERE live_token = $1`,
    [token],
  );
}
