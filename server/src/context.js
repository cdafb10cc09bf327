import {
  createDatabase,
  createPipelinedDatabase,
  rethrowDriverError,
} from './database/database.js';

/**
 * Returns the first argument of every service function: the server's dependencies, with
 * `database`, `now` and the signed-in `user` (null for jobs and public routes).
 */
export function createContext(dependencies, user = null) {
  // In Node 20, a key that is added after a spread gives each result its own hidden class, which
  // slows every function that reads it. So the spread is last, and a transaction adds no key.
  return {
    database: createDatabase(dependencies.pool),
    now: dependencies.clock.getNow(),
    user,
    runAfterCommit: null,
    ...dependencies,
  };
}

/**
 * Calls `callback` with a copy of `context` whose `database` is one transaction, and returns its
 * result. Functions passed to that context's `runAfterCommit` are called only if it commits.
 */
export async function runInTransaction(context, callback) {
  const client = await context.pool.connect().catch(rethrowDriverError);
  const database = createPipelinedDatabase(client);
  const commitListeners = [];
  let result;
  try {
    await database.executeStatement('BEGIN');
    result = await callback({
      ...context,
      database,
      runAfterCommit: (listener) => commitListeners.push(listener),
    });
    // COMMIT is never sent behind a statement that can still fail or block.
    await database.waitForStatements();
    await database.queryRows('COMMIT');
  } catch (error) {
    await database.queryRows('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
  commitListeners.forEach((listener) => listener());
  return result;
}
