import { baseApi } from '../../api/baseApi';
import { CURSOR_PAGINATION } from '../../api/pagination';
import { removeGames, removeWhenNotFound } from '../../sync/removeDocuments';

export const { useGetGameQuery, useListGroupGamesInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getGame: build.query({
      query: (gameId) => ({ url: `/games/${gameId}` }),
      transformResponse: () => null,
      onQueryStarted: removeWhenNotFound(removeGames),
    }),
    listGroupGames: build.infiniteQuery({
      // A screen opens with one request, however many pages were loaded before.
      infiniteQueryOptions: { ...CURSOR_PAGINATION, refetchCachedPages: false },
      query: ({ queryArg: groupId, pageParam }) => ({
        url: `/groups/${groupId}/games`,
        params: pageParam,
      }),
      transformResponse: ({ games, nextCursor }) => ({
        nextCursor,
        earliestStart: games.at(-1)?.startsAt,
      }),
    }),
  }),
});
