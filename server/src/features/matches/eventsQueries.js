import { buildJsonArray } from '../../database/jsonSql.js';

/** The events of match $1 after seq $2. */
export const EVENTS_JSON = buildJsonArray(`
  SELECT id, seq, version, type, payload, format_iso(occurred_at) AS "occurredAt"
  FROM match_events WHERE match_id = $1 AND seq > $2 ORDER BY seq`);

export async function listEvents(database, matchId, afterSeq) {
  const row = await database.queryRow(`SELECT ${EVENTS_JSON} AS events`, [matchId, afterSeq]);
  return row.events;
}

/** Inserts `events`, and stores the summary and the lock that `match` has after them. */
export function appendEvents(database, match, events) {
  return database.executeStatement(
    `WITH inserted AS (
       INSERT INTO match_events (match_id, id, seq, version, type, payload, occurred_at)
       SELECT $1, id, seq, version, type, payload, "occurredAt"
       FROM json_to_recordset($2) AS event (
         id uuid, seq integer, version integer, type text, payload json, "occurredAt" timestamptz
       )
     )
     UPDATE matches SET status = $3, winner = $4, result_text = $5, scores = $6, last_seq = $7,
       log_byte_count = $8, scorer_id = $9, scorer_installation_id = $10
     WHERE id = $1`,
    [
      match.id,
      JSON.stringify(events),
      match.status,
      match.winner,
      match.resultText,
      match.scores,
      match.lastSeq,
      match.logByteCount,
      match.scorerId,
      match.scorerInstallationId,
    ],
  );
}
