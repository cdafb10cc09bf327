import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { baseApi } from '../api/baseApi';
import { authSlice, sessionEnded } from '../features/auth/authSlice';
import { documentsSlice } from '../sync/documentsSlice';
import { queueSlice } from '../sync/queueSlice';
import { revisionsSlice } from '../sync/revisionsSlice';
import { syncStatusSlice } from '../sync/syncStatusSlice';
import './queryEndpoints';
import { createSettingsReducer } from './settingsSlice';

/** Thunks receive `services` as their third argument. */
export function createStore(services) {
  // Without `timeout: 0`, redux-persist overwrites stored state after a read slower than 5 seconds.
  const persistSlice = (key, reducer) =>
    persistReducer({ key, version: 1, storage: services.storage, timeout: 0 }, reducer);

  const reduceSlices = combineSlices(
    baseApi,
    documentsSlice,
    queueSlice,
    revisionsSlice,
    syncStatusSlice,
    {
      auth: persistSlice('auth', authSlice.reducer),
      settings: persistSlice('settings', createSettingsReducer(services.generateId())),
    },
  );

  /** The end of a session removes the user's data from memory. userStorage.js keeps its own copy. */
  function reduceRoot(state, action) {
    const retainedState = sessionEnded.match(action)
      ? { auth: state.auth, settings: state.settings }
      : state;
    return reduceSlices(retainedState, action);
  }

  return configureStore({
    reducer: reduceRoot,
    middleware: (getDefaultMiddleware) =>
      // Both development checks traverse the whole cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(baseApi.middleware),
  });
}
