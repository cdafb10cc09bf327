import {
  getCricketPhase,
  getCurrentInnings,
  getOpponent,
  listAvailableBatterIds,
  listBowlerOptions,
  proposeBatters,
  proposeDelivery,
  proposeOpeners,
} from '@toli/domain';

const WEIGHTED_DELIVERIES = [
  [20, { completedRuns: 0 }],
  [30, { completedRuns: 1 }],
  [14, { completedRuns: 2 }],
  [2, { completedRuns: 3 }],
  [13, { completedRuns: 4 }],
  [6, { completedRuns: 6 }],
  [4, { extraType: 'wide' }],
  [1, { extraType: 'noball' }],
  [1, { extraType: 'legbye' }],
  [5, { wicketType: 'caught' }],
  [3, { wicketType: 'bowled' }],
  [1, { wicketType: 'run_out' }],
];

function pickBowlerId(state, random) {
  return random.pickItem(listBowlerOptions(state).filter((option) => !option.restriction)).id;
}

function pickDelivery(state, random) {
  const fielderIds = state.players[getOpponent(getCurrentInnings(state).team)];
  // proposeDelivery drops `angleDeg` and `fielderId` from a delivery that they do not apply to.
  return proposeDelivery(state, {
    ...random.pickWeightedItem(WEIGHTED_DELIVERIES),
    angleDeg: random.pickInteger(360),
    fielderId: random.pickItem(fielderIds),
  });
}

export function pickCricketEvent(state, random) {
  switch (getCricketPhase(state)) {
    case 'delivery':
      return { type: 'delivery', payload: pickDelivery(state, random) };
    case 'batter':
      return {
        type: 'batters_changed',
        payload: proposeBatters(state, listAvailableBatterIds(state)[0]),
      };
    case 'bowler':
      return { type: 'bowler_changed', payload: { bowlerId: pickBowlerId(state, random) } };
    default:
      return { type: 'innings_started', payload: proposeOpeners(state) };
  }
}
