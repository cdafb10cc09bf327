import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { addDuration, DAY_MS } from '../../src/clock.js';
import { createGame } from '../factories/games.js';
import { createGroup, createMember } from '../factories/groups.js';
import { createUser, generateEmail } from '../factories/users.js';
import {
  dropServerConnections,
  queueDueJobs,
  runDueJobs,
  startDatabaseOutage,
} from './databaseFaults.js';
import { POLL_OPTIONS, useDeployment } from './deployment.js';
import { startPausedBatch } from './pausedBatch.js';

const deployment = useDeployment();
let server;
beforeAll(async () => {
  server = await deployment.startProcess();
});

/** Schedules a game, and returns a function that lists the mail that one member has received. */
async function createUnsentNotification() {
  const { captain, group } = await createGroup(server);
  const { user } = await createMember(server, group);
  await createGame(captain, group, { startsAt: addDuration(new Date(), 3 * DAY_MS) });
  return () => deployment.inbox.listMessages(user.email);
}

function startSmtpOutage() {
  const endOutage = () => deployment.inbox.setAvailable(true);
  onTestFinished(endOutage);
  deployment.inbox.setAvailable(false);
  return endOutage;
}

describe('SMTP', () => {
  test('a sign-in code is refused during an outage and mailed after it', async () => {
    const body = { email: generateEmail() };
    const endOutage = startSmtpOutage();

    const refusal = await server.anonymous.post('/auth/code', body);
    endOutage();
    await server.anonymous.post('/auth/code', body);

    expect(refusal).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
    expect(deployment.inbox.listMessages(body.email)).toHaveLength(1);
  });

  test('a notification that fails during an outage is mailed once after it', async () => {
    const endOutage = startSmtpOutage();
    const listMessages = await createUnsentNotification();
    await runDueJobs(deployment);

    endOutage();
    await deployment.pool.query(
      `UPDATE notifications SET push_due_at = push_due_at - interval '1h'`,
    );
    await runDueJobs(deployment);
    await runDueJobs(deployment);

    expect(listMessages()).toHaveLength(1);
  });
});

describe('the database', () => {
  test('a batch whose connection drops gets status 503 and is stored by its retry', async () => {
    const batch = await startPausedBatch(server);

    await dropServerConnections(deployment);
    await batch.resumeTransaction();

    expect((await batch.responsePromise).status).toBe(503);
    await batch.sendBatch();
    expect(await batch.getTotals()).toEqual({ eventCount: 50, score: '50' });
  });

  test('an outage fails readiness but not liveness', async () => {
    await startDatabaseOutage(deployment);

    expect((await server.anonymous.get('/ready')).status).toBe(503);
    expect((await server.anonymous.get('/health')).status).toBe(204);
  });

  test('a session gets status 503 during an outage and works after it', async () => {
    const account = await createUser(server);
    const endOutage = await startDatabaseOutage(deployment);

    const refusal = await account.get('/home');
    await endOutage();

    expect(refusal).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
    expect((await account.get('/home')).status).toBe(200);
  });

  test('jobs resume after an outage', async () => {
    const endOutage = await startDatabaseOutage(deployment);
    await endOutage();
    const listMessages = await createUnsentNotification();

    await queueDueJobs(deployment);

    await expect.poll(listMessages, POLL_OPTIONS).toHaveLength(1);
  });
});
