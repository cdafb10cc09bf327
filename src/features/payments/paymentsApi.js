import { baseApi } from '../../api/baseApi';

function buildPayLinkUrl({ gameId, membershipId }) {
  return `/games/${gameId}/pay-links/${membershipId}`;
}

export const {
  useCreatePayLinkMutation,
  useGetDuesQuery,
  useGetMemberDuesQuery,
  useRevokePayLinkMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // The base query stores the response's `dueList` as a document.
    getDues: build.query({ query: () => ({ url: '/dues' }), transformResponse: () => null }),
    getMemberDues: build.query({
      query: ({ groupId, membershipId }) => ({ url: `/groups/${groupId}/dues/${membershipId}` }),
    }),
    createPayLink: build.mutation({
      query: (due) => ({ method: 'PUT', url: buildPayLinkUrl(due) }),
    }),
    revokePayLink: build.mutation({
      query: (due) => ({ method: 'DELETE', url: buildPayLinkUrl(due) }),
    }),
  }),
});
