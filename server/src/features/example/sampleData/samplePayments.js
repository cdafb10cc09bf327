import { randomUUID } from 'node:crypto';
import { computeShares } from '@toli/domain';
import { addDuration, HOUR_MS } from '../../../clock.js';
import { findGame } from '../../games/gameDocument.js';
import { recordPayments } from '../../payments/paymentsService.js';

const PAYMENT_DELAY_MS = 3 * HOUR_MS;

/**
 * Gives each share of `game` its status in `statusesByName`, or else `defaultStatus`. A payer
 * records their own claim, and the owner records every other payment.
 */
export async function recordSamplePayments(group, game, { statusesByName = {}, defaultStatus }) {
  const paidAt = addDuration(game.startsAt, PAYMENT_DELAY_MS);
  const ownerContext = group.buildContext(paidAt);
  const shares = computeShares(await findGame(ownerContext.database, game.id));

  for (const name of game.goingNames) {
    const membershipId = group.membershipIdsByName[name];
    const share = shares.find((candidate) => candidate.membershipId === membershipId);
    const status = statusesByName[name] ?? defaultStatus;
    if (share?.status !== 'owed' || status === 'owed') continue;

    const payment = {
      id: randomUUID(),
      gameId: game.id,
      membershipId,
      amountPaise: share.balancePaise,
      knownPaymentIds: [],
    };
    const context = status === 'claimed' ? group.buildContext(paidAt, name) : ownerContext;
    await recordPayments(context, { transferId: randomUUID(), status, payments: [payment] });
  }
}
