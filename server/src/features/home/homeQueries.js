import { joinRawJson } from '../../http/rawJson.js';
import { GAME_JSON } from '../games/gameDocument.js';

/** Returns the first `maxCount` game documents after `startTime` in each of the user's groups. */
export async function listUserGames(database, { userId, startTime, maxCount }) {
  const rows = await database.queryRows(
    `SELECT ${GAME_JSON} AS json
     FROM memberships viewer, LATERAL (
       SELECT * FROM games WHERE group_id = viewer.group_id AND starts_at > $2
       ORDER BY starts_at LIMIT $3
     ) games
     WHERE viewer.user_id = $1 AND NOT viewer.is_archived
     ORDER BY games.starts_at`,
    [userId, startTime, maxCount],
  );
  return joinRawJson(rows.map((row) => row.json));
}
