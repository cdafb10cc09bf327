import { createSelector } from '@reduxjs/toolkit';
import { selectFailedWrites, selectPendingWrites } from './queueSlice';
import { selectSyncStatus } from './syncStatusSlice';

function getSyncState({ hasStorageError, offlineSince, isRetrying }, pendingCount, failedCount) {
  if (hasStorageError && pendingCount > 0) return 'unsaved';
  if (failedCount > 0) return 'refused';
  if (offlineSince !== null || isRetrying) return 'offline';
  return pendingCount > 0 ? 'sending' : 'synced';
}

const APPEARANCES = {
  unsaved: { tone: 'danger', icon: 'content-save-alert-outline', title: 'Phone storage is full' },
  refused: { tone: 'danger', icon: 'alert-circle-outline', title: 'Some changes didn’t save' },
  offline: { tone: 'warning', icon: 'cloud-off-outline', title: 'No signal. Keep playing.' },
  sending: { tone: 'warning', icon: 'cloud-upload-outline', title: 'Sending your changes' },
  synced: { tone: 'success', icon: 'cloud-check-outline', title: 'Everything is sent' },
};

/** Returns what the sync pill, banner and sheet show: the most urgent `state` and its appearance. */
export const selectSyncSummary = createSelector(
  [
    selectSyncStatus,
    (state) => selectPendingWrites(state).length,
    (state) => selectFailedWrites(state).length,
  ],
  (status, pendingCount, failedCount) => {
    const state = getSyncState(status, pendingCount, failedCount);
    return {
      state,
      pendingCount,
      failedCount,
      offlineSince: status.offlineSince,
      ...APPEARANCES[state],
    };
  },
);
