import { buildJsonObject } from '../../database/jsonSql.js';

/** The select list that a write to a game and its notifications need, for a query over `games`. */
export const BOOKING_COLUMNS = `
  games.id, games.version, games.group_id AS "groupId", games.sport, venue, status,
  format_iso(starts_at) AS "startsAt", total_cost_paise AS "totalCostPaise",
  player_cap AS "playerCap", collector_id AS "collectorId", collector_upi_id AS "collectorUpiId",
  series_id AS "seriesId", (SELECT name FROM groups WHERE groups.id = games.group_id) AS "groupName"`;

/** BOOKING_COLUMNS with the membership of the user $2 as `actor`. */
export const LOCKED_GAME_JSON = buildJsonObject(`${BOOKING_COLUMNS},
  (SELECT json_build_object('id', actor.id, 'role', role, 'isArchived', is_archived)
   FROM memberships actor WHERE actor.group_id = games.group_id AND user_id = $2) AS actor`);

export function incrementGameVersion(database, gameId, userId) {
  return database.queryJson(
    `UPDATE games SET version = version + 1 WHERE id = $1 RETURNING ${LOCKED_GAME_JSON} AS json`,
    [gameId, userId],
  );
}

function listEditableValues(game) {
  return [
    game.sport,
    game.venue,
    game.startsAt,
    game.totalCostPaise,
    game.playerCap,
    game.collectorId,
    game.collectorUpiId,
  ];
}

/** Returns the BOOKING_COLUMNS. The default collector is the owner, with the group's UPI ID. */
export function insertGame(database, game) {
  return database.queryRow(
    `INSERT INTO games (id, sport, venue, starts_at, total_cost_paise, player_cap, collector_id,
       collector_upi_id, group_id, is_bonus, created_by, created_at, series_id, occurrence_date)
     SELECT $1, $2, $3, $4, $5, $6, coalesce($7, memberships.id), coalesce($8, groups.upi_id),
       groups.id, $10, $11, $12, $13, $14
     FROM groups JOIN memberships ON group_id = groups.id AND user_id = owner_id
     WHERE groups.id = $9
     RETURNING ${BOOKING_COLUMNS}`,
    [
      game.id,
      ...listEditableValues(game),
      game.groupId,
      game.isBonus,
      game.createdBy,
      game.createdAt,
      game.seriesId,
      game.occurrenceDate,
    ],
  );
}

/** A start that is more than 24 hours after `now` makes the RSVP reminder due again. */
export function updateGame(database, game, now) {
  return database.executeStatement(
    `UPDATE games SET sport = $2, venue = $3, starts_at = $4, total_cost_paise = $5,
       player_cap = $6, collector_id = $7, collector_upi_id = $8,
       is_rsvp_reminder_sent = is_rsvp_reminder_sent AND $4 <= $9::timestamptz + interval '24 hours'
     WHERE id = $1`,
    [game.id, ...listEditableValues(game), now],
  );
}

export function updateGameStatus(database, gameId, status) {
  return database.executeStatement('UPDATE games SET status = $2 WHERE id = $1', [gameId, status]);
}

export function insertSponsors(database, game, sponsors) {
  return database.executeStatement(
    `INSERT INTO sponsors (group_id, game_id, membership_id, mode, amount_paise)
     SELECT $1, $2, "membershipId", mode, "amountPaise"
     FROM json_to_recordset($3) AS sponsor ("membershipId" uuid, mode text, "amountPaise" integer)`,
    [game.groupId, game.id, JSON.stringify(sponsors)],
  );
}

export function deleteSponsors(database, gameId) {
  return database.executeStatement('DELETE FROM sponsors WHERE game_id = $1', [gameId]);
}
