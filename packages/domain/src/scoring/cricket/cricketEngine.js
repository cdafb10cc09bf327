import { getOpponent } from '../sides.js';
import { applyDelivery } from './applyDelivery.js';
import { applyEnteredResult } from './enteredResult.js';
import { createInnings, getBatterFigures, getCurrentInnings } from './innings.js';
import { applyPenalty, applyRetirement, retireBatter, setBatters } from './inningsEvents.js';
import { formatInningsScore, formatOvers } from './notation.js';
import { getOutcome, getOutcomeByScore } from './outcome.js';
import { getPlayerFigures } from './playerFigures.js';
import { isInningsClosed, listAvailableBatterIds } from './progress.js';
import { findViolation } from './violations.js';

function createState({ rules: { tossWinner, tossDecision } }) {
  const battingFirst = tossDecision === 'bat' ? tossWinner : getOpponent(tossWinner);
  return { innings: [createInnings(battingFirst)], revisedTarget: null, enteredResult: null };
}

/** Replaces the innings `inningsNumber` with `update(innings)`, and creates the chase if needed. */
function updateInnings(state, update, inningsNumber = state.innings.length) {
  const innings = [...state.innings];
  const index = inningsNumber - 1;
  innings[index] = update(innings[index] ?? createInnings(getOpponent(innings[0].team)));
  return { ...state, innings };
}

/** Retires the batter whom `delivery` took to `retirementRuns`, if someone below it can come in. */
function applyRetirementLimit(state, delivery) {
  const { retirementRuns } = state.rules;
  const innings = getCurrentInnings(state);
  const { runs, dismissal } = getBatterFigures(innings, delivery.batterId);
  const hasReachedLimit = runs >= retirementRuns && runs - delivery.runs < retirementRuns;
  if (!hasReachedLimit || dismissal || isInningsClosed(state)) return state;
  const replacementIds = listAvailableBatterIds(state).filter(
    (id) => getBatterFigures(innings, id).runs < retirementRuns,
  );
  const vacancyCount = delivery.wicketType ? 1 : 0;
  if (replacementIds.length <= vacancyCount) return state;
  return updateInnings(state, () => retireBatter(innings, delivery.batterId));
}

/** A late arrival can bat even if the side was full. */
function admitLatePlayer(state, { team }) {
  const sideSize = state.players[team].length;
  const wasFull = sideSize === state.rules.playersPerSide + 1;
  return wasFull ? { ...state, rules: { ...state.rules, playersPerSide: sideSize } } : state;
}

function applyEvent(state, event) {
  const { rules } = state;
  const { payload } = event;
  switch (event.type) {
    case 'innings_started':
      return updateInnings(
        state,
        (innings) => ({ ...setBatters(innings, payload), bowlerId: payload.bowlerId }),
        payload.innings,
      );
    case 'delivery':
      return applyRetirementLimit(
        updateInnings(state, (innings) => applyDelivery(innings, event, rules), payload.innings),
        payload,
      );
    case 'batters_changed':
      return updateInnings(state, (innings) => setBatters(innings, payload));
    case 'bowler_changed':
      return updateInnings(state, (innings) => ({ ...innings, bowlerId: payload.bowlerId }));
    case 'batter_retired':
      return updateInnings(state, (innings) => applyRetirement(innings, event, rules));
    case 'penalty_awarded':
      return updateInnings(state, (innings) => applyPenalty(innings, event));
    case 'innings_ended':
      return updateInnings(state, (innings) => ({ ...innings, isDeclared: true }));
    case 'overs_revised':
      return {
        ...state,
        rules: { ...rules, overCount: payload.overCount },
        revisedTarget: payload.target ?? null,
      };
    case 'player_added':
      return admitLatePlayer(state, payload);
    case 'result_entered':
      return applyEnteredResult(state, payload);
    default:
      return state;
  }
}

function getTeamScore(state, team) {
  const innings = state.innings.find((candidate) => candidate.team === team);
  if (!innings) return { text: '–', detail: state.ending ? 'Did not bat' : 'Yet to bat' };
  const hasOvers = !state.enteredResult || innings.elapsedBallCount > 0;
  return {
    text: formatInningsScore(innings),
    detail: hasOvers ? `${formatOvers(innings.elapsedBallCount)} ov` : null,
  };
}

/** @type {import('../sportTable.js').Engine} */
export const cricketEngine = {
  key: 'cricket',
  drawText: 'Match tied',
  scoringEventTypes: [
    'innings_started',
    'delivery',
    'batter_retired',
    'penalty_awarded',
    'overs_revised',
    'innings_ended',
  ],
  createState,
  applyEvent,
  findViolation,
  getOutcome,
  getOutcomeByScore,
  getScores: (state) => ({ A: getTeamScore(state, 'A'), B: getTeamScore(state, 'B') }),
  getPlayerFigures,
};
