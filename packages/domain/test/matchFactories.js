import { convertSidesToPlayers, EVENT_VERSION } from '../src/index.js';

const START_TIME = '2027-05-02T01:30:00.000Z';
const DEFAULT_PLAYERS = { A: ['a1', 'a2', 'a3'], B: ['b1', 'b2', 'b3'] };

/** Returns a match for reduceMatch. `players` is `{ A, B }`: membership ids in batting order. */
export function buildMatch({ sport, rulesJson = {}, players = DEFAULT_PLAYERS }) {
  return {
    sport,
    rulesJson,
    teamA: 'Chargers',
    teamB: 'Strikers',
    players: convertSidesToPlayers(players),
  };
}

/** Completes each `{ type, payload }` to an event of one log. The default ids are `event-<seq>`. */
export function buildEvents(entries) {
  return entries.map((entry, index) => ({
    id: `event-${index + 1}`,
    seq: index + 1,
    version: EVENT_VERSION,
    payload: {},
    occurredAt: START_TIME,
    ...entry,
  }));
}

export function buildEnding(ending) {
  return { type: 'match_ended', payload: { ending } };
}
