import { describe, expect, test } from 'vitest';
import { listPushTitles } from './factories/gameNotifications.js';
import {
  cancelGame,
  createGame,
  createGameWithMember,
  finishGame,
  getGame,
  updateGame,
} from './factories/games.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

describe('PATCH /games/:gameId', () => {
  test('changes only the fields that it receives', async () => {
    const { captain, game } = await createGameWithMember(server, {
      playerCap: 14,
      totalCostPaise: 240000,
    });

    const updatedGame = await updateGame(captain, game, { playerCap: null });

    expect(updatedGame).toEqual({ ...game, version: 2, playerCap: null });
  });

  test('replaces the sponsors', async () => {
    const { captain, member, game } = await createGameWithMember(server);
    await updateGame(captain, game, {
      sponsors: [{ membershipId: captain.membershipId, mode: 'full' }],
    });
    const sponsors = [{ membershipId: member.membershipId, mode: 'fixed', amountPaise: 40000 }];

    expect((await updateGame(captain, game, { sponsors })).sponsors).toEqual(sponsors);
  });

  test.each([
    [{ startsAt: '2027-05-04T21:00:00+05:30' }, ['The Sun 2 May game moved to Tue 4 May, 9:00 pm']],
    [{ venue: 'Balewadi Turf' }, ['New venue for Sun 2 May, 7:00 am']],
    [{ sport: 'football' }, ['The Sun 2 May game is now football']],
    [{ totalCostPaise: 240000 }, []],
    [{ startsAt: '2027-05-02T07:00:00+05:30' }, []],
  ])('with %j notifies a member of %j', async (changes, expectedTitles) => {
    const { captain, member, game } = await createGameWithMember(server);

    await updateGame(captain, game, changes);

    expect(await listPushTitles(server, member)).toEqual(expectedTitles);
  });
});

describe('changing the collector', () => {
  test('requires collectorUpiId', async () => {
    const { captain, member, game } = await createGameWithMember(server);

    const response = await captain.patch(`/games/${game.id}`, { collectorId: member.membershipId });

    expect(response.status).toBe(400);
  });

  test('applies the collector’s own UPI ID correction to their other games', async () => {
    const { group, captain, game } = await createGameWithMember(server);

    await updateGame(captain, await createGame(captain, group), { collectorUpiId: 'new@okbank' });

    expect((await getGame(captain, game)).collectorUpiId).toBe('new@okbank');
  });

  test('limits a captain’s change of another user’s UPI ID to one game', async () => {
    const { group, captain, member } = await createGameWithMember(server);
    const collector = { collectorId: member.membershipId, collectorUpiId: 'asha@okbank' };
    const game = await createGame(captain, group, collector);
    const otherGame = await createGame(captain, group, collector);

    await updateGame(captain, game, { collectorUpiId: 'new@okbank' });

    expect((await getGame(captain, otherGame)).collectorUpiId).toBe('asha@okbank');
  });
});

test('two cancellations notify a member once', async () => {
  const { captain, member, game } = await createGameWithMember(server);

  await sendConcurrently(2, () => cancelGame(captain, game));

  expect(await listPushTitles(server, member)).toEqual(['Sun 2 May, 7:00 am is cancelled']);
});

test('a game without matches can be finished', async () => {
  const { captain, game } = await createGameWithMember(server);

  expect(await finishGame(captain, game)).toMatchObject({ status: 'completed', matches: [] });
});

const EDITS = [
  ['patch', '', { venue: 'Balewadi Turf' }],
  ['post', '/finish', undefined],
  ['put', '/attendance', { attendeeIds: [] }],
  ['put', '/series', undefined],
];

test.each([...EDITS, ['post', '/cancel', undefined], ['delete', '/series', undefined]])(
  '%s /games/:gameId%s refuses a member',
  async (method, path, body) => {
    const { member, game } = await createGameWithMember(server);

    const response = await member[method](`/games/${game.id}${path}`, body);

    expect(response.body.code).toBe('captain_required');
  },
);

test.each(EDITS)('%s /games/:gameId%s refuses a cancelled game', async (method, path, body) => {
  const { captain, game } = await createGameWithMember(server);
  await cancelGame(captain, game);

  const response = await captain[method](`/games/${game.id}${path}`, body);

  expect(response.body.code).toBe('game_cancelled');
});
