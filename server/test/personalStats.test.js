import { expect, test } from 'vitest';
import { createFinishedMatch, pickPlayerOfMatch } from './factories/cards.js';
import { createGame, updateGame } from './factories/games.js';
import { createGuests, joinGroup } from './factories/groups.js';
import { postEvents } from './factories/matches.js';
import {
  createResult,
  createRivalry,
  getPastTime,
  getPersonalStats,
  scoreCricketMatch,
} from './factories/results.js';
import { buildGoal, createSampleMatch, END_BY_SCORE } from './factories/sampleMatch.js';
import { createUser } from './factories/users.js';
import { readBody } from './support/apiClient.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

async function getTotals(account, query) {
  return (await getPersonalStats(account, query)).sports[0].totals;
}

async function createCricketGame() {
  const { captain, group } = await createRivalry(server);
  const guestIds = await createGuests(captain, group, 4);
  return { captain, guestIds, game: await createGame(captain, group) };
}

test('each sport has its own record, with draws apart', async () => {
  const rivalry = await createRivalry(server);
  await createResult(server, rivalry, { score: { A: 2, B: 1 } });
  await createResult(server, rivalry, { score: { A: 3, B: 3 } });
  await createResult(server, rivalry, { sport: 'hockey', score: { A: 0, B: 1 } });

  expect((await getPersonalStats(rivalry.captain)).sports).toMatchObject([
    { sport: 'football', totals: { winCount: 1, lossCount: 0, drawCount: 1, goalCount: 5 } },
    { sport: 'hockey', totals: { winCount: 0, lossCount: 1, drawCount: 0, goalCount: 0 } },
  ]);
});

test('recent results are latest first, and recent figures oldest first', async () => {
  const rivalry = await createRivalry(server);
  await createResult(server, rivalry, { ageDays: 1, score: { A: 0, B: 1 } });
  await createResult(server, rivalry, { ageDays: 2, score: { A: 4, B: 1 } });

  expect(await getPersonalStats(rivalry.captain)).toMatchObject({
    recentResults: ['lost', 'won'],
    sports: [{ recentFigures: [{ goalCount: 4 }, { goalCount: 0 }] }],
  });
});

test.each([
  ['free', 'quarter', 1],
  ['player', 'year', 3],
  ['captain', 'all_time', 4],
  ['club', 'all_time', 4],
])('the default period of plan %s is %s', async (plan, period, matchCount) => {
  const rivalry = await createRivalry(server, { plan });
  for (const ageDays of [80, 81, 355, 356]) await createResult(server, rivalry, { ageDays });
  server.clock.setNow(getPastTime(server, -10));

  const stats = await getPersonalStats(rivalry.captain);

  expect(stats).toMatchObject({ period, sports: [{ totals: { matchCount } }] });
  expect(stats.recentResults).toHaveLength(matchCount);
  expect(stats.sports[0].recentFigures).toHaveLength(matchCount);
});

test.each([
  [{ plan: 'free' }, 'year', 'player'],
  [{ plan: 'player' }, 'all_time', 'captain'],
  [{ plan: 'club', planExpiresAt: '2027-04-01T00:00:00Z' }, 'year', 'player'],
])('a user with %j is refused period %s', async (fields, period, requiredPlan) => {
  const account = await createUser(server, fields);

  expect(await account.get('/stats').query({ period })).toMatchObject({
    status: 403,
    body: { code: 'plan_required', details: { requiredPlan } },
  });
});

test('innings of 10, 20 not out and did not bat are 3 matches, 2 innings and 1 dismissal', async () => {
  const { captain, game, guestIds } = await createCricketGame();
  const [B, partnerIds] = [guestIds.slice(0, 2), guestIds.slice(2)];
  const asOpener = { captain, idsByTeam: { A: [captain.membershipId, ...partnerIds], B } };
  const asLastBatter = { captain, idsByTeam: { A: [...partnerIds, captain.membershipId], B } };

  await scoreCricketMatch(asOpener, game, [4, 6, { wicketType: 'bowled' }]);
  await scoreCricketMatch(asOpener, game, [4, 4, 6, 6]);
  await scoreCricketMatch(asLastBatter, game, [2]);

  expect(await getTotals(captain)).toMatchObject({
    matchCount: 3,
    inningsCount: 2,
    dismissalCount: 1,
    runs: 30,
  });
});

