import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectGamesById } from '../../sync/documentSelectors';
import { topicsChanged } from '../../sync/revisionsSlice';
import { useRefetchOnChange } from '../../sync/useRefetchOnChange';
import { useGroupQuery } from '../groups/useGroup';
import { useGetMatchLogQuery } from './matchesApi';
import { selectIsMatchUnsent, selectMissingEventCount } from './matchSelectors';
import { useMatchSession } from './useMatchSession';

/** Another query, such as Home's, can store a newer game. Its announcement is then ignored. */
function useMissingEventCheck(gameId, matchId) {
  const dispatch = useDispatch();
  const missingCount = useSelector((state) => selectMissingEventCount(state, gameId, matchId));
  useEffect(() => {
    if (missingCount > 0) dispatch(topicsChanged([`matchLog:${matchId}`]));
  }, [dispatch, matchId, missingCount]);
}

/** For a screen: returns `{ session, error, refetch }` and keeps the match and its group fresh. */
export function useMatchQuery(gameId, matchId) {
  const session = useMatchSession(gameId, matchId);
  const isUnsent = useSelector((state) => selectIsMatchUnsent(state, gameId, matchId));
  // The response has the game too, so a viewer sends one request for each change.
  const logQuery = useGetMatchLogQuery({ matchId }, { skip: isUnsent });
  useRefetchOnChange(logQuery, [`game:${gameId}`, `matchLog:${matchId}`, 'connection']);
  useMissingEventCheck(gameId, matchId);
  const groupId = useSelector((state) => selectGamesById(state)[gameId]?.groupId);
  const groupQuery = useGroupQuery(groupId);

  const { error, refetch } = logQuery.error ? logQuery : groupQuery;
  return { session, error, refetch };
}
