import {
  applyMatchEvent,
  getCricketPhase,
  listAvailableBatterIds,
  listBowlerOptions,
  proposeBatters,
  proposeDelivery,
  proposeOpeners,
  reduceMatch,
} from '../src/index.js';
import { buildEvents, buildMatch } from './matchFactories.js';

const PHASE_EVENT_TYPES = {
  openers: 'innings_started',
  innings_break: 'innings_started',
  batter: 'batters_changed',
  bowler: 'bowler_changed',
};

const PAYLOAD_BUILDERS = {
  innings_started: proposeOpeners,
  batters_changed: (state) => proposeBatters(state, listAvailableBatterIds(state)[0]),
  bowler_changed: (state) => ({
    bowlerId: listBowlerOptions(state).find((option) => !option.restriction).id,
  }),
};

/** Returns the event that a scorer who accepts every default would record before a delivery. */
export function findDefaultEvent(state) {
  const type = PHASE_EVENT_TYPES[getCricketPhase(state)];
  return type && { type, payload: PAYLOAD_BUILDERS[type](state) };
}

/**
 * Returns the `{ type, payload }` entries that play `steps` in `match`. A step is an entry, runs off
 * the bat, or the changes for proposeDelivery. Openers, batters and bowlers come in order.
 */
export function buildCricketEntries(match, steps) {
  const entries = [];
  let state = reduceMatch(match, []);

  function addEntry(entry) {
    entries.push(entry);
    state = applyMatchEvent(state, entry);
  }

  function addDelivery(changes) {
    while (findDefaultEvent(state)) addEntry(findDefaultEvent(state));
    addEntry({ type: 'delivery', payload: proposeDelivery(state, changes) });
  }

  for (const step of steps) {
    if (step.type) addEntry(step);
    else addDelivery(typeof step === 'number' ? { runs: step } : step);
  }
  return entries;
}

/** Returns `{ match, events, state }` after `steps`, as in buildCricketEntries. */
export function playCricket(steps, { rules, players } = {}) {
  const match = buildMatch({ sport: 'cricket', rulesJson: rules, players });
  const events = buildEvents(buildCricketEntries(match, steps));
  return { match, events, state: reduceMatch(match, events) };
}

/** Returns the state of a played match without the events `eventIds`. */
export function voidEvents({ match, events }, eventIds) {
  return reduceMatch(match, [...events, { id: 'void', type: 'void', payload: { eventIds } }]);
}
