import { PAGE_SIZE } from '../../http/pagination.js';

const LATEST_FIRST = `ORDER BY starts_at DESC, ordinal DESC LIMIT ${PAGE_SIZE + 1}`;

const MATCHES_JSON = `
  SELECT coalesce(json_agg(summary), '[]') FROM (
    SELECT page.id, page.ordinal, game_id AS "gameId", group_id AS "groupId",
      (SELECT name FROM groups WHERE id = group_id) AS "groupName",
      format_iso(page.starts_at) AS "startsAt", sport, team_a AS "teamA", team_b AS "teamB",
      status, winner, result_text AS "resultText", scores,
      (SELECT result FROM match_players WHERE match_id = page.id AND membership_id = viewer_id)
    FROM page JOIN matches USING (id)
    ORDER BY page.starts_at DESC, page.ordinal DESC
  ) summary`;

function buildMonthRecordsJson(sportCondition) {
  return `
    SELECT coalesce(json_agg(record), '[]') FROM (
      SELECT to_char(starts_at AT TIME ZONE 'Asia/Kolkata', 'YYYY-MM') AS month,
        count(*) FILTER (WHERE result = 'won') AS "winCount",
        count(*) FILTER (WHERE result = 'lost') AS "lossCount",
        count(*) FILTER (WHERE result = 'drawn') AS "drawCount"
      FROM match_players
      WHERE membership_id = ANY (ARRAY(SELECT id FROM viewer)) AND ${sportCondition}
        AND starts_at >= (SELECT date_trunc('month', min(starts_at), 'Asia/Kolkata') FROM page)
        AND starts_at < (
          SELECT (
            date_trunc('month', max(starts_at) AT TIME ZONE 'Asia/Kolkata') + interval '1 month'
          ) AT TIME ZONE 'Asia/Kolkata' FROM page
        )
      GROUP BY month ORDER BY month DESC
    ) record`;
}

/** Merges at most one page of index entries from each group, and reads only the resulting rows. */
function buildPageStatement(sportCondition) {
  return `
    WITH viewer AS (
      SELECT id, group_id FROM memberships
      WHERE user_id = $1 AND NOT is_archived AND ($2::uuid IS NULL OR group_id = $2)
    ), page AS (
      SELECT latest.*, viewer.id AS viewer_id FROM viewer, LATERAL (
        SELECT id, starts_at, ordinal FROM matches
        WHERE group_id = viewer.group_id AND ${sportCondition} AND (starts_at, ordinal) < ($4, $5)
        ${LATEST_FIRST}
      ) latest
      ${LATEST_FIRST}
    )
    SELECT (${MATCHES_JSON}) AS matches,
      (${buildMonthRecordsJson(sportCondition)}) AS "monthRecords"`;
}

// Separate statements, because each needs its own index.
const SELECT_ALL_SPORTS_PAGE = buildPageStatement('$3::sport IS NULL');
const SELECT_ONE_SPORT_PAGE = buildPageStatement('sport = $3');

/** Returns the `matches` before `sortKey`, and the user's whole `monthRecords` for their months. */
export function findHistoryPage(database, { userId, groupId, sport, sortKey }) {
  const statement = sport ? SELECT_ONE_SPORT_PAGE : SELECT_ALL_SPORTS_PAGE;
  return database.queryRow(statement, [userId, groupId, sport, ...sortKey]);
}
