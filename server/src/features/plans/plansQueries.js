const PLAN_COLUMNS = 'plan, plan_expires_at AS "planExpiresAt"';

export function lockUserPlan(database, userId) {
  return database.queryRow(`SELECT ${PLAN_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`, [
    userId,
  ]);
}

export async function countOwnedGroups(database, userId) {
  const row = await database.queryRow('SELECT count(*) FROM groups WHERE owner_id = $1', [userId]);
  return row.count;
}

/** Returns the plan of the group's owner, with the group's active `memberCount`. */
export function findMemberQuota(database, group) {
  return database.queryRow(
    `SELECT ${PLAN_COLUMNS},
       (SELECT count(*) FROM memberships WHERE group_id = $2 AND NOT is_archived) AS "memberCount"
     FROM users WHERE id = $1`,
    [group.ownerId, group.id],
  );
}

export function updateUserPlan(database, userId, { plan, planPeriod, planExpiresAt }) {
  return database.executeStatement(
    'UPDATE users SET plan = $2, plan_period = $3, plan_expires_at = $4 WHERE id = $1',
    [userId, plan, planPeriod, planExpiresAt],
  );
}

/** Returns false, and changes nothing, if `transactionId` belongs to another user. */
export async function upsertPurchase(database, { transactionId, userId, productId, createdAt }) {
  const rowCount = await database.queryRowCount(
    `INSERT INTO purchases (transaction_id, user_id, product_id, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (transaction_id) DO UPDATE SET product_id = $3 WHERE purchases.user_id = $2`,
    [transactionId, userId, productId, createdAt],
  );
  return rowCount === 1;
}

/** Gives `plan` to the user with `email` for one `planPeriod`. Returns undefined if there is none. */
export function grantPlan(database, { email, plan, planPeriod }, now) {
  return database.queryRow(
    `UPDATE users SET plan = $2, plan_period = $3,
       plan_expires_at = $4::timestamptz
         + CASE $3 WHEN 'monthly' THEN interval '1 month' WHEN 'yearly' THEN interval '1 year' END
     WHERE email = $1
     RETURNING plan_expires_at AS "planExpiresAt"`,
    [email, plan, planPeriod, now],
  );
}
