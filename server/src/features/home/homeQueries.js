import { GAME_COLUMNS } from '../games/gameDocument.js';

/** Returns the first `maxCount` game documents after `startTime` in each of the user's groups. */
export function listUserGames(database, { userId, startTime, maxCount }) {
  return database.queryRows(
    `SELECT ${GAME_COLUMNS}
     FROM memberships viewer, LATERAL (
       SELECT * FROM games WHERE group_id = viewer.group_id AND starts_at > $2
       ORDER BY starts_at LIMIT $3
     ) games
     WHERE viewer.user_id = $1 AND NOT viewer.is_archived
     ORDER BY games.starts_at`,
    [userId, startTime, maxCount],
  );
}
