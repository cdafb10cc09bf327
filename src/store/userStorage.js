import { addListener } from '@reduxjs/toolkit';
import { sessionEnded } from '../features/auth/authSlice';
import {
  restoreFinished,
  saveFinished,
  selectIsRestored,
  syncRequested,
} from '../sync/syncStatusSlice';
import { STORAGE_TABLES } from './storageTables';

/**
 * A user's queue and cache are stored as rows with the key `user:<userId>:<table>:<rowId>` and the
 * value `{ formatVersion, savedAt, value }`. With a row for each value, a scoring tap saves one small
 * row, no row nears Android's 2 MB limit, and a failed read cannot cause an overwrite.
 */
const FORMAT_VERSION = 1;

function getTablePrefix(userId, table) {
  return `user:${userId}:${table.name}:`;
}

async function readTable(storage, table, keys) {
  const reads = keys.map(async (key) => ({ key, ...JSON.parse(await storage.getItem(key)) }));
  if (!table.maxRowCount) return Promise.all(reads);
  const results = await Promise.allSettled(reads);
  return results
    .filter((result) => result.status === 'fulfilled')
    .map((result) => result.value)
    .sort((a, b) => b.savedAt - a.savedAt)
    .slice(0, table.maxRowCount);
}

/** Returns `[{ table, prefix, keys, rows }]`. Rejects if a row of the queue cannot be read. */
export async function readUserData(storage, userId) {
  const allKeys = await storage.getAllKeys();
  return Promise.all(
    STORAGE_TABLES.map(async (table) => {
      const prefix = getTablePrefix(userId, table);
      const keys = allKeys.filter((key) => key.startsWith(prefix));
      return { table, prefix, keys, rows: await readTable(storage, table, keys) };
    }),
  );
}

/** A thunk that loads the result of readUserData into the store. */
export function restoreUserData(userData) {
  return (dispatch) => {
    for (const { table, rows } of userData) {
      dispatch(table.createRestoreAction(rows.map((row) => row.value)));
    }
    dispatch(restoreFinished());
  };
}

/** Writes the difference between two snapshots, each an array of one table's values by row id. */
async function saveDifference(storage, userData, savedSnapshot, snapshot) {
  const changedRows = {};
  const removedKeys = [];
  userData.forEach(({ prefix }, index) => {
    const [savedValues, values] = [savedSnapshot[index], snapshot[index]];
    if (values === savedValues) return;
    for (const [id, value] of Object.entries(values)) {
      if (value === savedValues[id]) continue;
      changedRows[prefix + id] = JSON.stringify({
        formatVersion: FORMAT_VERSION,
        savedAt: Date.now(),
        value,
      });
    }
    removedKeys.push(
      ...Object.keys(savedValues)
        .filter((id) => !(id in values))
        .map((id) => prefix + id),
    );
  });
  // In this order, an acknowledged write leaves storage only after its response is saved.
  if (Object.keys(changedRows).length > 0) await storage.setMany(changedRows);
  if (removedKeys.length > 0) await storage.removeMany(removedKeys);
}

/**
 * Saves every change to the tables in the restored `userData`, and deletes them all if the session
 * ends with `shouldClearData`. Returns a function that stops it.
 */
export function persistUserData(store, storage, userData) {
  const takeSnapshot = () => userData.map(({ table }) => table.selectValues(store.getState()));
  let latestSnapshot = takeSnapshot();
  // Lists every stored row, so that the first save deletes the cache rows that were not restored.
  let savedSnapshot = userData.map(({ prefix, keys }, index) =>
    Object.fromEntries(
      keys.map((key) => key.slice(prefix.length)).map((id) => [id, latestSnapshot[index][id]]),
    ),
  );
  let lastSave = Promise.resolve();

  async function saveLatestSnapshot() {
    const snapshot = latestSnapshot;
    try {
      await saveDifference(storage, userData, savedSnapshot, snapshot);
      savedSnapshot = snapshot;
      store.dispatch(saveFinished({ hasError: false }));
    } catch {
      store.dispatch(saveFinished({ hasError: true }));
    }
  }

  function scheduleSave(snapshot) {
    latestSnapshot = snapshot;
    lastSave = lastSave.then(saveLatestSnapshot);
  }

  return store.dispatch(
    addListener({
      predicate: () => true,
      effect(action) {
        if (sessionEnded.match(action) && action.payload?.shouldClearData) {
          scheduleSave(userData.map(() => ({})));
        }
        // After the session ends the store is empty, which is not a deletion of the user's data.
        if (!selectIsRestored(store.getState())) return;
        const snapshot = takeSnapshot();
        const hasChanged = snapshot.some((values, index) => values !== latestSnapshot[index]);
        if (hasChanged || syncRequested.match(action)) scheduleSave(snapshot);
      },
    }),
  );
}
