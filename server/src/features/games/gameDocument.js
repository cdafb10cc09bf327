import { createNotFoundError } from '../../apiError.js';
import { buildJsonArray, buildJsonText } from '../../database/jsonSql.js';
import { buildPage, decodeCursor } from '../../http/pagination.js';
import { joinRawJson, RawJson } from '../../http/rawJson.js';
import { requireGroupReader } from '../groups/groupAccess.js';
import { buildReaderCondition } from '../groups/groupsQueries.js';
import { GAME_MATCH_COLUMNS } from '../matches/gameMatchColumns.js';
import { GAME_PAYMENT_COLUMNS } from '../payments/gamePaymentColumns.js';

// A played game's document is about 13 KB.
const PAGE_SIZE = 10;

// Sorts after the (starts_at, id) of every game.
const FIRST_PAGE_KEY = ['infinity', '00000000-0000-0000-0000-000000000000'];

const RSVPS_JSON = buildJsonArray(`
  SELECT membership_id AS "membershipId", response, attended
  FROM rsvps WHERE game_id = games.id ORDER BY response_version, membership_id`);

const SPONSORS_JSON = buildJsonArray(`
  SELECT membership_id AS "membershipId", mode, amount_paise AS "amountPaise"
  FROM sponsors WHERE game_id = games.id ORDER BY membership_id`);

const SERIES_JSON = `
  SELECT json_build_object('weekday', weekday, 'isBlocked', is_blocked)
  FROM series WHERE series.id = games.series_id AND is_active`;

/** The select list that determines who pays whom, for a query over `games`. */
export const SPLIT_COLUMNS = `
  games.id, games.group_id AS "groupId", games.status, games.total_cost_paise AS "totalCostPaise",
  games.player_cap AS "playerCap", games.is_attendance_saved AS "isAttendanceSaved",
  games.collector_id AS "collectorId", games.collector_upi_id AS "collectorUpiId",
  ${RSVPS_JSON} AS rsvps, ${SPONSORS_JSON} AS sponsors`;

/** The select list of the game document without its matches, for a query over `games`. */
export const GAME_COLUMNS = `
  ${SPLIT_COLUMNS}, games.version, games.sport, games.venue,
  format_iso(games.starts_at) AS "startsAt", games.is_bonus AS "isBonus",
  games.created_by AS "createdBy", (${SERIES_JSON}) AS series, ${GAME_PAYMENT_COLUMNS}`;

/** The text of the game document, for a query over `games`. */
export const GAME_JSON = buildJsonText(`${GAME_COLUMNS}, ${GAME_MATCH_COLUMNS}`);

const SELECT_GAME = `
  SELECT ${GAME_JSON} AS json FROM games
  WHERE id = $1 AND ${buildReaderCondition('games.group_id', '$2')}`;

/** Returns the GAME_COLUMNS without an access check, or undefined. */
export function findGame(database, gameId) {
  return database.queryRow(`SELECT ${GAME_COLUMNS} FROM games WHERE id = $1`, [gameId]);
}

/** Returns the game document. Throws status 404 unless the user may read its group. */
export async function getGame({ database, user }, gameId) {
  const text = await database.queryJson(SELECT_GAME, [gameId, user.id]);
  if (!text) throw createNotFoundError('gameId', gameId);
  return new RawJson(text);
}

/** Returns a page of the group's game documents, latest start first. */
export async function listGroupGames(context, groupId, cursor) {
  await requireGroupReader(context, groupId);
  const rows = await context.database.queryRows(
    `SELECT id, starts_at AS "startsAt", ${GAME_JSON} AS json FROM games
     WHERE group_id = $1 AND (starts_at, id) < ($2, $3)
     ORDER BY starts_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
    [groupId, ...(decodeCursor(cursor, 2) ?? FIRST_PAGE_KEY)],
  );
  const { items, nextCursor } = buildPage(rows, (game) => [game.startsAt, game.id], PAGE_SIZE);
  return { games: joinRawJson(items.map((item) => item.json)), nextCursor };
}

/** The `read` argument of handleRequest or handleWrite for a route with a `gameId` parameter. */
export async function readGame(context, { params }) {
  return { game: await getGame(context, params.gameId) };
}
