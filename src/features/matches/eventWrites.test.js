import { buildEvents } from '../../../packages/domain/test/matchFactories';
import { buildRallyEntries } from '../../../packages/domain/test/rallyFactories';
import { buildScore } from '../../../packages/domain/test/timedFactories';
import { EVENT_WRITES } from './eventWrites';

const UNDO = { type: 'void', payload: { eventIds: ['event-2'] } };

test.each([
  ['badminton', buildRallyEntries(['AB']), '1 rally'],
  ['football', [buildScore('A'), buildScore('B')], '1 score entry'],
])('describeWrite omits an undone %s event', (sport, entries, expectedTitle) => {
  const batch = buildEvents([...entries, UNDO]).map((event) => ({ event }));

  expect(EVENT_WRITES.recordMatchEvent.describeWrite({ sport }, batch).title).toBe(expectedTitle);
});
