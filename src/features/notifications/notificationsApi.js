import { baseApi } from '../../api/baseApi';
import { CURSOR_PAGINATION } from '../../api/pagination';

export const notificationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/notifications', params: pageParam }),
    }),
  }),
});

export const { useListNotificationsInfiniteQuery } = notificationsApi;
