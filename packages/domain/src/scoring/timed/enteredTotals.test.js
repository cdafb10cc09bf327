import { buildTotals, findTotalsViolation, parseEnteredPoints } from './enteredTotals.js';

const PLAYER_TOTALS = [
  { scorerId: 'a1', points: 18 },
  { scorerId: 'a2', points: 0 },
];

test.each([
  [' 54 ', { points: 54 }],
  ['', { points: 0 }],
  ['-1', { violation: 'A score can’t be below 0.' }],
  ['12.5', { violation: 'Enter a score as a whole number, like 24.' }],
  ['99999999999', { violation: 'A score can’t be over 300.' }],
])('parseEnteredPoints(%j) is %j', (text, expected) => {
  expect(parseEnteredPoints(text)).toEqual(expected);
});

test('buildTotals leaves the remaining points without a scorer', () => {
  expect(buildTotals({ team: 'A', points: 54, playerTotals: PLAYER_TOTALS })).toEqual([
    { team: 'A', scorerId: 'a1', points: 18 },
    { team: 'A', points: 36 },
  ]);
});

test('player points above the team score are refused', () => {
  expect(
    findTotalsViolation({ teamName: 'Chargers', points: 17, playerTotals: PLAYER_TOTALS }),
  ).toBe('Chargers scored 17, but their players add up to 18 points.');
});
