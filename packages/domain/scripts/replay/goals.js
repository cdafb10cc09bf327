import { buildScorePayload, getEngine, getShootoutScore, reduceMatch } from '../../src/index.js';
import { joinClock } from '../../src/scoring/timed/minutes.js';

function convertEvent({ kind, team, scorerId, minute, addedMinute }) {
  if (kind.startsWith('shootout_')) {
    return { type: 'shootout_kick', payload: { team, kind, scorerId } };
  }
  const clock = minute && joinClock(minute, addedMinute);
  return { type: 'score', payload: buildScorePayload({ team, kind, scorerId, clock }) };
}

export function replayMatch({ sport, rules, events }) {
  const rulesJson = {
    periodCount: rules.periodCount ?? rules.halfCount,
    periodMinutes: rules.periodMinutes ?? rules.halfMinutes,
  };
  const state = reduceMatch({ sport, rulesJson, players: [] }, events.map(convertEvent));
  const engine = getEngine(sport);
  // The engine has to end a shoot-out by itself.
  const outcome = rules.hasShootout ? engine.getOutcome(state) : engine.getOutcomeByScore(state);
  return {
    score: state.score,
    shootout: getShootoutScore(state),
    winner: outcome?.winner,
  };
}
