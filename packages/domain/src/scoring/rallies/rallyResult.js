import { getLeader } from '../sides.js';
import { formatScoreline, sumScore } from '../teamScores.js';
import { countSetsWon, findWinnerBySets } from './sets.js';
import { listSetScores } from './setScores.js';
import { formatCurrentGame, isTiebreakInPlay } from './tennis.js';

function hasStarted(set) {
  return set.rallies.length + sumScore(set.score) + sumScore(set.points) > 0;
}

export function isRallyMatchOver(state) {
  return state.ending !== null || findWinnerBySets(state) !== null;
}

/** Returns `state.sets` without a later set that had not started when the match ended. */
export function listPlayedSets(state) {
  if (!isRallyMatchOver(state)) return state.sets;
  return state.sets.filter((set, index) => index === 0 || hasStarted(set));
}

function formatMargin(state, winner) {
  const setsWon = countSetsWon(state.sets);
  const setCount = listPlayedSets(state).length;
  if (setCount > 1 && setsWon.A !== setsWon.B) return formatScoreline(setsWon, winner);
  return listSetScores(state)
    .slice(0, setCount)
    .map((score) => formatScoreline(score, winner))
    .join(', ');
}

/** The leader by sets won, then by the unfinished set, then by a tiebreak in play. */
export function getOutcomeByScore(state) {
  const { score, points, winner: setWinner } = state.sets.at(-1);
  const scores = [countSetsWon(state.sets)];
  if (!setWinner) scores.push(score);
  if (state.sport === 'tennis' && isTiebreakInPlay(state)) scores.push(points);

  const winner = scores.map(getLeader).find((leader) => leader !== 'draw');
  return winner
    ? { winner, marginText: formatMargin(state, winner) }
    : { winner: 'draw', marginText: null };
}

export function getOutcome(state) {
  return findWinnerBySets(state) ? getOutcomeByScore(state) : null;
}

export function getScores(state) {
  const sets = listPlayedSets(state);
  const isGameInPlay = !isRallyMatchOver(state) && sumScore(sets.at(-1).points) > 0;
  const buildScore = (team) => ({
    text: sets.map((set) => set.score[team]).join(' '),
    detail: isGameInPlay ? formatCurrentGame(state)[team] : null,
  });
  return { A: buildScore('A'), B: buildScore('B') };
}
