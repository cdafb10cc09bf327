import { formatRupees } from '@toli/domain';
import { getErrorMessage } from '../../api/errorMessages';
import { useErrorToast, useSheet, useToast } from '../../components';
import { PaySheet } from './components/PaySheet';
import { RequestSheet } from './components/RequestSheet';
import { getDueState } from './dueLists';
import { useRevokePayLinkMutation } from './paymentsApi';
import { useRequestDues } from './useCollectionActions';
import { usePaymentActions } from './usePaymentActions';

function formatUndoTitle({ status, amountPaise, wasClaimed }) {
  const amount = formatRupees(Math.abs(amountPaise));
  if (status === 'waived') return `Undo waiving ${amount}`;
  if (amountPaise < 0) return `Undo the ${amount} refund`;
  return wasClaimed ? `Undo confirming ${amount}` : `Undo marking ${amount} paid`;
}

function useRevokePayLinks() {
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [revokePayLink] = useRevokePayLinkMutation();
  return async function revokePayLinks(dues) {
    const results = await Promise.all(dues.map((due) => revokePayLink(due)));
    const error = results.find((result) => result.error)?.error;
    if (error) showErrorToast(getErrorMessage(error));
    else showToast({ message: 'That pay link no longer works' });
  };
}

/**
 * Returns what the user can do with `dues`, which have one payer and one state, as ListRow props.
 * The first is the usual next step.
 */
export function useDueActions(dues) {
  const { openSheet } = useSheet();
  const actions = usePaymentActions();
  const requestDues = useRequestDues();
  const revokePayLinks = useRevokePayLinks();
  const [due] = dues;
  const { payer, isManaged } = due;
  const lastMark = due.payments.filter((payment) => payment.status !== 'claimed').at(-1);
  const linkedDues = dues.filter(({ hasPayLink }) => hasPayLink);

  function openRequest() {
    requestDues(dues);
    openSheet(<RequestSheet dues={dues} />);
  }

  const payItem = {
    icon: 'wallet-outline',
    title: 'Pay',
    onPress: () => openSheet(<PaySheet gameIds={dues.map(({ gameId }) => gameId)} />),
  };
  const rejectItem = {
    icon: 'close',
    title: payer.isCurrentUser ? 'I haven’t paid yet' : 'The money hasn’t arrived',
    onPress: () => actions.rejectClaims(dues),
  };
  if (!isManaged) {
    const payerActions = { owed: [payItem], claimed: [rejectItem] };
    return (payer.isCurrentUser && payerActions[getDueState(due)]) || [];
  }

  const requestItem = { icon: 'qrcode', title: 'Request', onPress: openRequest };
  const markPaidItem = { icon: 'check', title: 'Mark paid', onPress: () => actions.markPaid(dues) };
  const waiveItem = {
    icon: 'gift-outline',
    title: 'Waive',
    onPress: () => actions.waiveDues(dues),
  };
  const collectItem = payer.isCurrentUser ? payItem : requestItem;
  const managerActions = {
    owed: payer.isGuest
      ? [markPaidItem, requestItem, waiveItem]
      : [collectItem, markPaidItem, waiveItem],
    claimed: [
      { icon: 'check', title: 'Confirm', onPress: () => actions.confirmClaims(dues) },
      rejectItem,
    ],
    refund: [{ icon: 'check', title: 'Mark refunded', onPress: () => actions.markRefunded(dues) }],
  };
  return [
    ...(managerActions[getDueState(due)] ?? []),
    dues.length === 1 &&
      lastMark && {
        icon: 'undo',
        title: formatUndoTitle(lastMark),
        onPress: () => actions.undoPayment(due, lastMark),
      },
    linkedDues.length > 0 && {
      icon: 'link-off',
      title: 'Turn off the pay link',
      onPress: () => revokePayLinks(linkedDues),
    },
  ].filter(Boolean);
}
