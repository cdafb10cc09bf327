import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../src/clock.js';
import { cancelGame, createGame, getGame, saveAttendance, setRsvp } from './factories/games.js';
import {
  buildMemberPath,
  createCoCaptain,
  createGroup,
  createGuest,
  createGuests,
  createMember,
  removeMember,
} from './factories/groups.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

async function createRoster() {
  const { group, captain } = await createGroup(server);
  const member = await createMember(server, group);
  return { group, captain, member, guestId: await createGuest(captain, group) };
}

function findMembership({ group }, membershipId) {
  return group.memberships.find(({ id }) => id === membershipId);
}

describe('guests', () => {
  test('19 of 25 concurrent guests are added beside the owner on the free plan', async () => {
    const { group, captain } = await createGroup(server);

    const responses = await sendConcurrently(25, () =>
      captain.post(`/groups/${group.id}/guests`, { id: randomUUID(), guestName: 'Omkar' }),
    );

    expect(responses.filter((response) => response.ok)).toHaveLength(19);
  });

  test('a captain renames a guest', async () => {
    const { group, captain, guestId } = await createRoster();

    const { body } = await captain.patch(`/groups/${group.id}/guests/${guestId}`, {
      guestName: ' ओंकार  जाधव ',
    });

    expect(findMembership(body, guestId).name).toBe('ओंकार जाधव');
  });

  test('a member with an account cannot be renamed', async () => {
    const { group, captain, member } = await createRoster();

    const { body } = await captain.patch(`/groups/${group.id}/guests/${member.membershipId}`, {
      guestName: 'Ash',
    });

    expect(body.code).toBe('guest_required');
  });
});

describe('an archived guest of a full group', () => {
  async function createArchivedGuest() {
    const { group, captain } = await createGroup(server);
    const [activeGuestId] = await createGuests(captain, group, 19);
    const fields = { id: randomUUID(), guestName: 'Joel' };
    const postGuest = (overrides) =>
      captain.post(`/groups/${group.id}/guests`, { ...fields, ...overrides });
    await postGuest({ isArchived: true });
    return { group, captain, activeGuestId, guestId: fields.id, postGuest };
  }

  test('can be sent again', async () => {
    const { guestId, postGuest } = await createArchivedGuest();

    const { body } = await postGuest({ isArchived: true });

    expect(findMembership(body, guestId).isArchived).toBe(true);
  });

  test('cannot be restored beyond the limit', async () => {
    const { postGuest } = await createArchivedGuest();

    const { body } = await postGuest();

    expect(body.code).toBe('plan_limit_reached');
  });

  test('is restored after another guest is removed', async () => {
    const { group, captain, activeGuestId, guestId, postGuest } = await createArchivedGuest();
    await removeMember(captain, group, activeGuestId);

    const { body } = await postGuest();

    expect(findMembership(body, guestId).isArchived).toBe(false);
  });

  test('cannot be restored through another group', async () => {
    const { guestId } = await createArchivedGuest();
    const { group, captain } = await createGroup(server);

    const { body } = await captain.post(`/groups/${group.id}/guests`, {
      id: guestId,
      guestName: 'Joel',
    });

    expect(body.code).toBe('already_exists');
  });
});

describe('roles', () => {
  test('a promoted member receives the invite code', async () => {
    const { group, captain } = await createGroup(server);

    const coCaptain = await createCoCaptain(server, captain, group);

    expect((await coCaptain.get(`/groups/${group.id}`)).body.group.inviteCode).toBe(
      group.inviteCode,
    );
  });

  test('a member cannot promote themselves', async () => {
    const { group, member } = await createRoster();

    const { body } = await member.patch(buildMemberPath(group, member.membershipId), {
      role: 'captain',
    });

    expect(body.code).toBe('captain_required');
  });

  test('the owner cannot be demoted, be removed or leave', async () => {
    const { group, captain } = await createGroup(server);
    const coCaptain = await createCoCaptain(server, captain, group);
    const ownerPath = buildMemberPath(group, captain.membershipId);

    const responses = await Promise.all([
      coCaptain.patch(ownerPath, { role: 'member' }),
      coCaptain.delete(ownerPath),
      captain.post(`/groups/${group.id}/leave`),
    ]);

    expect(responses.map(({ body }) => body.code)).toEqual([
      'owner_protected',
      'owner_protected',
      'owner_protected',
    ]);
  });
});

