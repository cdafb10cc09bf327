import { buildEvents, buildMatch } from '../../test/matchFactories.js';
import { buildRallyEntries } from '../../test/rallyFactories.js';
import { findMatchViolation, getMatchOutcome, reduceMatch } from './matchState.js';

const MATCH = buildMatch({ sport: 'badminton', players: { A: ['a1'], B: ['b1'] } });
const ARRIVAL = { type: 'player_added', payload: { team: 'B', membershipId: 'b2' } };
const RALLIES_TO_14_11 = buildRallyEntries(['B'.repeat(11), 'A'.repeat(14)]);

function reduceEntries(entries) {
  return reduceMatch(MATCH, buildEvents(entries));
}

test('rulesJson overrides only the rules that it names', () => {
  const match = buildMatch({ sport: 'cricket', rulesJson: { overCount: 5 } });

  expect(reduceMatch(match, []).rules).toMatchObject({ overCount: 5, isRebowlEnabled: true });
});

test('a late arrival joins the end of a side once', () => {
  expect(reduceEntries([ARRIVAL, ARRIVAL]).players).toEqual({ A: ['a1'], B: ['b1', 'b2'] });
});

test('an unfinished match has no outcome', () => {
  expect(getMatchOutcome(reduceEntries(RALLIES_TO_14_11))).toBeNull();
});

test('the engine refuses a rally after the end', () => {
  const [rally] = buildRallyEntries(['A']);

  expect(findMatchViolation(reduceEntries(buildRallyEntries(['A'.repeat(21)])), rally)).toMatch(
    /over/,
  );
});

test('a correction is allowed after the end', () => {
  const undo = { type: 'void', payload: { eventIds: ['event-21'] } };

  expect(findMatchViolation(reduceEntries(buildRallyEntries(['A'.repeat(21)])), undo)).toBeNull();
});
