import { getLeader, TEAMS } from '../sides.js';
import { ZERO_SCORE } from '../teamScores.js';

/**
 * A set, which badminton, table tennis and pickleball players call a game.
 * @typedef {object} RallySet
 * @property {{ A: number, B: number }} score Points, or games in tennis.
 * @property {{ A: number, B: number }} points Tennis only: the game in play, or the tiebreak that
 *   ended the set.
 * @property {'A' | 'B' | null} winner
 * @property {object[]} rallies Empty if the score was typed.
 */

/** @typedef {{ sport: string, rules: object }} MatchFormat A match state is also a MatchFormat. */

export const WINNING_MARGIN = 2;

/** @type {RallySet} */
export const EMPTY_SET = { score: ZERO_SCORE, points: ZERO_SCORE, winner: null, rallies: [] };

const MATCH_TIEBREAK_LIMITS = { target: 10, cap: null };

/** Returns the team that has reached `target` with a lead of 2, or has reached `cap`; or null. */
export function findScoreWinner(score, { target, cap }) {
  const highScore = Math.max(score.A, score.B);
  const margin = Math.abs(score.A - score.B);
  const isCapReached = cap !== null && highScore >= cap && margin > 0;
  return isCapReached || (highScore >= target && margin >= WINNING_MARGIN)
    ? getLeader(score)
    : null;
}

export function getMaxSetCount(rules) {
  return 2 * rules.setsToWin - 1;
}

/** A match of one set has no deciding set, so `finalSet` and `finalSetPoints` do not apply to it. */
export function isDecidingSet(rules, setIndex) {
  return setIndex > 0 && setIndex === getMaxSetCount(rules) - 1;
}

export function isMatchTiebreak({ sport, rules }, setIndex) {
  return (
    sport === 'tennis' && rules.finalSet === 'match_tiebreak' && isDecidingSet(rules, setIndex)
  );
}

/** Returns the `{ target, cap }` of a set: games in tennis, except for a match tiebreak's points. */
export function getSetLimits(format, setIndex) {
  const { sport, rules } = format;
  const isDeciding = isDecidingSet(rules, setIndex);
  if (sport !== 'tennis') {
    return { target: isDeciding ? rules.finalSetPoints : rules.pointsPerSet, cap: rules.pointCap };
  }
  if (isMatchTiebreak(format, setIndex)) return MATCH_TIEBREAK_LIMITS;
  const hasTiebreak = !isDeciding || rules.finalSet !== 'advantage';
  return { target: rules.gamesPerSet, cap: hasTiebreak ? rules.gamesPerSet + 1 : null };
}

export function getSetNoun(sport) {
  return sport === 'tennis' || sport === 'volleyball' ? 'set' : 'game';
}

/** For example "Game 2", "Set 1" or "Tiebreak". */
export function getSetName(format, setIndex) {
  if (isMatchTiebreak(format, setIndex)) return 'Tiebreak';
  return `${getSetNoun(format.sport) === 'set' ? 'Set' : 'Game'} ${setIndex + 1}`;
}

export function countSetsWon(sets) {
  const countWins = (team) => sets.filter((set) => set.winner === team).length;
  return { A: countWins('A'), B: countWins('B') };
}

/** Returns the team that has won `rules.setsToWin` of `sets`, or null. */
export function findWinnerBySets({ rules, sets }) {
  const setsWon = countSetsWon(sets);
  return TEAMS.find((team) => setsWon[team] >= rules.setsToWin) ?? null;
}

export function replaceCurrentSet(state, set) {
  return { ...state, sets: [...state.sets.slice(0, -1), set] };
}
