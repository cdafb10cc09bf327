import { useSelector } from 'react-redux';
import { useRefetchOnChange } from '../../sync/useRefetchOnChange';
import { useGame } from '../games/useGame';
import { useGroupQuery } from '../groups/useGroup';
import { useGetMatchLogQuery } from './matchesApi';
import { selectIsMatchUnsent } from './matchSelectors';
import { useMatchSession } from './useMatchSession';

/** For a screen: returns `{ session, error, refetch }` and keeps the match and its group fresh. */
export function useMatchQuery(gameId, matchId) {
  const session = useMatchSession(gameId, matchId);
  const isUnsent = useSelector((state) => selectIsMatchUnsent(state, gameId, matchId));
  // The response has the game too, so a viewer sends one request for each change.
  const logQuery = useGetMatchLogQuery({ matchId }, { skip: isUnsent });
  useRefetchOnChange(logQuery, [`game:${gameId}`]);
  const groupQuery = useGroupQuery(useGame(gameId)?.groupId);

  const { error, refetch } = logQuery.error ? logQuery : groupQuery;
  return { session, error, refetch };
}
