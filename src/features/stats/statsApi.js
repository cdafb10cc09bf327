import { baseApi } from '../../api/baseApi';

export const { useGetGroupAnalyticsQuery, useGetGroupStatsQuery, useGetPersonalStatsQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getPersonalStats: build.query({
        query: (period) => ({ url: '/stats', params: { period } }),
      }),
      getGroupStats: build.query({
        query: ({ groupId, ...params }) => ({ url: `/groups/${groupId}/stats`, params }),
      }),
      getGroupAnalytics: build.query({
        query: ({ groupId, ...params }) => ({ url: `/groups/${groupId}/analytics`, params }),
      }),
    }),
  });
