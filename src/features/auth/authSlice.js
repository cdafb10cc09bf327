import { createSlice } from '@reduxjs/toolkit';

const SIGNED_OUT_STATE = { token: null, user: null };

export const authSlice = createSlice({
  name: 'auth',
  /** @type {{ token: string | null, user: import('../../api/schema').components['schemas']['User'] | null }} */
  initialState: SIGNED_OUT_STATE,
  reducers: {
    sessionStarted: (auth, { payload: { token, user } }) => ({ token, user }),
    /** The user's stored queue and cache are kept, unless the payload has `shouldClearData`. */
    sessionEnded: () => SIGNED_OUT_STATE,
    userReceived(auth, { payload: user }) {
      auth.user = user;
    },
  },
  selectors: {
    selectToken: (auth) => auth.token,
    selectUser: (auth) => auth.user,
  },
});

export const { sessionEnded, sessionStarted, userReceived } = authSlice.actions;
export const { selectToken, selectUser } = authSlice.selectors;
