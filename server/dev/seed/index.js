import { createContext, runInTransaction } from '../../src/context.js';
import { TEST_LOGINS } from '../testLogins.js';

/** Fills a database that has no accounts with sample data relative to today. */
export function seedIfEmpty(dependencies) {
  return runInTransaction(createContext(dependencies), async ({ database, now }) => {
    if (await database.queryRow('SELECT FROM users WHERE auth_id IS NOT NULL LIMIT 1')) return;
    for (const { email, displayName, plan } of TEST_LOGINS) {
      await database.executeStatement(
        `INSERT INTO users (auth_id, email, display_name, plan, created_at)
         VALUES ('email:' || $1, $1, $2, $3, $4)`,
        [email, displayName, plan, now],
      );
    }
  });
}
