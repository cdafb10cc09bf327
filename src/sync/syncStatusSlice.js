import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { writesAcknowledged, writesRefused } from './queueSlice';

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: {
    // Whether the user's queue and cache have been read from storage.
    isRestored: false,
    offlineSince: null,
    // Whether the queue's last request failed and will be sent again.
    isRetrying: false,
    hasStorageError: false,
  },
  reducers: {
    restoreFinished(status) {
      status.isRestored = true;
    },
    connectionLost(status, { payload: time }) {
      status.offlineSince ??= time;
    },
    connectionRestored(status) {
      status.offlineSince = null;
    },
    retryScheduled(status) {
      status.isRetrying = true;
    },
    saveFinished(status, { payload }) {
      status.hasStorageError = payload.hasError;
    },
    /** Sends the queue at once and refreshes the visible queries. */
    syncRequested() {},
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(writesAcknowledged, writesRefused), (status) => {
      status.isRetrying = false;
    });
  },
  selectors: {
    selectSyncStatus: (status) => status,
    selectIsOnline: (status) => status.offlineSince === null,
    selectIsRestored: (status) => status.isRestored,
  },
});

export const {
  connectionLost,
  connectionRestored,
  restoreFinished,
  retryScheduled,
  saveFinished,
  syncRequested,
} = syncStatusSlice.actions;
export const { selectIsOnline, selectIsRestored, selectSyncStatus } = syncStatusSlice.selectors;
