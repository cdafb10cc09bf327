import { BALLS_PER_OVER, isWideOrNoBall } from './delivery.js';
import { getCompletedRuns } from './deliveryEditing.js';
import { countRemainingBalls, getRequiredRuns } from './progress.js';

const NO_VALUE = '–';
const EXTRA_SYMBOLS = { wide: 'Wd', noball: 'Nb', bye: 'B', legbye: 'Lb', penalty: 'Pen' };

/** For example "7.4" for 46 balls, and "8.0" for 48. */
export function formatOverPosition(ballCount) {
  return `${Math.floor(ballCount / BALLS_PER_OVER)}.${ballCount % BALLS_PER_OVER}`;
}

/** For example "7.4" for 46 balls, and "8" for 48. */
export function formatOvers(ballCount) {
  return formatOverPosition(ballCount).replace('.0', '');
}

/** For example "1 over" or "7.4 overs". */
export function formatOverCount(ballCount) {
  return `${formatOvers(ballCount)} ${ballCount === BALLS_PER_OVER ? 'over' : 'overs'}`;
}

/** Returns the balls in overs typed as "8", "7.4" or "7,4", or null if `text` is not overs. */
export function parseOvers(text) {
  const parts = text.trim().match(/^(\d{1,2})(?:[.,]([0-5])?)?$/);
  return parts ? Number(parts[1]) * BALLS_PER_OVER + Number(parts[2] ?? 0) : null;
}

/** `wickets` is null in a result that was entered without them. */
export function formatInningsScore({ runs, wickets }) {
  return wickets === null ? String(runs) : `${runs}/${wickets}`;
}

/** Runs an over: a run rate or an economy. */
export function formatRunRate(runs, ballCount) {
  return ballCount === 0 ? NO_VALUE : ((runs * BALLS_PER_OVER) / ballCount).toFixed(2);
}

/** Runs for each 100 balls. */
export function formatStrikeRate(runs, ballCount) {
  return ballCount === 0 ? NO_VALUE : ((runs * 100) / ballCount).toFixed(1);
}

/** For example "Need 26 off 13", or null before the chase. */
export function formatChaseEquation(state) {
  const requiredRuns = getRequiredRuns(state);
  return requiredRuns === null ? null : `Need ${requiredRuns} off ${countRemainingBalls(state)}`;
}

/** For example "2 wd, 1 nb, 1 lb". */
export function formatExtras(extras) {
  return Object.entries(extras)
    .filter(([, runs]) => runs > 0)
    .map(([extraType, runs]) => `${runs} ${EXTRA_SYMBOLS[extraType].toLowerCase()}`)
    .join(', ');
}

/** For example "4", "W", "W+1", "Wd", "Nb+4" or "2Lb". */
export function formatDeliverySymbol(delivery) {
  const { extraType, wicketType } = delivery;
  const completedRuns = getCompletedRuns(delivery);
  const suffix = completedRuns > 0 ? `+${completedRuns}` : '';
  const symbol = EXTRA_SYMBOLS[extraType];
  if (isWideOrNoBall(delivery)) {
    return `${wicketType ? 'W+' : ''}${symbol}${suffix}`;
  }
  if (wicketType) return `W${suffix}`;
  if (extraType === 'none') return String(completedRuns);
  return completedRuns === 1 ? symbol : `${completedRuns}${symbol}`;
}

/** Returns the scorecard's text for `dismissal`. `getName` maps a membership id to a name. */
export function formatDismissal({ wicketType, bowlerId, fielderId }, getName) {
  const fielderText = fielderId ? ` ${getName(fielderId)}` : '';
  switch (wicketType) {
    case 'bowled':
      return `b ${getName(bowlerId)}`;
    case 'caught':
      if (fielderId === bowlerId) return `c & b ${getName(bowlerId)}`;
      return `${fielderId ? 'c' : 'caught'}${fielderText} b ${getName(bowlerId)}`;
    case 'stumped':
      return `st${fielderText} b ${getName(bowlerId)}`;
    case 'lbw':
      return `lbw b ${getName(bowlerId)}`;
    case 'hit_wicket':
      return `hit wicket b ${getName(bowlerId)}`;
    case 'run_out':
      return fielderId ? `run out (${getName(fielderId)})` : 'run out';
    case 'obstructing_field':
      return 'obstructing the field';
    case 'hit_ball_twice':
      return 'hit the ball twice';
    default:
      return 'retired out';
  }
}
