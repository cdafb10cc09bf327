import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { listPushTitles } from './factories/gameNotifications.js';
import { buildGameFields, createGame, createGameWithMember, listGames } from './factories/games.js';
import { createGroup, createMember } from './factories/groups.js';
import { getUsage } from './factories/plans.js';
import { createUser } from './factories/users.js';
import { readBody } from './support/apiClient.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

function postGame(account, group, overrides) {
  return account.post(`/groups/${group.id}/games`, buildGameFields(overrides));
}

describe('POST /groups/:groupId/games', () => {
  test('makes the owner the collector by default', async () => {
    const { game, captain } = await createGameWithMember(server);

    expect(game).toMatchObject({
      collectorId: captain.membershipId,
      collectorUpiId: 'rohan.k@okbank',
    });
  });

  test('stores the sponsors and another collector', async () => {
    const { group, captain } = await createGroup(server);
    const { membershipId } = await createMember(server, group);
    const fields = {
      sponsors: [{ membershipId, mode: 'fixed', amountPaise: 40000 }],
      collectorId: membershipId,
      collectorUpiId: 'asha@okbank',
    };

    expect(await createGame(captain, group, fields)).toMatchObject(fields);
  });

  test('normalizes venue and collectorUpiId', async () => {
    const { game } = await createGameWithMember(server, {
      venue: ' शिवाजी  Park 🏏 ',
      collectorUpiId: ' Turf@OKBank',
    });

    expect(game).toMatchObject({ venue: 'शिवाजी Park 🏏', collectorUpiId: 'turf@okbank' });
  });

  test('notifies the members', async () => {
    const { group, captain } = await createGroup(server);
    const member = await createMember(server, group);

    await createGame(captain, group);

    expect(await listPushTitles(server, member)).toEqual(['New game on Sun 2 May, 7:00 am']);
  });

  test('notifies nobody of a game in the past', async () => {
    const { group, captain } = await createGroup(server);
    const member = await createMember(server, group);

    await createGame(captain, group, { startsAt: '2027-04-25T07:00:00+05:30' });

    expect(await listPushTitles(server, member)).toEqual([]);
  });

  test('creates and counts one game for a repeated Idempotency-Key', async () => {
    const { group, captain } = await createGroup(server);
    const [id, key] = [randomUUID(), randomUUID()];

    await sendConcurrently(3, () =>
      readBody(postGame(captain, group, { id }).set('Idempotency-Key', key)),
    );

    expect(await listGames(captain, group)).toHaveLength(1);
    expect((await getUsage(captain)).gamesCreated).toBe(1);
  });

  test('refuses a member', async () => {
    const { group, member } = await createGameWithMember(server);

    expect((await postGame(member, group)).body.code).toBe('captain_required');
  });

  test('refuses a sponsor from another group', async () => {
    const { group, captain } = await createGroup(server);
    const { membershipId } = (await createGroup(server)).captain;

    const response = await postGame(captain, group, { sponsors: [{ membershipId, mode: 'full' }] });

    expect(response.body.code).toBe('invalid_reference');
  });

  test.each([
    ['a blank venue', { venue: '  ' }],
    ['a venue with a NUL character', { venue: 'Turf\u0000' }],
    ['31 February', { startsAt: '2027-02-31T07:00:00Z' }],
    ['a playerCap of 1', { playerCap: 1 }],
    ['a collectorId without collectorUpiId', { collectorId: randomUUID() }],
    [
      'a fixed sponsor without amountPaise',
      { sponsors: [{ membershipId: randomUUID(), mode: 'fixed', amountPaise: null }] },
    ],
    [
      'a full sponsor with amountPaise',
      { sponsors: [{ membershipId: randomUUID(), mode: 'full', amountPaise: 100 }] },
    ],
  ])('returns 400 for %s', async (title, overrides) => {
    const { group, captain } = await createGroup(server);

    expect((await postGame(captain, group, overrides)).status).toBe(400);
  });
});

describe('reading games', () => {
  test('a cursor continues the list across games with the same start', async () => {
    const { group, captain } = await createGroup(server, { owner: { plan: 'club' } });
    await sendConcurrently(12, () => createGame(captain, group));
    const path = `/groups/${group.id}/games`;
    const firstPage = await readBody(captain.get(path));

    const secondPage = await readBody(captain.get(path).query({ cursor: firstPage.nextCursor }));

    expect(secondPage).toMatchObject({ games: { length: 2 }, nextCursor: null });
    expect(new Set([...firstPage.games, ...secondPage.games].map((game) => game.id)).size).toBe(12);
  });

  test('a non-member gets 404 for a game and for the list', async () => {
    const { group, game } = await createGameWithMember(server);
    const outsider = await createUser(server);

    expect((await outsider.get(`/games/${game.id}`)).status).toBe(404);
    expect((await outsider.get(`/groups/${group.id}/games`)).status).toBe(404);
  });
});
