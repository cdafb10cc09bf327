export function insertInviteMail(database, { groupId, senderId, email, subject, body, dueAt }) {
  return database.executeStatement(
    `INSERT INTO invite_mails (group_id, sender_id, email, subject, body, due_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [groupId, senderId, email, subject, body, dueAt],
  );
}

export function lockDueInviteMails(database, now, maxCount) {
  return database.queryRows(
    `SELECT id, email, subject, body, failure_count AS "failureCount"
     FROM invite_mails WHERE due_at <= $1
     ORDER BY due_at, id LIMIT $2
     FOR UPDATE SKIP LOCKED`,
    [now, maxCount],
  );
}

/** `outcomes` is `[{ id, dueAt, failureCount }]`. A null `dueAt` deletes the mail and its address. */
export function storeMailOutcomes(database, outcomes) {
  return database.executeStatement(
    `MERGE INTO invite_mails
     USING json_to_recordset($1) AS outcome (id bigint, "dueAt" timestamptz, "failureCount" integer)
       ON invite_mails.id = outcome.id
     WHEN MATCHED AND "dueAt" IS NULL THEN DELETE
     WHEN MATCHED THEN UPDATE SET due_at = "dueAt", failure_count = "failureCount"`,
    [JSON.stringify(outcomes)],
  );
}
