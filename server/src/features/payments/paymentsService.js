import {
  addPayment,
  applySettlements,
  canRecordPayment,
  canReviewPayment,
  findPayment,
  isReviewConflict,
  reviewPayment,
} from '@toli/domain';
import { ApiError, createNotFoundError } from '../../apiError.js';
import { joinRawJson } from '../../http/rawJson.js';
import { loadHomeDues } from './duesService.js';
import { createAccessError, lockManagedGame, lockPaymentGames } from './paymentLocks.js';
import { notifyCollectors, notifyRejectedPayers } from './paymentNotifications.js';
import * as queries from './paymentsQueries.js';
import { findShareInputs } from './sharesQueries.js';
import { storeGameShares } from './shareStore.js';

// Void and merged records stay in the game document, so their number is bounded.
const MAX_RECORDS_PER_SHARE = 50;

function listGameIds(entries) {
  return [...new Set(entries.map((entry) => entry.gameId))];
}

/**
 * Locks the games of `entries`, replaces their payments with the result of `applyEntry(game, entry)`
 * for each entry, and stores the changed payments and the shares. Returns the games.
 */
async function changePayments(context, entries, applyEntry) {
  const games = await lockPaymentGames(context, listGameIds(entries));
  const storedPayments = new Set(games.flatMap((game) => game.payments));
  for (const entry of entries) {
    const game = games.find(({ id }) => id === entry.gameId);
    game.payments = applyEntry(game, entry);
  }
  const changedPayments = games.flatMap(({ id: gameId, groupId, payments }) =>
    payments
      .filter((payment) => !storedPayments.has(payment))
      .map((payment) => ({ ...payment, gameId, groupId })),
  );
  await queries.upsertPayments(context.database, changedPayments);
  for (const game of games) await storeGameShares(context, game);
  return games;
}

function requireRecordable(game, record) {
  const { membershipId, amountPaise, status } = record;
  if (!canRecordPayment(game, game.actor, record)) throw createAccessError(game);
  if (amountPaise === 0 || (amountPaise < 0 && status !== 'paid')) {
    const message = `amountPaise ${amountPaise} is not valid for status ${status}`;
    throw new ApiError(400, 'invalid_field', message, { field: 'amountPaise' });
  }
  if (membershipId === game.collectorId) {
    throw new ApiError(409, 'payer_is_collector', `membershipId ${membershipId} is the collector`);
  }
  const recordCount = game.payments
    .filter((payment) => payment.membershipId === membershipId)
    .reduce((count, payment) => count + 1 + payment.mergedIds.length, 0);
  if (recordCount >= MAX_RECORDS_PER_SHARE) {
    const message = `membershipId ${membershipId} has ${recordCount} records in game ${game.id}`;
    throw new ApiError(409, 'too_many_payments', message);
  }
}

function requireReviewable(game, { id, action }) {
  const payment = findPayment(game.payments, id);
  if (!payment) throw createNotFoundError('payment id', id);
  if (!canReviewPayment(game, game.actor, { action, membershipId: payment.membershipId })) {
    throw createAccessError(game);
  }
  if (isReviewConflict(payment, action)) {
    const message = `action ${action} conflicts with status ${payment.status} of payment ${id}`;
    throw new ApiError(409, 'payment_conflict', message, { status: payment.status });
  }
}

/** Records one claim, mark, waiver or refund, which can cover several games. */
export async function recordPayments(context, { transferId, status, payments }) {
  const createdAt = context.now.toISOString();
  const records = payments.map((payment) => ({ ...payment, transferId, status, createdAt }));
  const games = await changePayments(context, records, (game, record) => {
    requireRecordable(game, record);
    return addPayment(game.payments, record);
  });
  if (status === 'claimed') await notifyCollectors(context, games, transferId);
}

export async function reviewPayments(context, { action, payments }) {
  const reviews = payments.map((payment) => ({ ...payment, action }));
  const games = await changePayments(context, reviews, (game, review) => {
    requireReviewable(game, review);
    return reviewPayment(game.payments, review);
  });
  if (action === 'reject') await notifyRejectedPayers(context, games, reviews);
}

export async function settleDifference(context, gameId, settlements) {
  await lockManagedGame(context, gameId);
  const game = await findShareInputs(context.database, gameId);
  await storeGameShares(context, applySettlements(game, settlements));
}

/** Returns the games of `entries` (`[{ gameId }]`). An archived member gets their dues instead. */
export async function readPaymentResult(context, entries) {
  const gameIds = listGameIds(entries);
  const rows = await queries.listReadableGames(context.database, gameIds, context.user.id);
  const games = joinRawJson(rows.map((row) => row.json));
  return rows.length === gameIds.length ? { games } : { games, ...(await loadHomeDues(context)) };
}
