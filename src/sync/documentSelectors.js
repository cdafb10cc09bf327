import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { selectPendingWrites } from './queueSlice';
import { WRITE_TYPES } from './writeTypes';

/** A payload names one document in `idField`, or several in its plural. */
export function listTargetIds(payload, idField) {
  return payload[idField] ? [payload[idField]] : (payload[`${idField}s`] ?? []);
}

/** Returns a selector of the documents of one `kind` by id, with the pending writes applied. */
function createOverlaySelector({ kind, idField, buildMethod, applyMethod }) {
  // Memoized, so that a document keeps its identity until its own inputs change.
  const applyWrite = weakMapMemoize(({ type, payload }, stored) => {
    const writeType = WRITE_TYPES[type];
    if (!stored) return writeType[buildMethod]?.(payload);
    return writeType[applyMethod]?.(stored, payload) ?? stored;
  });

  return createSelector(
    [(state) => state.documents[kind], selectPendingWrites],
    (storedById, writes) => {
      const documentsById = { ...storedById };
      for (const write of writes) {
        for (const id of listTargetIds(write.payload, idField)) {
          const updated = applyWrite(write, documentsById[id]);
          if (updated) documentsById[id] = updated;
        }
      }
      return documentsById;
    },
  );
}

export const selectGroupsById = createOverlaySelector({
  kind: 'group',
  idField: 'groupId',
  buildMethod: 'buildGroup',
  applyMethod: 'applyToGroup',
});

export const selectGamesById = createOverlaySelector({
  kind: 'game',
  idField: 'gameId',
  buildMethod: 'buildGame',
  applyMethod: 'applyToGame',
});
