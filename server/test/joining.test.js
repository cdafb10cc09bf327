import { describe, expect, test } from 'vitest';
import { createGame, saveAttendance } from './factories/games.js';
import {
  buildMemberPath,
  createCoCaptain,
  createGroup,
  createGuest,
  createGuests,
  createMember,
  joinGroup,
  leaveGroup,
  removeMember,
} from './factories/groups.js';
import { createUser } from './factories/users.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

async function createJoinScenario() {
  return { ...(await createGroup(server)), newcomer: await createUser(server) };
}

function requestPreview(account, { inviteCode }) {
  return account.post('/invites/preview', { inviteCode });
}

function requestJoin(account, { inviteCode }, guestId) {
  return account.post('/invites/join', { inviteCode, guestId });
}

describe('POST /invites/preview', () => {
  test('describes the group, its next game and its guests', async () => {
    const { group, captain, newcomer } = await createJoinScenario();
    const guestId = await createGuest(captain, group);
    const pastGame = await createGame(captain, group, { startsAt: '2027-04-25T01:30:00.000Z' });
    await saveAttendance(captain, pastGame, [guestId]);
    await createGame(captain, group, { isRepeating: true });

    const { body } = await requestPreview(newcomer, group);

    expect(body).toMatchObject({
      name: 'Baner Sunday Cricket',
      ownerName: 'Rohan',
      playerCount: 2,
      nextGame: { startsAt: '2027-05-02T01:30:00.000Z', isWeekly: true },
      isFull: false,
      membershipStatus: 'none',
      guests: [{ id: guestId, name: 'Omkar Jadhav', gameCount: 1 }],
    });
  });

  test('reads a code in lower case with a hyphen', async () => {
    const { group, newcomer } = await createJoinScenario();
    const inviteCode = group.inviteCode.toLowerCase().replace(/^.{3}/, '$&-');

    expect((await requestPreview(newcomer, { inviteCode })).body.groupId).toBe(group.id);
  });

  test('reports a full group', async () => {
    const { group, captain, newcomer } = await createJoinScenario();
    await createGuests(captain, group, 19);

    expect((await requestPreview(newcomer, group)).body.isFull).toBe(true);
  });

  test('60 previews use up the limit for joins too', async () => {
    const { group, newcomer } = await createJoinScenario();
    await sendConcurrently(60, () => requestPreview(newcomer, { inviteCode: 'AAAAAA' }));

    expect((await requestJoin(newcomer, group)).status).toBe(429);
  });
});

describe('POST /invites/join', () => {
  test('a regenerated code replaces the old one', async () => {
    const { group, captain, newcomer } = await createJoinScenario();
    const { body } = await captain.post(`/groups/${group.id}/invite-code`);

    const responses = [await requestJoin(newcomer, group), await requestJoin(newcomer, body.group)];

    expect(responses.map((response) => response.status)).toEqual([404, 200]);
  });

  test('joining twice creates one membership', async () => {
    const { group, newcomer } = await createJoinScenario();
    await joinGroup(newcomer, group);

    expect((await requestJoin(newcomer, group)).body.group.memberships).toHaveLength(2);
  });

  test('admits 1 of 5 concurrent users to a group of 19', async () => {
    const { group, captain } = await createGroup(server);
    await createGuests(captain, group, 18);
    const accounts = await sendConcurrently(5, () => createUser(server));

    const responses = await sendConcurrently(5, (index) => requestJoin(accounts[index], group));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 403, 403, 403, 403]);
  });

  test('an archived guest does not count toward the limit', async () => {
    const { group, captain, newcomer } = await createJoinScenario();
    const [guestId] = await createGuests(captain, group, 19);
    await removeMember(captain, group, guestId);

    expect((await requestJoin(newcomer, group)).status).toBe(200);
  });

  test('a captain who left rejoins in the same row as a member', async () => {
    const { group, captain } = await createGroup(server);
    const coCaptain = await createCoCaptain(server, captain, group);
    await leaveGroup(coCaptain, group);

    const { body } = await requestJoin(coCaptain, group);

    expect(body.group.memberships).toContainEqual(
      expect.objectContaining({ id: coCaptain.membershipId, role: 'member', isArchived: false }),
    );
  });

  test('refuses a member who left once the group is full', async () => {
    const { group, captain } = await createGroup(server);
    const member = await createMember(server, group);
    await leaveGroup(member, group);
    await createGuests(captain, group, 19);

    expect((await requestJoin(member, group)).body.code).toBe('plan_limit_reached');
  });

  test('refuses a removed member', async () => {
    const { group, captain } = await createGroup(server);
    const member = await createMember(server, group);
    await removeMember(captain, group, member.membershipId);

    expect((await requestJoin(member, group)).body.code).toBe('member_removed');
  });
});

describe('claiming a guest', () => {
  async function createClaim() {
    const { group, captain, newcomer } = await createJoinScenario();
    const guestId = await createGuest(captain, group);
    await joinGroup(newcomer, group, guestId);
    return { group, captain, claimant: newcomer, guestId };
  }

  test('keeps the id of the row, in a full group too', async () => {
    const { group, captain, newcomer } = await createJoinScenario();
    const [guestId] = await createGuests(captain, group, 19);

    expect((await joinGroup(newcomer, group, guestId)).membershipId).toBe(guestId);
  });

  test('notifies the captains once when the request is repeated', async () => {
    const { group, captain, claimant, guestId } = await createClaim();

    await joinGroup(claimant, group, guestId);

    expect((await captain.get('/notifications')).body.notifications).toMatchObject([
      { type: 'guest_claimed', title: 'Asha Rao joined as your guest Omkar Jadhav' },
    ]);
  });

  test('refuses a row that another user has claimed', async () => {
    const { group, guestId } = await createClaim();

    const { body } = await requestJoin(await createUser(server), group, guestId);

    expect(body.code).toBe('guest_unavailable');
  });

  test('refuses a user who has an archived row', async () => {
    const { group, captain } = await createGroup(server);
    const member = await createMember(server, group);
    await leaveGroup(member, group);

    const { body } = await requestJoin(member, group, await createGuest(captain, group));

    expect(body.code).toBe('claim_not_allowed');
  });

  test('a reversal restores the guest', async () => {
    const { group, captain, guestId } = await createClaim();

    const { body } = await captain.delete(`${buildMemberPath(group, guestId)}/claim`);

    expect(body.group.memberships).toContainEqual(
      expect.objectContaining({ id: guestId, name: 'Omkar Jadhav', role: 'guest', userId: null }),
    );
  });

  test('after a reversal, the claimant is new to the group again', async () => {
    const { group, captain, claimant, guestId } = await createClaim();

    await captain.delete(`${buildMemberPath(group, guestId)}/claim`);

    expect((await requestPreview(claimant, group)).body.membershipStatus).toBe('none');
  });
});
