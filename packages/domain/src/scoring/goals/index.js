import { goalsEngine } from './goalsEngine.js';

export { getShootoutScore } from './goalsEngine.js';
export { countEntriesByKind } from './goalsFigures.js';
export * from './kinds.js';
export {
  findShootoutScoreViolation,
  getKickingTeam,
  getShootoutRound,
  listEligibleKickerIds,
  listTeamKicks,
} from './shootout.js';

const FOOTBALL_RULES = {
  periodCount: 2,
  periodMinutes: 25,
  extraPeriodCount: 2,
  extraPeriodMinutes: 5,
  isCountdown: false,
  isSecondYellowRed: true,
  shootoutKickCount: 5,
};

function defineSport(ruleOverrides) {
  return { engine: goalsEngine, defaultRules: { ...FOOTBALL_RULES, ...ruleOverrides } };
}

export const GOAL_SPORTS = {
  football: defineSport({}),
  futsal: defineSport({ periodMinutes: 20 }),
  hockey: defineSport({ periodCount: 4, periodMinutes: 15, isSecondYellowRed: false }),
  basketball: defineSport({
    periodCount: 4,
    periodMinutes: 10,
    extraPeriodCount: 1,
    isCountdown: true,
    shootoutKickCount: 0,
  }),
};
