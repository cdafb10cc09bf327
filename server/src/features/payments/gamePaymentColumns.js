/** A JSON array of the selected `payments` rows, oldest first. */
export const PAYMENTS_JSON = `
  coalesce(json_agg(json_build_object(
    'id', payments.id, 'transferId', transfer_id, 'membershipId', payments.membership_id,
    'amountPaise', payments.amount_paise, 'status', payments.status, 'wasClaimed', was_claimed,
    'mergedIds', merged_ids, 'createdAt', format_iso(payments.created_at)
  ) ORDER BY payments.seq), '[]')`;

const SHARE_DETAILS_JSON = `
  SELECT coalesce(json_object_agg(membership_id, json_build_object(
    'settledPaise', settled_paise, 'reminderCount', reminder_count,
    'hasPayLink', pay_token IS NOT NULL
  )), '{}')
  FROM shares
  WHERE game_id = games.id
    AND (settled_paise IS NOT NULL OR reminder_count > 0 OR pay_token IS NOT NULL)`;

/** The payment columns of the game document. `games` is the outer query's row. */
export const GAME_PAYMENT_COLUMNS = `
  (SELECT ${PAYMENTS_JSON} FROM payments WHERE game_id = games.id) AS payments,
  (${SHARE_DETAILS_JSON}) AS "shareDetails"`;
