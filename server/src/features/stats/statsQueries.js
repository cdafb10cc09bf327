import { COUNTER_NAMES, listLeaderboardCounterNames } from '@toli/domain';
import { buildReaderCondition } from '../groups/groupsQueries.js';

const RECENT_RESULT_COUNT = 5;
const RECENT_FIGURES_COUNT = 10;

// In every statement here, $2 is the start of the period, or null for all time.
const PERIOD_CONDITION = `starts_at >= coalesce($2::timestamptz, '-infinity')`;
const LATEST_FIRST = 'ORDER BY starts_at DESC, match_ordinal DESC';

/** `names` are constants of the domain, never client input. */
function buildColumns(names, buildExpression) {
  return names.map((name) => `${buildExpression(name)} AS "${name}"`).join();
}

function buildCounterSum(name) {
  return `sum(get_counter(counters, '${name}'))`;
}

const ALL_TIME_COUNTERS = `(
  SELECT group_id, membership_id, sport, counters FROM player_totals
  UNION ALL
  SELECT group_id, membership_id, sport, counters FROM match_players WHERE NOT is_totalled
) all_time_counters`;

const PERIOD_COUNTERS = `
  SELECT played.* FROM viewer, LATERAL (
    SELECT membership_id, sport, counters FROM ${ALL_TIME_COUNTERS}
    WHERE group_id = viewer.group_id AND membership_id = viewer.id AND $2::timestamptz IS NULL
    UNION ALL
    SELECT membership_id, sport, counters FROM match_players
    WHERE membership_id = viewer.id AND starts_at >= $2
  ) played`;

const SPORT_TOTALS = `
  SELECT sport, ${buildColumns(COUNTER_NAMES, buildCounterSum)} FROM period_counters GROUP BY sport`;

const RECENT_RESULTS = `
  SELECT result FROM viewer, LATERAL (
    SELECT result, starts_at, match_ordinal FROM match_players
    WHERE membership_id = viewer.id AND result IS NOT NULL AND ${PERIOD_CONDITION}
    ${LATEST_FIRST} LIMIT ${RECENT_RESULT_COUNT}
  ) latest
  ${LATEST_FIRST} LIMIT ${RECENT_RESULT_COUNT}`;

const RECENT_FIGURES_JSON = `
  SELECT json_agg(figures ORDER BY starts_at, match_ordinal) FROM (
    SELECT match_id, membership_id
    FROM (SELECT DISTINCT membership_id FROM period_counters WHERE sport = totals.sport) played,
    LATERAL (
      SELECT match_id, starts_at, match_ordinal FROM match_players
      WHERE membership_id = played.membership_id AND sport = totals.sport AND ${PERIOD_CONDITION}
      ${LATEST_FIRST} LIMIT ${RECENT_FIGURES_COUNT}
    ) latest
    ${LATEST_FIRST} LIMIT ${RECENT_FIGURES_COUNT}
  ) recent JOIN match_players USING (match_id, membership_id)`;

const SELECT_PERSONAL_STATS = `
  WITH viewer AS (
    SELECT id, group_id FROM memberships WHERE user_id = $1 AND NOT is_archived
  ), period_counters AS (${PERIOD_COUNTERS}), totals AS (${SPORT_TOTALS})
  SELECT ARRAY(${RECENT_RESULTS}) AS "recentResults",
    coalesce(json_agg(json_build_object(
      'sport', sport,
      'totals', to_jsonb(totals) - 'sport',
      'recentFigures', (${RECENT_FIGURES_JSON})
    ) ORDER BY "matchCount" DESC, sport), '[]') AS sports
  FROM totals WHERE "matchCount" > 0`;

/** Returns `{ recentResults, sports }` over the groups of which the user is an active member. */
export function findPersonalStats(database, userId, startTime) {
  return database.queryRow(SELECT_PERSONAL_STATS, [userId, startTime]);
}

/** Returns `{ isExample, sport, sports }`, or undefined if the user may not read the group. */
export function findGroupSports(database, { groupId, startTime, userId }) {
  return database.queryRow(
    `SELECT is_example AS "isExample", sport, (
       SELECT coalesce(json_agg(played ORDER BY "matchCount" DESC, sport), '[]') FROM (
         SELECT sport, count(*) AS "matchCount" FROM matches
         WHERE group_id = $1 AND ${PERIOD_CONDITION} GROUP BY sport
       ) played
     ) AS sports
     FROM groups WHERE id = $1 AND ${buildReaderCondition('$1', '$3')}`,
    [groupId, startTime, userId],
  );
}

/** Returns `membershipId` and the sum of each leaderboard counter, for everyone who played `sport`. */
export function listPlayerTotals(database, { groupId, startTime, sport }) {
  const names = listLeaderboardCounterNames(sport);
  return database.queryRows(
    `SELECT membership_id AS "membershipId",
       ${buildColumns(names, buildCounterSum)}
     FROM ${ALL_TIME_COUNTERS} WHERE group_id = $1 AND $2::timestamptz IS NULL AND sport = $3
     GROUP BY membership_id HAVING ${buildCounterSum('matchCount')} > 0
     UNION ALL
     SELECT membership_id,
       ${buildColumns(names, (name) => `coalesce(sum((leaderboard)."${name}"), 0)`)}
     FROM match_players WHERE group_id = $1 AND starts_at >= $2 AND sport = $3
     GROUP BY membership_id
     ORDER BY "membershipId"`,
    [groupId, startTime, sport],
  );
}

/** The trigger update_player_totals adds each of the rows to player_totals. */
export function markPlayersTotalled(database, startedBefore, maxRowCount) {
  return database.executeStatement(
    `UPDATE match_players SET is_totalled = true
     WHERE (match_id, membership_id) IN (
       SELECT match_id, membership_id FROM match_players WHERE NOT is_totalled AND starts_at <= $1
       LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED
     )`,
    [startedBefore, maxRowCount],
  );
}
