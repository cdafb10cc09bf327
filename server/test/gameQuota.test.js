import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../src/clock.js';
import { buildGameFields, cancelGame, createGame, updateGame } from './factories/games.js';
import { createCoCaptain, createGroup, createGuests } from './factories/groups.js';
import { createOwnedGroup, getUsage, setUsage } from './factories/plans.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

function postGame(captain, group, overrides) {
  return captain.post(`/groups/${group.id}/games`, buildGameFields(overrides));
}

async function createGroupAtQuota() {
  const { captain, group } = await createGroup(server);
  await setUsage(server, captain, { gamesCreated: 5 });
  return { captain, group };
}

describe('the monthly quota', () => {
  test('allows 5 of 20 concurrent games across four groups', async () => {
    const { captain } = await createGroup(server);
    const groups = await sendConcurrently(4, () => createOwnedGroup(captain));

    const responses = await sendConcurrently(20, (index) => postGame(captain, groups[index % 4]));

    expect(responses.filter((response) => response.ok)).toHaveLength(5);
  });

  test('names the limit in a refusal', async () => {
    const { captain, group } = await createGroupAtQuota();

    const response = await postGame(captain, group);

    expect(response.status).toBe(403);
    expect(response.body).toMatchObject({
      code: 'plan_limit_reached',
      details: {
        limitName: 'monthlyGameCount',
        maxCount: 5,
        isBonusAvailable: true,
        isOwnPlan: true,
      },
    });
  });

  test('follows the owner when another captain schedules', async () => {
    const { captain, group } = await createGroupAtQuota();

    const response = await postGame(await createCoCaptain(server, captain, group), group);

    expect(response.body.details).toMatchObject({ plan: 'free', isOwnPlan: false });
  });

  test('counts a game created on 1 June at 00:15 in Asia/Kolkata in June', async () => {
    const { captain, group } = await createGroupAtQuota();
    server.clock.setNow('2027-06-01T00:15:00+05:30');

    await createGame(captain, group);

    expect(await getUsage(captain)).toEqual({
      month: '2027-06',
      gamesCreated: 1,
      bonusUsed: false,
    });
  });

  test('counts a retried request once', async () => {
    const { captain, group } = await createGroup(server);
    const [id, key] = [randomUUID(), randomUUID()];

    await sendConcurrently(2, () => postGame(captain, group, { id }).set('Idempotency-Key', key));

    expect((await getUsage(captain)).gamesCreated).toBe(1);
  });

  test('does not change when a game is moved and cancelled', async () => {
    const { captain, group } = await createGroup(server);
    const game = await createGame(captain, group);

    await updateGame(captain, game, { startsAt: '2027-06-06T01:30:00.000Z' });
    await cancelGame(captain, game);

    expect((await getUsage(captain)).gamesCreated).toBe(1);
  });

  test('lists the start times of the games created in this month only', async () => {
    const { captain, group } = await createGroup(server);
    server.clock.setNow('2027-05-31T23:45:00+05:30');
    await createGame(captain, group, { startsAt: '2027-06-06T01:30:00.000Z' });
    server.clock.setNow('2027-06-01T00:15:00+05:30');
    await createGame(captain, group, { startsAt: '2027-06-13T01:30:00.000Z' });

    const response = await captain.get('/usage/games');

    expect(response.body.startTimes).toEqual(['2027-06-13T01:30:00.000Z']);
  });
});

describe('the bonus game', () => {
  test('is saved with isBonus after the quota is spent', async () => {
    const { captain, group } = await createGroupAtQuota();

    const game = await createGame(captain, group, { isBonus: true });

    expect(game.isBonus).toBe(true);
    expect(await getUsage(captain)).toMatchObject({ gamesCreated: 6, bonusUsed: true });
  });

  test('is granted once under concurrent requests', async () => {
    const { captain } = await createGroupAtQuota();
    const groups = await sendConcurrently(4, () => createOwnedGroup(captain));

    const responses = await sendConcurrently(4, (index) =>
      postGame(captain, groups[index], { isBonus: true }),
    );

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  test('is not spent while the quota has room', async () => {
    const { captain, group } = await createGroup(server);

    const game = await createGame(captain, group, { isBonus: true });

    expect(game.isBonus).toBe(false);
  });

  test('is refused to a captain who is not the owner', async () => {
    const { captain, group } = await createGroupAtQuota();

    const response = await postGame(await createCoCaptain(server, captain, group), group, {
      isBonus: true,
    });

    expect(response.body.code).toBe('plan_limit_reached');
  });
});

describe('an expired plan', () => {
  const EXPIRY_TIME = '2027-05-10T00:00:00.000Z';
  const owner = { plan: 'player', planExpiresAt: EXPIRY_TIME };

  async function createSixGroups() {
    const { captain, group } = await createGroup(server, { owner });
    const groups = [group];
    while (groups.length < 6) {
      server.clock.advanceBy(MINUTE_MS);
      groups.push(await createOwnedGroup(captain));
    }
    server.clock.setNow(EXPIRY_TIME);
    return { captain, groups };
  }

  async function createGroupOf21() {
    const { captain, group } = await createGroup(server, { owner });
    await createGuests(captain, group, 20);
    const game = await createGame(captain, group);
    server.clock.setNow(EXPIRY_TIME);
    return { captain, group, game };
  }

  test('allows a game in the fifth oldest group', async () => {
    const { captain, groups } = await createSixGroups();

    expect((await postGame(captain, groups[4])).status).toBe(200);
  });

  test('refuses a game in the sixth oldest group', async () => {
    const { captain, groups } = await createSixGroups();

    const response = await postGame(captain, groups[5]);

    expect(response.body.details).toMatchObject({ limitName: 'groupCount', isGroupReadOnly: true });
  });

  test('refuses even the bonus game in a group over the free member limit', async () => {
    const { captain, group } = await createGroupOf21();

    const response = await postGame(captain, group, { isBonus: true });

    expect(response.body.details).toMatchObject({
      limitName: 'memberCount',
      isGroupReadOnly: true,
    });
  });

  test('leaves the existing games of a read-only group editable', async () => {
    const { captain, game } = await createGroupOf21();

    const updatedGame = await updateGame(captain, game, { totalCostPaise: 70000 });

    expect(updatedGame.totalCostPaise).toBe(70000);
  });
});
