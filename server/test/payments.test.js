import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { cancelGame, getGame } from './factories/games.js';
import { createGroup } from './factories/groups.js';
import { getInbox } from './factories/notifications.js';
import {
  buildTransfer,
  claimPayment,
  createPlayedGame,
  createSplitGame,
  findStoredShare,
  recordPayment,
} from './factories/payments.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

function postTransfer(account, games, fields) {
  return account.post('/payments', buildTransfer(games, fields));
}

function sendReview(account, action, payment) {
  return account.patch('/payments', { action, payments: [payment] });
}

describe('POST /payments', () => {
  test('a claim makes the share claimed', async () => {
    const { game, member } = await createSplitGame(server);

    await claimPayment(member, game);

    expect((await findStoredShare(server, game, member.membershipId)).status).toBe('claimed');
  });

  test.each(['paid', 'waived'])('a captain marks the share of a guest %s', async (status) => {
    const { captain, game, guestId } = await createSplitGame(server);

    await recordPayment(captain, game, guestId, { status });

    expect((await findStoredShare(server, game, guestId)).status).toBe(status);
  });

  test('ten claims and ten concurrent marks are one paid payment', async () => {
    const { captain, game, member } = await createSplitGame(server);

    await Promise.all([
      sendConcurrently(10, () => claimPayment(member, game)),
      sendConcurrently(10, () => recordPayment(captain, game, member.membershipId)),
    ]);

    expect((await getGame(captain, game)).payments).toMatchObject([
      { status: 'paid', amountPaise: 15000 },
    ]);
  });

  test('one transfer for two games sends the collector one notification', async () => {
    const setup = await createSplitGame(server);
    const games = [setup.game, await createPlayedGame(server, setup)];

    await postTransfer(setup.member, games, {
      status: 'claimed',
      membershipId: setup.member.membershipId,
    });

    const { rows } = await server.pool.query(
      'SELECT title, body FROM notifications WHERE user_id = $1',
      [setup.captain.user.id],
    );
    expect(rows).toEqual([{ title: 'Arjun says ₹300 is paid', body: 'For 2 games' }]);
  });

  test('a transfer with one unknown game stores nothing', async () => {
    const { captain, game, guestId } = await createSplitGame(server);

    await postTransfer(captain, [game, { id: randomUUID() }], {
      status: 'paid',
      membershipId: guestId,
    });

    expect((await getGame(captain, game)).payments).toEqual([]);
  });

  test('a claim that arrives after a cancellation becomes a refund', async () => {
    const { captain, game, member } = await createSplitGame(server);
    await cancelGame(captain, game);

    await claimPayment(member, game);

    expect((await findStoredShare(server, game, member.membershipId)).balancePaise).toBe(-15000);
  });

  test.each(['paid', 'waived'])('a member cannot mark their own share %s', async (status) => {
    const { game, member } = await createSplitGame(server);

    const { body } = await postTransfer(member, [game], {
      status,
      membershipId: member.membershipId,
    });

    expect(body.code).toBe('payment_forbidden');
  });

  test('a member cannot claim for another player', async () => {
    const { game, guestId, member } = await createSplitGame(server);

    const { body } = await postTransfer(member, [game], {
      status: 'claimed',
      membershipId: guestId,
    });

    expect(body.code).toBe('payment_forbidden');
  });

  test('the captain of another group gets status 404', async () => {
    const { game, guestId } = await createSplitGame(server);
    const { captain: outsider } = await createGroup(server);

    const response = await postTransfer(outsider, [game], {
      status: 'paid',
      membershipId: guestId,
    });

    expect(response.status).toBe(404);
  });

  test('a membership of another group is refused', async () => {
    const { captain, game } = await createSplitGame(server);
    const { membershipId } = (await createGroup(server)).captain;

    const { body } = await postTransfer(captain, [game], { status: 'paid', membershipId });

    expect(body.code).toBe('invalid_reference');
  });

  test('a payment by the collector is refused', async () => {
    const { captain, game } = await createSplitGame(server);

    const { body } = await postTransfer(captain, [game], {
      status: 'paid',
      membershipId: game.collectorId,
    });

    expect(body.code).toBe('payer_is_collector');
  });

  test.each([0, -100, 1.5, 100000001])(
    'a waiver of %d paise gets status 400',
    async (amountPaise) => {
      const { captain, game, guestId: membershipId } = await createSplitGame(server);

      const response = await postTransfer(captain, [game], {
        status: 'waived',
        membershipId,
        amountPaise,
      });

      expect(response.status).toBe(400);
    },
  );
});

describe('PATCH /payments', () => {
  test.each([
    ['confirm', 'paid'],
    ['reject', 'owed'],
  ])('action %s on a claim makes the share %s', async (action, expectedStatus) => {
    const { captain, game, member } = await createSplitGame(server);

    await sendReview(captain, action, await claimPayment(member, game));

    expect((await findStoredShare(server, game, member.membershipId)).status).toBe(expectedStatus);
  });

  test('an undone mark stays as a void payment', async () => {
    const { captain, game, guestId } = await createSplitGame(server);

    const { body } = await sendReview(captain, 'undo', await recordPayment(captain, game, guestId));

    expect(body.games[0].payments).toMatchObject([{ status: 'void', amountPaise: 15000 }]);
  });

  test('a member cannot confirm their own claim', async () => {
    const { game, member } = await createSplitGame(server);

    const { body } = await sendReview(member, 'confirm', await claimPayment(member, game));

    expect(body.code).toBe('payment_forbidden');
  });

  test('a member cannot reject the claim of another member', async () => {
    const { game, member, otherMember } = await createSplitGame(server);

    const { body } = await sendReview(otherMember, 'reject', await claimPayment(member, game));

    expect(body.code).toBe('payment_forbidden');
  });

  test('confirming a claim that its payer withdrew is a conflict', async () => {
    const { captain, game, member } = await createSplitGame(server);
    const claim = await claimPayment(member, game);
    await sendReview(member, 'reject', claim);

    const { body } = await sendReview(captain, 'confirm', claim);

    expect(body).toMatchObject({ code: 'payment_conflict', details: { status: 'void' } });
  });

  test('a payer cannot withdraw a confirmed claim', async () => {
    const { captain, game, member } = await createSplitGame(server);
    const claim = await claimPayment(member, game);
    await sendReview(captain, 'confirm', claim);

    expect((await sendReview(member, 'reject', claim)).body.code).toBe('payment_conflict');
  });
});

test.each([
  ['captain', ['Rohan says your ₹150 hasn’t arrived']],
  ['member', []],
])(
  'a claim that the %s rejects gives its payer the notifications %j',
  async (actorKey, expectedTitles) => {
    const setup = await createSplitGame(server);
    const claim = await claimPayment(setup.member, setup.game);

    await sendReview(setup[actorKey], 'reject', claim);

    const { notifications } = await getInbox(setup.member);
    expect(notifications.map(({ title }) => title)).toEqual(expectedTitles);
  },
);
