import { baseApi } from '../../api/baseApi';

export const { useDeleteAccountMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    deleteAccount: build.mutation({ query: () => ({ method: 'DELETE', url: '/me' }) }),
  }),
});
