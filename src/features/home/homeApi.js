import { isGameUpcoming } from '@toli/domain';
import { baseApi } from '../../api/baseApi';
import { removeGames, removeUnlistedGroups } from '../../sync/removeDocuments';

/**
 * Removes each cached upcoming game that Home does not list, because it was moved into the past.
 * A game that was stored or updated after the request was sent is kept.
 */
async function removeUnlistedGames({ dispatch, getState, queryFulfilled }) {
  const now = new Date();
  const storedGames = Object.values(getState().documents.game);
  const { groupIds, gameIds } = (await queryFulfilled).data;
  const unlistedIds = storedGames
    .filter((game) => game === getState().documents.game[game.id] && isGameUpcoming(game, now))
    .filter((game) => groupIds.includes(game.groupId) && !gameIds.includes(game.id))
    .map((game) => game.id);
  dispatch(removeGames(unlistedIds));
}

export const homeApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getHome: build.query({
      query: () => ({ url: '/home' }),
      // The base query stores the documents in the response, so this entry keeps only their ids.
      transformResponse: ({ groups, games, unreadNotificationCount, user, usage }) => ({
        groupIds: groups.map((group) => group.id),
        gameIds: games.map((game) => game.id),
        unreadNotificationCount,
        user,
        usage,
      }),
      // The query's own `error` reports a failure.
      onQueryStarted: (queryArgument, lifecycle) =>
        Promise.allSettled([
          removeUnlistedGroups(queryArgument, lifecycle),
          removeUnlistedGames(lifecycle),
        ]),
    }),
  }),
});

export const { useGetHomeQuery } = homeApi;
