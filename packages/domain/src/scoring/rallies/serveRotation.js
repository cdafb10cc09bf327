import { getOpponent } from '../sides.js';
import { sumScore } from '../teamScores.js';
import {
  getCourtForScore,
  getOtherCourt,
  moveServe,
  passServe,
  switchServiceCourt,
} from './serve.js';
import { getSetLimits } from './sets.js';

const LONG_TABLE_TENNIS_TARGET = 21;

export function isSideOutScoring({ sport, rules }) {
  return sport === 'pickleball' && rules.scoringMode === 'side_out';
}

function rotateToRallyWinner({ serve }, team, score) {
  if (team === serve.team) return switchServiceCourt(serve);
  return moveServe(serve, team, getCourtForScore(score[team]));
}

function rotateBySideOut({ serve, players }, team, score) {
  if (team === serve.team) return switchServiceCourt(serve);
  if (serve.serverNumber === 1 && players[serve.team].length > 1) {
    return { ...moveServe(serve, serve.team, getOtherCourt(serve.court)), serverNumber: 2 };
  }
  const court = players[team].length > 1 ? 'right' : getCourtForScore(score[team]);
  return { ...moveServe(serve, team, court), serverNumber: 1 };
}

/** Two serves each, or the traditional five in a game to 21; one each from deuce. */
function rotateByServeCount(state, score) {
  const { target } = getSetLimits(state, state.sets.length - 1);
  const servesPerTurn = target === LONG_TABLE_TENNIS_TARGET ? 5 : 2;
  const isAfterDeuce = Math.min(score.A, score.B) >= target - 1;
  return isAfterDeuce || sumScore(score) % servesPerTurn === 0
    ? passServe(state.serve)
    : state.serve;
}

/** Returns the Serve after `team` wins a rally that leaves the set at `score`. Not for tennis. */
export function getServeAfterRally(state, team, score) {
  if (state.sport === 'table_tennis') return rotateByServeCount(state, score);
  if (isSideOutScoring(state)) return rotateBySideOut(state, team, score);
  return rotateToRallyWinner(state, team, score);
}

/** Returns the first Serve of the set that follows the last of `sets`. */
export function getServeAfterSet({ sport, sets, serve, openingServe }) {
  if (sport === 'tennis') return serve;
  if (sport === 'badminton') return { ...serve, team: sets.at(-1).winner, court: 'right' };
  return { ...openingServe, team: getOpponent(openingServe.team) };
}

/** Returns the server's call in side-out doubles, for example "4–2–1", and otherwise null. */
export function formatScoreCall(state) {
  const { team, serverNumber } = state.serve;
  if (!isSideOutScoring(state) || state.players[team].length < 2) return null;
  const { score } = state.sets.at(-1);
  return [score[team], score[getOpponent(team)], serverNumber].join('–');
}
