import fc from 'fast-check';
import { buildEvents, buildMatch } from '../../test/matchFactories.js';
import { buildRallyEntries } from '../../test/rallyFactories.js';
import { advanceSnapshot, createSnapshot } from './matchSnapshot.js';
import { reduceMatch } from './matchState.js';

const MATCH = buildMatch({ sport: 'tennis' });

const eventIdArbitrary = fc.integer({ min: 1, max: 10 }).map((seq) => `event-${seq}`);
const rallyArbitrary = fc.record({ team: fc.constantFrom('A', 'B') });
const entryArbitrary = fc.oneof(
  rallyArbitrary.map((payload) => ({ type: 'rally', payload })),
  eventIdArbitrary.map((id) => ({ type: 'void', payload: { eventIds: [id] } })),
  fc
    .record({ eventId: eventIdArbitrary, replacement: rallyArbitrary })
    .map((payload) => ({ type: 'amend', payload })),
);

test('advancing one event at a time gives the state of the whole log', () => {
  fc.assert(
    fc.property(fc.array(entryArbitrary, { maxLength: 30 }), (entries) => {
      const log = buildEvents([...buildRallyEntries(['A'.repeat(10)]), ...entries]);

      const snapshot = log.map((event) => [event]).reduce(advanceSnapshot, createSnapshot(MATCH));

      expect(snapshot.state).toEqual(reduceMatch(MATCH, log));
    }),
    { seed: 20270502 },
  );
});
