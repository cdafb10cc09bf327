import { playCricket } from '../../test/cricketFactories.js';
import { buildEvents } from '../../test/matchFactories.js';
import { getMatchOutcome, reduceMatch } from './matchState.js';
import { summarizePlayers } from './matchSummary.js';
import { listUndoEventIds } from './undo.js';

test.each([
  ['nothing before the first score', 'badminton', ['serve_changed'], []],
  ['the last score', 'badminton', ['rally', 'rally'], ['event-2']],
  [
    'what followed the last score',
    'cricket',
    ['delivery', 'batters_changed'],
    ['event-1', 'event-2'],
  ],
  ['an early end alone', 'badminton', ['rally', 'match_ended'], ['event-2']],
  ['no late arrival', 'cricket', ['delivery', 'player_added'], ['event-1']],
  ['no event that the engine exempts', 'football', ['score', 'clock_paused'], ['event-1']],
])('undo voids %s', (title, sport, types, expectedIds) => {
  const events = buildEvents(types.map((type) => ({ type })));

  expect(listUndoEventIds(sport, events)).toEqual(expectedIds);
});

describe('after undoing the winning four', () => {
  function undoWinningFour() {
    const { match, events } = playCricket([2, { wicketType: 'bowled' }, 2, 4], {
      players: { A: ['a1'], B: ['b1'] },
    });
    const eventIds = listUndoEventIds('cricket', events);
    return reduceMatch(match, [...events, { id: 'undo', type: 'void', payload: { eventIds } }]);
  }

  test('the match is live', () => {
    expect(getMatchOutcome(undoWinningFour())).toBeNull();
  });

  test('the batter has no win and four runs fewer', () => {
    expect(summarizePlayers(undoWinningFour())[1]).toMatchObject({
      result: null,
      figures: { runs: 2 },
    });
  });
});
