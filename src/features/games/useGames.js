import { partitionGames } from '@toli/domain';
import { useFocusedSelector } from '../../store/useFocusedSelector';
import { selectGamesById } from '../../sync/documentSelectors';
import { UNSENT_VERSION } from '../../sync/documentVersion';
import { useRefetchOnChange } from '../../sync/useRefetchOnChange';
import { useNow } from '../../utils/useNow';
import { useGroup } from '../groups/useGroup';
import { useListGroupGamesInfiniteQuery } from './gamesApi';

/** Returns the cached `games`, `upcomingGames` and `pastGames` of `groupIds`. It sends no request. */
export function useGames(groupIds) {
  const gamesById = useFocusedSelector(selectGamesById);
  // Outside the selector, so that a covered screen also drops the games of a removed group.
  const games = Object.values(gamesById).filter((game) => groupIds.includes(game.groupId));
  return { games, ...partitionGames(games, useNow()) };
}

/** For a screen: returns useGames for one group, keeps it fresh and loads older pages on demand. */
export function useGroupGamesQuery(groupId) {
  const isSkipped = useGroup(groupId)?.version === UNSENT_VERSION;
  const { games, upcomingGames, pastGames } = useGames([groupId]);
  const query = useListGroupGamesInfiniteQuery(groupId, { skip: isSkipped });
  const refetchPages = async () => (isSkipped ? {} : query.refetch({ refetchCachedPages: true }));
  useRefetchOnChange({ ...query, refetch: refetchPages }, ['game']);

  // Other screens cache older games. Listing them before their page loads would leave gaps.
  const earliestStart = query.hasNextPage ? query.data.pages.at(-1).earliestStart : '';
  return {
    upcomingGames,
    pastGames: pastGames.filter((game) => game.startsAt >= earliestStart),
    hasData: isSkipped || Boolean(query.data) || games.length > 0,
    error: query.error,
    isFetching: query.isFetching,
    isLoadingPage: query.isLoading || query.isFetchingNextPage,
    refetch: refetchPages,
    fetchNextPage: query.hasNextPage ? query.fetchNextPage : undefined,
  };
}
