import { listMonthlyCollections, rankAttendees, summarizeAttendance } from './analytics.js';

const FULL_GAME = { playerCap: 2, attendeeIds: ['arjun', 'rohan'] };
const HALF_FULL_GAME = { playerCap: 2, attendeeIds: ['rohan'] };

test('attendance has an average with one decimal and the count of full games', () => {
  expect(summarizeAttendance([FULL_GAME, FULL_GAME, HALF_FULL_GAME])).toEqual({
    averageCount: 1.7,
    fullGameCount: 2,
    playerCap: 2,
  });
});

test('a game without a playerCap is not full, and leaves no common playerCap', () => {
  const games = [FULL_GAME, { ...FULL_GAME, playerCap: null }];

  expect(summarizeAttendance(games)).toMatchObject({ fullGameCount: 1, playerCap: null });
});

test('attendees are ranked by the number of games attended', () => {
  expect(rankAttendees([FULL_GAME, HALF_FULL_GAME])).toEqual([
    { membershipId: 'rohan', rank: 1, value: 2 },
    { membershipId: 'arjun', rank: 2, value: 1 },
  ]);
});

test('collections are summed by month in Asia/Kolkata, omitting a month without shares', () => {
  const games = [
    { startsAt: '2027-04-30T18:29:00Z', collectedPaise: 0, pendingPaise: 0 },
    { startsAt: '2027-04-30T18:30:00Z', collectedPaise: 60000, pendingPaise: 0 },
    { startsAt: '2027-05-08T01:30:00Z', collectedPaise: 45000, pendingPaise: 15000 },
  ];

  expect(listMonthlyCollections(games)).toEqual([
    { month: '2027-05', collectedPaise: 105000, pendingPaise: 15000, totalPaise: 120000 },
  ]);
});
