import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../src/clock.js';
import { createUser } from './factories/users.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

const TABLE_LIFETIMES = [
  ['sign_in_codes', 10 * MINUTE_MS],
  ['rate_limits', DAY_MS],
  ['sessions', 180 * DAY_MS],
  ['idempotency_keys', 180 * DAY_MS],
];

/** Returns the row count of `tableName` after the jobs run on rows that are `ageMs` old. */
async function countRowsAfterCleanup(tableName, ageMs) {
  // rate-limiter-flexible sets expiry from the system clock.
  server.clock.setNow(Date.now());
  await server.pool.query(`DELETE FROM ${tableName}`);
  const account = await createUser(server);
  await account.patch('/me', { displayName: 'Asha' }).set('Idempotency-Key', randomUUID());
  await server.anonymous.post('/auth/code', { email: account.user.email });

  server.clock.advanceBy(ageMs);
  await server.runDueJobs();

  return (await server.pool.query(`SELECT FROM ${tableName}`)).rowCount;
}

test.each(TABLE_LIFETIMES)('an expired row of %s is deleted', async (tableName, lifetimeMs) => {
  expect(await countRowsAfterCleanup(tableName, lifetimeMs + MINUTE_MS)).toBe(0);
});

test.each(TABLE_LIFETIMES)('an unexpired row of %s is kept', async (tableName, lifetimeMs) => {
  expect(await countRowsAfterCleanup(tableName, lifetimeMs - MINUTE_MS)).toBe(1);
});
