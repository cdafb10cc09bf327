import {
  buildScorePayload,
  countOnMat,
  getClockAt,
  getMat,
  getOpponent,
  getRaidingTeam,
  isBonusAvailable,
  isFinalPeriod,
  readTimer,
  TEAMS,
} from '@toli/domain';

const WEIGHTED_FOOTBALL_KINDS = [
  [86, null],
  [11, 'goal'],
  [1, 'penalty_goal'],
  [2, 'yellow_card'],
];

const WEIGHTED_RAIDS = [
  [20, {}],
  [34, { touchCount: 1 }],
  [9, { touchCount: 2 }],
  [2, { touchCount: 3 }],
  [10, { hasBonus: true }],
  [25, { isRaiderOut: true }],
];
const RAIDERS_PER_TEAM = 3;

/** Returns the event that the match clock requires at `time`, or null during play. */
function findPeriodEvent(state, time) {
  if (state.timer.status === 'running') {
    return readTimer(state, time).isTimeUp ? { type: 'period_ended', payload: {} } : null;
  }
  return isFinalPeriod(state.rules, state.timer.period)
    ? { type: 'match_ended', payload: { ending: 'by_score' } }
    : { type: 'period_started', payload: {} };
}

function pickGoalOrCard(state, random, clock) {
  const kind = random.pickWeightedItem(WEIGHTED_FOOTBALL_KINDS);
  if (!kind) return null;
  const team = random.pickItem(TEAMS);
  const [playerId, assistId] = random.shuffleItems(state.players[team]);
  if (kind === 'yellow_card') return { type: 'card', payload: { team, kind, playerId, clock } };
  return {
    type: 'score',
    payload: buildScorePayload({ team, kind, scorerId: playerId, assistId, clock }),
  };
}

function pickRaid(state, random, clock) {
  const team = getRaidingTeam(state);
  const opponent = getOpponent(team);
  const defence = getMat(state)[opponent];
  const { touchCount = 0, hasBonus, isRaiderOut } = random.pickWeightedItem(WEIGHTED_RAIDS);
  return {
    type: 'raid',
    payload: {
      team,
      kind: 'raid',
      points: Math.min(touchCount, countOnMat(defence)),
      hasBonus: hasBonus && isBonusAvailable(defence),
      isRaiderOut,
      scorerId: random.pickItem(state.players[team].slice(0, RAIDERS_PER_TEAM)),
      tacklerId: isRaiderOut && random.pickItem(state.players[opponent]),
      clock,
    },
  };
}

/** Returns null for a minute without a goal or a card. */
export function pickFootballEvent(state, random, time) {
  return findPeriodEvent(state, time) ?? pickGoalOrCard(state, random, getClockAt(state, time));
}

export function pickKabaddiEvent(state, random, time) {
  return findPeriodEvent(state, time) ?? pickRaid(state, random, getClockAt(state, time));
}
