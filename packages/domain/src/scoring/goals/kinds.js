import { getOpponent } from '../sides.js';

/** `figures` are added to those of the event's player. */
export const ENTRY_KINDS = {
  goal: { name: 'Goal', points: 1, figures: { goalCount: 1 } },
  penalty_goal: { name: 'Penalty', points: 1, figures: { goalCount: 1, penaltyGoalCount: 1 } },
  own_goal: { name: 'Own goal', points: 1, figures: { ownGoalCount: 1 } },
  free_throw: { name: 'Free throw', points: 1, figures: { points: 1, freeThrowCount: 1 } },
  field_goal: { name: 'Two-pointer', points: 2, figures: { points: 2, twoPointerCount: 1 } },
  three_pointer: { name: 'Three-pointer', points: 3, figures: { points: 3, threePointerCount: 1 } },
  green_card: { name: 'Green card', figures: { greenCardCount: 1 } },
  yellow_card: { name: 'Yellow card', figures: { yellowCardCount: 1 } },
  red_card: { name: 'Red card', figures: { redCardCount: 1 } },
};

const FOOTBALL_KINDS = {
  score: ['goal', 'penalty_goal', 'own_goal'],
  card: ['yellow_card', 'red_card'],
};

/** The kinds that each sport allows in its `score` and `card` events. */
export const KINDS_BY_SPORT = {
  football: FOOTBALL_KINDS,
  futsal: FOOTBALL_KINDS,
  hockey: { ...FOOTBALL_KINDS, card: ['green_card', 'yellow_card', 'red_card'] },
  basketball: { score: ['free_throw', 'field_goal', 'three_pointer'], card: [] },
};

/** `team` is the side of the event's player, so an own goal counts for the opponent. */
export function getCreditedTeam({ team, kind }) {
  return kind === 'own_goal' ? getOpponent(team) : team;
}

/** The inverse of getCreditedTeam. */
export function getScorerTeam(creditedTeam, kind) {
  return getCreditedTeam({ team: creditedTeam, kind });
}

export function canHaveAssist(kind) {
  return ['goal', 'field_goal', 'three_pointer'].includes(kind);
}

/** Completes `fields` to the payload of a `score` event. */
export function buildScorePayload({ team, kind, scorerId, assistId, clock }) {
  const hasAssist = canHaveAssist(kind) && assistId !== scorerId;
  const { points } = ENTRY_KINDS[kind];
  return { team, kind, points, scorerId, assistId: hasAssist ? assistId : undefined, clock };
}
