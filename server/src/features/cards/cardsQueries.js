export function updateMatch(database, { id, playerOfMatchId, post }) {
  return database.executeStatement(
    'UPDATE matches SET player_of_match_id = $2, post = $3 WHERE id = $1',
    [id, playerOfMatchId, post],
  );
}

export async function isMatchGroupMember(database, matchId, userId) {
  const row = await database.queryRow(
    `SELECT 1 FROM matches JOIN memberships USING (group_id)
     WHERE matches.id = $1 AND user_id = $2 AND NOT is_archived`,
    [matchId, userId],
  );
  return Boolean(row);
}

/** Returns the new id. Deletes the user's oldest images, so that at most `maxCount` remain. */
export async function insertMedia(database, { matchId, userId, jpeg }, maxCount) {
  const row = await database.queryRow(
    `WITH evicted AS (
       DELETE FROM media WHERE id IN (
         SELECT id FROM media WHERE user_id = $2 ORDER BY ordinal DESC OFFSET $4
       )
     )
     INSERT INTO media (match_id, user_id, jpeg) VALUES ($1, $2, $3) RETURNING id`,
    [matchId, userId, jpeg, maxCount - 1],
  );
  return row.id;
}

export function findMedia(database, mediaId) {
  return database.queryRow(
    'SELECT match_id AS "matchId", user_id AS "userId" FROM media WHERE id = $1',
    [mediaId],
  );
}

export async function findJpeg(database, mediaId) {
  return (await database.queryRow('SELECT jpeg FROM media WHERE id = $1', [mediaId]))?.jpeg;
}

export function deleteMedia(database, mediaId) {
  return database.executeStatement('DELETE FROM media WHERE id = $1', [mediaId]);
}

/** Deletes the images that name `userId` as Player of the Match. */
export function deleteMediaNamingUser(database, userId) {
  return database.executeStatement(
    `DELETE FROM media USING matches, memberships
     WHERE memberships.user_id = $1 AND matches.group_id = memberships.group_id
       AND matches.player_of_match_id = memberships.id AND media.match_id = matches.id`,
    [userId],
  );
}

/** Stores `post`, and deletes every image of the match, including one whose post is still queued. */
export function deleteMatchImages(database, matchId, post) {
  return database.executeStatement(
    `WITH deleted AS (DELETE FROM media WHERE match_id = $1)
     UPDATE matches SET post = $2 WHERE id = $1`,
    [matchId, post],
  );
}
