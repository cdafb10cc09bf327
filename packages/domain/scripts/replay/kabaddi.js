import { getEngine, reduceMatch } from '../../src/index.js';

function convertEvent({ kind, team, scorerId, points, touchPoints, hasBonus, isRaiderOut }) {
  if (kind === 'technical_point') return { type: kind, payload: { team, kind, points } };
  return {
    type: kind,
    payload: { team, kind, scorerId, points: touchPoints, hasBonus, isRaiderOut },
  };
}

export function replayMatch({ sport, rules, events }) {
  const rulesJson = { playersPerSide: rules.playersPerSide, periodCount: rules.halfCount };
  const state = reduceMatch({ sport, rulesJson, players: [] }, events.map(convertEvent));
  return { score: state.score, winner: getEngine(sport).getOutcomeByScore(state).winner };
}
