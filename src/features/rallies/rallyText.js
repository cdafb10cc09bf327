import {
  formatScoreline,
  formatTennisPoints,
  getMaxSetCount,
  getPointStake,
  getServePlayerIds,
  getSetNoun,
  isRacketSport,
  MINUTE_MS,
} from '@toli/domain';

const MINUTES_PER_HOUR = 60;
const FORMAT_NAMES = { '1 v 1': 'Singles', '2 v 2': 'Doubles' };
const STAKE_LABELS = {
  match: 'Match point',
  set: 'Set point',
  game: 'Game point',
  break: 'Break point',
};

/** For example "Doubles" or "6 v 5". */
export function formatSideSizes({ sport, players }) {
  const sizesText = `${players.A.length} v ${players.B.length}`;
  return (isRacketSport(sport) && FORMAT_NAMES[sizesText]) || sizesText;
}

/** For example "Doubles · best of 3 to 21". */
export function formatMatchFormat(state) {
  const { sport, rules } = state;
  const setCount = getMaxSetCount(rules);
  const lengthText = setCount === 1 ? `one ${getSetNoun(sport)}` : `best of ${setCount}`;
  const tennisSuffix = setCount === 1 ? '' : ' sets';
  const suffix = sport === 'tennis' ? tennisSuffix : ` to ${rules.pointsPerSet}`;
  return `${formatSideSizes(state)} · ${lengthText}${suffix}`;
}

/** For example "Win by 2, up to 30". */
export function formatMarginRule({ sport, rules: { gamesPerSet, pointsPerSet, pointCap } }) {
  if (sport === 'tennis') return `Tiebreak at ${gamesPerSet}–${gamesPerSet}`;
  if (pointCap === null) return 'Win by 2';
  return pointCap > pointsPerSet ? `Win by 2, up to ${pointCap}` : 'No deuce';
}

/** For example "42 min" or "1 h 42 min". */
export function formatPlayDuration(durationMs) {
  const minutes = Math.floor(durationMs / MINUTE_MS);
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min`;
  return `${Math.floor(minutes / MINUTES_PER_HOUR)} h ${minutes % MINUTES_PER_HOUR} min`;
}

/** For example "Match point". Undefined when the next rally wins `team` only a point. */
export function formatStake(state, team) {
  const stake = getPointStake(state, team);
  return STAKE_LABELS[stake === 'set' ? getSetNoun(state.sport) : stake];
}

/** For example "Sneha serves", or "Serving" when the side's name already says who. */
export function formatServer({ state, roster }) {
  const { serverId } = getServePlayerIds(state);
  const isNamed = serverId !== null && state.players[state.serve.team].length > 1;
  return isNamed ? `${roster.getPlayer(serverId).shortName} serves` : 'Serving';
}

/** Returns the call after a tennis `rally`, for example "30–15". */
export function formatTennisCall(rally) {
  return rally.isGameWon && !rally.isTiebreak ? 'Game' : formatScoreline(formatTennisPoints(rally));
}
