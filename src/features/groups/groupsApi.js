import { baseApi } from '../../api/baseApi';
import { removeGroups, removeUnlistedGroups, removeWhenNotFound } from '../../sync/removeDocuments';

// The base query stores the documents in a response, so these entries keep only ids.
export const { useGetGroupQuery, useListGroupsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listGroups: build.query({
      query: () => ({ url: '/groups' }),
      transformResponse: ({ groups }) => ({ groupIds: groups.map((group) => group.id) }),
      onQueryStarted: removeUnlistedGroups,
    }),
    getGroup: build.query({
      query: (groupId) => ({ url: `/groups/${groupId}` }),
      transformResponse: () => null,
      onQueryStarted: removeWhenNotFound(removeGroups),
    }),
  }),
});
