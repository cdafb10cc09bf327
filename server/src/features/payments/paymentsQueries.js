import { buildJsonArray } from '../../database/jsonSql.js';
import { GAME_COLUMNS, GAME_JSON } from '../games/gameDocument.js';
import { buildReaderCondition } from '../groups/groupsQueries.js';

/** Locks in id order, so that two payments for the same games cannot deadlock. */
export function incrementGameVersions(database, gameIds, userId) {
  return database.executeStatement(
    `UPDATE games SET version = version + 1
     WHERE id IN (
       SELECT id FROM games
       WHERE id = ANY($1) AND group_id IN (SELECT group_id FROM memberships WHERE user_id = $2)
       ORDER BY id FOR NO KEY UPDATE
     )`,
    [gameIds, userId],
  );
}

const MEMBER_GAMES_JSON = buildJsonArray(`
  SELECT ${GAME_COLUMNS},
    (SELECT user_id FROM memberships WHERE id = games.collector_id) AS "collectorUserId",
    json_build_object('id', actor.id, 'role', actor.role, 'isArchived', actor.is_archived) AS actor
  FROM games JOIN memberships actor ON actor.group_id = games.group_id AND actor.user_id = $2
  WHERE games.id = ANY($1)
  ORDER BY games.starts_at`);

/** Includes the games of groups in which the user is archived, so never send its rows. */
export function listMemberGames(database, gameIds, userId) {
  return database.queryJson(`SELECT ${MEMBER_GAMES_JSON} AS json`, [gameIds, userId]);
}

const SELECT_READABLE_GAMES = `
  SELECT ${GAME_JSON} AS json FROM games
  WHERE id = ANY($1) AND ${buildReaderCondition('games.group_id', '$2')}`;

export function listReadableGames(database, gameIds, userId) {
  return database.queryRows(SELECT_READABLE_GAMES, [gameIds, userId]);
}

/** Inserts `payments`. A stored one keeps its amount and its payer. */
export function upsertPayments(database, payments) {
  return database.executeStatement(
    `INSERT INTO payments (group_id, game_id, id, transfer_id, membership_id, amount_paise, status,
       was_claimed, merged_ids, created_at)
     SELECT * FROM json_to_recordset($1) AS payment(
       "groupId" uuid, "gameId" uuid, id uuid, "transferId" uuid, "membershipId" uuid,
       "amountPaise" integer, status text, "wasClaimed" boolean, "mergedIds" uuid[],
       "createdAt" timestamptz
     )
     ON CONFLICT (game_id, id) DO UPDATE
     SET status = excluded.status, was_claimed = excluded.was_claimed,
       merged_ids = excluded.merged_ids`,
    [JSON.stringify(payments)],
  );
}

/** A game is unsettled if it is upcoming, has no shares yet, or has an open or differing share. */
export function updateCollectorUpiId(database, correction, now) {
  const { userId, groupId, collectorId, oldUpiId, newUpiId } = correction;
  return database.queryRows(
    `UPDATE games SET collector_upi_id = $4, version = version + 1
     FROM memberships collector
     WHERE (collector.user_id = $1 OR collector.id = $6)
       AND ($2::uuid IS NULL OR collector.group_id = $2)
       AND games.group_id = collector.group_id AND games.collector_id = collector.id
       AND collector_upi_id = $3
       AND (starts_at > $5 OR (
         SELECT coalesce(bool_or(is_open OR amount_paise <> split_paise), true)
         FROM shares WHERE game_id = games.id
       ))
     RETURNING games.id, games.group_id AS "groupId", games.version`,
    [userId, groupId, oldUpiId, newUpiId, now, collectorId],
  );
}
