import { buildJsonArray, buildJsonText } from '../../database/jsonSql.js';

// Above POLL_LIMITS.maxOpenPollCount. Open polls sort first, so every open poll is listed.
const LISTED_POLL_COUNT = 15;

const VOTES_JSON = buildJsonArray(`
  SELECT user_id AS "userId", option_index AS "optionIndex"
  FROM votes WHERE poll_id = polls.id ORDER BY voted_at, user_id`);

/** The text of a poll in the group document, for a query over `polls`. */
export const POLL_JSON = buildJsonText(`
  polls.id, author_id AS "authorId", question, options, format_iso(closes_at) AS "closesAt",
  is_closed_early AS "isClosedEarly", format_iso(polls.created_at) AS "createdAt",
  ${VOTES_JSON} AS votes`);

/** The polls of the group document. `groups` is the outer query's row. */
export const SELECT_LISTED_POLLS = `
  SELECT * FROM polls WHERE group_id = groups.id
  ORDER BY closes_at DESC NULLS FIRST, id DESC LIMIT ${LISTED_POLL_COUNT}`;

export function insertPoll(database, poll) {
  const { id, groupId, authorId, question, options, closesAt, createdAt } = poll;
  return database.executeStatement(
    `INSERT INTO polls (id, group_id, author_id, question, options, closes_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [id, groupId, authorId, question, options, closesAt, createdAt],
  );
}

export function findPoll(database, groupId, pollId) {
  return database.queryRow(
    'SELECT options, closes_at AS "closesAt" FROM polls WHERE group_id = $1 AND id = $2',
    [groupId, pollId],
  );
}

export async function countOpenPolls(database, groupId, now) {
  const row = await database.queryRow(
    'SELECT count(*) FROM polls WHERE group_id = $1 AND (closes_at IS NULL OR closes_at > $2)',
    [groupId, now],
  );
  return row.count;
}

export function closePoll(database, pollId, closesAt) {
  return database.executeStatement(
    'UPDATE polls SET closes_at = $2, is_closed_early = true WHERE id = $1',
    [pollId, closesAt],
  );
}

export function deletePoll(database, groupId, pollId) {
  return database.executeStatement('DELETE FROM polls WHERE group_id = $1 AND id = $2', [
    groupId,
    pollId,
  ]);
}

export function upsertVote(database, { pollId, userId, optionIndex, votedAt }) {
  return database.executeStatement(
    `INSERT INTO votes (poll_id, user_id, option_index, voted_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (poll_id, user_id) DO UPDATE SET option_index = $3, voted_at = $4`,
    [pollId, userId, optionIndex, votedAt],
  );
}

export function deleteOpenPollVotes(database, { groupId, userId, now }) {
  return database.executeStatement(
    `DELETE FROM votes USING polls
     WHERE poll_id = polls.id AND group_id = $1 AND user_id = $2
       AND (closes_at IS NULL OR closes_at > $3)`,
    [groupId, userId, now],
  );
}
