import { baseApi } from '../../api/baseApi';

export const { useJoinGroupMutation, usePreviewInviteQuery, useSendInviteMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      previewInvite: build.query({
        query: (inviteCode) => ({ method: 'POST', url: '/invites/preview', data: { inviteCode } }),
        // A code can be replaced at any time, so a preview is not reused.
        keepUnusedDataFor: 0,
      }),
      joinGroup: build.mutation({
        query: ({ inviteCode, guestId }) => ({
          method: 'POST',
          url: '/invites/join',
          data: { inviteCode, guestId },
        }),
      }),
      sendInvite: build.mutation({
        query: ({ groupId, email }) => ({
          method: 'POST',
          url: `/groups/${groupId}/invites`,
          data: { email },
        }),
      }),
    }),
  });
