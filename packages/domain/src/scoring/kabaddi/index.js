import { kabaddiEngine } from './kabaddiEngine.js';

export { sumPointsBySource } from './kabaddiFigures.js';
export { getMat, getRaidingTeam } from './kabaddiState.js';
export { countOnMat, getMinBonusDefenders, getTacklePoints, isBonusAvailable } from './raid.js';

export const KABADDI_SPORTS = {
  kabaddi: {
    engine: kabaddiEngine,
    defaultRules: {
      periodCount: 2,
      periodMinutes: 20,
      extraPeriodCount: 2,
      extraPeriodMinutes: 3,
      isCountdown: false,
      playersPerSide: 7,
      firstRaidingTeam: 'A',
    },
  },
};
