import { getLeader, getOpponent } from './sides.js';

export const ZERO_SCORE = { A: 0, B: 0 };

export function buildTeamScore(team, points) {
  return { ...ZERO_SCORE, [team]: points };
}

export function incrementScore(score, team) {
  return { ...score, [team]: score[team] + 1 };
}

export function sumScore(score) {
  return score.A + score.B;
}

export function addScores(first, second) {
  return { A: first.A + second.A, B: first.B + second.B };
}

export function subtractScores(first, second) {
  return { A: first.A - second.A, B: first.B - second.B };
}

/** Returns the sum of each entry's `scoreChange`. */
export function sumScoreChanges(entries) {
  return entries.reduce((score, entry) => addScores(score, entry.scoreChange), ZERO_SCORE);
}

/** For example "3–2", starting with `firstTeam`. */
export function formatScoreline(score, firstTeam = 'A') {
  return `${score[firstTeam]}–${score[getOpponent(firstTeam)]}`;
}

export function buildScoreOutcome(score) {
  const winner = getLeader(score);
  return { winner, marginText: winner === 'draw' ? null : formatScoreline(score, winner) };
}
