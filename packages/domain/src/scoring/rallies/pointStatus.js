import { applyRally } from './rallyReducer.js';
import { findWinnerBySets, getSetLimits } from './sets.js';
import { getGameLimits, isTiebreakInPlay } from './tennis.js';

/**
 * Returns what `team` wins with the next rally of a live match: `match`, `set`, in tennis `game`
 * or `break`, or null.
 */
export function getPointStake(state, team) {
  const setIndex = state.sets.length - 1;
  const nextState = applyRally(state, { payload: { team } });
  const nextSet = nextState.sets[setIndex];
  if (findWinnerBySets(nextState)) return 'match';
  if (nextSet.winner) return 'set';
  if (!nextSet.rallies.at(-1).isGameWon) return null;
  return team === state.serve.team ? 'game' : 'break';
}

/**
 * True when the sides are level within one point of the target. A tiebreak has no deuce, and nor
 * does a set that its cap ends on the next point.
 */
export function isDeuce(state) {
  const { score, points } = state.sets.at(-1);
  const isLevelNearTarget = ({ A, B }, { target }) => A === B && A >= target - 1;
  if (state.sport !== 'tennis') {
    const limits = getSetLimits(state, state.sets.length - 1);
    return score.A + 1 !== limits.cap && isLevelNearTarget(score, limits);
  }
  return !isTiebreakInPlay(state) && isLevelNearTarget(points, getGameLimits(state));
}
