export const MATCH_MESSAGES = {
  scoring_locked: ({ scorerName = 'Someone else' }) => `${scorerName} is scoring this match now.`,
  sequence_conflict: 'The match moved on from another phone, so these no longer fit its score.',
  sequence_gap: 'An earlier part of this match isn’t saved yet. Retry that first.',
  invalid_event: 'Toli couldn’t fit this into the match. Discard it and enter it again.',
  invalid_rules: 'Those match rules aren’t allowed. Start the match again.',
  event_limit_reached: 'This match is as long as Toli allows. Start the next match.',
  match_limit_reached: ({ maxCount }) => `A game holds ${maxCount} matches. Schedule another game.`,
  match_finished: 'This match has already finished.',
  scorer_unavailable: 'They can’t score: they’re a guest, or no longer in the group.',
};
