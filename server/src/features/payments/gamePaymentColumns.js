/** The payment columns of the game document. `games` is the outer query's row. */
export const GAME_PAYMENT_COLUMNS = `'[]'::json AS payments`;
