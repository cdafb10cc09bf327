import { describe, expect, test } from 'vitest';
import { createGroup, removeMember } from './factories/groups.js';
import {
  buildTransfer,
  claimPayment,
  createPlayedGame,
  createSplitGame,
  listDues,
  recordPayment,
} from './factories/payments.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

const UPCOMING_GAME = { startsAt: '2027-05-02T01:30:00.000Z' };

describe('GET /dues', () => {
  test('lists only their own share for a payer', async () => {
    const { member } = await createSplitGame(server);

    expect(await listDues(member)).toMatchObject([
      {
        splitPaise: 15000,
        collector: { name: 'Rohan Kulkarni' },
        collectorUpiId: 'rohan.k@okbank',
      },
    ]);
  });

  test('lists the unpaid shares for the collector', async () => {
    const { captain, game, member } = await createSplitGame(server);
    await recordPayment(captain, game, member.membershipId);

    const payerNames = (await listDues(captain)).map((due) => due.payer.name);

    expect(payerNames.sort()).toEqual(['Imran Shaikh', 'Omkar Jadhav']);
  });

  test('omits an estimate', async () => {
    const { member } = await createSplitGame(server, UPCOMING_GAME);

    expect(await listDues(member)).toEqual([]);
  });

  test('lists a claim for an upcoming game', async () => {
    const { captain, game, member } = await createSplitGame(server, UPCOMING_GAME);

    await claimPayment(member, game);

    expect(await listDues(captain)).toMatchObject([{ payments: [{ status: 'claimed' }] }]);
  });
});

describe('an archived member', () => {
  async function createGameWithArchivedMember() {
    const setup = await createSplitGame(server);
    await recordPayment(setup.captain, setup.game, setup.guestId);
    await removeMember(setup.captain, setup.group, setup.member.membershipId);
    return setup;
  }

  test('reads their own due and no payment of another player', async () => {
    const { member } = await createGameWithArchivedMember();

    expect(await listDues(member)).toMatchObject([{ splitPaise: 15000, payments: [] }]);
  });

  test('claims a payment and gets their dues instead of the game', async () => {
    const { game, member } = await createGameWithArchivedMember();
    const transfer = buildTransfer([game], {
      status: 'claimed',
      membershipId: member.membershipId,
    });

    const { body } = await member.post('/payments', transfer);

    expect(body).toMatchObject({
      games: [],
      dueList: { dues: [{ payments: [{ status: 'claimed' }] }] },
    });
  });

  test('gets status 404 for the share of another player', async () => {
    const { game, guestId, member } = await createGameWithArchivedMember();
    const transfer = buildTransfer([game], { status: 'claimed', membershipId: guestId });

    expect((await member.post('/payments', transfer)).status).toBe(404);
  });
});

describe('GET /groups/:groupId/dues/:membershipId', () => {
  test('keeps the debt of a removed guest', async () => {
    const setup = await createSplitGame(server);
    const { captain, group, guestId } = setup;
    await createPlayedGame(server, setup);
    await removeMember(captain, group, guestId);

    const { body } = await captain.get(`/groups/${group.id}/dues/${guestId}`);

    expect(body).toEqual({ owedPaise: 30000, gameCount: 2 });
  });

  test('returns 404 to a non-member', async () => {
    const { group, guestId } = await createSplitGame(server);
    const { captain: outsider } = await createGroup(server);

    expect((await outsider.get(`/groups/${group.id}/dues/${guestId}`)).status).toBe(404);
  });
});
