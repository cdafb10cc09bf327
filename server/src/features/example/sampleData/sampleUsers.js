import { USER_COLUMNS } from '../../account/accountQueries.js';

/**
 * Creates `users` (`[{ displayName, email }]`) and returns them by name. One without `email` cannot
 * sign in. Their plan is Club, so that no limit refuses the sample data.
 */
export async function createSampleUsers({ database, now }, users) {
  const rows = await database.queryRows(
    `INSERT INTO users (auth_id, email, display_name, plan, created_at)
     SELECT 'email:' || email, email, "displayName", 'club', $2
     FROM json_to_recordset($1) AS sample ("displayName" text, email text)
     RETURNING ${USER_COLUMNS}`,
    [JSON.stringify(users), now],
  );
  return Object.fromEntries(rows.map((user) => [user.displayName, user]));
}
