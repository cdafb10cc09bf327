import { getOpponent } from '../sides.js';
import { incrementScore, sumScore, ZERO_SCORE } from '../teamScores.js';
import { passServe } from './serve.js';
import { findScoreWinner, getSetLimits, isMatchTiebreak, replaceCurrentSet } from './sets.js';

const POINT_CALLS = ['0', '15', '30', '40'];
const POINTS_PER_GAME = 4;
const TIEBREAK_LIMITS = { target: 7, cap: null };

export function isTiebreakInPlay(state) {
  const setIndex = state.sets.length - 1;
  const { score } = state.sets[setIndex];
  const { target, cap } = getSetLimits(state, setIndex);
  return (
    isMatchTiebreak(state, setIndex) || (cap !== null && score.A === target && score.B === target)
  );
}

/** Returns the `{ target, cap }`, in points, of the game in play. */
export function getGameLimits(state) {
  const setIndex = state.sets.length - 1;
  if (isMatchTiebreak(state, setIndex)) return getSetLimits(state, setIndex);
  if (isTiebreakInPlay(state)) return TIEBREAK_LIMITS;
  return { target: POINTS_PER_GAME, cap: state.rules.hasAdvantage ? null : POINTS_PER_GAME };
}

function continueGame(state, rally) {
  const set = state.sets.at(-1);
  const isServePassed = rally.isTiebreak && sumScore(rally.points) % 2 === 1;
  return {
    ...replaceCurrentSet(state, {
      ...set,
      points: rally.points,
      rallies: [...set.rallies, { ...rally, score: set.score, isGameWon: false }],
    }),
    serve: isServePassed ? passServe(state.serve) : state.serve,
  };
}

function finishGame(state, rally) {
  const setIndex = state.sets.length - 1;
  const set = state.sets[setIndex];
  const score = incrementScore(set.score, rally.team);
  // A tiebreak counts as one game, served by the player who served its first point.
  const serve = passServe(rally.isTiebreak ? state.openingServe : state.serve);
  return {
    ...replaceCurrentSet(state, {
      score,
      points: rally.isTiebreak ? rally.points : ZERO_SCORE,
      winner: rally.isTiebreak ? rally.team : findScoreWinner(score, getSetLimits(state, setIndex)),
      rallies: [...set.rallies, { ...rally, score, isGameWon: true }],
    }),
    serve,
    openingServe: serve,
  };
}

export function applyTennisRally(state, rally) {
  const points = incrementScore(state.sets.at(-1).points, rally.team);
  const scoredRally = { ...rally, points, isTiebreak: isTiebreakInPlay(state) };
  const isGameWon = findScoreWinner(points, getGameLimits(state)) !== null;
  return isGameWon ? finishGame(state, scoredRally) : continueGame(state, scoredRally);
}

/** Returns each side's call for the point counts `points`, for example `{ A: 'Ad', B: '40' }`. */
export function formatTennisPoints({ points, isTiebreak }) {
  function formatCall(team) {
    if (isTiebreak) return String(points[team]);
    if (points[team] < POINTS_PER_GAME) return POINT_CALLS[points[team]];
    return points[team] > points[getOpponent(team)] ? 'Ad' : '40';
  }
  return { A: formatCall('A'), B: formatCall('B') };
}

/** Returns formatTennisPoints for the game in play. */
export function formatCurrentGame(state) {
  return formatTennisPoints({
    points: state.sets.at(-1).points,
    isTiebreak: isTiebreakInPlay(state),
  });
}

/** Returns the rallies of `set` as one array for each game that has started. */
export function listTennisGames(set) {
  const games = [[]];
  for (const rally of set.rallies) {
    games.at(-1).push(rally);
    if (rally.isGameWon) games.push([]);
  }
  return games.filter((rallies) => rallies.length > 0);
}
