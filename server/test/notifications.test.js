import { describe, expect, test } from 'vitest';
import { createGame } from './factories/games.js';
import { createGroup, createMember } from './factories/groups.js';
import { createNotifications, getInbox } from './factories/notifications.js';
import { createUser } from './factories/users.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

/** Returns an account with `notificationCount` notifications, and their `ids`, newest first. */
async function createInbox(notificationCount) {
  const { captain: account, group } = await createGroup(server);
  await createNotifications(server, Array(notificationCount).fill(account), group);
  const { notifications } = await getInbox(account);
  return { account, ids: notifications.map((notification) => notification.id) };
}

async function listReadStates(account) {
  return (await getInbox(account)).notifications.map((notification) => notification.isRead);
}

describe('GET /notifications', () => {
  test('describes the group and the game of a notification', async () => {
    const { captain, group } = await createGroup(server);
    const member = await createMember(server, group);
    const game = await createGame(captain, group, { sport: 'futsal' });

    const { notifications } = await getInbox(member);

    expect(notifications).toMatchObject([
      {
        type: 'game_scheduled',
        groupName: 'Baner Sunday Cricket',
        sport: 'futsal',
        startsAt: '2027-05-02T01:30:00.000Z',
        subject: { gameId: game.id },
        isRead: false,
      },
    ]);
  });

  test('returns the 21st to 25th notifications on the last page', async () => {
    const { account } = await createInbox(25);
    const firstPage = await getInbox(account);

    const lastPage = await getInbox(account, firstPage.nextCursor);

    expect(lastPage.notifications).toHaveLength(5);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('counts the unread notifications of every page', async () => {
    const { account } = await createInbox(25);

    expect((await getInbox(account)).unreadCount).toBe(25);
  });

  test('refuses a malformed cursor', async () => {
    const account = await createUser(server);

    expect((await account.get('/notifications?cursor=YWJj')).status).toBe(400);
  });
});

describe('POST /notifications/read', () => {
  test('marks one notification', async () => {
    const { account, ids } = await createInbox(3);

    await account.post('/notifications/read', { firstId: ids[1], lastId: ids[1] });

    expect(await listReadStates(account)).toEqual([false, true, false]);
  });

  test('leaves a notification after lastId unread', async () => {
    const { account, ids } = await createInbox(3);

    await account.post('/notifications/read', { firstId: 0, lastId: ids[1] });

    expect(await listReadStates(account)).toEqual([false, true, true]);
  });

  test('leaves the notifications of another user unread', async () => {
    const { account, ids } = await createInbox(1);
    const otherAccount = await createUser(server);

    await otherAccount.post('/notifications/read', { firstId: 0, lastId: ids[0] });

    expect(await listReadStates(account)).toEqual([false]);
  });
});

test('PUT /me/push-token calls PushSender.registerToken', async () => {
  const account = await createUser(server);

  await account.put('/me/push-token', { token: 'device-token' });

  expect(server.pushSender.registrations).toEqual([
    { token: 'device-token', userId: account.user.id },
  ]);
});

test('deleting a group deletes its notifications', async () => {
  const { captain, group } = await createGroup(server);
  await createNotifications(server, [captain], group);

  await captain.delete(`/groups/${group.id}`);

  expect(await getInbox(captain)).toMatchObject({ notifications: [], unreadCount: 0 });
});
