import {
  applyMatchEvent,
  convertSidesToPlayers,
  getMatchOutcome,
  proposeDelivery,
  reduceMatch,
} from '../../src/index.js';

/** A recorded delivery can carry penalty runs and a retirement, which are separate events here. */
function convertDelivery(state, { penaltyRuns, wicketType, dismissedId, ...fields }) {
  const isRetirement = Boolean(wicketType?.startsWith('retired'));
  const position = fields.innings > state.innings.length ? { over: 0, ball: 1 } : {};
  const wicket = isRetirement ? {} : { wicketType, dismissedId };
  return [
    penaltyRuns && { type: 'penalty_awarded', payload: { runs: penaltyRuns } },
    { type: 'delivery', payload: { ...proposeDelivery(state), ...position, ...fields, ...wicket } },
    isRetirement && {
      type: 'batter_retired',
      payload: { batterId: dismissedId, isOut: wicketType === 'retired_out' },
    },
  ].filter(Boolean);
}

/** Converts "by 3 wickets" to `{ wickets: 3 }`. */
function parseMargin(marginText) {
  if (!marginText) return null;
  const [, count, unit] = marginText.match(/(\d+) (run|wicket)/);
  return { [`${unit}s`]: Number(count) };
}

export function replayMatch({ sport, rules, players, battingFirst, events }) {
  const match = {
    sport,
    players: convertSidesToPlayers(players),
    rulesJson: { ...rules, tossWinner: battingFirst },
  };
  const finalState = events.reduce(
    (state, delivery) => convertDelivery(state, delivery).reduce(applyMatchEvent, state),
    reduceMatch(match, []),
  );
  const outcome = getMatchOutcome(finalState);
  return {
    winner: outcome?.winner,
    margin: parseMargin(outcome?.marginText),
    innings: finalState.innings.map((innings) => ({
      runs: innings.runs,
      wickets: innings.wickets,
      legalBallCount: innings.legalBallCount,
      extras: innings.extras,
      batting: innings.batting,
      bowling: innings.bowling,
      fallOfWickets: innings.fallOfWickets.map((wicket) => wicket.runs),
    })),
  };
}
