import { useDuesQuery } from './useDues';
import { usePaymentActions } from './usePaymentActions';

/** Returns whether the share awaits the user's confirmation, and the function that confirms it. */
export function useConfirmClaim({ gameId, membershipId }) {
  const { confirmClaims } = usePaymentActions();
  const claimedDues = useDuesQuery().dues.filter(
    (due) => due.gameId === gameId && due.membershipId === membershipId && due.status === 'claimed',
  );
  return { isClaimed: claimedDues.length > 0, confirmClaim: () => confirmClaims(claimedDues) };
}
