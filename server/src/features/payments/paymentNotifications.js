import {
  findPayment,
  formatIndiaDay,
  formatRupees,
  getFirstName,
  partitionByKey,
  sumField,
} from '@toli/domain';
import { addDuration, HOUR_MS } from '../../clock.js';
import { runInTransaction } from '../../context.js';
import { notifyUsers } from '../notifications/notify.js';
import { lockManagedGame } from './paymentLocks.js';
import * as queries from './remindersQueries.js';

// Request also opens the payer's QR code, so a captain taps it repeatedly.
const REQUEST_INTERVAL_MS = HOUR_MS;
const FIRST_REMINDER_DELAY_MS = 24 * HOUR_MS;
const REMINDER_INTERVAL_MS = 48 * HOUR_MS;
const MAX_REMINDER_COUNT = 3;
const REMINDER_BATCH_SIZE = 1000;

/** Notifies the payers of `shares`, with one statement for each game and amount. */
async function notifyPayers(context, shares, type, formatTitle) {
  const getKey = (share) => `${share.gameId} ${share.balancePaise}`;
  for (const equalShares of partitionByKey(shares, getKey)) {
    const { gameId, groupId, groupName, startsAt, collectorUpiId, balancePaise } = equalShares[0];
    const userIds = equalShares.map((share) => share.userId);
    await notifyUsers(context, userIds, {
      type,
      groupId,
      authorId: context.user?.id,
      title: formatTitle(formatRupees(balancePaise)),
      body: `${groupName}, ${formatIndiaDay(startsAt)} · UPI ID ${collectorUpiId}`,
      subject: { gameId },
      isPushed: true,
    });
  }
}

/** Notifies those of `membershipIds` who owe a share of the game and have an account. */
export async function requestPayments(context, gameId, membershipIds) {
  const { database, user, now } = context;
  const { actor } = await lockManagedGame(context, gameId);
  const shares = await queries.markSharesRequested(database, {
    gameId,
    membershipIds: membershipIds.filter((id) => id !== actor.id),
    now,
    requestedBefore: addDuration(now, -REQUEST_INTERVAL_MS),
  });
  const formatTitle = (amount) => `${getFirstName(user.displayName)} requests ${amount}`;
  await notifyPayers(context, shares, 'payment_requested', formatTitle);
}

/** Requests the share again from each payer whose claim in `rejections` another user rejected. */
export async function notifyRejectedPayers(context, games, rejections) {
  const { database, user, now } = context;
  const formatTitle = (amount) =>
    `${getFirstName(user.displayName)} says your ${amount} hasn’t arrived`;
  for (const { id: gameId, actor, payments } of games) {
    const membershipIds = rejections
      .filter((rejection) => rejection.gameId === gameId)
      .map((rejection) => findPayment(payments, rejection.id).membershipId)
      .filter((id) => id !== actor.id);
    const request = { gameId, membershipIds, now, requestedBefore: now };
    const shares = await queries.markSharesRequested(database, request);
    await notifyPayers(context, shares, 'payment_requested', formatTitle);
  }
}

export function sendPaymentReminders(jobContext) {
  return runInTransaction(jobContext, async (context) => {
    const shares = await queries.markSharesReminded(context.database, {
      now: context.now,
      startedBefore: addDuration(context.now, -FIRST_REMINDER_DELAY_MS),
      remindedBefore: addDuration(context.now, -REMINDER_INTERVAL_MS),
      maxReminderCount: MAX_REMINDER_COUNT,
      maxRowCount: REMINDER_BATCH_SIZE,
    });
    const formatTitle = (amount) => `Reminder: ${amount} to pay`;
    await notifyPayers(context, shares, 'payment_reminder', formatTitle);
  });
}

/** Sends each collector one notification for the unconfirmed claims of `transferId` in `games`. */
export async function notifyCollectors(context, games, transferId) {
  const claims = games
    .filter((game) => game.collectorUserId)
    .flatMap((game) => game.payments.map((payment) => ({ ...payment, game })))
    .filter((payment) => payment.transferId === transferId && payment.status === 'claimed');

  for (const collectorClaims of partitionByKey(claims, ({ game }) => game.collectorUserId)) {
    const { game, membershipId } = collectorClaims.at(-1);
    const amount = formatRupees(sumField(collectorClaims, 'amountPaise'));
    const gameCount = collectorClaims.length;
    await notifyUsers(context, [game.collectorUserId], {
      type: 'payment_claimed',
      groupId: game.groupId,
      authorId: context.user.id,
      title: `${getFirstName(context.user.displayName)} says ${amount} is paid`,
      body: gameCount > 1 ? `For ${gameCount} games` : `For ${formatIndiaDay(game.startsAt)}`,
      subject: { gameId: game.id, membershipId },
    });
  }
}
