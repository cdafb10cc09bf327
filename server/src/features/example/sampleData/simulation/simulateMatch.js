import { randomUUID } from 'node:crypto';
import {
  applyMatchEvent,
  createMatchState,
  EVENT_VERSION,
  findMatchViolation,
  getMatchOutcome,
  TEAMS,
} from '@toli/domain';
import { addDuration, MINUTE_MS } from '../../../../clock.js';
import { pickCricketEvent } from './cricketEvents.js';
import { pickFootballEvent, pickKabaddiEvent } from './timedEvents.js';

function pickRallyEvent(state, random) {
  const team = random.pickItem(TEAMS);
  return { type: 'rally', payload: { team, scorerId: random.pickItem(state.players[team]) } };
}

/** `pickEvent(state, random, time)` is called once in every `stepMs` of the match. */
const SIMULATORS_BY_SPORT = {
  badminton: { pickEvent: pickRallyEvent, stepMs: 20_000 },
  cricket: { pickEvent: pickCricketEvent, stepMs: 25_000 },
  football: { pickEvent: pickFootballEvent, stepMs: MINUTE_MS },
  kabaddi: { pickEvent: pickKabaddiEvent, stepMs: 30_000 },
};

/** Returns the event log of `match` up to its result, or up to `maxDurationMs` after `startsAt`. */
export function simulateMatch(match, random, { startsAt, maxDurationMs = Infinity }) {
  const { pickEvent, stepMs } = SIMULATORS_BY_SPORT[match.sport];
  const events = [];
  let state = createMatchState(match);

  for (let offsetMs = 0; offsetMs <= maxDurationMs && !getMatchOutcome(state); offsetMs += stepMs) {
    const occurredAt = addDuration(startsAt, offsetMs).toISOString();
    const fields = pickEvent(state, random, occurredAt);
    if (!fields) continue;
    const seq = events.length + 1;
    const event = { id: randomUUID(), seq, version: EVENT_VERSION, occurredAt, ...fields };
    const violation = findMatchViolation(state, event);
    if (violation) throw new Error(`event.seq ${seq} of type ${event.type}: ${violation}`);
    state = applyMatchEvent(state, event);
    events.push(event);
  }
  return events;
}
