import { baseApi } from '../../api/baseApi';
import { removeGroups, removeWhenNotFound } from '../../sync/removeDocuments';

export const { useDeleteGroupMutation, useGetGameCountsQuery, useGetGroupQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getGroup: build.query({
        query: (groupId) => ({ url: `/groups/${groupId}` }),
        // The base query stores the document, so this entry keeps nothing.
        transformResponse: () => null,
        onQueryStarted: removeWhenNotFound(removeGroups),
      }),
      getGameCounts: build.query({
        query: (groupId) => ({ url: `/groups/${groupId}/game-counts` }),
      }),
      deleteGroup: build.mutation({
        query: (groupId) => ({ method: 'DELETE', url: `/groups/${groupId}` }),
      }),
    }),
  });
