import { baseApi } from '../../api/baseApi';

// A card is up to 1 MB, which takes longer than the default timeout on a weak signal.
const UPLOAD_TIMEOUT_MS = 60_000;

function decodeDataUri(dataUri) {
  const [, base64] = dataUri.split(',');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;
}

export const { useUploadCardMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    uploadCard: build.mutation({
      query: ({ matchId, dataUri }) => ({
        method: 'POST',
        url: '/media',
        params: { matchId },
        headers: { 'Content-Type': 'image/png' },
        data: decodeDataUri(dataUri),
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    }),
  }),
});
