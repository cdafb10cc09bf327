import { useSelector } from 'react-redux';
import { useFocusedSelector } from '../../store/useFocusedSelector';
import { selectGamesById } from '../../sync/documentSelectors';
import { UNSENT_VERSION } from '../../sync/documentVersion';
import { useRefetchOnChange } from '../../sync/useRefetchOnChange';
import { useGroupQuery } from '../groups/useGroup';
import { useGetGameQuery } from './gamesApi';

/**
 * Returns the cached game with pending writes applied. It sends no request.
 * @returns {import('../../api/schema').components['schemas']['Game'] | undefined}
 */
export function useGame(gameId) {
  return useSelector((state) => selectGamesById(state)[gameId]);
}

/**
 * For a screen: returns `{ game, group, error, refetch }` and keeps both documents fresh.
 * `game` is undefined until its group is available too.
 */
export function useGameQuery(gameId) {
  const game = useFocusedSelector((state) => selectGamesById(state)[gameId]);
  const isSkipped = !gameId || game?.version === UNSENT_VERSION;
  const query = useGetGameQuery(gameId, { skip: isSkipped });
  useRefetchOnChange(query, [`game:${gameId}`]);
  const groupQuery = useGroupQuery(game?.groupId);

  async function refetchDocuments() {
    const results = await Promise.all([isSkipped ? {} : query.refetch(), groupQuery.refetch()]);
    return { error: results.find((result) => result.error)?.error };
  }

  return {
    game: groupQuery.group && game,
    group: groupQuery.group,
    error: query.error ?? groupQuery.error,
    refetch: refetchDocuments,
  };
}