test.each(['quarter', 'all_time'])(
  'undoing the winning four removes the win and 4 runs from period %s',
  async (period) => {
    const { captain, game, guestIds } = await createCricketGame();
    const idsByTeam = { A: guestIds.slice(0, 2), B: [captain.membershipId, guestIds[2]] };
    const match = await scoreCricketMatch({ captain, idsByTeam }, game, [4, 0, 0, 0, 0, 0, 2, 4]);
    expect(await getTotals(captain, { period })).toMatchObject({ runs: 6, winCount: 1 });

    const eventIds = [match.events.at(-1).id];
    const { status } = await postEvents(captain, match, [{ type: 'void', payload: { eventIds } }]);

    expect(status).toBe('live');
    expect(await getTotals(captain, { period })).toMatchObject({ runs: 2, winCount: 0 });
  },
);

test('correcting a goal after the match changes the result and the totals', async () => {
  const { captain, match, vikramId } = await createSampleMatch(server);
  const entries = [buildGoal('A', captain.membershipId), END_BY_SCORE];
  const finishedMatch = await postEvents(captain, match, entries);
  const replacement = buildGoal('B', vikramId).payload;

  await postEvents(captain, finishedMatch, [
    { type: 'amend', payload: { eventId: finishedMatch.events[0].id, replacement } },
  ]);

  expect(await getTotals(captain)).toMatchObject({ goalCount: 0, winCount: 0, lossCount: 1 });
});

test('a player on both sides has figures and no win or loss', async () => {
  const rivalry = await createRivalry(server);
  const { A, B } = rivalry.idsByTeam;

  await createResult(server, { ...rivalry, idsByTeam: { A, B: [...B, ...A] } });

  expect(await getTotals(rivalry.captain)).toMatchObject({
    goalCount: 2,
    winCount: 0,
    lossCount: 0,
  });
});

test('a deleted match leaves the stats', async () => {
  const rivalry = await createRivalry(server);
  const match = await createResult(server, rivalry);

  await readBody(rivalry.captain.delete(`/games/${match.gameId}/matches/${match.id}`));

  expect(await getPersonalStats(rivalry.captain)).toMatchObject({ recentResults: [], sports: [] });
});

test('a deleted group leaves the stats', async () => {
  const rivalry = await createRivalry(server);
  await createResult(server, rivalry);
  await createResult(server, rivalry);

  await readBody(rivalry.captain.delete(`/groups/${rivalry.group.id}`));

  expect((await getPersonalStats(rivalry.captain)).sports).toEqual([]);
});

test('a game that is moved out of the window leaves the stats', async () => {
  const rivalry = await createRivalry(server, { plan: 'free' });
  const match = await createResult(server, rivalry);

  await updateGame(rivalry.captain, { id: match.gameId }, { startsAt: getPastTime(server, 91) });

  expect((await getPersonalStats(rivalry.captain)).sports).toEqual([]);
});

test('a user who claims a guest gets the record of that guest', async () => {
  const rivalry = await createRivalry(server);
  await createResult(server, rivalry);

  const member = await joinGroup(await createUser(server), rivalry.group, rivalry.idsByTeam.B[0]);

  expect(await getTotals(member)).toMatchObject({ lossCount: 1, goalCount: 1 });
});

test('a changed Player of the Match loses the award', async () => {
  const { captain, match, vikramId } = await createFinishedMatch(server);
  await pickPlayerOfMatch(captain, match, captain.membershipId);
  expect(await getTotals(captain)).toMatchObject({ awardCount: 1 });

  await pickPlayerOfMatch(captain, match, vikramId);

  expect(await getTotals(captain)).toMatchObject({ awardCount: 0 });
});
