import { baseApi } from '../../api/baseApi';
import { selectStoredEvents } from './matchSelectors';

/** Returns a `queryFn` whose request asks only for the events that this phone has not stored. */
function createLogQuery(buildRequest) {
  return async (queryArgument, { getState }, extraOptions, runBaseQuery) => {
    const afterSeq = selectStoredEvents(getState(), queryArgument.matchId).length;
    const { error } = await runBaseQuery({ ...buildRequest(queryArgument), params: { afterSeq } });
    // The base query stores the response's documents.
    return error ? { error } : { data: null };
  };
}

export const {
  useCreateLiveLinkMutation,
  useGetMatchDefaultsQuery,
  useGetMatchLogQuery,
  useRevokeLiveLinkMutation,
  useTakeOverScoringMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMatchLog: build.query({
      queryFn: createLogQuery(({ matchId }) => ({ url: `/matches/${matchId}/events` })),
    }),
    getMatchDefaults: build.query({
      query: ({ groupId, sport }) => ({
        url: `/groups/${groupId}/match-defaults`,
        params: { sport },
      }),
    }),
    takeOverScoring: build.mutation({
      queryFn: createLogQuery(({ matchId, installationId }) => ({
        method: 'POST',
        url: `/matches/${matchId}/takeover`,
        data: { installationId },
      })),
    }),
    createLiveLink: build.mutation({
      query: (matchId) => ({ method: 'PUT', url: `/matches/${matchId}/live-link` }),
    }),
    revokeLiveLink: build.mutation({
      query: (matchId) => ({ method: 'DELETE', url: `/matches/${matchId}/live-link` }),
    }),
  }),
});
