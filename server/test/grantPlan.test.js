import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { createDatabase } from '../src/database/database.js';
import { grantPlan } from '../src/features/plans/plansQueries.js';
import { createUser } from './factories/users.js';
import { useTestServer } from './support/useTestServer.js';

const SCRIPT_PATH = fileURLToPath(new URL('../scripts/grantPlan.js', import.meta.url));

const server = useTestServer();

function runScript(...commandArguments) {
  return spawnSync(process.execPath, [SCRIPT_PATH, ...commandArguments], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
    encoding: 'utf8',
  });
}

test('the script grants a plan, with arguments in any letter case', async () => {
  const account = await createUser(server, { email: 'asha@example.com' });

  runScript('Asha@Example.com', 'Club', 'Lifetime');

  expect((await account.get('/me')).body.user).toMatchObject({
    plan: 'club',
    planPeriod: 'lifetime',
  });
});

test('the script returns an account to free without a period', async () => {
  const account = await createUser(server, { plan: 'club' });

  runScript(account.user.email, 'free');

  expect((await account.get('/me')).body.user.plan).toBe('free');
});

test('the script fails for an unknown email', () => {
  expect(runScript('nobody@example.com', 'club', 'yearly')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No account has email nobody@example.com'),
  });
});

test('the script prints its usage for a paid plan without a period', () => {
  expect(runScript('asha@example.com', 'club')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});

test.each([
  ['monthly', '2027-06-01T04:30:00.000Z'],
  ['yearly', '2028-05-01T04:30:00.000Z'],
  ['lifetime', null],
])('a %s grant on 1 May 2027 has planExpiresAt %s', async (planPeriod, expected) => {
  const { user } = await createUser(server);
  const grant = { email: user.email, plan: 'player', planPeriod };

  const result = await grantPlan(createDatabase(server.pool), grant, server.clock.getNow());

  expect(result.planExpiresAt).toBe(expected);
});
