import { partitionGoingIds } from '@toli/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { seedIfEmpty } from '../dev/seed/index.js';
import { createUser } from './factories/users.js';
import { createApiClient, readBody } from './support/apiClient.js';
import { useTestServer } from './support/useTestServer.js';

// The last evening of a month that has five Sundays, when the most quota is used.
const SEED_TIME = '2027-05-31T17:30:00.000Z';

async function countGroups(server) {
  return (await server.pool.query('SELECT FROM groups')).rowCount;
}

describe('seedIfEmpty in an empty database', () => {
  const server = useTestServer();

  async function getHome(email) {
    server.clock.setNow(SEED_TIME);
    const { token } = await readBody(server.anonymous.post(`/dev/logins/${email}/session`));
    return readBody(createApiClient(server.url, { Authorization: `Bearer ${token}` }).get('/home'));
  }

  beforeAll(async () => {
    server.clock.setNow(SEED_TIME);
    await seedIfEmpty(server.dependencies);
  });

  test.each([
    ['rohan@example.com', 'free', 3],
    ['nikhil@example.com', 'free', 4],
    ['sneha@example.com', 'captain', 2],
    ['vikram@example.com', 'club', 3],
  ])('gives %s the %s plan and %i groups', async (email, plan, groupCount) => {
    const { user, groups } = await getHome(email);

    expect(user.plan).toBe(plan);
    expect(groups).toHaveLength(groupCount);
  });

  test('uses two of the Free captain’s five monthly games', async () => {
    expect((await getHome('rohan@example.com')).usage.gamesCreated).toBe(2);
  });

  test('leaves a live match whose lock no installation holds', async () => {
    const { games } = await getHome('vikram@example.com');

    expect(games.flatMap((game) => game.matches)).toMatchObject([
      { sport: 'football', status: 'live', scorerInstallationId: null },
    ]);
  });

  test('puts two players on the badminton waitlist', async () => {
    const { games } = await getHome('sneha@example.com');

    const game = games.find(({ sport }) => sport === 'badminton');
    expect(partitionGoingIds(game).waitlistIds).toHaveLength(2);
  });

  test('leaves a claim, a refund and a settled difference open', async () => {
    const { rows } = await server.pool.query(
      `SELECT bool_or(status = 'claimed') AS "hasClaim", bool_or(balance_paise < 0) AS "hasRefund",
         bool_or(is_difference_settled AND balance_paise > 0) AS "hasDifference"
       FROM shares WHERE is_open`,
    );

    expect(rows).toEqual([{ hasClaim: true, hasRefund: true, hasDifference: true }]);
  });

  test('adds nothing on a second call', async () => {
    await seedIfEmpty(server.dependencies);

    expect(await countGroups(server)).toBe(4);
  });
});

describe('seedIfEmpty in a database that has an account', () => {
  const server = useTestServer();

  test('adds nothing', async () => {
    await createUser(server);

    await seedIfEmpty(server.dependencies);

    expect(await countGroups(server)).toBe(0);
  });
});
