import fc from 'fast-check';
import { listPlayingIds } from './lineup.js';
import { rotateSides } from './rotation.js';

const FIVE_IDS = ['a', 'b', 'c', 'd', 'e'];

function buildHistory({ availableIds, matchCount, sideSize = 2 }) {
  return Array.from({ length: matchCount }).reduce(
    (history) => [...history, rotateSides({ availableIds, history, sideSize })],
    [],
  );
}

function formatPair(ids) {
  return [...ids].sort().join('');
}

test('each of 5 players rests once in 5 doubles matches', () => {
  const history = buildHistory({ availableIds: FIVE_IDS, matchCount: 5 });

  const restingIds = history.flatMap((sides) =>
    FIVE_IDS.filter((id) => !listPlayingIds(sides).includes(id)),
  );

  expect(restingIds.sort()).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('each of the 10 pairs among 5 players plays once in 5 doubles matches', () => {
  const history = buildHistory({ availableIds: FIVE_IDS, matchCount: 5 });

  const pairs = history.flatMap((sides) => [formatPair(sides.A), formatPair(sides.B)]);

  expect(pairs.sort()).toEqual(['ab', 'ac', 'ad', 'ae', 'bc', 'bd', 'be', 'cd', 'ce', 'de']);
});

test('singles among 4 players is a round robin', () => {
  const history = buildHistory({ availableIds: ['a', 'b', 'c', 'd'], matchCount: 6, sideSize: 1 });

  const pairings = history.map((sides) => formatPair(listPlayingIds(sides)));

  expect(pairings.sort()).toEqual(['ab', 'ac', 'ad', 'bc', 'bd', 'cd']);
});

test('a late arrival plays the next match', () => {
  const history = buildHistory({ availableIds: FIVE_IDS, matchCount: 3 });

  const sides = rotateSides({ availableIds: [...FIVE_IDS, 'late'], history, sideSize: 2 });

  expect(listPlayingIds(sides)).toContain('late');
});

test('match counts differ by at most 1 for any number of players and matches', () => {
  const property = fc.property(
    fc.integer({ min: 4, max: 14 }),
    fc.integer({ min: 1, max: 10 }),
    (playerCount, matchCount) => {
      const availableIds = Array.from({ length: playerCount }, (_, index) => `player-${index}`);
      const playingIds = buildHistory({ availableIds, matchCount }).flatMap(listPlayingIds);

      const counts = availableIds.map((id) => playingIds.filter((other) => other === id).length);

      expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
    },
  );

  fc.assert(property, { seed: 2027, numRuns: 25 });
});
