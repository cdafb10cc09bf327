export const PAYMENT_MESSAGES = {
  collector_locked: 'Someone has already paid for this game, so its collector can’t change.',
  collector_upi_id_required:
    'This game’s collector has left Toli. Edit the cost and add a UPI ID for players to pay.',
  payer_is_collector: 'That player now collects for this game, so they have nothing to pay.',
  payment_conflict: ({ status }) =>
    status === 'paid'
      ? 'That payment has already been confirmed.'
      : 'That claim was taken back or rejected. If the money arrived, mark it paid.',
  payment_forbidden: 'Only the collector or a captain can do that.',
  too_many_payments: 'This share has been changed too many times to take another payment.',
};
