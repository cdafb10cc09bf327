// $1 is the current time.
const IS_DUE = `
  series.is_active AND NOT EXISTS (
    SELECT FROM games
    WHERE games.group_id = series.group_id AND starts_at > $1 AND series_id = series.id
      AND status IN ('scheduled', 'live')
  )`;

/** Creates or reactivates the series of `gameId`, with that game's fields as its defaults. */
export function upsertSeries(database, gameId, { date, weekday, timeOfDay }) {
  return database.executeStatement(
    `WITH game AS (
       UPDATE games SET series_id = coalesce(series_id, gen_random_uuid()),
         occurrence_date = coalesce(occurrence_date, $2)
       WHERE id = $1 RETURNING *
     )
     INSERT INTO series (id, group_id, latest_occurrence_date, weekday, time_of_day, sport, venue,
       total_cost_paise, player_cap, collector_id, created_by, sponsors)
     SELECT series_id, game.group_id, $2, $3, $4, game.sport, venue, total_cost_paise, player_cap,
       nullif(collector_id, owner.id), created_by,
       (SELECT coalesce(jsonb_agg(jsonb_build_object(
          'membershipId', membership_id, 'mode', mode, 'amountPaise', amount_paise)), '[]')
        FROM sponsors WHERE game_id = game.id)
     FROM game
     JOIN groups ON groups.id = game.group_id
     JOIN memberships owner ON owner.group_id = groups.id AND owner.user_id = groups.owner_id
     ON CONFLICT (id) DO UPDATE SET is_active = true, weekday = $3, time_of_day = $4,
       latest_occurrence_date = greatest(series.latest_occurrence_date, $2),
       sport = excluded.sport, venue = excluded.venue, total_cost_paise = excluded.total_cost_paise,
       player_cap = excluded.player_cap, collector_id = excluded.collector_id,
       sponsors = excluded.sponsors`,
    [gameId, date, weekday, timeOfDay],
  );
}

export function deactivateSeries(database, seriesId) {
  return database.executeStatement(
    'UPDATE series SET is_active = false, is_blocked = false WHERE id = $1',
    [seriesId],
  );
}

export async function listDueSeriesIds(database, now) {
  const rows = await database.queryRows(
    `SELECT id FROM series
     WHERE ${IS_DUE} AND group_id NOT IN (SELECT id FROM groups WHERE is_example)`,
    [now],
  );
  return rows.map((row) => row.id);
}

export function lockSeries(database, seriesId) {
  return database.executeStatement('SELECT FROM series WHERE id = $1 FOR NO KEY UPDATE', [
    seriesId,
  ]);
}

/**
 * Returns the series if it is active and has no upcoming game. `defaults` omits archived sponsors and
 * an archived collector. The collector's UPI ID is that of their latest game, which has any correction.
 */
export function findDueSeries(database, seriesId, now) {
  return database.queryRow(
    `SELECT series.id, series.group_id AS "groupId", groups.name AS "groupName",
       owner_id AS "ownerId", weekday, to_char(time_of_day, 'HH24:MI') AS "timeOfDay",
       latest_occurrence_date AS "latestOccurrenceDate", is_blocked AS "isBlocked",
       json_build_object(
         'sport', series.sport, 'venue', venue, 'totalCostPaise', total_cost_paise,
         'playerCap', player_cap, 'createdBy', created_by,
         'collectorId', collector.id, 'collectorUpiId', collector.upi_id,
         'sponsors', (
           SELECT coalesce(jsonb_agg(sponsor), '[]')
           FROM jsonb_array_elements(series.sponsors) sponsor
           JOIN memberships ON memberships.id = (sponsor->>'membershipId')::uuid AND NOT is_archived
         )
       ) AS defaults
     FROM series
     JOIN groups ON groups.id = series.group_id
     LEFT JOIN LATERAL (
       SELECT memberships.id, collector_upi_id AS upi_id
       FROM games JOIN memberships ON memberships.id = games.collector_id AND NOT is_archived
       WHERE series_id = series.id AND games.collector_id = series.collector_id
       ORDER BY occurrence_date DESC LIMIT 1
     ) collector ON true
     WHERE series.id = $2 AND ${IS_DUE}`,
    [now, seriesId],
  );
}

/** Adds to `series` a one-off game of its sport at `startsAt`. Returns whether there was one. */
export async function linkMatchingGame(database, series, { startsAt, occurrenceDate }) {
  const rowCount = await database.queryRowCount(
    `UPDATE games SET version = version + 1, series_id = $1, occurrence_date = $2
     WHERE id = (
       SELECT id FROM games
       WHERE group_id = $3 AND starts_at = $4 AND sport = $5 AND status = 'scheduled'
         AND series_id IS NULL
       LIMIT 1
     )`,
    [series.id, occurrenceDate, series.groupId, startsAt, series.defaults.sport],
  );
  return rowCount === 1;
}

export function recordOccurrence(database, seriesId, occurrenceDate) {
  return database.executeStatement(
    'UPDATE series SET latest_occurrence_date = $2, is_blocked = false WHERE id = $1',
    [seriesId, occurrenceDate],
  );
}

export function markSeriesBlocked(database, seriesId) {
  return database.executeStatement('UPDATE series SET is_blocked = true WHERE id = $1', [seriesId]);
}
