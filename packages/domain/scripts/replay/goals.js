import {
  buildScorePayload,
  getMatchOutcome,
  getShootoutScore,
  reduceMatch,
} from '../../src/index.js';
import { joinClock } from '../../src/scoring/timed/minutes.js';
import { buildEvents, buildMatch } from '../../test/matchFactories.js';
import { MATCH_ENDED } from '../../test/timedFactories.js';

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
  // The engine has to end a shoot-out by itself.
  const endingEvents = rules.hasShootout ? [] : [MATCH_ENDED];
  const state = reduceMatch(
    buildMatch({ sport, rulesJson }),
    buildEvents([...events.map(convertEvent), ...endingEvents]),
  );
  return {
    score: state.score,
    shootout: getShootoutScore(state),
    winner: getMatchOutcome(state)?.winner,
  };
}
