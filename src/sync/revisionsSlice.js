import { createSlice } from '@reduxjs/toolkit';
import { listResponseDocuments } from './documentsSlice';
import { writesAcknowledged, writesRefused } from './queueSlice';
import { syncRequested } from './syncStatusSlice';

const EVERY_TOPIC = '*';

function incrementRevisions(revisions, topics) {
  for (const topic of topics) revisions[topic] = (revisions[topic] ?? 0) + 1;
}

/** Counts changes on the server by topic: an entity name (`game`) or one instance (`game:<id>`). */
export const revisionsSlice = createSlice({
  name: 'revisions',
  initialState: {},
  reducers: {
    topicsChanged: (revisions, { payload: topics }) => incrementRevisions(revisions, topics),
  },
  extraReducers(builder) {
    builder
      .addCase(syncRequested, (revisions) => incrementRevisions(revisions, [EVERY_TOPIC]))
      // A refusal usually means that this phone's documents are stale, as after a takeover.
      .addCase(writesRefused, (revisions) => incrementRevisions(revisions, [EVERY_TOPIC]))
      .addCase(writesAcknowledged, (revisions, { payload }) => {
        const kinds = listResponseDocuments(payload.response).map(({ kind }) => kind);
        incrementRevisions(revisions, kinds);
      });
  },
  selectors: {
    selectRevision: (revisions, topics) =>
      [EVERY_TOPIC, ...topics].reduce((sum, topic) => sum + (revisions[topic] ?? 0), 0),
  },
});

export const { topicsChanged } = revisionsSlice.actions;
export const { selectRevision } = revisionsSlice.selectors;
