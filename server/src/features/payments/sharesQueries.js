import { buildJsonArray, buildJsonObject } from '../../database/jsonSql.js';
import { SPLIT_COLUMNS } from '../games/gameDocument.js';
import { SHARE_DETAILS_JSON } from './gamePaymentColumns.js';

const PAYMENT_AMOUNTS_JSON = buildJsonArray(`
  SELECT membership_id AS "membershipId", amount_paise AS "amountPaise", status
  FROM payments WHERE game_id = games.id`);

const SELECT_SHARE_INPUTS = `
  SELECT ${buildJsonObject(`${SPLIT_COLUMNS},
    ${PAYMENT_AMOUNTS_JSON} AS payments, (${SHARE_DETAILS_JSON}) AS "shareDetails"`)} AS json
  FROM games WHERE id = $1`;

/** Returns the part of the game document that determines its shares. */
export function findShareInputs(database, gameId) {
  return database.queryJson(SELECT_SHARE_INPUTS, [gameId]);
}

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

const OBSOLETE_CONDITION =
  'game_id = $1 AND membership_id <> ALL (ARRAY(SELECT membership_id FROM computed))';

// An obsolete share that had reminders is zeroed instead of deleted, so that its reminder_count
// still applies if the player is marked present again.
const REPLACE_SHARES = `
  WITH computed AS (
    SELECT *, $4::uuid AS collector_id, $5::jsonb AS split FROM jsonb_to_recordset($2) AS share (
      membership_id uuid, amount_paise bigint, status text, split_paise integer, paid_paise bigint,
      balance_paise bigint, is_difference_settled boolean, is_open boolean, settled_paise integer
    )
  ),
  deleted AS (
    DELETE FROM shares WHERE ${OBSOLETE_CONDITION} AND reminder_count = 0
  ),
  zeroed AS (
    UPDATE shares SET amount_paise = 0, split_paise = 0, paid_paise = 0, balance_paise = 0,
      status = 'paid', is_open = false, paid_at = NULL, pay_token = NULL
    WHERE ${OBSOLETE_CONDITION} AND reminder_count > 0
  )
  INSERT INTO shares (group_id, game_id, membership_id, ${COMPUTED_COLUMNS.join(', ')}, paid_at)
  SELECT $6, $1, membership_id, ${qualifyColumns('computed')},
    CASE WHEN status = 'paid' THEN $3::timestamptz END
  FROM computed
  ON CONFLICT (game_id, membership_id) DO UPDATE
  SET (${COMPUTED_COLUMNS.join(', ')}) = (${qualifyColumns('excluded')}),
    paid_at = CASE WHEN excluded.status = 'paid' THEN coalesce(shares.paid_at, $3) END,
    last_requested_at =
      CASE WHEN excluded.balance_paise = shares.balance_paise THEN shares.last_requested_at END
  WHERE (${qualifyColumns('shares')}) IS DISTINCT FROM (${qualifyColumns('excluded')})`;

/** Makes `rows`, whose keys are column names, the shares of `game`. Each stores a copy of `split`. */
export function replaceShares(database, game, { rows, split, now }) {
  return database.executeStatement(REPLACE_SHARES, [
    game.id,
    JSON.stringify(rows),
    now,
    game.collectorId,
    split,
    game.groupId,
  ]);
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
