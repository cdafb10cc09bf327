import { buildJsonObject } from '../../database/jsonSql.js';
import { LOCKED_GAME_JSON } from '../games/gamesQueries.js';
import { buildReaderCondition } from '../groups/groupsQueries.js';
import { MATCH_COLUMNS } from './gameMatchColumns.js';

const RECORD_MATCH_COUNT = 30;

const LOCKED_MATCH_JSON = buildJsonObject(`${MATCH_COLUMNS},
  ordinal, group_id AS "groupId", game_id AS "gameId", log_byte_count AS "logByteCount"`);

const LOCK_MATCH_AND_GAME = `
  WITH locked AS MATERIALIZED (
    SELECT game_id, ${LOCKED_MATCH_JSON} AS match FROM matches WHERE id = $1 FOR NO KEY UPDATE
  )
  UPDATE games SET version = version + 1 FROM locked WHERE games.id = locked.game_id
  RETURNING match, ${LOCKED_GAME_JSON} AS game`;

/** Locks the match, and then increments its game's version. Returns `{ match, game }` or undefined. */
export function lockMatchAndGame(database, matchId, userId) {
  return database.queryRow(LOCK_MATCH_AND_GAME, [matchId, userId]);
}

export function lockMatchRow(database, matchId) {
  return database.executeStatement('SELECT FROM matches WHERE id = $1 FOR NO KEY UPDATE', [
    matchId,
  ]);
}

/** Returns false, and inserts nothing, if the game already has `maxMatchCount` matches. */
export async function insertMatch(database, match, maxMatchCount) {
  const rowCount = await database.queryRowCount(
    `INSERT INTO matches (id, group_id, game_id, sport, team_a, team_b, rules_json, players,
       entered_live, status, result_text, scores, scorer_id, scorer_installation_id, created_at)
     SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, 'live', '', $10, $11, $12, $13
     WHERE (SELECT count(*) FROM matches WHERE game_id = $3) < $14`,
    [
      match.id,
      match.groupId,
      match.gameId,
      match.sport,
      match.teamA,
      match.teamB,
      match.rulesJson,
      JSON.stringify(match.players),
      match.enteredLive,
      match.scores,
      match.scorerId,
      match.scorerInstallationId,
      match.createdAt,
      maxMatchCount,
    ],
  );
  return rowCount === 1;
}

export function deleteMatch(database, gameId, matchId) {
  return database.executeStatement('DELETE FROM matches WHERE id = $1 AND game_id = $2', [
    matchId,
    gameId,
  ]);
}

export async function countMatches(database, gameId) {
  const row = await database.queryRow('SELECT count(*) FROM matches WHERE game_id = $1', [gameId]);
  return row.count;
}

/** `players` are rows from summarizePlayers. */
export function upsertPlayers(database, match, players) {
  return database.executeStatement(
    `MERGE INTO match_players
     USING (
       SELECT summary.*, sport, starts_at, ordinal, player_of_match_id FROM matches,
         jsonb_to_recordset($3) AS summary ("membershipId" uuid, team text, result text, figures jsonb)
       WHERE id = $2
     ) player ON match_id = $2 AND membership_id = "membershipId"
     WHEN MATCHED THEN UPDATE SET team = player.team, result = player.result, figures = player.figures
     WHEN NOT MATCHED THEN
       INSERT (group_id, match_id, membership_id, team, result, figures, sport, starts_at,
         match_ordinal, is_player_of_match)
       VALUES ($1, $2, "membershipId", team, result, figures, sport, starts_at, ordinal,
         "membershipId" IS NOT DISTINCT FROM player_of_match_id)`,
    [match.groupId, match.id, JSON.stringify(players)],
  );
}

export function deletePlayers(database, matchId, membershipIds) {
  return database.executeStatement(
    'DELETE FROM match_players WHERE match_id = $1 AND membership_id = ANY ($2)',
    [matchId, membershipIds],
  );
}

export function updateScorer(database, matchId, { scorerId, scorerInstallationId }) {
  return database.executeStatement(
    'UPDATE matches SET scorer_id = $2, scorer_installation_id = $3 WHERE id = $1',
    [matchId, scorerId, scorerInstallationId],
  );
}

export function findPlayer(database, groupId, membershipId) {
  return database.queryRow(
    `SELECT user_id AS "userId", coalesce(display_name, guest_name) AS name,
       is_archived AS "isArchived"
     FROM memberships LEFT JOIN users ON users.id = user_id
     WHERE group_id = $1 AND memberships.id = $2`,
    [groupId, membershipId],
  );
}

/** Returns `{ lastMatch, recordsById }`, or undefined if the user may not read the group. */
export function findMatchDefaults(database, { groupId, sport, userId }) {
  return database.queryRow(
    `WITH recent AS (
       SELECT id, ordinal FROM matches WHERE group_id = $1 AND sport = $2
       ORDER BY ordinal DESC LIMIT ${RECORD_MATCH_COUNT}
     ), last_match AS (
       SELECT ${MATCH_COLUMNS} FROM matches
       WHERE id = (SELECT id FROM recent ORDER BY ordinal DESC LIMIT 1)
     ), records AS (
       SELECT membership_id, json_build_object(
         'winCount', count(*) FILTER (WHERE result = 'won'),
         'lossCount', count(*) FILTER (WHERE result = 'lost')
       ) AS record
       FROM match_players
       WHERE match_id = ANY (ARRAY(SELECT id FROM recent)) AND result IN ('won', 'lost')
       GROUP BY membership_id
     )
     SELECT (SELECT to_json(last_match) FROM last_match) AS "lastMatch",
       (SELECT coalesce(json_object_agg(membership_id, record), '{}') FROM records) AS "recordsById"
     WHERE ${buildReaderCondition('$1', '$3')}`,
    [groupId, sport, userId],
  );
}
