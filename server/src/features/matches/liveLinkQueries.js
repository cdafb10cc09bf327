/** Stores `newToken` unless the match has a token already. Returns the match's token. */
export async function ensureLiveToken(database, matchId, newToken) {
  const row = await database.queryRow(
    `UPDATE matches SET live_token = coalesce(live_token, $2) WHERE id = $1
     RETURNING live_token AS token`,
    [matchId, newToken],
  );
  return row.token;
}

export function clearLiveToken(database, matchId) {
  return database.executeStatement('UPDATE matches SET live_token = NULL WHERE id = $1', [matchId]);
}
