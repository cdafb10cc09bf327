import { buildPaymentsJson } from './gamePaymentColumns.js';

function buildPersonJson(membershipIdSql) {
  return `(
    SELECT json_build_object(
      'id', person.id, 'userId', user_id, 'name', coalesce(display_name, guest_name),
      'isArchived', is_archived
    )
    FROM memberships person LEFT JOIN users ON users.id = user_id
    WHERE person.id = ${membershipIdSql}
  )`;
}

/** The SQL form of isSplitEstimated. `nowSql` is a query parameter. */
function buildEstimateCondition(nowSql) {
  return `(games.status = 'scheduled' AND games.starts_at > ${nowSql})`;
}

const DUE_PAYMENTS_JSON = buildPaymentsJson(
  "game_id = shares.game_id AND membership_id = shares.membership_id AND status <> 'void'",
);

// A due holds one share and nothing about other players, because archived members and pay pages
// receive it.
const DUE_COLUMNS = `
  games.id AS "gameId", games.version AS "gameVersion", games.sport, games.starts_at AS "startsAt",
  games.status AS "gameStatus", games.collector_upi_id AS "collectorUpiId", shares.split,
  (SELECT name FROM groups WHERE id = games.group_id) AS "groupName",
  ${buildPersonJson('shares.membership_id')} AS payer,
  ${buildPersonJson('shares.collector_id')} AS collector,
  shares.membership_id AS "membershipId", shares.split_paise AS "splitPaise",
  shares.is_difference_settled AS "isDifferenceSettled",
  shares.pay_token IS NOT NULL AS "hasPayLink",
  ${DUE_PAYMENTS_JSON} AS payments`;

/** Returns the open shares that the user pays, then those that they collect, newest first. */
export function listDues(database, userId, now, maxCount) {
  return database.queryRows(
    `WITH own AS (SELECT id FROM memberships WHERE user_id = $1)
     SELECT ${DUE_COLUMNS}
     FROM (
       SELECT shares.*, true AS is_payer FROM shares JOIN own ON own.id = membership_id
       WHERE is_open
       UNION ALL
       SELECT shares.*, false FROM shares JOIN own ON own.id = collector_id WHERE is_open
     ) shares
     JOIN games ON games.id = shares.game_id
     WHERE NOT (shares.status = 'owed' AND ${buildEstimateCondition('$2')})
     ORDER BY is_payer DESC, games.starts_at DESC, shares.membership_id
     LIMIT $3`,
    [userId, now, maxCount],
  );
}

/** Returns the share with `token`, and its payer's other owed shares that go to the same UPI ID. */
export function listPayPageDues(database, token, now, maxCount) {
  return database.queryRows(
    `SELECT ${DUE_COLUMNS}, games.venue
     FROM shares linked
     JOIN games linked_game ON linked_game.id = linked.game_id
     JOIN shares USING (membership_id)
     JOIN games ON games.id = shares.game_id AND games.collector_id = linked.collector_id
       AND games.collector_upi_id = linked_game.collector_upi_id
     WHERE linked.pay_token = $1 AND (
       games.id = linked.game_id
       OR (shares.status = 'owed' AND NOT ${buildEstimateCondition('$2')})
     )
     ORDER BY games.starts_at
     LIMIT $3`,
    [token, now, maxCount],
  );
}

export function sumMemberDues(database, { groupId, membershipId }, now) {
  return database.queryRow(
    `SELECT coalesce(sum(balance_paise), 0) AS "owedPaise", count(*) AS "gameCount"
     FROM shares JOIN games ON games.id = game_id
     WHERE shares.group_id = $1 AND membership_id = $2 AND is_open AND balance_paise > 0
       AND NOT ${buildEstimateCondition('$3')}`,
    [groupId, membershipId, now],
  );
}
