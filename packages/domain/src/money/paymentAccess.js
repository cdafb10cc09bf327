import { listActivePayments } from './payments.js';

/** The collector, even after leaving the group, and active captains manage a game's payments. */
export function canManagePayments(game, membership) {
  if (!membership) return false;
  if (membership.id === game.collectorId) return true;
  return membership.role === 'captain' && !membership.isArchived;
}

/** Only the payer claims a payment. Only a manager marks it paid, waives it or refunds it. */
export function canRecordPayment(game, membership, { status, membershipId }) {
  if (status === 'claimed') return membershipId === membership.id;
  return canManagePayments(game, membership);
}

/** A payer can withdraw their own claim. Every other review needs a manager. */
export function canReviewPayment(game, membership, { action, membershipId }) {
  if (action === 'reject' && membershipId === membership.id) return true;
  return canManagePayments(game, membership);
}

export function isCollectorChangeable(game) {
  return listActivePayments(game.payments).length === 0;
}
