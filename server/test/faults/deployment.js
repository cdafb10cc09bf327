import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import pino from 'pino';
import { afterAll, beforeAll, expect, vi } from 'vitest';
import { dropDatabase } from '../../dev/databaseSetup.js';
import { systemClock } from '../../src/clock.js';
import { createPool } from '../../src/database/pool.js';
import { createApiClient } from '../support/apiClient.js';
import { startSmtpInbox } from '../support/smtpInbox.js';
import { createTestDatabase } from '../support/testDatabase.js';

const ENTRY_PATH = fileURLToPath(new URL('../../src/index.js', import.meta.url));
const HOST = '127.0.0.1';

/** Distinguishes the server processes' database connections from the test's own. */
export const APPLICATION_NAME = 'toli_server_process';
export const POLL_OPTIONS = { timeout: 40_000 };

async function findFreePort() {
  const server = createServer();
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Returns the process, with the fields that the factories read from a test server. */
async function spawnProcess({ databaseUrl, inbox, pool, processes }, settings) {
  const port = settings?.PORT ?? (await findFreePort());
  const url = `http://${HOST}:${port}`;
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PGAPPNAME: APPLICATION_NAME,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Toli <toli@example.com>',
      PUBLIC_URL: url,
      HOST,
      PORT: port,
      LOG_LEVEL: 'info',
      ...settings,
    },
  });
  const server = {
    url,
    port,
    pool,
    clock: systemClock,
    dependencies: { pool, clock: systemClock },
    anonymous: createApiClient(url),
    output: '',
    exitCodePromise: once(child, 'close').then(([exitCode]) => exitCode),
    sendSignal: (signal) => child.kill(signal),
    waitForOutput: (text) => vi.waitFor(() => expect(server.output).toContain(text), POLL_OPTIONS),
    createClient: ({ token }) => createApiClient(url, { Authorization: `Bearer ${token}` }),
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (server.output += chunk));
  }
  processes.push(server);
  return server;
}

/**
 * Returns a database and an SMTP inbox for the calling test file. Its `spawnProcess(settings)` runs
 * the production entry against them, and `startProcess(settings)` also waits until it listens.
 */
export function useDeployment() {
  const deployment = {
    processes: [],
    spawnProcess: (settings) => spawnProcess(deployment, settings),
    async startProcess(settings) {
      const server = await spawnProcess(deployment, settings);
      await server.waitForOutput('"msg":"listening"');
      return server;
    },
  };
  beforeAll(async () => {
    deployment.databaseUrl = await createTestDatabase();
    deployment.pool = createPool(deployment.databaseUrl, pino({ level: 'silent' }));
    deployment.inbox = await startSmtpInbox();
  });
  afterAll(async () => {
    deployment.processes.forEach((server) => server.sendSignal('SIGKILL'));
    await Promise.all(deployment.processes.map((server) => server.exitCodePromise));
    await deployment.inbox.close();
    await deployment.pool.end();
    await dropDatabase(deployment.databaseUrl);
  });
  return deployment;
}
