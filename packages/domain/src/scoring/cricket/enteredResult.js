import { sumField } from '../../collections.js';
import { formatCount } from '../../input/index.js';
import { getOpponent } from '../sides.js';
import { createInnings } from './innings.js';

// A six off a no-ball, with the scores level.
const MAX_WINNING_LEAD = 7;

export function applyEnteredResult(state, result) {
  const teams = [result.battingFirst, getOpponent(result.battingFirst)];
  const innings = teams.map((team) => {
    const { runs, wickets = null, legalBallCount = 0 } = result.scores[team];
    const totals = { runs, wickets, legalBallCount, elapsedBallCount: legalBallCount };
    return { ...createInnings(team), ...totals, hasStarted: true };
  });
  return { ...state, innings, enteredResult: result, revisedTarget: null };
}

function findSideViolation({ scores, playersPerSide, performances }, team) {
  const { runs, wickets = playersPerSide } = scores[team];
  const sumFigure = (side, key) =>
    sumField(
      performances.filter((row) => row.team === side),
      key,
    );
  if (wickets > playersPerSide) {
    return `A side of ${playersPerSide} can’t lose ${wickets} wickets.`;
  }
  if (sumFigure(team, 'runs') > runs) {
    return `The batters’ runs add up to more than their side’s ${runs}.`;
  }
  if (sumFigure(getOpponent(team), 'wickets') > wickets) {
    return `The bowlers have more than the ${formatCount(wickets, 'wicket')} that fell.`;
  }
  return null;
}

function findChaseViolation({ battingFirst, scores, playersPerSide }) {
  const { runs } = scores[battingFirst];
  const chase = scores[getOpponent(battingFirst)];
  if (chase.runs > runs + MAX_WINNING_LEAD) {
    return `The chase ends at ${runs + 1}, so it can’t reach ${chase.runs}. Check who batted first.`;
  }
  if (chase.runs > runs && chase.wickets === playersPerSide) {
    return 'A side that wins the chase can’t be all out.';
  }
  return null;
}

/** Returns why the `result_entered` payload `result` is impossible, in the user's words, or null. */
export function findCricketResultViolation(result) {
  return (
    findSideViolation(result, 'A') ?? findSideViolation(result, 'B') ?? findChaseViolation(result)
  );
}
