import { buildEnding, buildEvents, buildMatch } from '../../test/matchFactories.js';
import { buildRallyEntries } from '../../test/rallyFactories.js';
import { reduceMatch } from './matchState.js';
import { summarizeMatch, summarizePlayers } from './matchSummary.js';

const MATCH = buildMatch({
  sport: 'volleyball',
  players: { A: ['a1', 'shared'], B: ['b1', 'shared'] },
});

function reduceEntries(entries) {
  return reduceMatch(MATCH, buildEvents(entries));
}

describe('summarizeMatch', () => {
  test.each([
    ['a live match', buildRallyEntries(['B'.repeat(3)]), 'live', null, ''],
    ['a win', buildRallyEntries(['B'.repeat(25)]), 'completed', 'B', 'Strikers won 25–0'],
    ['a draw', [buildEnding('by_score')], 'completed', 'draw', 'Match drawn'],
    ['no result', [buildEnding('no_result')], 'completed', null, 'No result'],
  ])('summarizes %s', (title, entries, status, winner, resultText) => {
    expect(summarizeMatch(MATCH, reduceEntries(entries))).toMatchObject({
      status,
      winner,
      resultText,
    });
  });

  test('no result keeps the score', () => {
    const state = reduceEntries([...buildRallyEntries(['A'.repeat(14)]), buildEnding('no_result')]);

    expect(summarizeMatch(MATCH, state).scores.A.text).toBe('14');
  });
});

describe('summarizePlayers', () => {
  test('a player on both sides has one row and no result', () => {
    expect(summarizePlayers(reduceEntries(buildRallyEntries(['A'.repeat(25)])))).toMatchObject([
      { membershipId: 'a1', team: 'A', result: 'won' },
      { membershipId: 'shared', team: 'both', result: null },
      { membershipId: 'b1', team: 'B', result: 'lost' },
    ]);
  });

  test('a player on both sides has personal figures', () => {
    const state = reduceEntries([{ type: 'rally', payload: { team: 'B', scorerId: 'shared' } }]);

    expect(summarizePlayers(state)[1].figures.winningShots).toBe(1);
  });

  test.each([
    ['by_score', 'drawn'],
    ['no_result', null],
  ])('level scores with the ending %s give the result %s', (ending, expectedResult) => {
    expect(summarizePlayers(reduceEntries([buildEnding(ending)]))[0].result).toBe(expectedResult);
  });
});
