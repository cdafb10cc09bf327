import { describe, expect, test } from 'vitest';
import { cancelGame, getGame, saveAttendance, updateGame } from './factories/games.js';
import { createGroup, createGuests } from './factories/groups.js';
import {
  claimPayment,
  createPlayedGame,
  createSplitGame,
  findStoredShare,
  recordPayment,
} from './factories/payments.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

async function listBalances(game) {
  const { rows } = await server.pool.query(
    'SELECT balance_paise AS "balancePaise" FROM shares WHERE game_id = $1',
    [game.id],
  );
  return rows.map((row) => row.balancePaise);
}

async function markAllPaid({ captain, game, attendeeIds }) {
  for (const membershipId of attendeeIds.slice(1)) await recordPayment(captain, game, membershipId);
}

test('a fixed sponsor of ₹210 among seven attendees leaves six shares of ₹82', async () => {
  const { captain, group } = await createGroup(server);
  const attendeeIds = await createGuests(captain, group, 7);
  const sponsors = [{ membershipId: attendeeIds[0], mode: 'fixed', amountPaise: 21000 }];

  const game = await createPlayedGame(
    server,
    { captain, group, attendeeIds },
    { totalCostPaise: 70000, sponsors },
  );

  expect(await listBalances(game)).toEqual([8200, 8200, 8200, 8200, 8200, 8200]);
});

test('marking an unpaid player absent removes their share', async () => {
  const { captain, game, guestId, member } = await createSplitGame(server);

  await saveAttendance(captain, game, [member.membershipId]);

  expect(await findStoredShare(server, game, guestId)).toBeUndefined();
});

test('a repeated cancellation refunds each payment once', async () => {
  const setup = await createSplitGame(server);
  await markAllPaid(setup);

  await cancelGame(setup.captain, setup.game);
  await cancelGame(setup.captain, setup.game);

  expect(await listBalances(setup.game)).toEqual([-15000, -15000, -15000]);
});

describe('after a guest pays ₹150 and the share becomes ₹175', () => {
  async function createCorrectedGame() {
    const setup = await createSplitGame(server);
    await recordPayment(setup.captain, setup.game, setup.guestId);
    await updateGame(setup.captain, setup.game, { totalCostPaise: 70000 });
    return setup;
  }

  function postSettlement(account, { game, guestId }, settledPaise) {
    const settlements = [{ membershipId: guestId, settledPaise }];
    return account.post(`/games/${game.id}/settlements`, { settlements });
  }

  test('the paid share is kept', async () => {
    const { game, guestId } = await createCorrectedGame();

    expect(await findStoredShare(server, game, guestId)).toEqual({
      status: 'paid',
      amountPaise: 15000,
      balancePaise: 0,
    });
  });

  test('a settlement makes the guest owe the rest', async () => {
    const setup = await createCorrectedGame();

    await postSettlement(setup.captain, setup, 17500);

    expect(await findStoredShare(server, setup.game, setup.guestId)).toEqual({
      status: 'owed',
      amountPaise: 17500,
      balancePaise: 2500,
    });
  });

  test('a settlement for an outdated split changes nothing', async () => {
    const setup = await createCorrectedGame();

    await postSettlement(setup.captain, setup, 16000);

    expect((await findStoredShare(server, setup.game, setup.guestId)).status).toBe('paid');
  });

  test('a member cannot settle the difference', async () => {
    const setup = await createCorrectedGame();

    expect((await postSettlement(setup.member, setup, 17500)).status).toBe(403);
  });
});

describe('the collector', () => {
  test('marks payments without being a captain', async () => {
    const { captain, game, guestId, member } = await createSplitGame(server);
    await updateGame(captain, game, {
      collectorId: member.membershipId,
      collectorUpiId: 'arjun@okbank',
    });

    await recordPayment(member, game, guestId);

    expect((await findStoredShare(server, game, guestId)).status).toBe('paid');
  });

  test('cannot change once a payment exists', async () => {
    const { captain, game, guestId, member } = await createSplitGame(server);
    await claimPayment(member, game);

    const { body } = await captain.patch(`/games/${game.id}`, {
      collectorId: guestId,
      collectorUpiId: 'omkar@okbank',
    });

    expect(body.code).toBe('collector_locked');
  });

  test('has a corrected UPI ID in unsettled games only', async () => {
    const setup = await createSplitGame(server);
    const { captain, group, game: settledGame } = setup;
    await markAllPaid(setup);
    const unsettledGame = await createPlayedGame(server, setup);

    await captain.patch(`/groups/${group.id}`, { upiId: 'rohan@newbank' });

    expect((await getGame(captain, unsettledGame)).collectorUpiId).toBe('rohan@newbank');
    expect((await getGame(captain, settledGame)).collectorUpiId).toBe('rohan.k@okbank');
  });

  test('has the UPI ID corrected in one game in the other unsettled games', async () => {
    const setup = await createSplitGame(server);
    const otherGame = await createPlayedGame(server, setup);

    await updateGame(setup.captain, setup.game, { collectorUpiId: 'rohan@newbank' });

    expect((await getGame(setup.captain, otherGame)).collectorUpiId).toBe('rohan@newbank');
  });
});
