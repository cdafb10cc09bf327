import { formatRupees, getFirstName, sumField } from '@toli/domain';
import { useStore } from 'react-redux';
import { useToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useEnqueueWrite } from '../../sync/enqueueWrite';
import { listTransferClaims } from './dueLists';
import { selectOpenDues } from './dueSelectors';
import { formatDuesAmount } from './dueText';

function usePaymentWrites() {
  const { generateId } = useServices();
  const enqueueWrite = useEnqueueWrite();

  function enqueueEntries(type, payer, payload) {
    const gameIds = [...new Set(payload.entries.map((entry) => entry.gameId))];
    enqueueWrite(type, { ...payload, gameIds, payerName: payer.name });
  }

  /** Records the balance of each of `dues` with `status`, and returns the new payments. */
  function enqueueRecord(status, dues) {
    const entries = dues.map((due) => ({
      id: generateId(),
      gameId: due.gameId,
      membershipId: due.membershipId,
      amountPaise: due.balancePaise,
      knownPaymentIds: due.payments.map((payment) => payment.id),
    }));
    const transfer = { transferId: generateId(), createdAt: new Date().toISOString() };
    enqueueEntries('recordPayments', dues[0].payer, { ...transfer, status, entries });
    return entries;
  }

  function enqueueReview(action, payer, entries) {
    enqueueEntries('reviewPayments', payer, { action, entries });
  }

  return { enqueueRecord, enqueueReview };
}

/** Returns the functions that change the `dues` of one payer. Each shows a toast. */
export function usePaymentActions() {
  const store = useStore();
  const showToast = useToast();
  const { haptics } = useServices();
  const { enqueueRecord, enqueueReview } = usePaymentWrites();

  function announceChange(message, onUndo) {
    haptics.triggerFeedback('impactLight');
    showToast({ message, action: onUndo && { label: 'Undo', onPress: onUndo } });
  }

  function claimDues(dues) {
    const { payer, collector } = dues[0];
    const payments = enqueueRecord('claimed', dues);
    announceChange(
      `${getFirstName(collector.name)} will confirm your ${formatDuesAmount(dues)}`,
      () => enqueueReview('reject', payer, payments),
    );
  }

  function markDues(dues, status, verb) {
    const { payer } = dues[0];
    const payments = enqueueRecord(status, dues);
    announceChange(`${getFirstName(payer.name)}’s ${formatDuesAmount(dues)} ${verb}`, () =>
      enqueueReview('undo', payer, payments),
    );
  }

  function reviewClaims(dues, action, verb) {
    const { payer } = dues[0];
    const claims = listTransferClaims(dues, selectOpenDues(store.getState()));
    const amount = formatRupees(sumField(claims, 'amountPaise'));
    const owner = payer.isCurrentUser ? 'Your' : `${getFirstName(payer.name)}’s`;
    enqueueReview(action, payer, claims);
    announceChange(
      `${owner} ${amount} ${verb}`,
      action === 'confirm' ? () => enqueueReview('undo', payer, claims) : undefined,
    );
  }

  function undoPayment({ payer, gameId }, payment) {
    enqueueReview('undo', payer, [{ ...payment, gameId }]);
    announceChange('Undone');
  }

  return {
    claimDues,
    markPaid: (dues) => markDues(dues, 'paid', 'marked paid'),
    markRefunded: (dues) => markDues(dues, 'paid', 'marked refunded'),
    waiveDues: (dues) => markDues(dues, 'waived', 'waived'),
    confirmClaims: (dues) => reviewClaims(dues, 'confirm', 'confirmed'),
    rejectClaims: (dues) => reviewClaims(dues, 'reject', 'marked not paid'),
    undoPayment,
  };
}
