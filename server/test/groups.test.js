import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildGroupFields, createGroup, createMember } from './factories/groups.js';
import { createUser } from './factories/users.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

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
