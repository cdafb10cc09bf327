import { ralliesEngine } from './ralliesEngine.js';
import { RALLY_PRESETS } from './rallyPresets.js';

function buildSport(sport, extraRules) {
  const [defaultPreset] = RALLY_PRESETS[sport];
  return { engine: ralliesEngine, defaultRules: { setsToWin: 1, ...defaultPreset, ...extraRules } };
}

export const RALLY_SPORTS = {
  badminton: buildSport('badminton'),
  tennis: buildSport('tennis', { hasAdvantage: true, finalSet: 'tiebreak' }),
  table_tennis: buildSport('table_tennis'),
  volleyball: buildSport('volleyball'),
  pickleball: buildSport('pickleball', { scoringMode: 'side_out' }),
};

export { getPlayDurationMs } from './playClock.js';
export { getPointStake, isDeuce } from './pointStatus.js';
export { computeRallyTeamStats, listPointTotals } from './rallyFigures.js';
export * from './rallyPresets.js';
export { listPlayedSets } from './rallyResult.js';
export { getServePlayerIds } from './serve.js';
export { formatScoreCall } from './serveRotation.js';
export {
  findWinnerBySets,
  getMaxSetCount,
  getSetName,
  getSetNoun,
  isMatchTiebreak,
} from './sets.js';
export { findRallyResultViolation, listSetScores, parseSetScore } from './setScores.js';
export {
  formatCurrentGame,
  formatTennisPoints,
  isTiebreakInPlay,
  listTennisGames,
} from './tennis.js';
