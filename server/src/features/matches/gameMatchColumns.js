/** The select list of a match's summary, for a query over `matches`. */
export const MATCH_COLUMNS = `
  matches.id, matches.sport, team_a AS "teamA", team_b AS "teamB", players,
  rules_json AS "rulesJson", entered_live AS "enteredLive",
  player_of_match_id AS "playerOfMatchId", post, matches.status, winner, result_text AS "resultText",
  scores, last_seq AS "lastSeq", scorer_id AS "scorerId",
  scorer_installation_id AS "scorerInstallationId", live_token IS NOT NULL AS "hasLiveLink",
  format_iso(matches.created_at) AS "createdAt"`;

/** The match columns of the game document. `games` is the outer query's row. */
export const GAME_MATCH_COLUMNS = `(
  SELECT coalesce(json_agg(summary), '[]')
  FROM (SELECT ${MATCH_COLUMNS} FROM matches WHERE game_id = games.id ORDER BY ordinal) summary
) AS matches`;
