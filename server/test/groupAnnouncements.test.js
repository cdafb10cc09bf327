import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import {
  buildGroupFields,
  createGroup,
  createGuest,
  createMember,
  joinGroup,
  removeMember,
} from './factories/groups.js';
import { castVote, createPoll } from './factories/polls.js';
import { createUser } from './factories/users.js';
import { useTestServer } from './support/useTestServer.js';

const RETRY_OPTIONS = { timeout: 10_000 };

const server = useTestServer();

/** Connects as `account`. Returns the received `announcements` and the server's `rooms` for it. */
async function connectSocket({ token }) {
  const socket = io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true });
  onTestFinished(() => socket.disconnect());
  const announcements = [];
  socket.on('changed', (announcement) => announcements.push(announcement));
  await new Promise((resolve) => socket.once('connect', resolve));
  return { announcements, rooms: server.dependencies.io.sockets.sockets.get(socket.id).rooms };
}

test("a vote is announced to the group's members", async () => {
  const { group, captain } = await createGroup(server);
  const poll = await createPoll(captain, group);
  const { announcements } = await connectSocket(await createMember(server, group));

  await castVote(captain, poll, 0);

  await expect
    .poll(() => announcements, RETRY_OPTIONS)
    .toContainEqual({ entity: 'group', id: group.id, seq: 4 });
});

test('joining subscribes an open socket to the group', async () => {
  const { group } = await createGroup(server);
  const newcomer = await createUser(server);
  const { rooms } = await connectSocket(newcomer);

  await joinGroup(newcomer, group);

  await expect.poll(() => [...rooms], RETRY_OPTIONS).toContain(`group:${group.id}`);
});

test('a removal is announced to the removed member', async () => {
  const { group, captain } = await createGroup(server);
  const member = await createMember(server, group);
  const { announcements } = await connectSocket(member);

  await removeMember(captain, group, member.membershipId);

  await expect
    .poll(() => announcements, RETRY_OPTIONS)
    .toContainEqual({ entity: 'group', id: group.id });
});

test('a removed member receives no later announcement of the group', async () => {
  const { group, captain } = await createGroup(server);
  const member = await createMember(server, group);
  const { announcements, rooms } = await connectSocket(member);
  await removeMember(captain, group, member.membershipId);
  await expect.poll(() => [...rooms], RETRY_OPTIONS).not.toContain(`group:${group.id}`);

  await createGuest(captain, group);

  // A later announcement to the same socket shows that the guest's would have arrived.
  const ownGroup = buildGroupFields();
  await member.post('/groups', ownGroup);
  await expect.poll(() => announcements.map(({ id }) => id), RETRY_OPTIONS).toContain(ownGroup.id);
  expect(announcements).not.toContainEqual({ entity: 'group', id: group.id, seq: 4 });
});
