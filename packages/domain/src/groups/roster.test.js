import { searchMemberships } from './roster.js';

const MEMBERSHIPS = [{ name: 'Joël D’Souza' }, { name: 'K. Rahul' }, { name: 'ओंकार जाधव' }];

test.each([
  ['', ['Joël D’Souza', 'K. Rahul', 'ओंकार जाधव']],
  [" D'SOUZA  joel", ['Joël D’Souza']],
  ['k rahul', ['K. Rahul']],
  ['जाधव', ['ओंकार जाधव']],
  ['asha', []],
])('searchMemberships finds %j in %j', (searchText, expectedNames) => {
  expect(searchMemberships(MEMBERSHIPS, searchText).map(({ name }) => name)).toEqual(expectedNames);
});
