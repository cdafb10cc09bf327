import { sumField } from '@toli/domain';

/** Returns the share's status, `refund` while a refund is due, or `refunded` after a full one. */
export function getDueState({ status, balancePaise, paidPaise, refundedPaise }) {
  if (status !== 'paid') return status;
  if (balancePaise < 0) return 'refund';
  return refundedPaise > 0 && paidPaise === 0 ? 'refunded' : 'paid';
}

export function filterByState(dues, state) {
  return dues.filter((due) => getDueState(due) === state);
}

const AMOUNT_FIELDS = {
  owed: 'balancePaise',
  claimed: 'claimedPaise',
  refund: 'balancePaise',
  refunded: 'refundedPaise',
  paid: 'paidPaise',
  waived: 'waivedPaise',
};

/** Returns the amount that is owed, claimed, paid and so on, for `dues` that have one state. */
export function sumDues(dues) {
  return dues.length === 0 ? 0 : Math.abs(sumField(dues, AMOUNT_FIELDS[getDueState(dues[0])]));
}

/** Returns the dues whose payers can receive a payment request from the user. */
export function listRequestableDues(dues) {
  return filterByState(dues, 'owed').filter(
    ({ isManaged, payer }) => isManaged && !payer.isGuest && !payer.isCurrentUser,
  );
}

function listClaims(dues) {
  return dues.flatMap(({ gameId, payments }) =>
    payments
      .filter((payment) => payment.status === 'claimed')
      .map((payment) => ({ ...payment, gameId })),
  );
}

/** Returns the claims of one payer's `dues`, with those in `openDues` from the same transfers. */
export function listTransferClaims(dues, openDues) {
  const claims = listClaims(dues);
  const transferIds = new Set(claims.map((claim) => claim.transferId));
  const gameIds = new Set(dues.map((due) => due.gameId));
  const otherDues = openDues.filter(
    (due) => due.payer.userId === dues[0].payer.userId && !gameIds.has(due.gameId),
  );
  return [...claims, ...listClaims(otherDues).filter((claim) => transferIds.has(claim.transferId))];
}

/** One transfer can pay the dues that have the same key, in any group. */
export function getCollectorKey({ collector, collectorUpiId }) {
  return `${collector.userId ?? collector.id} ${collectorUpiId}`;
}
