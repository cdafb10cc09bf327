import { Agent } from 'node:http';
import { describe, expect, test } from 'vitest';
import { createUser } from '../factories/users.js';
import { connectSocket } from '../support/socketClient.js';
import { startDatabaseOutage } from './databaseFaults.js';
import { useDeployment } from './deployment.js';
import { startPausedBatch } from './pausedBatch.js';

const deployment = useDeployment();

test('the server exits and names each missing or malformed setting', async () => {
  const server = await deployment.spawnProcess({
    DATABASE_URL: deployment.databaseUrl.replace(/^\w+/, 'mysql'),
    SMTP_URL: deployment.inbox.url.replace('smtp', 'http'),
    MAIL_FROM: undefined,
    PUBLIC_URL: 'toli.example.com:443',
    TRUSTED_PROXY_COUNT: '-1',
    LOG_LEVEL: 'verbose',
  });

  expect(await server.exitCodePromise).toBe(1);
  expect(server.output.match(/[A-Z]+(_[A-Z]+)+/g).sort()).toEqual([
    'DATABASE_URL',
    'LOG_LEVEL',
    'MAIL_FROM',
    'PUBLIC_URL',
    'SMTP_URL',
    'TRUSTED_PROXY_COUNT',
  ]);
});

test('a batch that SIGKILL interrupts is stored only by its retry', async () => {
  const server = await deployment.startProcess();
  const batch = await startPausedBatch(server);

  server.sendSignal('SIGKILL');
  await server.exitCodePromise;
  await batch.resumeTransaction();
  await deployment.startProcess({ PORT: server.port });

  expect(await batch.getTotals()).toEqual({ eventCount: 0, score: '0' });
  await batch.sendBatch();
  expect(await batch.getTotals()).toEqual({ eventCount: 50, score: '50' });
});

describe('after SIGTERM', () => {
  test('the server finishes a request, closes its sockets and exits with code 0', async () => {
    const server = await deployment.startProcess();
    await connectSocket(server, await createUser(server));
    const batch = await startPausedBatch(server);

    server.sendSignal('SIGTERM');
    await server.waitForOutput('shutting down');
    await batch.resumeTransaction();

    expect((await batch.responsePromise).status).toBe(200);
    expect(await server.exitCodePromise).toBe(0);
  });

  test('a keep-alive connection is closed after its next response', async () => {
    const server = await deployment.startProcess();
    const batch = await startPausedBatch(server, new Agent({ keepAlive: true, maxSockets: 1 }));
    server.sendSignal('SIGTERM');
    await server.waitForOutput('shutting down');
    await batch.resumeTransaction();

    const response = await batch.sendBatch();

    expect(response.headers.connection).toBe('close');
  });

  test('the server exits while the database is unreachable', async () => {
    const server = await deployment.startProcess();
    await startDatabaseOutage(deployment);

    server.sendSignal('SIGTERM');

    expect(await server.exitCodePromise).toBe(0);
  });
});
