const COMPUTED_COLUMNS = [
  'amount_paise',
  'status',
  'split_paise',
  'paid_paise',
  'balance_paise',
  'is_difference_settled',
  'is_open',
  'collector_id',
  'split',
  'settled_paise',
];

function qualifyColumns(tableName) {
  return COMPUTED_COLUMNS.map((column) => `${tableName}.${column}`).join(', ');
}

// An obsolete share that had reminders is zeroed instead of deleted, so that its reminder_count
// still applies if the player is marked present again.
const REPLACE_SHARES = `
  WITH computed AS (SELECT * FROM json_populate_recordset(NULL::shares, $2)),
  deleted AS (
    DELETE FROM shares
    WHERE game_id = ANY($1) AND reminder_count = 0
      AND (game_id, membership_id) NOT IN (SELECT game_id, membership_id FROM computed)
  ),
  zeroed AS (
    UPDATE shares SET amount_paise = 0, split_paise = 0, paid_paise = 0, balance_paise = 0,
      status = 'paid', is_open = false, paid_at = NULL, pay_token = NULL
    WHERE game_id = ANY($1) AND reminder_count > 0
      AND (game_id, membership_id) NOT IN (SELECT game_id, membership_id FROM computed)
  )
  INSERT INTO shares (group_id, game_id, membership_id, ${COMPUTED_COLUMNS.join(', ')}, paid_at)
  SELECT group_id, game_id, membership_id, ${qualifyColumns('computed')},
    CASE WHEN status = 'paid' THEN $3::timestamptz END
  FROM computed
  ON CONFLICT (game_id, membership_id) DO UPDATE
  SET (${COMPUTED_COLUMNS.join(', ')}) = (${qualifyColumns('excluded')}),
    paid_at = CASE WHEN excluded.status = 'paid' THEN coalesce(shares.paid_at, $3) END,
    last_requested_at =
      CASE WHEN excluded.balance_paise = shares.balance_paise THEN shares.last_requested_at END
  WHERE (${qualifyColumns('shares')}) IS DISTINCT FROM (${qualifyColumns('excluded')})`;

/** Makes `rows` the shares of `gameIds`. Their keys are column names. */
export function replaceShares(database, gameIds, rows, now) {
  return database.executeStatement(REPLACE_SHARES, [gameIds, JSON.stringify(rows), now]);
}

/** Returns the share's token, which is `newToken` unless it has one, or undefined without a share. */
export async function assignPayToken(database, { gameId, membershipId }, newToken) {
  const row = await database.queryRow(
    `UPDATE shares SET pay_token = coalesce(pay_token, $3)
     WHERE game_id = $1 AND membership_id = $2
     RETURNING pay_token AS token`,
    [gameId, membershipId, newToken],
  );
  return row?.token;
}

export function clearPayToken(database, { gameId, membershipId }) {
  return database.executeStatement(
    'UPDATE shares SET pay_token = NULL WHERE game_id = $1 AND membership_id = $2',
    [gameId, membershipId],
  );
}
