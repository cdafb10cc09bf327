const NOTIFIED_SHARE_COLUMNS = `
  games.id AS "gameId", games.group_id AS "groupId", games.starts_at AS "startsAt",
  games.collector_upi_id AS "collectorUpiId", payer.user_id AS "userId",
  shares.balance_paise AS "balancePaise",
  (SELECT name FROM groups WHERE id = games.group_id) AS "groupName"`;

export function markSharesRequested(database, { gameId, membershipIds, now, requestedBefore }) {
  return database.queryRows(
    `UPDATE shares SET last_requested_at = $3
     FROM games, memberships payer
     WHERE game_id = $1 AND membership_id = ANY($2) AND shares.status = 'owed'
       AND (last_requested_at IS NULL OR last_requested_at <= $4)
       AND games.id = game_id AND payer.id = membership_id AND payer.user_id IS NOT NULL
     RETURNING ${NOTIFIED_SHARE_COLUMNS}`,
    [gameId, membershipIds, now, requestedBefore],
  );
}

/** Counts a reminder for each share that is due one. Concurrent calls return disjoint rows. */
export function markSharesReminded(database, limits) {
  const { now, startedBefore, remindedBefore, maxReminderCount, maxRowCount } = limits;
  return database.queryRows(
    `WITH due AS (
       SELECT shares.membership_id, ${NOTIFIED_SHARE_COLUMNS}
       FROM shares
       JOIN games ON games.id = game_id
       JOIN memberships payer ON payer.id = membership_id
       WHERE shares.status = 'owed' AND reminder_count < $4 AND payer.user_id IS NOT NULL
         AND games.starts_at <= $2 AND (last_reminder_at IS NULL OR last_reminder_at <= $3)
         AND games.group_id NOT IN (SELECT id FROM groups WHERE is_example)
       LIMIT $5
       FOR NO KEY UPDATE OF shares SKIP LOCKED
     )
     UPDATE shares SET reminder_count = reminder_count + 1, last_reminder_at = $1
     FROM due WHERE game_id = due."gameId" AND shares.membership_id = due.membership_id
     RETURNING due.*`,
    [now, startedBefore, remindedBefore, maxReminderCount, maxRowCount],
  );
}
