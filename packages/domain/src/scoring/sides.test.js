import { getShortTeamName } from './sides.js';

test.each([
  ['Chai Chargers', 'Chargers'],
  ['Pashan FC', 'Pashan FC'],
  ['Sneha and Rohan', 'Sneha and Rohan'],
  ['Vada Pav Kings', 'Vada Pav Kings'],
])('against Misal Kings, the short name of %s is %s', (teamA, expectedName) => {
  expect(getShortTeamName({ teamA, teamB: 'Misal Kings' }, 'A')).toBe(expectedName);
});
