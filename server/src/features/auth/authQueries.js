import { buildJsonObject } from '../../database/jsonSql.js';
import { USER_COLUMNS } from '../account/accountQueries.js';

export function upsertCode(database, { email, codeHash, expiresAt }) {
  return database.executeStatement(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [email, codeHash, expiresAt],
  );
}

/** Returns `{ attemptCount }`, or undefined if the code is absent, expired or out of attempts. */
export function recordAttempt(database, { email, now, maxAttemptCount }) {
  return database.queryRow(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > $2 AND attempt_count < $3
     RETURNING attempt_count AS "attemptCount"`,
    [email, now, maxAttemptCount],
  );
}

/** Returns whether a code with `codeHash` existed. */
export async function deleteCode(database, email, codeHash) {
  const rowCount = await database.queryRowCount(
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2',
    [email, codeHash],
  );
  return rowCount === 1;
}

export function upsertUser(database, email, now) {
  return database.queryRow(
    `INSERT INTO users (auth_id, email, created_at) VALUES ('email:' || $1, $1, $2)
     ON CONFLICT (auth_id) DO UPDATE SET email = $1
     RETURNING ${USER_COLUMNS}`,
    [email, now],
  );
}

export function insertSession(database, { tokenHash, userId, expiresAt }) {
  return database.executeStatement(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [tokenHash, userId, expiresAt],
  );
}

const SELECT_SESSION_USERS = `
  SELECT json_agg((
    SELECT ${buildJsonObject(USER_COLUMNS)} FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE token_hash = requested.hash AND expires_at > $2
  ) ORDER BY position) AS json
  FROM unnest($1::text[]) WITH ORDINALITY AS requested (hash, position)`;

/** Returns the user of each of `tokenHashes` in order, or null for an unknown or expired session. */
export function listSessionUsers(database, tokenHashes, now) {
  return database.queryJson(SELECT_SESSION_USERS, [tokenHashes, now]);
}

export function deleteSession(database, tokenHash) {
  return database.executeStatement('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}
