import { createNotFoundError } from '../../apiError.js';
import { buildJsonText } from '../../database/jsonSql.js';
import { RawJson } from '../../http/rawJson.js';
import { GAME_JSON } from '../games/gameDocument.js';
import { buildReaderCondition } from '../groups/groupsQueries.js';
import { EVENTS_JSON } from './eventsQueries.js';

const MATCH_LOG_JSON = buildJsonText(
  `$1::uuid AS id, games.id AS "gameId", ${EVENTS_JSON} AS events`,
);

const SELECT_MATCH_LOG = `
  SELECT ${GAME_JSON} AS game, ${MATCH_LOG_JSON} AS "matchLog" FROM games
  WHERE id = (SELECT game_id FROM matches WHERE id = $1)
    AND ${buildReaderCondition('games.group_id', '$3')}`;

/**
 * Returns `{ game, matchLog }` with the events after `afterSeq`, or with none if it is null. One
 * statement reads both, so they agree. Throws status 404 unless the user may read the group.
 */
export async function getMatchLog({ database, user }, matchId, afterSeq) {
  const row = await database.queryRow(SELECT_MATCH_LOG, [matchId, afterSeq, user.id]);
  if (!row) throw createNotFoundError('matchId', matchId);
  return { game: new RawJson(row.game), matchLog: new RawJson(row.matchLog) };
}

/** The `read` argument of handleRequest or handleWrite for a route with `matchId` and `afterSeq`. */
export function readMatchLog(context, { params, query }) {
  return getMatchLog(context, params.matchId, query.afterSeq ?? 0);
}

/** The `read` argument of handleWrite for a route with `matchId` that responds with the game. */
export async function readMatchGame(context, { params }) {
  const { game } = await getMatchLog(context, params.matchId, null);
  return { game };
}
