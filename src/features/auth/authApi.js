import { baseApi } from '../../api/baseApi';

export const { useSendCodeMutation, useSetDisplayNameMutation, useVerifyCodeMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      sendCode: build.mutation({
        query: (email) => ({ method: 'POST', url: '/auth/code', data: { email } }),
      }),
      verifyCode: build.mutation({
        query: ({ email, code }) => ({
          method: 'POST',
          url: '/auth/verify',
          data: { email, code },
        }),
      }),
      setDisplayName: build.mutation({
        query: (displayName) => ({ method: 'PATCH', url: '/me', data: { displayName } }),
      }),
    }),
  });
