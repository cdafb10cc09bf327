import { expect, test } from 'vitest';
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
import { connectSocket } from './support/socketClient.js';
import { useTestServer } from './support/useTestServer.js';

const RETRY_OPTIONS = { timeout: 10_000 };

const server = useTestServer();

function listRooms(socketId) {
  return [...server.dependencies.io.sockets.sockets.get(socketId).rooms];
}

test("a vote is announced to the group's members", async () => {
  const { group, captain } = await createGroup(server);
  const poll = await createPoll(captain, group);
  const { announcements } = await connectSocket(server, await createMember(server, group));

  await castVote(captain, poll, 0);

  await expect
    .poll(() => announcements, RETRY_OPTIONS)
    .toContainEqual({ entity: 'group', id: group.id, seq: 4 });
});

test('joining subscribes an open socket to the group', async () => {
  const { group } = await createGroup(server);
  const newcomer = await createUser(server);
  const { socketId } = await connectSocket(server, newcomer);

  await joinGroup(newcomer, group);

  await expect.poll(() => listRooms(socketId), RETRY_OPTIONS).toContain(`group:${group.id}`);
});

test('a removal is announced to the removed member', async () => {
  const { group, captain } = await createGroup(server);
  const member = await createMember(server, group);
  const { announcements } = await connectSocket(server, member);

  await removeMember(captain, group, member.membershipId);

  await expect
    .poll(() => announcements, RETRY_OPTIONS)
    .toContainEqual({ entity: 'group', id: group.id });
});

test('a removed member receives no later announcement of the group', async () => {
  const { group, captain } = await createGroup(server);
  const member = await createMember(server, group);
  const { announcements, socketId } = await connectSocket(server, member);
  await removeMember(captain, group, member.membershipId);
  await expect.poll(() => listRooms(socketId), RETRY_OPTIONS).not.toContain(`group:${group.id}`);

  await createGuest(captain, group);

  // A later announcement to the same socket shows that the guest's would have arrived.
  const ownGroup = buildGroupFields();
  await member.post('/groups', ownGroup);
  await expect.poll(() => announcements.map(({ id }) => id), RETRY_OPTIONS).toContain(ownGroup.id);
  expect(announcements).not.toContainEqual({ entity: 'group', id: group.id, seq: 4 });
});
