import pino from 'pino';
import { systemClock } from '../src/clock.js';
import { createPool } from '../src/database/pool.js';
import { startScheduler } from '../src/scheduler.js';
import { startServer } from '../src/server.js';
import { consoleMailer } from './consoleMailer.js';
import { createDatabaseIfMissing, migrateDatabase } from './databaseSetup.js';
import { createDevApp } from './devApp.js';
import { createFakePushSender } from './fakePushSender.js';
import { fakeReceiptVerifier } from './fakeReceiptVerifier.js';
import { seedIfEmpty } from './seed/index.js';
import { TEST_LOGINS } from './testLogins.js';

const { DATABASE_URL, HOST = '127.0.0.1', PORT = 4000 } = process.env;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

if (!DATABASE_URL) {
  exitWithMessage(
    'DATABASE_URL is unset. Run: export DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/toli',
  );
}
await createDatabaseIfMissing(DATABASE_URL).catch((error) =>
  exitWithMessage(
    `DATABASE_URL is unusable (${error.message || error.code}). Start PostgreSQL, or correct the address and role.`,
  ),
);
await migrateDatabase(DATABASE_URL);

const logger = pino({ level: 'warn' });
const publicUrl = `http://${HOST}:${PORT}`;
const server = await startServer(
  {
    pool: createPool(DATABASE_URL, logger),
    logger,
    clock: systemClock,
    mailer: consoleMailer,
    pushSender: createFakePushSender(),
    receiptVerifier: fakeReceiptVerifier,
    publicUrl,
  },
  { host: HOST, port: Number(PORT) },
  createDevApp,
);
await seedIfEmpty(server.dependencies);
await startScheduler(server.dependencies);

console.log(`API: ${publicUrl}`);
console.log('Browser preview: http://127.0.0.1:8090');
console.log('Test logins (any other address gets its code in this terminal):');
TEST_LOGINS.forEach((login) => console.log(`  ${login.email}: ${login.description}`));
