/** The Badge props of each result that a player can have in a match. */
export const RESULT_BADGES = {
  won: { label: 'Won', tone: 'success' },
  lost: { label: 'Lost', tone: 'danger' },
  drawn: { label: 'Drawn', tone: 'neutral' },
};
