import { BALLS_PER_OVER } from './delivery.js';
import { getCurrentInnings, listBatters, listCreaseIds } from './innings.js';

function getBatterLimit({ rules, players }, team) {
  return Math.min(rules.playersPerSide, players[team].length);
}

function canBatAlone(state, team) {
  return state.rules.isLastManStanding || getBatterLimit(state, team) === 1;
}

/** Returns the number of wickets at which `team` is all out. */
export function getWicketLimit(state, team) {
  return getBatterLimit(state, team) - (canBatAlone(state, team) ? 0 : 1);
}

export function getChaseTarget(state) {
  return state.revisedTarget ?? state.innings[0].runs + 1;
}

export function countRemainingBalls(state) {
  const { elapsedBallCount } = getCurrentInnings(state);
  return Math.max(state.rules.overCount * BALLS_PER_OVER - elapsedBallCount, 0);
}

/** Returns the runs that the chasing side still needs, or null before the chase. */
export function getRequiredRuns(state) {
  return state.innings.length === 2 ? getChaseTarget(state) - state.innings[1].runs : null;
}

export function isInningsClosed(state) {
  const innings = getCurrentInnings(state);
  const requiredRuns = getRequiredRuns(state);
  return (
    innings.isDeclared ||
    innings.wickets >= getWicketLimit(state, innings.team) ||
    countRemainingBalls(state) === 0 ||
    (requiredRuns !== null && requiredRuns <= 0)
  );
}

export function listYetToBatIds(state, innings) {
  const batterIds = listBatters(innings).map((batter) => batter.id);
  return state.players[innings.team].filter((id) => !batterIds.includes(id));
}

/** Returns who can come in: those yet to bat in batting order, then those who can resume. */
export function listAvailableBatterIds(state) {
  const innings = getCurrentInnings(state);
  const batters = listBatters(innings);
  const resumingIds = batters
    .filter(({ id, dismissal }) => !dismissal && !listCreaseIds(innings).includes(id))
    .map((batter) => batter.id);
  const hasReachedLimit = batters.length >= getBatterLimit(state, innings.team);
  return hasReachedLimit ? resumingIds : [...listYetToBatIds(state, innings), ...resumingIds];
}

/** Returns whether the batter at the crease can play on without those who have retired. */
export function canContinueAlone(state) {
  const innings = getCurrentInnings(state);
  return (
    canBatAlone(state, innings.team) &&
    listCreaseIds(innings).length === 1 &&
    listAvailableBatterIds(state).every((id) => id in innings.batting)
  );
}

function isBatterNeeded(state) {
  const innings = getCurrentInnings(state);
  const batterCount = listCreaseIds(innings).length;
  if (batterCount !== 1) return batterCount === 0;
  const availableIds = listAvailableBatterIds(state);
  return availableIds.length > 0 && !(innings.isBattingAlone && canContinueAlone(state));
}

/**
 * Returns what the match is waiting for.
 * @returns {'openers' | 'batter' | 'bowler' | 'delivery' | 'innings_break' | 'complete'}
 */
export function getCricketPhase(state) {
  const innings = getCurrentInnings(state);
  if (state.ending) return 'complete';
  if (!innings.hasStarted) return 'openers';
  if (isInningsClosed(state)) return state.innings.length === 1 ? 'innings_break' : 'complete';
  if (isBatterNeeded(state)) return 'batter';
  return innings.bowlerId ? 'delivery' : 'bowler';
}

/** Returns the total at the current run rate, or null before the first over is complete. */
export function getProjectedRuns(state) {
  const { runs, elapsedBallCount } = getCurrentInnings(state);
  if (elapsedBallCount < BALLS_PER_OVER) return null;
  return Math.round((runs * state.rules.overCount * BALLS_PER_OVER) / elapsedBallCount);
}

/** Returns the lowest `overCount` that the match can be revised to. */
export function getMinOverCount(state) {
  if (getCricketPhase(state) === 'innings_break') return 1;
  return Math.max(Math.ceil(getCurrentInnings(state).elapsedBallCount / BALLS_PER_OVER), 1);
}
