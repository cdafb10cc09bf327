import { baseApi } from '../../api/baseApi';

export const { useGetExampleGroupQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getExampleGroup: build.query({
      query: () => ({ url: '/example-group' }),
      // The base query stores the documents in the response, so this entry keeps only the id.
      transformResponse: ({ group }) => ({ groupId: group.id }),
    }),
  }),
});
