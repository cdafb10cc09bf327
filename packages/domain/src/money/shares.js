import { sumField } from '../collections.js';
import { listActivePayments } from './payments.js';
import { computeGameSplit } from './split.js';

/**
 * @typedef {object} Share
 * @property {string} membershipId
 * @property {'owed' | 'claimed' | 'paid' | 'waived'} status
 * @property {number} amountPaise `splitPaise`, or the amount that a payer with a payment keeps.
 * @property {number} splitPaise This person's part of the current split; 0 for a non-payer.
 * @property {number} paidPaise Confirmed payments less refunds.
 * @property {number} refundedPaise
 * @property {number} claimedPaise
 * @property {number} waivedPaise
 * @property {number} balancePaise What is owed now. Negative when a refund is due.
 * @property {number} differencePaise What settling the difference would add to `balancePaise`.
 * @property {boolean} isDifferenceSettled
 * @property {import('./payments.js').Payment[]} payments The payments that are not void.
 */

function sumByStatus(payments, status) {
  const matchingPayments = payments.filter((payment) => payment.status === status);
  return sumField(matchingPayments, 'amountPaise');
}

function getShareStatus({ claimedPaise, balancePaise, paidPaise, waivedPaise }) {
  if (claimedPaise > 0) return 'claimed';
  if (balancePaise > 0) return 'owed';
  return waivedPaise > 0 && paidPaise === 0 ? 'waived' : 'paid';
}

/** Returns the Share of one person from their part of the split and their own `payments`. */
export function computeShare({ membershipId, splitPaise, isDifferenceSettled, payments }) {
  const paidPaise = sumByStatus(payments, 'paid');
  const claimedPaise = sumByStatus(payments, 'claimed');
  // A waiver moves no money, so it covers only the unpaid part and never becomes a refund.
  const unpaidPaise = Math.max(splitPaise - paidPaise - claimedPaise, 0);
  const waivedPaise = Math.min(sumByStatus(payments, 'waived'), unpaidPaise);
  const coveredPaise = paidPaise + claimedPaise + waivedPaise;
  const amountPaise = coveredPaise > 0 && !isDifferenceSettled ? coveredPaise : splitPaise;
  const activePayments = listActivePayments(payments);
  const refunds = activePayments.filter((payment) => payment.amountPaise < 0);
  const balancePaise = amountPaise - coveredPaise;
  return {
    membershipId,
    status: getShareStatus({ claimedPaise, balancePaise, paidPaise, waivedPaise }),
    amountPaise,
    splitPaise,
    paidPaise,
    refundedPaise: Math.abs(sumField(refunds, 'amountPaise')),
    claimedPaise,
    waivedPaise,
    balancePaise,
    differencePaise: splitPaise - amountPaise,
    isDifferenceSettled,
    payments: activePayments,
  };
}

/** No money moves for the collector's own share, so it is paid and follows the split. */
function markCollectorShare(share) {
  return { ...share, status: 'paid', paidPaise: share.splitPaise, balancePaise: 0 };
}

/**
 * Returns a Share for each payer of `game` and for anyone else with a payment. A settlement holds
 * while its amount matches the split, so a later change shows as a new difference.
 */
export function computeShares(game) {
  const split = computeGameSplit(game);
  const payerIds = new Set(split.costPaise > 0 ? split.payerIds : []);
  const payments = listActivePayments(game.payments);
  const membershipIds = new Set([...payerIds, ...payments.map((payment) => payment.membershipId)]);

  return [...membershipIds].map((membershipId) => {
    const splitPaise = payerIds.has(membershipId) ? split.sharePaise : 0;
    const settledPaise = game.shareDetails?.[membershipId]?.settledPaise;
    const share = computeShare({
      membershipId,
      splitPaise,
      isDifferenceSettled: game.status === 'cancelled' || settledPaise === splitPaise,
      payments: payments.filter((payment) => payment.membershipId === membershipId),
    });
    return membershipId === game.collectorId ? markCollectorShare(share) : share;
  });
}

/** Returns `[{ membershipId, settledPaise }]`, which moves each kept share to the current split. */
export function listSettlements(shares) {
  return shares
    .filter((share) => share.differencePaise !== 0)
    .map(({ membershipId, splitPaise }) => ({ membershipId, settledPaise: splitPaise }));
}

export function applySettlements(game, settlements) {
  const shareDetails = { ...game.shareDetails };
  for (const { membershipId, settledPaise } of settlements) {
    shareDetails[membershipId] = { ...shareDetails[membershipId], settledPaise };
  }
  return { ...game, shareDetails };
}

/** An open share needs a payment, a confirmation or a refund. */
export function isShareOpen(share) {
  return share.balancePaise !== 0 || share.status === 'claimed';
}
