import { addCounters } from '../../collections.js';
import { listBatters, listBowlers } from './innings.js';

const FIELDING_COUNTERS = {
  caught: 'catchCount',
  stumped: 'stumpingCount',
  run_out: 'runOutCount',
};

function listInningsFigures(innings) {
  const batters = listBatters(innings);
  const batting = batters.map(({ id, runs, ballCount, fourCount, sixCount, dismissal }) => ({
    id,
    inningsCount: 1,
    dismissalCount: dismissal ? 1 : 0,
    runs,
    ballCount,
    fourCount,
    sixCount,
  }));
  const bowling = listBowlers(innings).map(
    ({ id, wickets, legalBallCount, runs, maidenCount }) => ({
      id,
      wickets,
      bowledBallCount: legalBallCount,
      concededRuns: runs,
      maidenCount,
    }),
  );
  const fielding = batters
    .map((batter) => batter.dismissal)
    .filter((dismissal) => dismissal?.fielderId && dismissal.wicketType in FIELDING_COUNTERS)
    .map(({ fielderId, wicketType }) => ({ id: fielderId, [FIELDING_COUNTERS[wicketType]]: 1 }));
  return [...batting, ...bowling, ...fielding];
}

function listEnteredFigures({ performances }) {
  return performances.map(({ playerId, runs, wickets }) => ({
    id: playerId,
    runs,
    wickets,
    enteredRuns: runs,
    enteredWickets: wickets,
  }));
}

/**
 * A counter that does not apply to a player is absent. `enteredRuns` and `enteredWickets` are the
 * part of `runs` and `wickets` that has no deliveries, which averages and rates must exclude.
 */
export function getPlayerFigures(state) {
  const rows = state.enteredResult
    ? listEnteredFigures(state.enteredResult)
    : state.innings.flatMap(listInningsFigures);
  const figuresById = {};
  for (const { id, ...counters } of rows) {
    figuresById[id] = addCounters(figuresById[id], counters);
  }
  return figuresById;
}
