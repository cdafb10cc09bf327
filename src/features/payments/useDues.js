import { isSplitEstimated } from '@toli/domain';
import { useSelector } from 'react-redux';
import { useRefetchOnChange } from '../../sync/useRefetchOnChange';
import { useNow } from '../../utils/useNow';
import { selectDueList, selectGameDues, selectOpenDues } from './dueSelectors';
import { useGetDuesQuery } from './paymentsApi';

function isDueEstimated({ gameStatus, startsAt }, now) {
  return isSplitEstimated({ status: gameStatus, startsAt }, now);
}

/** Returns a due for every share of the cached game. It sends no request. */
export function useGameDues(gameId) {
  return useSelector((state) => selectGameDues(state, gameId));
}

/** Returns the user's cached open dues, without unpaid estimates. It sends no request. */
export function useOpenDues() {
  const now = useNow();
  const dues = useSelector(selectOpenDues);
  return dues.filter((due) => due.status !== 'owed' || !isDueEstimated(due, now));
}

/** For a screen: returns useOpenDues as `dues` and keeps the due list fresh. */
export function useDuesQuery() {
  const dueList = useSelector(selectDueList);
  const dues = useOpenDues();
  const query = useGetDuesQuery();
  // An archived member receives no game announcements, only notifications.
  useRefetchOnChange(query, ['game', 'notification']);
  return {
    dues,
    isLoaded: Boolean(dueList),
    isTruncated: Boolean(dueList?.isTruncated),
    error: query.error,
    refetch: query.refetch,
  };
}

/** Returns whether the user owes money for `gameId` now. */
export function useIsOwed(gameId) {
  return useDuesQuery().dues.some(
    (due) => due.gameId === gameId && due.payer.isCurrentUser && due.status === 'owed',
  );
}
