import { assignPlayer, fillSides, findSidesViolation, substitutePlayer } from './lineup.js';

const SIDES = { A: ['a', 'b'], B: ['c'] };

test.each([
  [['B'], { A: ['b'], B: ['c', 'a'] }],
  [['A', 'B'], { A: ['b', 'a'], B: ['c', 'a'] }],
  [[], { A: ['b'], B: ['c'] }],
])('assignPlayer leaves the player in teams %j only', (teams, expectedSides) => {
  expect(assignPlayer(SIDES, 'a', teams)).toEqual(expectedSides);
});

test('fillSides adds each player to the smaller side', () => {
  expect(fillSides(SIDES, ['d', 'e'], 'cricket')).toEqual({ A: ['a', 'b', 'e'], B: ['c', 'd'] });
});

test('fillSides stops at two a side in a racket sport', () => {
  expect(fillSides(SIDES, ['d', 'e'], 'badminton')).toEqual({ A: ['a', 'b'], B: ['c', 'd'] });
});

test('substitutePlayer keeps the index of the outgoing player', () => {
  expect(substitutePlayer(SIDES, 'a', 'd')).toEqual({ A: ['d', 'b'], B: ['c'] });
});

test.each([
  ['cricket', { A: ['a', 'b', 'c'], B: ['d'] }, null],
  ['tennis', { A: ['a', 'b'], B: ['c'] }, null],
  ['cricket', { A: ['a', 'b'], B: [] }, 'Each side needs at least one player.'],
  ['cricket', { A: ['a'], B: ['a'] }, 'A match needs at least two players.'],
  ['tennis', { A: ['a', 'b', 'c'], B: ['d'] }, 'Two a side at most. Move a player or sit one out.'],
])('findSidesViolation for %s with %j is %j', (sport, sides, expectedViolation) => {
  expect(findSidesViolation(sides, sport)).toBe(expectedViolation);
});
