import { addListener, isAnyOf, isFulfilled } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import { sendRequest } from '../../api/sendRequest';
import { writesAcknowledged } from '../../sync/queueSlice';
import { topicsChanged } from '../../sync/revisionsSlice';
import { selectUser, userReceived } from '../auth/authSlice';
import { plansApi } from '../plans/plansApi';

/** A thunk that stores the `user` and `usage` of a response. Either can be absent. */
function storeAccount({ user, usage }) {
  return (dispatch, getState) => {
    if (user && !shallowEqual(user, selectUser(getState()))) dispatch(userReceived(user));
    if (usage) {
      dispatch(plansApi.util.upsertQueryEntries([{ endpointName: 'getUsage', value: { usage } }]));
    }
  };
}

/** Stores the account from any response that has it, so that Home needs no request of its own. */
const RESPONSE_LISTENER = {
  matcher: isAnyOf(isFulfilled, writesAcknowledged),
  effect(action, { dispatch }) {
    const response = writesAcknowledged.match(action) ? action.payload.response : action.payload;
    if (response) dispatch(storeAccount(response));
  },
};

/** The server announces `account` after a change to the user's profile, plan or usage. */
const ANNOUNCEMENT_LISTENER = {
  predicate: (action) => topicsChanged.match(action) && action.payload.includes('account'),
  async effect(action, { dispatch }) {
    const { data } = await dispatch(sendRequest({ url: '/usage' }));
    if (data) dispatch(storeAccount(data));
  },
};

/** A thunk. Without a token, or if the request fails, only push is affected until the next start. */
function registerPushToken() {
  return async (dispatch, getState, { pushToken }) => {
    const token = await pushToken.getToken();
    if (token) {
      await dispatch(sendRequest({ method: 'PUT', url: '/me/push-token', data: { token } }));
    }
  };
}

/** Keeps the stored user and usage fresh, and registers this phone's push token. */
export function useAccountEffects() {
  const dispatch = useDispatch();

  useEffect(() => dispatch(addListener(RESPONSE_LISTENER)), [dispatch]);
  useEffect(() => dispatch(addListener(ANNOUNCEMENT_LISTENER)), [dispatch]);
  useEffect(() => {
    dispatch(registerPushToken());
  }, [dispatch]);
}
