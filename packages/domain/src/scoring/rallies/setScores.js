import { getLeader } from '../sides.js';
import { formatScoreline, incrementScore, sumScore, ZERO_SCORE } from '../teamScores.js';
import {
  EMPTY_SET,
  findScoreWinner,
  findWinnerBySets,
  getSetLimits,
  getSetName,
  getSetNoun,
  isMatchTiebreak,
  WINNING_MARGIN,
} from './sets.js';

const MAX_SET_SCORE = 99;
const ENDED_EARLY_HINT = 'If you stopped there, turn on Ended early.';

/** Returns the integer that `text` holds, or NaN. */
export function parseSetScore(text) {
  const match = text.trim().match(/^([-−–]?)(\d+)$/);
  if (!match) return NaN;
  const [, minusSign, digits] = match;
  return minusSign ? -Number(digits) : Number(digits);
}

/** Returns each set's score as people write it: a match tiebreak in points, and not as 1–0. */
export function listSetScores(state) {
  return state.sets.map((set, index) => (isMatchTiebreak(state, index) ? set.points : set.score));
}

/** The inverse of listSetScores. The sets have no rallies. */
export function buildSets(format, scores) {
  return scores.map((score, index) => {
    const winner = findScoreWinner(score, getSetLimits(format, index));
    if (!isMatchTiebreak(format, index)) return { ...EMPTY_SET, score, winner };
    const recordedScore = winner ? incrementScore(ZERO_SCORE, winner) : ZERO_SCORE;
    return { ...EMPTY_SET, score: recordedScore, points: score, winner };
  });
}

function findScoreViolation(score, { target, cap }, setName) {
  if (!Number.isInteger(score.A) || !Number.isInteger(score.B)) {
    return `${setName} needs a whole number for each side.`;
  }
  const highScore = Math.max(score.A, score.B);
  const lowScore = Math.min(score.A, score.B);
  const maxScore = cap ?? MAX_SET_SCORE;
  if (lowScore < 0) return `${setName} can’t have a score below 0.`;
  if (highScore > maxScore) return `${setName} can’t go past ${maxScore}.`;
  if (lowScore === cap) return `${setName} ends when the first side reaches ${cap}.`;

  const winningScore = Math.max(target, lowScore + WINNING_MARGIN);
  if (highScore <= winningScore) return null;
  const finalScore = { ...score, [getLeader(score)]: winningScore };
  return `${setName} would have ended at ${formatScoreline(finalScore)}.`;
}

function describeUnfinishedSet(format, setIndex) {
  const { target } = getSetLimits(format, setIndex);
  return `${getSetName(format, setIndex)} isn’t finished: it takes ${target} and a lead of 2.`;
}

function findSetViolation(format, scores, setIndex) {
  const setName = getSetName(format, setIndex);
  const earlierSets = buildSets(format, scores.slice(0, setIndex));
  if (findWinnerBySets({ rules: format.rules, sets: earlierSets })) {
    return `The match was already won before ${setName}.`;
  }
  if (earlierSets.at(-1)?.winner === null) return describeUnfinishedSet(format, setIndex - 1);
  return findScoreViolation(scores[setIndex], getSetLimits(format, setIndex), setName);
}

/** Returns the reason, in the user's words, that no match can reach `scores`, or null. */
export function findSetScoresViolation(format, scores) {
  return scores.map((_, index) => findSetViolation(format, scores, index)).find(Boolean) ?? null;
}

/** As findSetScoresViolation, and the match must also be finished unless `isEndedEarly`. */
export function findRallyResultViolation(format, { sets: scores, isEndedEarly }) {
  const violation = findSetScoresViolation(format, scores);
  if (violation) return violation;
  if (scores.every((score) => sumScore(score) === 0)) return 'Enter the score first.';

  const { sport, rules } = format;
  const sets = buildSets(format, scores);
  if (isEndedEarly || findWinnerBySets({ rules, sets })) return null;
  const reason = sets.at(-1).winner
    ? `Nobody has won ${rules.setsToWin} ${getSetNoun(sport)}s yet.`
    : describeUnfinishedSet(format, sets.length - 1);
  return `${reason} ${ENDED_EARLY_HINT}`;
}
