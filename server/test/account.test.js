import { describe, expect, test } from 'vitest';
import { createGame, getGame, saveAttendance } from './factories/games.js';
import { createGroup, createMember } from './factories/groups.js';
import { createUser } from './factories/users.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

describe('PATCH /me', () => {
  test('normalizes displayName and upiId', async () => {
    const account = await createUser(server);

    const response = await account.patch('/me', {
      displayName: ' Asha  R ',
      upiId: ' Asha@OKBank',
    });

    expect(response.body.user).toMatchObject({ displayName: 'Asha R', upiId: 'asha@okbank' });
  });

  test('keeps the fields that are not sent', async () => {
    const account = await createUser(server);
    await account.patch('/me', { upiId: 'asha@okbank' });

    const response = await account.patch('/me', { isEmailEnabled: false });

    expect(response.body.user).toMatchObject({
      displayName: 'Asha Rao',
      upiId: 'asha@okbank',
      isEmailEnabled: false,
    });
  });

  test('removes upiId when it is null', async () => {
    const account = await createUser(server);
    await account.patch('/me', { upiId: 'asha@okbank' });

    const response = await account.patch('/me', { upiId: null });

    expect(response.body.user.upiId).toBeNull();
  });

  test.each([{ upiId: 'asha' }, { displayName: ' ' }, { plan: 'club' }])(
    'refuses %j',
    async (fields) => {
      const account = await createUser(server);

      expect((await account.patch('/me', fields)).status).toBe(400);
    },
  );

  test('puts a new name in a new version of the group', async () => {
    const { captain, group } = await createGroup(server);

    await captain.patch('/me', { displayName: 'Rohan K' });

    const response = await captain.get(`/groups/${group.id}`);
    expect(response.body.group).toMatchObject({ version: 2, memberships: [{ name: 'Rohan K' }] });
  });

  test('corrects the UPI ID of an unsettled game that the user collects for', async () => {
    const { captain, group } = await createGroup(server);
    await captain.patch('/me', { upiId: 'rohan.k@okbank' });
    const game = await createGame(captain, group, { totalCostPaise: 70000 });

    await captain.patch('/me', { upiId: 'rohan@newbank' });

    expect((await getGame(captain, game)).collectorUpiId).toBe('rohan@newbank');
  });
});

describe('DELETE /me', () => {
  test('is refused while the user owns a group', async () => {
    const { captain } = await createGroup(server);

    const response = await captain.delete('/me');

    expect(response.body).toMatchObject({
      code: 'owned_groups_remain',
      details: { groupCount: 1 },
    });
  });

  test('revokes every session', async () => {
    const account = await createUser(server);
    const secondSession = await createUser(server, { email: account.user.email });

    await account.delete('/me');

    expect((await secondSession.get('/me')).status).toBe(401);
  });

  test('removes the email, name and UPI ID', async () => {
    const account = await createUser(server);
    await account.patch('/me', { upiId: 'asha@okbank' });

    await account.delete('/me');

    const { rows } = await server.pool.query('SELECT * FROM users WHERE id = $1', [
      account.user.id,
    ]);
    expect(rows).toMatchObject([{ auth_id: null, email: null, display_name: null, upi_id: null }]);
  });

  test('lets the same email start a new account', async () => {
    const account = await createUser(server);
    await account.delete('/me');

    const newAccount = await createUser(server, { email: account.user.email });

    expect(newAccount.user.id).not.toBe(account.user.id);
  });

  test('anonymizes and archives the memberships', async () => {
    const { captain, group } = await createGroup(server);
    const member = await createMember(server, group);

    await member.delete('/me');

    const response = await captain.get(`/groups/${group.id}`);
    expect(response.body.group.memberships).toContainEqual(
      expect.objectContaining({ id: member.membershipId, name: 'Former player', isArchived: true }),
    );
  });

  test('leaves the attendance of a played game unchanged', async () => {
    const { captain, group } = await createGroup(server);
    const member = await createMember(server, group);
    const game = await createGame(captain, group, { startsAt: '2027-04-25T01:30:00.000Z' });
    const { rsvps } = await saveAttendance(captain, game, [
      captain.membershipId,
      member.membershipId,
    ]);

    await member.delete('/me');

    expect((await getGame(captain, game)).rsvps).toEqual(rsvps);
  });
});
