import { advanceSnapshot, createSnapshot } from '@toli/domain';
import { listEvents } from './eventsQueries.js';

const MAX_SNAPSHOT_COUNT = 200;

// A log is append-only, so a committed snapshot stays a valid start whichever process writes next.
// The least recently used entry is first.
const snapshotsByKey = new Map();

/** `ordinal` distinguishes a match from a deleted one that had the same id. */
function getCacheKey(match) {
  return `${match.id}:${match.ordinal}`;
}

/** `snapshot` must hold only committed events. */
export function cacheSnapshot(match, snapshot) {
  snapshotsByKey.delete(getCacheKey(match));
  snapshotsByKey.set(getCacheKey(match), snapshot);
  const [oldestKey] = snapshotsByKey.keys();
  if (snapshotsByKey.size > MAX_SNAPSHOT_COUNT) snapshotsByKey.delete(oldestKey);
}

/** Returns the snapshot of the whole log. It reads only the events that this process lacks. */
export async function loadSnapshot(database, match) {
  const cached = snapshotsByKey.get(getCacheKey(match));
  const base = cached && cached.log.length <= match.lastSeq ? cached : createSnapshot(match);
  const isCurrent = base.log.length === match.lastSeq;
  const newEvents = isCurrent ? [] : await listEvents(database, match.id, base.log.length);
  const snapshot = advanceSnapshot(base, newEvents);
  cacheSnapshot(match, snapshot);
  return snapshot;
}
