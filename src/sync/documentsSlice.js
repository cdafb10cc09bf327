import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { writesAcknowledged } from './queueSlice';

/** Responses can arrive out of order, so an older version never replaces a newer one. */
function keepNewest(stored, received) {
  return received.version < stored.version ? stored : copyWithStructuralSharing(stored, received);
}

/** A match log is append-only, and a response holds any contiguous range of it. */
function appendEvents(stored, received) {
  const newEvents = received.events.filter((event) => event.seq > stored.events.length);
  if (newEvents[0]?.seq !== stored.events.length + 1) return stored;
  return { ...stored, events: [...stored.events, ...newEvents] };
}

const MERGE_BY_KIND = {
  group: (stored, received) => keepNewest(stored ?? received, received),
  game: (stored, received) => keepNewest(stored ?? received, received),
  matchLog: (stored, received) => appendEvents(stored ?? { ...received, events: [] }, received),
  dueList: copyWithStructuralSharing,
};

/** Returns `[{ kind, received }]` for the keys `group`, `groups`, `game`, `games` and so on. */
export function listResponseDocuments(response) {
  return Object.keys(MERGE_BY_KIND).flatMap((kind) =>
    [response[kind] ?? [], response[`${kind}s`] ?? []]
      .flat()
      .map((received) => ({ kind, received })),
  );
}

function storeDocuments(state, response) {
  const storedDocuments = original(state);
  for (const { kind, received } of listResponseDocuments(response)) {
    state[kind][received.id] = MERGE_BY_KIND[kind](storedDocuments[kind][received.id], received);
  }
}

/** The server's last known groups, games, match logs and dues by id, without pending writes. */
export const documentsSlice = createSlice({
  name: 'documents',
  initialState: { group: {}, game: {}, matchLog: {}, dueList: {} },
  reducers: {
    documentsReceived: (state, { payload: response }) => storeDocuments(state, response),
    documentsRemoved(state, { payload: { kind, ids } }) {
      ids.forEach((id) => delete state[kind][id]);
    },
  },
  extraReducers(builder) {
    builder.addCase(writesAcknowledged, (state, { payload }) =>
      storeDocuments(state, payload.response),
    );
  },
});

export const { documentsReceived, documentsRemoved } = documentsSlice.actions;