describe('DELETE /groups/:groupId/members/:membershipId', () => {
  test('keeps the row, archived, with its name', async () => {
    const { group, captain, guestId } = await createRoster();

    const body = await removeMember(captain, group, guestId);

    expect(findMembership(body, guestId)).toMatchObject({ name: 'Omkar Jadhav', isArchived: true });
  });

  test('ends the access of the removed member', async () => {
    const { group, captain, member } = await createRoster();

    await removeMember(captain, group, member.membershipId);

    expect((await member.get(`/groups/${group.id}`)).status).toBe(404);
  });

  test('withdraws the RSVP for a future game', async () => {
    const { group, captain, member } = await createRoster();
    const game = await createGame(captain, group);
    await setRsvp(member, game);

    await removeMember(captain, group, member.membershipId);

    expect((await getGame(captain, game)).rsvps).toEqual([]);
  });

  test("returns 404 for another group's membership", async () => {
    const { guestId } = await createRoster();
    const { group, captain } = await createGroup(server);

    expect((await captain.delete(buildMemberPath(group, guestId))).status).toBe(404);
  });
});

test('POST /groups/:groupId/leave succeeds again for a repeated Idempotency-Key', async () => {
  const { group, member } = await createRoster();
  const key = randomUUID();
  await member.post(`/groups/${group.id}/leave`).set('Idempotency-Key', key);

  const { body } = await member.post(`/groups/${group.id}/leave`).set('Idempotency-Key', key);

  expect(body).toEqual({ removedGroupId: group.id });
});

describe('GET /groups/:groupId/game-counts', () => {
  test('counts saved attendance instead of the RSVPs', async () => {
    const { group, captain, member, guestId } = await createRoster();
    const game = await createGame(captain, group);
    await setRsvp(member, game);
    await saveAttendance(captain, game, [guestId]);
    server.clock.advanceBy(DAY_MS);

    const { body } = await member.get(`/groups/${group.id}/game-counts`);

    expect(body).toEqual({ gameCount: 1, gameCountsById: { [guestId]: 1 } });
  });

  test('follows a correction of the attendance', async () => {
    const { group, captain, member, guestId } = await createRoster();
    const game = await createGame(captain, group, { startsAt: '2027-04-25T01:30:00.000Z' });
    await saveAttendance(captain, game, [guestId, member.membershipId]);
    await saveAttendance(captain, game, [guestId]);

    const { body } = await member.get(`/groups/${group.id}/game-counts`);

    expect(body.gameCountsById).toEqual({ [guestId]: 1 });
  });

  test('omits the saved attendance of a cancelled game', async () => {
    const { group, captain, guestId } = await createRoster();
    const game = await createGame(captain, group, { startsAt: '2027-04-25T01:30:00.000Z' });
    await saveAttendance(captain, game, [guestId]);
    await cancelGame(captain, game);

    const { body } = await captain.get(`/groups/${group.id}/game-counts`);

    expect(body.gameCountsById).toEqual({});
  });

  test('omits a waitlisted player', async () => {
    const { group, captain, member, guestId } = await createRoster();
    const game = await createGame(captain, group, { playerCap: 2 });
    await setRsvp(captain, game);
    await setRsvp(member, game);
    await setRsvp(captain, game, 'going', guestId);
    server.clock.advanceBy(DAY_MS);

    const { body } = await member.get(`/groups/${group.id}/game-counts`);

    expect(body.gameCountsById).toEqual({ [captain.membershipId]: 1, [member.membershipId]: 1 });
  });

  test('omits future and cancelled games', async () => {
    const { group, captain } = await createGroup(server);
    await setRsvp(captain, await createGame(captain, group));
    await cancelGame(
      captain,
      await createGame(captain, group, { startsAt: '2027-04-25T01:30:00.000Z' }),
    );

    const { body } = await captain.get(`/groups/${group.id}/game-counts`);

    expect(body).toEqual({ gameCount: 0, gameCountsById: {} });
  });

  test('returns 404 to a non-member', async () => {
    const { group } = await createGroup(server);
    const { captain: outsider } = await createGroup(server);

    expect((await outsider.get(`/groups/${group.id}/game-counts`)).status).toBe(404);
  });
});

test('a group with 2,000 archived guests takes no further guest', async () => {
  const { group, captain } = await createGroup(server);
  await server.pool.query(
    `INSERT INTO memberships (id, group_id, guest_name, role, archive_reason, joined_at)
     SELECT gen_random_uuid(), $1, 'Guest', 'guest', 'removed', $2 FROM generate_series(1, 2000)`,
    [group.id, server.clock.getNow()],
  );

  const fields = { id: randomUUID(), guestName: 'Joel', isArchived: true };
  const response = await captain.post(`/groups/${group.id}/guests`, fields);

  expect(response).toMatchObject({ status: 409, body: { code: 'guest_limit_reached' } });
});
