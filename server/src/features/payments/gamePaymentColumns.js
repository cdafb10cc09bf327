import { buildJsonArray } from '../../database/jsonSql.js';

/** Returns an SQL expression for the payments that match `conditionSql`, oldest first. */
export function buildPaymentsJson(conditionSql) {
  return buildJsonArray(`
    SELECT id, transfer_id AS "transferId", membership_id AS "membershipId",
      amount_paise AS "amountPaise", status, was_claimed AS "wasClaimed",
      merged_ids AS "mergedIds", format_iso(created_at) AS "createdAt"
    FROM payments WHERE ${conditionSql} ORDER BY seq`);
}

export const SHARE_DETAILS_JSON = `
  SELECT coalesce(json_object_agg(membership_id, json_build_object(
    'settledPaise', settled_paise, 'reminderCount', reminder_count,
    'hasPayLink', pay_token IS NOT NULL
  )), '{}')
  FROM shares
  WHERE game_id = games.id
    AND (settled_paise IS NOT NULL OR reminder_count > 0 OR pay_token IS NOT NULL)`;

/** The payment columns of the game document. `games` is the outer query's row. */
export const GAME_PAYMENT_COLUMNS = `
  ${buildPaymentsJson('game_id = games.id')} AS payments,
  (${SHARE_DETAILS_JSON}) AS "shareDetails"`;
