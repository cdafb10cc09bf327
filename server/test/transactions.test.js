import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createContext, runInTransaction } from '../src/context.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

const INSERT_ROW = 'INSERT INTO rate_limits (key) VALUES ($1)';
const SELECT_ROW = 'SELECT key FROM rate_limits WHERE key = $1';
const UNIQUE_VIOLATION = { code: '23505' };

/** Inserts `key` twice in one transaction, and then calls `callback` in it. */
function runAfterFailedStatement(key, callback) {
  return runInTransaction(createContext(server.dependencies), async (context) => {
    await context.database.executeStatement(INSERT_ROW, [key]);
    await context.database.executeStatement(INSERT_ROW, [key]);
    await callback(context);
  });
}

test('a query sees the statement that shares its round trip', async () => {
  const row = await runInTransaction(createContext(server.dependencies), async ({ database }) => {
    await database.executeStatement(INSERT_ROW, ['pipelined']);
    return database.queryRow(SELECT_ROW, ['pipelined']);
  });

  expect(row).toEqual({ key: 'pipelined' });
});

test.each([
  ['nothing', () => {}],
  ['a query', ({ database }) => database.queryRow(SELECT_ROW, ['other'])],
  ['an exception', () => Promise.reject(new Error('callback failed'))],
])('a failed statement followed by %s rejects with its own error', async (title, callback) => {
  await expect(runAfterFailedStatement(randomUUID(), callback)).rejects.toMatchObject(
    UNIQUE_VIOLATION,
  );
});

test('a failed last statement rolls back the earlier ones', async () => {
  const key = randomUUID();

  await expect(runAfterFailedStatement(key, () => {})).rejects.toMatchObject(UNIQUE_VIOLATION);

  expect((await server.pool.query(SELECT_ROW, [key])).rows).toEqual([]);
});

test('a failed last statement calls no commit listener', async () => {
  const listener = vi.fn();

  const transaction = runAfterFailedStatement(randomUUID(), (context) =>
    context.runAfterCommit(listener),
  );

  await expect(transaction).rejects.toMatchObject(UNIQUE_VIOLATION);
  expect(listener).not.toHaveBeenCalled();
});
