import { randomUUID } from 'node:crypto';
import { addDuration, HOUR_MS } from '../../src/clock.js';
import { readBody } from '../support/apiClient.js';
import { createGame, saveAttendance } from './games.js';
import { createGroup, createGuest, createMember } from './groups.js';

/** Creates a game with saved attendance. By default it started an hour ago and costs ₹150 each. */
export async function createPlayedGame(server, { captain, group, attendeeIds }, overrides) {
  const game = await createGame(captain, group, {
    startsAt: addDuration(server.clock.getNow(), -HOUR_MS).toISOString(),
    totalCostPaise: 15000 * attendeeIds.length,
    ...overrides,
  });
  return saveAttendance(captain, game, attendeeIds);
}

/** Rohan (`captain`, collector), Arjun (`member`), Imran (`otherMember`) and a guest share ₹600. */
export async function createSplitGame(server, overrides) {
  const { captain, group } = await createGroup(server);
  const member = await createMember(server, group, { displayName: 'Arjun Nair' });
  const otherMember = await createMember(server, group, { displayName: 'Imran Shaikh' });
  const guestId = await createGuest(captain, group);
  const memberIds = [captain, member, otherMember].map((account) => account.membershipId);
  const roster = {
    captain,
    group,
    member,
    otherMember,
    guestId,
    attendeeIds: [...memberIds, guestId],
  };
  return { ...roster, game: await createPlayedGame(server, roster, overrides) };
}

/** Returns the body of POST /payments, with one payment for each of `games`. */
export function buildTransfer(games, { status, ...fields }) {
  const payments = games.map((game) => ({
    id: randomUUID(),
    gameId: game.id,
    amountPaise: 15000,
    knownPaymentIds: [],
    ...fields,
  }));
  return { transferId: randomUUID(), status, payments };
}

/** Records a payment, by default as paid. Returns its `{ id, gameId }`. */
export async function recordPayment(account, game, membershipId, overrides) {
  const transfer = buildTransfer([game], { status: 'paid', membershipId, ...overrides });
  await readBody(account.post('/payments', transfer));
  return { id: transfer.payments[0].id, gameId: game.id };
}

export function claimPayment(account, game, overrides) {
  return recordPayment(account, game, account.membershipId, { status: 'claimed', ...overrides });
}

export async function listDues(account) {
  return (await readBody(account.get('/dues'))).dueList.dues;
}

/** Returns the address of the share's pay page. */
export async function createPayLink(account, game, membershipId) {
  return (await readBody(account.put(`/games/${game.id}/pay-links/${membershipId}`))).url;
}

/** Returns the stored share as `{ status, amountPaise, balancePaise }`, or undefined. */
export async function findStoredShare(server, game, membershipId) {
  const { rows } = await server.pool.query(
    `SELECT status, amount_paise AS "amountPaise", balance_paise AS "balancePaise" FROM shares
     WHERE game_id = $1 AND membership_id = $2`,
    [game.id, membershipId],
  );
  return rows[0];
}
