import pino from 'pino';
import { dropDatabase } from '../../dev/databaseSetup.js';
import { createDevApp } from '../../dev/devApp.js';
import { createFakePushSender } from '../../dev/fakePushSender.js';
import { fakeReceiptVerifier } from '../../dev/fakeReceiptVerifier.js';
import { createPool } from '../../src/database/pool.js';
import { runDueJobs } from '../../src/jobs.js';
import { createSmtpMailer } from '../../src/mail/smtpMailer.js';
import { startServer } from '../../src/server.js';
import { createApiClient } from './apiClient.js';
import { startSmtpInbox } from './smtpInbox.js';
import { createTestDatabase } from './testDatabase.js';

/** Starts the server on loopback with its own database and SMTP inbox. */
export async function startTestServer({ clock, migrationCount, ...overrides }) {
  const databaseUrl = await createTestDatabase(migrationCount);
  const logger = pino({ level: process.env.LOG_LEVEL ?? 'silent' });
  const pool = createPool(databaseUrl, logger);
  const inbox = await startSmtpInbox();
  const mailer = createSmtpMailer({ smtpUrl: inbox.url, from: 'Toli <toli@example.com>' });
  const { dependencies, port, close } = await startServer(
    {
      pool,
      logger,
      clock,
      mailer,
      pushSender: createFakePushSender(),
      receiptVerifier: fakeReceiptVerifier,
      isResponseValidationEnabled: true,
      ...overrides,
    },
    { host: '127.0.0.1', port: 0 },
    createDevApp,
  );
  // The port is known only after the server listens.
  dependencies.publicUrl = `http://127.0.0.1:${port}`;

  return {
    url: dependencies.publicUrl,
    anonymous: createApiClient(dependencies.publicUrl),
    clock,
    databaseUrl,
    dependencies,
    inbox,
    pool,
    pushSender: dependencies.pushSender,
    runDueJobs: () => runDueJobs(dependencies, clock.getNow()),
    resetRateLimits: () => pool.query('DELETE FROM rate_limits'),
    async close() {
      await close();
      await inbox.close();
      await pool.end();
      await dropDatabase(databaseUrl);
    },
  };
}
