import { baseApi } from '../../api/baseApi';
import { CURSOR_PAGINATION } from '../../api/pagination';

export const { useListHistoryInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listHistory: build.infiniteQuery({
      // The list opens with one request, however many pages are cached.
      infiniteQueryOptions: { ...CURSOR_PAGINATION, refetchCachedPages: false },
      query: ({ queryArg: filters, pageParam }) => ({
        url: '/history',
        params: { ...filters, ...pageParam },
      }),
    }),
  }),
});
