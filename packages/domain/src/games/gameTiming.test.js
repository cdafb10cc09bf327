import { isGameUpcoming, isRsvpOpen, partitionGames } from './gameTiming.js';

const GAME = { status: 'scheduled', startsAt: '2027-05-02T01:30:00.000Z' };

test.each([
  ['2027-05-02T01:29:59Z', true],
  ['2027-05-02T01:30:00Z', false],
])('isRsvpOpen at %s is %s', (now, expected) => {
  expect(isRsvpOpen(GAME, new Date(now))).toBe(expected);
});

test.each([
  ['live', '2027-05-02T05:29:00Z', true],
  ['live', '2027-05-02T05:30:00Z', false],
  ['completed', '2027-05-02T02:00:00Z', false],
])('isGameUpcoming for status %s at %s is %s', (status, now, expected) => {
  expect(isGameUpcoming({ ...GAME, status }, new Date(now))).toBe(expected);
});

test('partitionGames lists upcoming games soonest first and past games latest first', () => {
  const games = ['05-16', '04-18', '05-09', '04-25'].map((id) => ({
    id,
    status: 'scheduled',
    startsAt: `2027-${id}T01:30:00.000Z`,
  }));

  expect(partitionGames(games, new Date('2027-05-01T00:00:00Z'))).toMatchObject({
    upcomingGames: [{ id: '05-09' }, { id: '05-16' }],
    pastGames: [{ id: '04-25' }, { id: '04-18' }],
  });
});

test('partitionGames lists a cancelled game as upcoming before its start', () => {
  const { upcomingGames } = partitionGames(
    [{ ...GAME, status: 'cancelled' }],
    new Date('2027-05-01T00:00:00Z'),
  );

  expect(upcomingGames).toHaveLength(1);
});
