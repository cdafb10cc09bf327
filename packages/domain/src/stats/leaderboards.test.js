import { buildLeaderboard, listLeaderboards } from './leaderboards.js';

test.each([
  ['cricket', ['Runs', 'Wickets', 'Wins', 'Awards']],
  ['futsal', ['Goals', 'Assists', 'Wins', 'Awards']],
  ['basketball', ['Points', 'Threes', 'Wins', 'Awards']],
  ['kabaddi', ['Points', 'Tackles', 'Wins', 'Awards']],
  ['tennis', ['Wins', 'Sets', 'Games', 'Awards']],
])('the leaderboards of %s are %j', (sport, expectedLabels) => {
  expect(listLeaderboards(sport).map(({ label }) => label)).toEqual(expectedLabels);
});

test('equal values share a rank, with the lower matchCount first', () => {
  const players = [
    { membershipId: 'imran', matchCount: 1, goalCount: 2 },
    { membershipId: 'rohan', matchCount: 6, goalCount: 5 },
    { membershipId: 'arjun', matchCount: 4, goalCount: 5 },
  ];

  expect(buildLeaderboard(players, 'goalCount')).toEqual([
    { membershipId: 'arjun', rank: 1, value: 5, caption: '4 matches' },
    { membershipId: 'rohan', rank: 1, value: 5, caption: '6 matches' },
    { membershipId: 'imran', rank: 3, value: 2, caption: '1 match' },
  ]);
});

test('a player with a value of 0 is not ranked', () => {
  const players = [{ membershipId: 'imran', matchCount: 1, wickets: 0 }];

  expect(buildLeaderboard(players, 'wickets')).toEqual([]);
});
