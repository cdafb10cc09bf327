import { beforeAll, describe, expect, test } from 'vitest';
import { addDuration, HOUR_MS } from '../../src/clock.js';
import { createGame, listGames } from '../factories/games.js';
import { createGroup, createGuest, createMember, removeMember } from '../factories/groups.js';
import { buildBatch, postEvents } from '../factories/matches.js';
import { createSplitGame } from '../factories/payments.js';
import { createOwnedGroup } from '../factories/plans.js';
import { buildGoal, createSampleMatch } from '../factories/sampleMatch.js';
import { generateEmail } from '../factories/users.js';
import { sendConcurrently } from '../support/concurrency.js';
import { connectSocket } from '../support/socketClient.js';
import { dropServerConnections, lockTable, queueDueJobs, waitForJobs } from './databaseFaults.js';
import { POLL_OPTIONS, useDeployment } from './deployment.js';

const deployment = useDeployment();
let firstServer;
let secondServer;
beforeAll(async () => {
  firstServer = await deployment.startProcess();
  secondServer = await deployment.startProcess();
});

/** Calls `sendRequest(server)` with each process in turn, all at once. Returns the sorted statuses. */
async function sendToBoth(requestCount, sendRequest) {
  const responses = await sendConcurrently(requestCount, (index) =>
    sendRequest([firstServer, secondServer][index % 2]),
  );
  return responses.map((response) => response.status).sort();
}

/** Pauses both processes in the first job, so that they run the others at the same moment. */
async function runJobsInBoth() {
  const lock = await lockTable(deployment, 'idempotency_keys');
  await queueDueJobs(deployment);
  await queueDueJobs(deployment);
  await lock.waitForBlockedQueries(2);
  await lock.release();
  await waitForJobs(deployment);
}

describe('scoring', () => {
  test('events sent through alternate processes make one score', async () => {
    const { captain, match } = await createSampleMatch(firstServer);

    const afterFirst = await postEvents(captain, match, [buildGoal('A')]);
    const secondClient = secondServer.createClient(captain);
    const afterSecond = await postEvents(secondClient, afterFirst, [buildGoal('A')]);
    const afterThird = await postEvents(captain, afterSecond, [buildGoal('A')]);

    expect(afterThird.scores.A.text).toBe('3');
  });

  test('a batch sent to both processes is stored once', async () => {
    const { captain, match } = await createSampleMatch(firstServer);
    const path = `/matches/${match.id}/events`;
    const batch = buildBatch(match, [buildGoal('A'), buildGoal('B')]);

    const statuses = await sendToBoth(4, (server) =>
      server.createClient(captain).post(path, batch),
    );

    expect(statuses).toEqual([200, 200, 200, 200]);
    expect((await captain.get(path)).body.matchLog.events).toHaveLength(2);
  });

  test('only one of several events with the same seq is accepted', async () => {
    const { captain, match } = await createSampleMatch(firstServer);
    const path = `/matches/${match.id}/events`;

    const statuses = await sendToBoth(4, (server) =>
      server.createClient(captain).post(path, buildBatch(match, [buildGoal('A')])),
    );

    expect(statuses).toEqual([200, 409, 409, 409]);
  });
});

describe('jobs that run in both processes', () => {
  test('mail one payment reminder', async () => {
    const startsAt = addDuration(new Date(), -25 * HOUR_MS);
    const { member } = await createSplitGame(firstServer, { startsAt });

    await runJobsInBoth();

    const messages = deployment.inbox.listMessages(member.user.email);
    expect(messages.map(({ subject }) => subject)).toEqual(['Reminder: ₹150 to pay']);
  });

  test('create one weekly game', async () => {
    const { captain, group } = await createGroup(firstServer);
    const startsAt = addDuration(new Date(), -HOUR_MS);
    await createGame(captain, group, { startsAt, isRepeating: true });

    await runJobsInBoth();

    expect(await listGames(captain, group)).toHaveLength(2);
  });
});

test('a rate limit counts the requests to both processes', async () => {
  const email = generateEmail();

  const statuses = await sendToBoth(6, (server) => server.anonymous.post('/auth/code', { email }));

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

test('a session that ends in one process is refused by the other', async () => {
  const { captain } = await createGroup(firstServer);
  await captain.get('/me');

  await secondServer.createClient(captain).delete('/auth/session');

  expect((await captain.get('/me')).status).toBe(401);
});

describe('a socket on the other process', () => {
  test('receives the announcement of a goal', async () => {
    const { captain, game, match } = await createSampleMatch(firstServer);
    const { announcements } = await connectSocket(secondServer, captain);

    await postEvents(captain, match, [buildGoal('A')]);

    await expect
      .poll(() => announcements, POLL_OPTIONS)
      .toContainEqual({ entity: 'game', id: game.id, seq: 4 });
  });

  test("receives none of a group's announcements after its user is removed", async () => {
    const { captain, group } = await createGroup(firstServer);
    const member = await createMember(firstServer, group);
    const { announcements } = await connectSocket(secondServer, member);
    const waitForAnnouncement = (announcement) =>
      expect.poll(() => announcements, POLL_OPTIONS).toContainEqual(announcement);
    await removeMember(captain, group, member.membershipId);
    await waitForAnnouncement({ entity: 'group', id: group.id });

    await createGuest(captain, group);

    // A later announcement to the same socket shows that the guest's would have arrived.
    const ownGroup = await createOwnedGroup(member);
    await waitForAnnouncement({ entity: 'group', id: ownGroup.id, seq: 1 });
    expect(announcements).not.toContainEqual({ entity: 'group', id: group.id, seq: 4 });
  });

  test('receives announcements again after the database connections drop', async () => {
    const { captain, group } = await createGroup(firstServer);
    await dropServerConnections(deployment);
    const { announcements } = await connectSocket(secondServer, captain);

    // An announcement is lost until the process has reconnected, so the write is repeated.
    async function countAnnouncementsAfterWrite() {
      await captain.patch(`/groups/${group.id}`, { name: 'Baner Box Cricket' });
      return announcements.length;
    }

    await expect.poll(countAnnouncementsAfterWrite, POLL_OPTIONS).toBeGreaterThan(0);
  });
});
