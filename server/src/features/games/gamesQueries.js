export function incrementGameVersion(database, gameId, userId) {
  return database.queryRow(
    `UPDATE games SET version = version + 1 WHERE id = $1
     RETURNING id, version, group_id AS "groupId", sport, venue, starts_at AS "startsAt", status,
       collector_id AS "collectorId",
       (SELECT name FROM groups WHERE groups.id = games.group_id) AS "groupName",
       (SELECT json_build_object('id', actor.id, 'role', role, 'isArchived', is_archived)
        FROM memberships actor WHERE actor.group_id = games.group_id AND user_id = $2) AS actor`,
    [gameId, userId],
  );
}

/** Inserts `game` with the group's owner as its collector. */
export function insertGame(database, game) {
  return database.executeStatement(
    `INSERT INTO games (id, group_id, sport, venue, starts_at, total_cost_paise, player_cap,
       created_by, created_at, collector_id, collector_upi_id)
     SELECT $1, groups.id, $3, $4, $5, $6, $7, $8, $9, memberships.id, groups.upi_id
     FROM groups JOIN memberships ON group_id = groups.id AND user_id = owner_id
     WHERE groups.id = $2`,
    [
      game.id,
      game.groupId,
      game.sport,
      game.venue,
      game.startsAt,
      game.totalCostPaise,
      game.playerCap,
      game.createdBy,
      game.createdAt,
    ],
  );
}
