import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { documentsReceived } from '../sync/documentsSlice';
import { writesRestored } from '../sync/queueSlice';

/**
 * A table is a part of the store that is saved with one storage row for each value.
 *
 * @typedef {object} Table
 * @property {string} name
 * @property {(state: object) => Record<string, object>} selectValues The values by row id.
 * @property {(values: object[]) => object} createRestoreAction
 * @property {number} [maxRowCount] Marks a cache: only this many of the newest rows are restored,
 *   and a row that cannot be read is dropped.
 */

function createDocumentTable(kind, maxRowCount) {
  return {
    name: kind,
    maxRowCount,
    selectValues: (state) => state.documents[kind],
    createRestoreAction: (values) => documentsReceived({ [`${kind}s`]: values }),
  };
}

// Memoized on `value`, so that a refetch with the same data saves nothing.
const buildQueryRow = weakMapMemoize((value, endpointName, arg) => ({ endpointName, arg, value }));

/** @type {Table[]} */
export const STORAGE_TABLES = [
  {
    name: 'write',
    selectValues: createSelector([(state) => state.queue], (writes) =>
      Object.fromEntries(writes.map((write) => [write.id, write])),
    ),
    createRestoreAction: writesRestored,
  },
  createDocumentTable('group', 200),
  createDocumentTable('game', 300),
  createDocumentTable('matchLog', 40),
  createDocumentTable('dueList', 1),
  {
    name: 'query',
    maxRowCount: 300,
    selectValues: createSelector([(state) => state.api.queries], (queries) =>
      Object.fromEntries(
        Object.entries(queries)
          .filter(([, query]) => query.data)
          .map(([cacheKey, query]) => [
            cacheKey,
            buildQueryRow(query.data, query.endpointName, query.originalArgs),
          ]),
      ),
    ),
    createRestoreAction: baseApi.util.upsertQueryEntries,
  },
];
