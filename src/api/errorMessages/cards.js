export const CARD_MESSAGES = {
  match_not_finished: 'This match is being played again. Try once it has finished.',
  player_not_in_match: 'They didn’t play in this match. Pick someone who did.',
  player_of_match_required: 'A captain needs to pick the Player of the Match first.',
  card_already_posted: 'This match already has a card. A captain can replace it.',
  invalid_image: 'That card is out of date or couldn’t be read. Open it and post it again.',
};
