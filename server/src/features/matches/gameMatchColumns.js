/** The match columns of the game document. `games` is the outer query's row. */
export const GAME_MATCH_COLUMNS = `'[]'::json AS matches`;
