import { createSelector, createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} Write
 * @property {string} id Also its Idempotency-Key.
 * @property {number} seq Its position in the queue.
 * @property {string} type A key of WRITE_TYPES.
 * @property {object} payload
 * @property {string} createdAt
 * @property {object | null} error The server's refusal. Such a write is kept but not sent.
 */

function removeWrites(writes, ids) {
  return writes.filter((write) => !ids.includes(write.id));
}

function setError(writes, ids, error) {
  return writes.map((write) => (ids.includes(write.id) ? { ...write, error } : write));
}

export const queueSlice = createSlice({
  name: 'queue',
  /** @type {Write[]} */
  initialState: [],
  reducers: {
    writesRestored: (writes, { payload }) => [...payload].sort((a, b) => a.seq - b.seq),
    writeEnqueued(writes, { payload: write }) {
      writes.push({ ...write, seq: (writes.at(-1)?.seq ?? 0) + 1, error: null });
    },
    writesAcknowledged: (writes, { payload }) => removeWrites(writes, payload.ids),
    writesRefused: (writes, { payload }) => setError(writes, payload.ids, payload.error),
    writesRetried: (writes, { payload }) => setError(writes, payload.ids, null),
    writesDiscarded: (writes, { payload }) => removeWrites(writes, payload.ids),
  },
});

export const {
  writeEnqueued,
  writesAcknowledged,
  writesDiscarded,
  writesRefused,
  writesRestored,
  writesRetried,
} = queueSlice.actions;

export const selectPendingWrites = createSelector([queueSlice.selectSlice], (writes) =>
  writes.filter((write) => !write.error),
);

export const selectFailedWrites = createSelector([queueSlice.selectSlice], (writes) =>
  writes.filter((write) => write.error),
);
