import { expect, test } from 'vitest';
import { cancelGame, createGame } from './factories/games.js';
import { createGroup, createMember, joinGroup } from './factories/groups.js';
import { createUser } from './factories/users.js';
import { readBody } from './support/apiClient.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

const getHome = (account) => readBody(account.get('/home'));

test('Home omits the groups and games of other users', async () => {
  const { group, captain } = await createGroup(server);
  await createGame(captain, group);

  const home = await getHome(await createUser(server));

  expect(home).toMatchObject({ groups: [], games: [], unreadNotificationCount: 0 });
});

test('Home lists the games of every group in start order', async () => {
  const cricket = await createGroup(server);
  const badminton = await createGroup(server);
  const member = await joinGroup(await createMember(server, cricket.group), badminton.group);
  await createGame(cricket.captain, cricket.group);
  await createGame(badminton.captain, badminton.group, {
    sport: 'badminton',
    startsAt: '2027-05-01T20:00:00+05:30',
  });

  const { games } = await getHome(member);

  expect(games.map((game) => game.sport)).toEqual(['badminton', 'cricket']);
});

test('Home omits a game that started more than 24 hours ago', async () => {
  const { group, captain } = await createGroup(server);
  await createGame(captain, group, { startsAt: '2027-04-30T09:59:00+05:30' });

  expect((await getHome(captain)).games).toEqual([]);
});

test('Home lists a cancelled game', async () => {
  const { group, captain } = await createGroup(server);
  await cancelGame(captain, await createGame(captain, group));

  expect((await getHome(captain)).games).toMatchObject([{ status: 'cancelled' }]);
});

test('Home counts the unread notifications', async () => {
  const { group, captain } = await createGroup(server);
  const member = await createMember(server, group);
  await createGame(captain, group);

  expect((await getHome(member)).unreadNotificationCount).toBe(1);
});
