import { createApi } from '@reduxjs/toolkit/query/react';
import { documentsReceived } from '../sync/documentsSlice';
import { sendRequest } from './sendRequest';

/** An endpoint's `query` returns an axios request. Documents in a response go to their own slice. */
async function runBaseQuery(request, { dispatch }) {
  const result = await dispatch(sendRequest(request));
  if (result.data) dispatch(documentsReceived(result.data));
  return result;
}

/**
 * Features add endpoints with `injectEndpoints`. Tags are not used, because invalidation deletes
 * unsubscribed entries that are needed offline; useRefetchOnChange refreshes a query instead.
 */
export const baseApi = createApi({
  baseQuery: runBaseQuery,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
