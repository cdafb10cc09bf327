import { describe, expect, test, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../src/clock.js';
import { cancelGame, saveAttendance, updateGame } from './factories/games.js';
import { getInbox } from './factories/notifications.js';
import { claimPayment, createSplitGame, recordPayment } from './factories/payments.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

function createStartingGame() {
  return createSplitGame(server, { startsAt: server.clock.getNow().toISOString() });
}

function listMessages(account) {
  return server.pushSender.messages.filter(
    ({ userId, title }) => userId === account.user.id && title.includes('₹'),
  );
}

/** Runs the jobs after each of `delaysMs` in turn. Returns the account's message count after each. */
async function countMessagesAfter(account, delaysMs) {
  const counts = [];
  for (const delayMs of delaysMs) {
    server.clock.advanceBy(delayMs);
    await server.runDueJobs();
    counts.push(listMessages(account).length);
  }
  return counts;
}

describe('a reminder', () => {
  test('is first sent 24 hours after the start', async () => {
    const { member } = await createStartingGame();

    expect(await countMessagesAfter(member, [24 * HOUR_MS - 1, 1])).toEqual([0, 1]);
  });

  test('names the amount, the game and the UPI ID', async () => {
    const { member } = await createStartingGame();

    await countMessagesAfter(member, [24 * HOUR_MS]);

    expect(listMessages(member)).toMatchObject([
      {
        title: 'Reminder: ₹150 to pay',
        body: 'Baner Sunday Cricket, Sat 1 May · UPI ID rohan.k@okbank',
      },
    ]);
  });

  test('is repeated after 48 hours', async () => {
    const { member } = await createStartingGame();

    const counts = await countMessagesAfter(member, [24 * HOUR_MS, 48 * HOUR_MS - 1, 1]);

    expect(counts).toEqual([1, 1, 2]);
  });

  test('is sent three times at most', async () => {
    const { member } = await createStartingGame();

    expect(await countMessagesAfter(member, Array(4).fill(48 * HOUR_MS))).toEqual([1, 2, 3, 3]);
  });

  test('is not repeated for a player who is marked absent and then present', async () => {
    const { attendeeIds, captain, game, guestId, member } = await createStartingGame();
    await countMessagesAfter(member, [24 * HOUR_MS]);

    await saveAttendance(captain, game, [guestId]);
    await saveAttendance(captain, game, attendeeIds);

    expect(await countMessagesAfter(member, [HOUR_MS])).toEqual([1]);
  });

  test('is sent once by concurrent job runs', async () => {
    const { member } = await createStartingGame();
    server.clock.advanceBy(24 * HOUR_MS);

    await sendConcurrently(5, server.runDueJobs);

    expect(listMessages(member)).toHaveLength(1);
  });

  test('is retried after a delivery failure', async () => {
    const { member } = await createStartingGame();
    const sendSpy = vi.spyOn(server.pushSender, 'send').mockRejectedValue(new Error('ECONNRESET'));
    await countMessagesAfter(member, [24 * HOUR_MS]);
    sendSpy.mockRestore();

    expect(await countMessagesAfter(member, [0, MINUTE_MS, HOUR_MS])).toEqual([0, 1, 1]);
  });

  test('skips guests and the collector', async () => {
    const { captain, game, guestId } = await createStartingGame();
    await countMessagesAfter(captain, [24 * HOUR_MS]);

    const { rows } = await server.pool.query(
      'SELECT reminder_count AS count FROM shares WHERE game_id = $1 AND membership_id = ANY($2)',
      [game.id, [guestId, game.collectorId]],
    );

    expect(rows).toEqual([{ count: 0 }, { count: 0 }]);
  });

  test.each([
    ['claimed', ({ game, member }) => claimPayment(member, game)],
    ['paid', ({ captain, game, member }) => recordPayment(captain, game, member.membershipId)],
    [
      'waived',
      ({ captain, game, member }) =>
        recordPayment(captain, game, member.membershipId, { status: 'waived' }),
    ],
    ['cancelled', ({ captain, game }) => cancelGame(captain, game)],
    [
      'fully sponsored',
      ({ captain, game, guestId }) =>
        updateGame(captain, game, { sponsors: [{ membershipId: guestId, mode: 'full' }] }),
    ],
  ])('skips a %s share', async (description, closeShare) => {
    const setup = await createStartingGame();

    await closeShare(setup);

    expect(await countMessagesAfter(setup.member, [24 * HOUR_MS])).toEqual([0]);
  });
});

describe('POST /games/:gameId/payment-requests', () => {
  function postRequest(account, { game, member }) {
    return account.post(`/games/${game.id}/payment-requests`, {
      membershipIds: [member.membershipId],
    });
  }

  test('notifies only the listed payers', async () => {
    const setup = await createStartingGame();

    await postRequest(setup.captain, setup);
    await server.runDueJobs();

    expect(listMessages(setup.member)).toMatchObject([{ title: 'Rohan requests ₹150' }]);
    expect(listMessages(setup.otherMember)).toEqual([]);
  });

  test('notifies once an hour for the same amount', async () => {
    const setup = await createStartingGame();

    await postRequest(setup.captain, setup);
    await postRequest(setup.captain, setup);

    expect(await countMessagesAfter(setup.member, [0])).toEqual([1]);
  });

  test('notifies again when the amount has changed', async () => {
    const setup = await createStartingGame();
    await postRequest(setup.captain, setup);
    await updateGame(setup.captain, setup.game, { totalCostPaise: 70000 });

    await postRequest(setup.captain, setup);

    expect(await countMessagesAfter(setup.member, [0])).toEqual([2]);
  });

  test('shows a corrected UPI ID in the inbox', async () => {
    const setup = await createStartingGame();
    await postRequest(setup.captain, setup);

    await updateGame(setup.captain, setup.game, { collectorUpiId: 'rohan@newbank' });

    expect((await getInbox(setup.member)).notifications).toMatchObject([
      { body: 'Baner Sunday Cricket, Sat 1 May · UPI ID rohan@newbank' },
    ]);
  });

  test('is refused for a member', async () => {
    const setup = await createStartingGame();

    expect((await postRequest(setup.otherMember, setup)).status).toBe(403);
  });
});
