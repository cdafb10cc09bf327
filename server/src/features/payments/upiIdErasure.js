import { runInTransaction } from '../../context.js';
import { announceGames } from './paymentLocks.js';

// The version condition skips a game that a concurrent write has changed; the next run retries it.
// A game whose UPI ID a captain has replaced keeps the replacement.
const ERASE_UPI_IDS = `
  WITH due AS (
    SELECT games.id, version, upi_id FROM upi_id_erasures JOIN games ON games.id = game_id
    WHERE collector_upi_id IS DISTINCT FROM upi_id OR NOT (
      (status = 'scheduled' AND starts_at > $1 AND coalesce(total_cost_paise, 0) > 0)
      OR EXISTS (
        SELECT FROM shares
        WHERE shares.game_id = games.id AND (balance_paise > 0 OR shares.status = 'claimed')
      )
    )
  ), erased AS (
    UPDATE games
    SET collector_upi_id = nullif(collector_upi_id, upi_id), version = games.version + 1
    FROM due WHERE games.id = due.id AND games.version = due.version
    RETURNING games.id, group_id, games.version
  ), finished AS (
    DELETE FROM upi_id_erasures WHERE game_id IN (SELECT id FROM erased)
  )
  SELECT id, group_id AS "groupId", version FROM erased`;

async function eraseDueUpiIds(context) {
  announceGames(context, await context.database.queryRows(ERASE_UPI_IDS, [context.now]));
}

/**
 * Erases the UPI ID from the games that `userId` collects for. A game in which money is still owed
 * keeps it until eraseSettledUpiIds finds it settled.
 */
export async function eraseCollectorUpiIds(context, userId) {
  await context.database.executeStatement(
    `INSERT INTO upi_id_erasures (game_id, upi_id)
     SELECT games.id, collector_upi_id FROM memberships JOIN games USING (group_id)
     WHERE user_id = $1 AND collector_id = memberships.id
     ON CONFLICT (game_id) DO UPDATE SET upi_id = excluded.upi_id`,
    [userId],
  );
  await eraseDueUpiIds(context);
}

export function eraseSettledUpiIds(jobContext) {
  return runInTransaction(jobContext, eraseDueUpiIds);
}
