import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createGame, getGame, setRsvp } from './factories/games.js';
import {
  buildGroupFields,
  createCoCaptain,
  createGroup,
  createGuest,
  createMember,
} from './factories/groups.js';
import { castVote, createPoll } from './factories/polls.js';
import { createUser } from './factories/users.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const UPI_QR_PAYLOAD = 'upi://pay?pa=rohan.k@okbank&pn=Rohan';

const server = useTestServer();

describe('POST /groups', () => {
  test('makes the creator a captain', async () => {
    const { group } = await createGroup(server);

    expect(group.memberships).toMatchObject([{ name: 'Rohan Kulkarni', role: 'captain' }]);
  });

  test('normalizes name and upiId', async () => {
    const { group } = await createGroup(server, { name: ' Baner  XI ', upiId: ' Turf@OKBank' });

    expect(group).toMatchObject({ name: 'Baner XI', upiId: 'turf@okbank' });
  });

  test('refuses a malformed upiId', async () => {
    const account = await createUser(server);

    const response = await account.post('/groups', buildGroupFields({ upiId: 'rohan' }));

    expect(response.body).toMatchObject({ code: 'invalid_field', details: { field: 'upiId' } });
  });

  test('returns the same group for a repeated Idempotency-Key', async () => {
    const account = await createUser(server);
    const [fields, key] = [buildGroupFields(), randomUUID()];
    const first = await account.post('/groups', fields).set('Idempotency-Key', key);

    const second = await account.post('/groups', fields).set('Idempotency-Key', key);

    expect(second).toMatchObject({ status: 200, body: first.body });
  });

  test('creates 5 of 20 concurrent groups on the free plan', async () => {
    const account = await createUser(server);

    const responses = await sendConcurrently(20, () => account.post('/groups', buildGroupFields()));

    expect(responses.filter((response) => response.ok)).toHaveLength(5);
  });
});

describe('GET /groups/:groupId', () => {
  test('returns 404 to a non-member', async () => {
    const { group } = await createGroup(server);
    const outsider = await createUser(server);

    expect((await outsider.get(`/groups/${group.id}`)).status).toBe(404);
  });

  test('omits inviteCode for a member who is not a captain', async () => {
    const { group } = await createGroup(server);
    const member = await createMember(server, group);

    expect((await member.get(`/groups/${group.id}`)).body.group.inviteCode).toBeNull();
  });
});

describe('PATCH /groups/:groupId', () => {
  test('changes only the given fields', async () => {
    const { group, captain } = await createGroup(server, { upiQrPayload: UPI_QR_PAYLOAD });
    const coCaptain = await createCoCaptain(server, captain, group);

    const { body } = await coCaptain.patch(`/groups/${group.id}`, { name: ' Baner  XI' });

    expect(body.group).toMatchObject({
      name: 'Baner XI',
      sport: 'cricket',
      upiQrPayload: UPI_QR_PAYLOAD,
    });
  });

  test('refuses a member', async () => {
    const { group } = await createGroup(server);
    const member = await createMember(server, group);

    const { body } = await member.patch(`/groups/${group.id}`, { sport: 'football' });

    expect(body.code).toBe('captain_required');
  });

  test('refuses a upiId from a captain who is not the owner', async () => {
    const { group, captain } = await createGroup(server);
    const coCaptain = await createCoCaptain(server, captain, group);

    const { body } = await coCaptain.patch(`/groups/${group.id}`, { upiId: 'vikram@okbank' });

    expect(body.code).toBe('owner_required');
  });

  test('refuses upiQrPayload without upiId', async () => {
    const { group, captain } = await createGroup(server);

    const response = await captain.patch(`/groups/${group.id}`, { upiQrPayload: UPI_QR_PAYLOAD });

    expect(response.status).toBe(400);
  });

  test('a typed upiId clears upiQrPayload', async () => {
    const { group, captain } = await createGroup(server, { upiQrPayload: UPI_QR_PAYLOAD });

    const { body } = await captain.patch(`/groups/${group.id}`, { upiId: 'rohan@ybl' });

    expect(body.group).toMatchObject({ upiId: 'rohan@ybl', upiQrPayload: null });
  });

  test('a corrected upiId reaches an unsettled game', async () => {
    const { group, captain } = await createGroup(server);
    const game = await createGame(captain, group, { totalCostPaise: 70000 });

    await captain.patch(`/groups/${group.id}`, { upiId: 'rohan@ybl' });

    expect((await getGame(captain, game)).collectorUpiId).toBe('rohan@ybl');
  });
});

describe('POST /groups/:groupId/transfer', () => {
  function transferGroup(account, group, membershipId) {
    return account.post(`/groups/${group.id}/transfer`, { membershipId, upiId: 'Asha@YBL' });
  }

  test('makes the member the owner and a captain, with the new upiId', async () => {
    const { group, captain } = await createGroup(server);
    const member = await createMember(server, group);

    const { body } = await transferGroup(captain, group, member.membershipId);

    expect(body.group).toMatchObject({
      ownerId: member.user.id,
      upiId: 'asha@ybl',
      memberships: [{ role: 'captain' }, { role: 'captain' }],
    });
  });

  test('leaves the collector of an existing game unchanged', async () => {
    const { group, captain } = await createGroup(server);
    const member = await createMember(server, group);
    const game = await createGame(captain, group, { totalCostPaise: 70000 });

    await transferGroup(captain, group, member.membershipId);

    expect(await getGame(captain, game)).toMatchObject({
      collectorId: captain.membershipId,
      collectorUpiId: 'rohan.k@okbank',
    });
  });

  test('refuses a new owner who is at the group limit', async () => {
    const { group, captain } = await createGroup(server);
    const member = await createMember(server, group);
    await sendConcurrently(5, () => member.post('/groups', buildGroupFields()));

    const { body } = await transferGroup(captain, group, member.membershipId);

    expect(body.code).toBe('new_owner_limit_reached');
  });

  test('refuses a guest as the new owner', async () => {
    const { group, captain } = await createGroup(server);

    const { body } = await transferGroup(captain, group, await createGuest(captain, group));

    expect(body.code).toBe('account_required');
  });

  test('refuses a captain who is not the owner', async () => {
    const { group, captain } = await createGroup(server);
    const coCaptain = await createCoCaptain(server, captain, group);

    const { body } = await transferGroup(coCaptain, group, coCaptain.membershipId);

    expect(body.code).toBe('owner_required');
  });
});

describe('DELETE /groups/:groupId', () => {
  test('deletes a group that has games, shares and votes', async () => {
    const { group, captain } = await createGroup(server);
    const member = await createMember(server, group);
    await setRsvp(member, await createGame(captain, group, { totalCostPaise: 70000 }));
    await castVote(member, await createPoll(captain, group), 0);

    await captain.delete(`/groups/${group.id}`);

    expect((await member.get('/groups')).body.groups).toEqual([]);
  });

  test('refuses a captain who is not the owner', async () => {
    const { group, captain } = await createGroup(server);
    const coCaptain = await createCoCaptain(server, captain, group);

    expect((await coCaptain.delete(`/groups/${group.id}`)).body.code).toBe('owner_required');
  });
});
