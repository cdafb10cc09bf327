import { randomUUID } from 'node:crypto';
import {
  createDatabaseIfMissing,
  migrateDatabase,
  replaceDatabaseName,
} from '../../dev/databaseSetup.js';

/** Creates a migrated database beside the one that DATABASE_URL names, and returns its URL. */
export async function createTestDatabase(migrationCount) {
  if (!process.env.DATABASE_URL) {
    throw new Error('DATABASE_URL is unset; tests need a PostgreSQL role with CREATEDB');
  }
  const databaseName = `toli_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(process.env.DATABASE_URL, databaseName);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, migrationCount);
  return databaseUrl;
}
