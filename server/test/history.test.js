import { expect, test } from 'vitest';
import { createGame, updateGame } from './factories/games.js';
import { createMember, joinGroup, leaveGroup } from './factories/groups.js';
import {
  createResult,
  createRivalry,
  enterResult,
  getHistory,
  getPastTime,
} from './factories/results.js';
import { createSampleMatch } from './factories/sampleMatch.js';
import { createUser } from './factories/users.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

async function listMatchIds(account, query) {
  return (await getHistory(account, query)).matches.map((match) => match.id);
}

/** The account owns one group, with football and hockey, and has joined another, with football. */
async function createTwoGroups() {
  const owned = await createRivalry(server);
  const joined = await createRivalry(server);
  return {
    account: await joinGroup(owned.captain, joined.group),
    joinedGroup: joined.group,
    football: await createResult(server, owned, { ageDays: 3 }),
    hockey: await createResult(server, owned, { sport: 'hockey', ageDays: 1 }),
    joinedFootball: await createResult(server, joined, { ageDays: 2 }),
  };
}

/** Returns the captain and the ids of 21 wins in one game, latest first. */
async function createTwoPages() {
  const rivalry = await createRivalry(server);
  const game = await createGame(rivalry.captain, rivalry.group, { sport: 'football' });
  const matchIds = [];
  for (let index = 0; index < 21; index += 1) {
    matchIds.unshift((await enterResult(rivalry, game, { A: 1, B: 0 })).id);
  }
  return { captain: rivalry.captain, matchIds };
}

test('History lists the matches of every group, latest game first', async () => {
  const { account, football, hockey, joinedFootball } = await createTwoGroups();

  expect(await listMatchIds(account)).toEqual([hockey.id, joinedFootball.id, football.id]);
});

test('the sport filter lists only that sport, from every group', async () => {
  const { account, football, joinedFootball } = await createTwoGroups();

  const matchIds = await listMatchIds(account, { sport: 'football' });

  expect(matchIds).toEqual([joinedFootball.id, football.id]);
});

test('the group filter lists only that group', async () => {
  const { account, joinedGroup, joinedFootball } = await createTwoGroups();

  expect(await listMatchIds(account, { groupId: joinedGroup.id })).toEqual([joinedFootball.id]);
});

test('result is null in a match that the user did not play', async () => {
  const { account } = await createTwoGroups();

  const { matches } = await getHistory(account);

  expect(matches.map((match) => match.result)).toEqual(['won', null, 'won']);
});

test('a live match is listed without a result', async () => {
  const { captain } = await createSampleMatch(server);

  expect((await getHistory(captain)).matches).toMatchObject([{ status: 'live', result: null }]);
});

test('History has no window on the free plan', async () => {
  const rivalry = await createRivalry(server, { plan: 'free' });
  const match = await createResult(server, rivalry, { ageDays: 300 });

  expect(await listMatchIds(rivalry.captain)).toEqual([match.id]);
});

test('a member who left gets no matches, even with the groupId', async () => {
  const rivalry = await createRivalry(server);
  const member = await createMember(server, rivalry.group);
  await createResult(server, rivalry);

  await leaveGroup(member, rivalry.group);

  expect(await listMatchIds(member, { groupId: rivalry.group.id })).toEqual([]);
});

test('pages divide the matches of one game without a gap or a duplicate', async () => {
  const { captain, matchIds } = await createTwoPages();

  const firstPage = await getHistory(captain);
  const lastPage = await getHistory(captain, { cursor: firstPage.nextCursor });

  expect([...firstPage.matches, ...lastPage.matches].map((match) => match.id)).toEqual(matchIds);
  expect(lastPage.nextCursor).toBeNull();
});

test('a month record includes the matches of later pages', async () => {
  const { captain } = await createTwoPages();

  expect((await getHistory(captain)).monthRecords).toEqual([
    { month: '2027-05', winCount: 21, lossCount: 0, drawCount: 0 },
  ]);
});

test('months end at midnight in Asia/Kolkata', async () => {
  const rivalry = await createRivalry(server);
  server.clock.setNow('2027-05-01T00:10:00+05:30');
  await createResult(server, rivalry, { ageDays: 0, score: { A: 1, B: 1 } });
  await createResult(server, rivalry, { ageDays: 1, score: { A: 0, B: 1 } });

  expect((await getHistory(rivalry.captain)).monthRecords).toEqual([
    { month: '2027-05', winCount: 0, lossCount: 0, drawCount: 1 },
    { month: '2027-04', winCount: 0, lossCount: 1, drawCount: 0 },
  ]);
});

test('moving a game moves its matches', async () => {
  const { account, football, hockey, joinedFootball } = await createTwoGroups();

  await updateGame(account, { id: hockey.gameId }, { startsAt: getPastTime(server, 9) });

  expect(await listMatchIds(account)).toEqual([joinedFootball.id, football.id, hockey.id]);
});

test.each([
  { sport: 'chess' },
  { groupId: '7' },
  { cursor: Buffer.from('not-a-time 1').toString('base64url') },
])('the query %j is refused', async (query) => {
  const account = await createUser(server);

  const response = await account.get('/history').query(query);

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});
