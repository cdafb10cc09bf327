import { describe, expect, test } from 'vitest';
import { pickPlayerOfMatch, postCard } from '../factories/cards.js';
import { createGame, getGame, updateGame } from '../factories/games.js';
import { createGroup, createMember } from '../factories/groups.js';
import { createLivePath } from '../factories/matches.js';
import {
  claimPayment,
  createPayLink,
  createPlayedGame,
  listDues,
  recordPayment,
} from '../factories/payments.js';
import { readBody } from '../support/apiClient.js';
import { useTestServer } from '../support/useTestServer.js';
import { createFixture } from './fixture.js';

const server = useTestServer();

/** Returns the name of each table that has `text` in any column of any row. */
async function listTablesContaining(text) {
  const { rows } = await server.pool.query(
    `WITH tables AS MATERIALIZED (SELECT tablename FROM pg_tables WHERE schemaname = 'public')
     SELECT tablename FROM tables
     WHERE strpos(query_to_xml(format('TABLE %I', tablename), false, false, '')::text, $1) > 0`,
    [text],
  );
  return rows.map((row) => row.tablename);
}

/** Returns a fixture whose payer is on a posted card, with the card's `cardPath`. */
async function createFixtureWithCard() {
  const { actors, ids } = await createFixture(server);
  const match = await pickPlayerOfMatch(
    actors.owner,
    { id: ids.finishedMatchId },
    ids.membershipId,
  );
  const { post } = await postCard(actors.owner, match);
  return { ...actors, ...ids, game: { id: ids.gameId }, match, cardPath: post.card.url };
}

describe('deleting a group with matches, payments and a card', () => {
  test('leaves no row of it', async () => {
    const { owner, groupId, match, membershipId } = await createFixtureWithCard();

    await readBody(owner.delete(`/groups/${groupId}`));

    expect(await listTablesContaining(groupId)).toEqual([]);
    expect(await listTablesContaining(match.id)).toEqual([]);
    expect(await listTablesContaining(membershipId)).toEqual([]);
  });

  test('revokes its public addresses', async () => {
    const fixture = await createFixtureWithCard();
    const { owner, groupId, inviteCode, game, guestId, match, cardPath } = fixture;
    const payPath = new URL(await createPayLink(owner, game, guestId)).pathname;
    const paths = [`/invite/${inviteCode}`, await createLivePath(owner, match), payPath, cardPath];

    await readBody(owner.delete(`/groups/${groupId}`));

    const responses = await Promise.all(paths.map((path) => server.anonymous.get(path)));
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });
});

describe('deleting an account with matches, payments and a card', () => {
  test('keeps the results and payments', async () => {
    const { owner, payer, game } = await createFixtureWithCard();
    const { payments } = await getGame(owner, game);

    await readBody(payer.delete('/me'));

    expect(await getGame(owner, game)).toMatchObject({
      payments,
      matches: [{ status: 'live' }, { winner: 'A', playerOfMatchId: payer.membershipId }],
    });
  });

  test('deletes the image that shows the name', async () => {
    const { payer, cardPath } = await createFixtureWithCard();

    await readBody(payer.delete('/me'));

    expect((await server.anonymous.get(cardPath)).status).toBe(404);
  });

  test('leaves the email in no table', async () => {
    const { payer } = await createFixtureWithCard();
    expect(await listTablesContaining(payer.user.email)).toEqual(['users']);

    await readBody(payer.delete('/me'));

    expect(await listTablesContaining(payer.user.email)).toEqual([]);
  });
});

test("deleting an account removes its name from other users' notifications", async () => {
  const { captain, group } = await createGroup(server);
  const payer = await createMember(server, group, { displayName: 'Zubin Mistry' });
  const game = await createPlayedGame(server, {
    captain,
    group,
    attendeeIds: [payer.membershipId],
  });
  await claimPayment(payer, game);
  expect(await listTablesContaining('Zubin')).toContain('notifications');

  await readBody(payer.delete('/me'));

  expect(await listTablesContaining('Zubin')).toEqual([]);
});

describe("a deleted collector's UPI ID", () => {
  /** The captain has been asked for ₹150 by `collector`, a member whose UPI ID is `upiId`. */
  async function createCollectedGame(upiId) {
    const { captain, group } = await createGroup(server);
    const collector = await createMember(server, group);
    const membershipIds = [captain.membershipId, collector.membershipId];
    const fields = { collectorId: collector.membershipId, collectorUpiId: upiId };
    const roster = { captain, group, attendeeIds: membershipIds };
    const game = await createPlayedGame(server, roster, fields);
    await readBody(collector.post(`/games/${game.id}/payment-requests`, { membershipIds }));
    const payShare = () => recordPayment(captain, game, captain.membershipId);
    return { captain, collector, group, game, fields, payShare };
  }

  test('is erased at once if nothing is owed', async () => {
    const { collector, payShare } = await createCollectedGame('settled@okbank');
    await payShare();

    await readBody(collector.delete('/me'));

    expect(await listTablesContaining('settled@okbank')).toEqual([]);
  });

  test('is erased after another player has become the collector', async () => {
    const { captain, collector, game } = await createCollectedGame('former@okbank');
    const changes = { collectorId: captain.membershipId, collectorUpiId: 'rohan.k@okbank' };
    await updateGame(captain, game, changes);

    await readBody(collector.delete('/me'));

    expect(await listTablesContaining('former@okbank')).toEqual([]);
  });

  test('stays readable to a payer who owes', async () => {
    const { captain, collector } = await createCollectedGame('owed@okbank');

    await readBody(collector.delete('/me'));
    await server.runDueJobs();

    expect(await listDues(captain)).toMatchObject([{ collectorUpiId: 'owed@okbank' }]);
  });

  test('stays in an upcoming game that has a cost', async () => {
    const { captain, collector, group, fields } = await createCollectedGame('booked@okbank');
    const game = await createGame(captain, group, { ...fields, totalCostPaise: 90000 });

    await readBody(collector.delete('/me'));

    expect((await getGame(captain, game)).collectorUpiId).toBe('booked@okbank');
  });

  test('is erased after the last payment', async () => {
    const { collector, payShare } = await createCollectedGame('later@okbank');
    await readBody(collector.delete('/me'));

    await payShare();
    await server.runDueJobs();

    expect(await listTablesContaining('later@okbank')).toEqual([]);
  });

  test('must be replaced before a share can be owed again', async () => {
    const { captain, collector, game, payShare } = await createCollectedGame('undone@okbank');
    const undoBody = { action: 'undo', payments: [await payShare()] };
    await readBody(collector.delete('/me'));

    const refusal = await captain.patch('/payments', undoBody);
    await updateGame(captain, game, { collectorUpiId: 'rohan.k@okbank' });
    await server.runDueJobs();

    expect(refusal.body.code).toBe('collector_upi_id_required');
    expect((await captain.patch('/payments', undoBody)).status).toBe(200);
  });
});
