import { baseApi } from '../../api/baseApi';
import { removeGames, removeWhenNotFound } from '../../sync/removeDocuments';

export const { useGetGameQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getGame: build.query({
      query: (gameId) => ({ url: `/games/${gameId}` }),
      transformResponse: () => null,
      onQueryStarted: removeWhenNotFound(removeGames),
    }),
  }),
});
