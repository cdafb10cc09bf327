import { beforeEach, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../src/clock.js';
import { createEmailPushSender } from '../src/features/notifications/emailPushSender.js';
import { runDueJobs } from '../src/jobs.js';
import { createGroup } from './factories/groups.js';
import { createNotifications } from './factories/notifications.js';
import { createUser } from './factories/users.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

// The job sends every user's rows, so no test may leave one due.
beforeEach(() => server.pool.query('DELETE FROM notifications'));

function runJobsAfter(durationMs) {
  server.clock.advanceBy(durationMs);
  const pushSender = createEmailPushSender(server.dependencies);
  return runDueJobs({ ...server.dependencies, pushSender }, server.clock.getNow());
}

async function createRecipient({ notificationCount = 1, isPushed = true } = {}) {
  const { captain, group } = await createGroup(server);
  await createNotifications(server, Array(notificationCount).fill(captain), group, {
    title: 'Sun 2 May is cancelled',
    isPushed,
  });
  return captain;
}

const listEmails = (account) => server.inbox.listMessages(account.user.email);

/** Makes one failed attempt after each of `delaysMs`. */
async function failAttempts(delaysMs) {
  server.inbox.setAvailable(false);
  for (const delayMs of delaysMs) await runJobsAfter(delayMs);
  server.inbox.setAvailable(true);
}

test('a pushed notification is emailed with its title and body', async () => {
  const account = await createRecipient();

  await runJobsAfter(0);

  expect(listEmails(account)).toMatchObject([
    { subject: 'Sun 2 May is cancelled', text: expect.stringContaining('Baner Sunday Cricket') },
  ]);
});

test('an inbox-only notification is not emailed', async () => {
  const account = await createRecipient({ isPushed: false });

  await runJobsAfter(0);

  expect(listEmails(account)).toEqual([]);
});

test('nothing is emailed when isEmailEnabled is false', async () => {
  const account = await createRecipient();
  await account.patch('/me', { isEmailEnabled: false });

  await runJobsAfter(0);

  expect(listEmails(account)).toEqual([]);
});

test('concurrent and later runs send each notification once', async () => {
  const account = await createRecipient({ notificationCount: 12 });

  await Promise.all([runJobsAfter(0), runJobsAfter(0)]);
  await runJobsAfter(DAY_MS);

  expect(listEmails(account)).toHaveLength(12);
});

test('a failed email is sent again after a minute', async () => {
  const account = await createRecipient();
  await failAttempts([0]);

  await runJobsAfter(MINUTE_MS);

  expect(listEmails(account)).toHaveLength(1);
});

test('a second failure delays the next attempt beyond a minute', async () => {
  const account = await createRecipient();
  await failAttempts([0, MINUTE_MS]);

  await runJobsAfter(MINUTE_MS);

  expect(listEmails(account)).toEqual([]);
});

test('no attempt follows the tenth failure', async () => {
  const account = await createRecipient();
  await failAttempts(Array(10).fill(DAY_MS));

  await runJobsAfter(DAY_MS);

  expect(listEmails(account)).toEqual([]);
});

test('a push token belongs to the user who registered it last', async () => {
  const [previousAccount, account] = [await createUser(server), await createUser(server)];
  const pushSender = createEmailPushSender(server.dependencies);
  await pushSender.registerToken('device-token', previousAccount.user.id);

  await pushSender.registerToken('device-token', account.user.id);

  const { rows } = await server.pool.query(
    "SELECT id FROM users WHERE push_token = 'device-token'",
  );
  expect(rows).toEqual([{ id: account.user.id }]);
});
