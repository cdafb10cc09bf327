/** Returns `{ id, latestStartsAt }`, or undefined before the example group is created. */
export function findExampleGroup(database) {
  return database.queryRow(
    `SELECT id, (SELECT max(starts_at) FROM games WHERE group_id = groups.id) AS "latestStartsAt"
     FROM groups WHERE is_example`,
  );
}

/** An advisory lock, because there is no row to lock before the group is created. */
export function lockExampleGroup(database) {
  return database.executeStatement("SELECT pg_advisory_xact_lock(hashtext('example_group'))");
}

export function markGroupAsExample(database, groupId) {
  return database.executeStatement(
    'UPDATE groups SET is_example = true, invite_code = NULL WHERE id = $1',
    [groupId],
  );
}

/** Adds `durationMs` to the group's displayed dates. Match events are immutable, and keep theirs. */
export function shiftGroupDates(database, groupId, durationMs) {
  return database.executeStatement(
    `WITH shifted_games AS (
       UPDATE games SET version = version + 1, starts_at = starts_at + $2::interval
       WHERE group_id = $1
     ), shifted_matches AS (
       UPDATE matches SET created_at = created_at + $2 WHERE group_id = $1
     ), shifted_payments AS (
       UPDATE payments SET created_at = created_at + $2 WHERE group_id = $1
     ), shifted_shares AS (
       UPDATE shares SET paid_at = paid_at + $2, last_reminder_at = last_reminder_at + $2
       WHERE group_id = $1
     ), shifted_polls AS (
       UPDATE polls SET created_at = created_at + $2, closes_at = closes_at + $2
       WHERE group_id = $1
     )
     UPDATE groups SET version = version + 1 WHERE id = $1`,
    [groupId, `${durationMs} milliseconds`],
  );
}
