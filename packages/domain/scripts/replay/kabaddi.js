import { getMatchOutcome, reduceMatch } from '../../src/index.js';
import { buildEvents, buildMatch } from '../../test/matchFactories.js';
import { MATCH_ENDED } from '../../test/timedFactories.js';

function convertEvent({ kind, team, scorerId, points, touchPoints, hasBonus, isRaiderOut }) {
  if (kind === 'technical_point') return { type: kind, payload: { team, kind, points } };
  return {
    type: kind,
    payload: { team, kind, scorerId, points: touchPoints, hasBonus, isRaiderOut },
  };
}

export function replayMatch({ sport, rules, events }) {
  const rulesJson = { playersPerSide: rules.playersPerSide, periodCount: rules.halfCount };
  const state = reduceMatch(
    buildMatch({ sport, rulesJson, players: { A: [], B: [] } }),
    buildEvents([...events.map(convertEvent), MATCH_ENDED]),
  );
  return { score: state.score, winner: getMatchOutcome(state).winner };
}
