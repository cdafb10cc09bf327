export async function hasAccounts(database) {
  return Boolean(await database.queryRow('SELECT FROM users WHERE auth_id IS NOT NULL LIMIT 1'));
}

/** Gives each of `logins` (`[{ email, plan }]`) its plan, and every other account the Free plan. */
export async function assignPlans(database, logins) {
  await database.executeStatement("UPDATE users SET plan = 'free' WHERE auth_id IS NOT NULL");
  await database.executeStatement(
    `UPDATE users SET plan = login.plan, plan_period = 'lifetime'
     FROM json_to_recordset($1) AS login (email text, plan text)
     WHERE users.email = login.email AND login.plan <> 'free'`,
    [JSON.stringify(logins)],
  );
}

/**
 * The inbox is ordered by id, and groups are seeded one after another. This reinserts the last
 * week's notifications in time order, already sent, with only the last two days' unread.
 */
export function rebuildInboxes(database, now) {
  return database.executeStatement(
    `WITH deleted AS (DELETE FROM notifications RETURNING *)
     INSERT INTO notifications (user_id, group_id, type, title, body, subject, created_at, read_at)
     SELECT user_id, group_id, type, title, body, subject, created_at,
       CASE WHEN created_at < $1::timestamptz - interval '2 days' THEN created_at END
     FROM deleted WHERE created_at > $1::timestamptz - interval '7 days'
     ORDER BY created_at, id`,
    [now],
  );
}
