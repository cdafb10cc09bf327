import { selectToken, sessionEnded } from '../features/auth/authSlice';
import { createNetworkError, performRequest } from './httpClient';

/** A thunk that sends the axios `request` as the signed-in user. Status 401 ends the session. */
export function sendRequest(request) {
  return async (dispatch, getState, { httpClient }) => {
    const token = selectToken(getState());
    const result = await performRequest(httpClient, request, token);
    // One user's late response must not reach the next user's cache.
    if (selectToken(getState()) !== token) {
      return { error: createNetworkError('the session changed during the request') };
    }
    if (result.error?.status === 401) dispatch(sessionEnded());
    return result;
  };
}
