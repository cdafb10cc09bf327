import { expect, test } from 'vitest';
import { createGame } from './factories/games.js';
import { createCoCaptain, createGroup, createMember } from './factories/groups.js';
import { createNotifications, getInbox } from './factories/notifications.js';
import { createPoll } from './factories/polls.js';
import { readBody } from './support/apiClient.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

/** Returns a group whose two members have one notification, which no job has distributed. */
async function createNotifiedGroup() {
  const { captain, group } = await createGroup(server);
  const member = await createMember(server, group);
  const otherMember = await createMember(server, group);
  await createGame(captain, group);
  return { captain, group, member, otherMember };
}

function markAllRead(account) {
  return readBody(
    account.post('/notifications/read', { firstId: 0, lastId: Number.MAX_SAFE_INTEGER }),
  );
}

test('an inbox is the same before and after distribution', async () => {
  const { member } = await createNotifiedGroup();
  const inbox = await getInbox(member);

  await server.runDueJobs();

  expect(inbox).toMatchObject({ notifications: [{ type: 'game_scheduled' }], unreadCount: 1 });
  expect(await getInbox(member)).toEqual(inbox);
});

test('a later personal notification is listed first', async () => {
  const { group, member } = await createNotifiedGroup();

  await createNotifications(server, [member], group, { type: 'guest_claimed' });

  expect((await getInbox(member)).notifications).toMatchObject([
    { type: 'guest_claimed' },
    { type: 'game_scheduled' },
  ]);
});

test('a member who joins before distribution is not a recipient', async () => {
  const { group } = await createNotifiedGroup();

  const newMember = await createMember(server, group);

  expect((await getInbox(newMember)).notifications).toEqual([]);
});

test('a read mark before distribution applies only to its member', async () => {
  const { member, otherMember } = await createNotifiedGroup();

  await markAllRead(member);

  expect((await getInbox(member)).notifications).toMatchObject([{ isRead: true }]);
  expect((await getInbox(otherMember)).notifications).toMatchObject([{ isRead: false }]);
});

test('read marks that are concurrent with the job leave one row each', async () => {
  const { member, otherMember } = await createNotifiedGroup();

  await Promise.all([markAllRead(member), markAllRead(otherMember), server.runDueJobs()]);

  expect((await getInbox(member)).notifications).toMatchObject([{ isRead: true }]);
  expect((await getInbox(otherMember)).notifications).toMatchObject([{ isRead: true }]);
});

test('deleting its author before distribution deletes the notification', async () => {
  const { captain, group } = await createGroup(server);
  const author = await createCoCaptain(server, captain, group);
  await createPoll(author, group);

  await readBody(author.delete('/me'));

  expect((await getInbox(captain)).notifications).toEqual([]);
});
