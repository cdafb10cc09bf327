const USAGE_COLUMNS = 'month, games_created AS "gamesCreated", bonus_used AS "bonusUsed"';

export function findUsage(database, userId, month) {
  return database.queryRow(
    `SELECT ${USAGE_COLUMNS} FROM usage_months WHERE user_id = $1 AND month = $2`,
    [userId, month],
  );
}

/**
 * Returns the owner's plan and usage, with the group's rank and size. The upsert locks the usage
 * row and returns its latest committed values, which serializes all of the owner's groups.
 */
export function lockGameQuota(database, group, month) {
  return database.queryRow(
    `WITH usage AS (
       INSERT INTO usage_months (user_id, month) VALUES ($1, $2)
       ON CONFLICT (user_id, month) DO UPDATE SET games_created = usage_months.games_created
       RETURNING ${USAGE_COLUMNS}
     )
     SELECT usage.*, plan, plan_expires_at AS "planExpiresAt",
       (SELECT count(*) FROM groups
        WHERE owner_id = $1
          AND (created_at, id) <= (SELECT created_at, id FROM groups WHERE id = $3)) AS "groupRank",
       (SELECT count(*) FROM memberships WHERE group_id = $3 AND NOT is_archived) AS "memberCount"
     FROM usage, users WHERE users.id = $1`,
    [group.ownerId, month, group.id],
  );
}

export function incrementUsage(database, { userId, month, isBonus }) {
  return database.executeStatement(
    `UPDATE usage_months SET games_created = games_created + 1, bonus_used = bonus_used OR $3
     WHERE user_id = $1 AND month = $2`,
    [userId, month, isBonus],
  );
}

/** Returns the latest start times of the games created in `month` in the groups of `ownerId`. */
export async function listGameStartTimes(database, { ownerId, month, maxCount }) {
  const rows = await database.queryRows(
    `SELECT starts_at AS "startsAt" FROM groups JOIN games ON games.group_id = groups.id
     WHERE owner_id = $1 AND games.created_at >= ($2 || '-01')::timestamp AT TIME ZONE 'Asia/Kolkata'
     ORDER BY starts_at DESC LIMIT $3`,
    [ownerId, month, maxCount],
  );
  return rows.map((row) => row.startsAt).reverse();
}
