import { getRsvpStatus, partitionGoingIds } from '@toli/domain';
import { expect, test } from 'vitest';
import { createContext, runInTransaction } from '../src/context.js';
import { withdrawFutureRsvps } from '../src/features/games/rsvpService.js';
import { listPushTitles } from './factories/gameNotifications.js';
import { createGame, saveAttendance, setRsvp, updateGame } from './factories/games.js';
import { createGroup, createMember } from './factories/groups.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

const PROMOTION_TITLE = 'A spot opened. You’re in on Sun 2 May';

async function createCappedGame(memberCount) {
  const { group, captain } = await createGroup(server);
  const game = await createGame(captain, group, { playerCap: 6, totalCostPaise: 60000 });
  const members = await sendConcurrently(memberCount, () => createMember(server, group));
  return { captain, game, members };
}

/** Six members are going, and two are waiting. */
async function createFullGame() {
  const { captain, game, members } = await createCappedGame(8);
  for (const member of members) await setRsvp(member, game, 'going');
  return { captain, game, going: members[0], firstWaiting: members[6], secondWaiting: members[7] };
}

async function listStoredShares({ membershipId }) {
  const { rows } = await server.pool.query(
    'SELECT amount_paise FROM shares WHERE membership_id = $1',
    [membershipId],
  );
  return rows.map((row) => row.amount_paise);
}

test('6 of 18 concurrent replies are going when playerCap is 6', async () => {
  const { game, members } = await createCappedGame(18);

  const statuses = await Promise.all(
    members.map(async (member) => getRsvpStatus(await setRsvp(member, game), member.membershipId)),
  );

  expect(statuses.filter((status) => status === 'going')).toHaveLength(6);
});

test('a repeated reply keeps its position', async () => {
  const { game, going, firstWaiting, secondWaiting } = await createFullGame();

  const { waitlistIds } = partitionGoingIds(await setRsvp(going, game, 'going'));

  expect(waitlistIds).toEqual([firstWaiting.membershipId, secondWaiting.membershipId]);
});

test('a withdrawal notifies only the first waiting player', async () => {
  const { game, going, firstWaiting, secondWaiting } = await createFullGame();

  await setRsvp(going, game, 'not_going');

  expect(await listPushTitles(server, firstWaiting)).toEqual([PROMOTION_TITLE]);
  expect(await listPushTitles(server, secondWaiting)).toEqual([]);
});

test('after a withdrawal the first waiting player has a share and the second has none', async () => {
  const { game, going, firstWaiting, secondWaiting } = await createFullGame();

  await setRsvp(going, game, 'not_going');

  expect(await listStoredShares(firstWaiting)).toEqual([10000]);
  expect(await listStoredShares(secondWaiting)).toEqual([]);
});

test('a waiting player who is marked present has a share', async () => {
  const { captain, game, going, secondWaiting } = await createFullGame();

  await saveAttendance(captain, game, [going.membershipId, secondWaiting.membershipId]);

  expect(await listStoredShares(secondWaiting)).toEqual([30000]);
});

test.each([7, null])(
  'raising playerCap to %s notifies the first waiting player',
  async (playerCap) => {
    const { captain, game, firstWaiting } = await createFullGame();

    await updateGame(captain, game, { playerCap });

    expect(await listPushTitles(server, firstWaiting)).toEqual([PROMOTION_TITLE]);
  },
);

test('withdrawFutureRsvps passes a departing player’s spot to the waitlist', async () => {
  const { game, going, firstWaiting } = await createFullGame();

  await runInTransaction(createContext(server.dependencies), (context) =>
    withdrawFutureRsvps(context, game.groupId, going.membershipId),
  );

  expect(await listStoredShares(going)).toEqual([]);
  expect(await listPushTitles(server, firstWaiting)).toEqual([PROMOTION_TITLE]);
});
