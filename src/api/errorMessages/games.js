export const GAME_MESSAGES = {
  game_cancelled: 'That game was cancelled.',
  rsvp_closed: 'Replies closed when the game started. Ask a captain to update the attendance.',
};
