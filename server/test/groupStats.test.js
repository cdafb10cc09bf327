import { SPORT_KEYS } from '@toli/domain';
import { expect, test } from 'vitest';
import { cancelGame, createGame, setRsvp } from './factories/games.js';
import { createGuests, createMember } from './factories/groups.js';
import { claimPayment, createSplitGame, recordPayment } from './factories/payments.js';
import { createResult, createRivalry, getGroupStats, getPastTime } from './factories/results.js';
import { createUser } from './factories/users.js';
import { readBody } from './support/apiClient.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

async function listPlayedGames(account, group, query = {}) {
  return (await readBody(account.get(`/groups/${group.id}/analytics`).query(query))).playedGames;
}

test.each([
  ['all_time', { matchCount: 2, goalCount: 4, winCount: 1 }],
  ['month', { matchCount: 1, goalCount: 1, winCount: 0 }],
])('group stats sum the matches of a guest in period %s', async (period, expectedTotals) => {
  const rivalry = await createRivalry(server);
  await createResult(server, rivalry, { score: { A: 2, B: 1 } });
  await createResult(server, rivalry, { score: { A: 0, B: 3 }, ageDays: 40 });

  const { players } = await getGroupStats(rivalry.captain, rivalry.group, { period });

  const guest = players.find((player) => player.membershipId === rivalry.idsByTeam.B[0]);
  expect(guest).toMatchObject(expectedTotals);
});

test.each([
  [undefined, 'hockey', 2],
  ['football', 'football', 1],
])('the sport parameter %s selects %s', async (sport, expectedSport, matchCount) => {
  const rivalry = await createRivalry(server);
  await createResult(server, rivalry, { sport: 'football' });
  await createResult(server, rivalry, { sport: 'hockey' });
  await createResult(server, rivalry, { sport: 'hockey' });

  expect(await getGroupStats(rivalry.captain, rivalry.group, { sport })).toMatchObject({
    sport: expectedSport,
    players: [{ matchCount }, { matchCount }],
  });
});

test.each(SPORT_KEYS)('the schema has every leaderboard counter of %s', async (sport) => {
  const { captain, group } = await createRivalry(server);

  expect((await getGroupStats(captain, group, { sport, period: 'year' })).players).toEqual([]);
});

test('a group without matches has its main sport and no players', async () => {
  const { captain, group } = await createRivalry(server);

  expect(await getGroupStats(captain, group)).toEqual({
    sport: 'cricket',
    sports: [],
    players: [],
  });
});

test.each([
  ['stats', 'free', 'captain'],
  ['stats', 'player', 'captain'],
  ['analytics', 'captain', 'club'],
])(
  '%s of a Club owner’s group are refused to a member on plan %s',
  async (resource, plan, requiredPlan) => {
    const { group } = await createRivalry(server);
    const member = await createMember(server, group, { plan });

    expect(await member.get(`/groups/${group.id}/${resource}`)).toMatchObject({
      status: 403,
      body: { code: 'plan_required', details: { requiredPlan } },
    });
  },
);

test.each(['stats', 'analytics'])('a non-member gets 404 for %s', async (resource) => {
  const { group } = await createRivalry(server);
  const account = await createUser(server, { plan: 'club' });

  expect((await account.get(`/groups/${group.id}/${resource}`)).status).toBe(404);
});

test('collection counts a claim as pending and omits a waived share', async () => {
  const { captain, group, game, member, guestId } = await createSplitGame(server);
  await claimPayment(member, game);
  await recordPayment(captain, game, guestId, { status: 'waived' });
  const viewer = await createMember(server, group, { plan: 'club' });

  expect(await listPlayedGames(viewer, group)).toMatchObject([
    { collectedPaise: 15000, pendingPaise: 30000, pendingShareCount: 2 },
  ]);
});

test('attendees exclude the waitlist until attendance is saved', async () => {
  const { captain, group } = await createRivalry(server);
  const guestIds = await createGuests(captain, group, 3);
  const game = await createGame(captain, group, { playerCap: 2 });
  for (const guestId of guestIds) await setRsvp(captain, game, 'going', guestId);
  server.clock.setNow(game.startsAt);

  const [playedGame] = await listPlayedGames(captain, group);

  expect(playedGame.attendeeIds).toEqual(guestIds.slice(0, 2));
});

test('analytics lists the latest gameCount games that have started and are not cancelled', async () => {
  const { captain, group } = await createRivalry(server);
  const games = [];
  for (const ageDays of [28, 21, 14, 7, -7]) {
    games.push(await createGame(captain, group, { startsAt: getPastTime(server, ageDays) }));
  }
  await cancelGame(captain, games[2]);

  const playedGames = await listPlayedGames(captain, group, { gameCount: 2 });

  expect(playedGames.map((game) => game.id)).toEqual([games[1].id, games[3].id]);
});
