/**
 * @typedef {object} Payment
 * @property {string} id
 * @property {string} transferId Shared by the payments that one transfer makes for several games.
 * @property {string} membershipId
 * @property {number} amountPaise Negative for a refund. It never changes.
 * @property {'claimed' | 'paid' | 'waived' | 'void'} status
 * @property {boolean} wasClaimed Whether the payer reported it.
 * @property {string[]} mergedIds The ids under which other phones recorded the same payment.
 * @property {string} createdAt
 */

function hasId(payment, id) {
  return payment.id === id || payment.mergedIds.includes(id);
}

export function findPayment(payments, id) {
  return payments.find((payment) => hasId(payment, id));
}

export function listActivePayments(payments) {
  return payments.filter((payment) => payment.status !== 'void');
}

function getPaymentKind({ status, amountPaise }) {
  if (status === 'waived') return 'waiver';
  return amountPaise < 0 ? 'refund' : 'transfer';
}

/** Two records of one kind for one payer are duplicates if neither author had seen the other. */
function isDuplicate(payment, record) {
  return (
    payment.membershipId === record.membershipId &&
    getPaymentKind(payment) === getPaymentKind(record) &&
    !record.knownPaymentIds.some((id) => hasId(payment, id))
  );
}

function mergeDuplicate(payment, record) {
  return {
    ...payment,
    status: record.status === 'paid' ? 'paid' : payment.status,
    wasClaimed: payment.wasClaimed || record.status === 'claimed',
    mergedIds: [...payment.mergedIds, record.id],
  };
}

function buildPayment({ id, transferId, membershipId, amountPaise, status, createdAt }) {
  const wasClaimed = status === 'claimed';
  return {
    id,
    transferId,
    membershipId,
    amountPaise,
    status,
    wasClaimed,
    mergedIds: [],
    createdAt,
  };
}

/**
 * Returns one game's `payments` with `record` added. `record.knownPaymentIds` lists the payer's
 * active payments that its author had seen, so a concurrent claim and mark become one payment.
 */
export function addPayment(payments, record) {
  if (findPayment(payments, record.id)) return payments;
  const duplicate = listActivePayments(payments).find((payment) => isDuplicate(payment, record));
  if (!duplicate) return [...payments, buildPayment(record)];
  return payments.map((payment) =>
    payment === duplicate ? mergeDuplicate(payment, record) : payment,
  );
}

function getReviewedStatus({ status, wasClaimed }, action) {
  const transitions = {
    confirm: { claimed: 'paid' },
    reject: { claimed: 'void' },
    // Undoing a confirmation must not discard the payer's claim.
    undo: { paid: wasClaimed ? 'claimed' : 'void', waived: 'void' },
  };
  return transitions[action][status] ?? status;
}

/** Returns `payments` with `action` (`confirm`, `reject` or `undo`) applied to the payment `id`. */
export function reviewPayment(payments, { id, action }) {
  return payments.map((payment) =>
    hasId(payment, id) ? { ...payment, status: getReviewedStatus(payment, action) } : payment,
  );
}

/** Returns true if someone has already made the decision opposite to `action` on `payment`. */
export function isReviewConflict({ status }, action) {
  return (action === 'confirm' && status === 'void') || (action === 'reject' && status === 'paid');
}
