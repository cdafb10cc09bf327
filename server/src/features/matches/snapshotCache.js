import { advanceSnapshot, createSnapshot } from '@toli/domain';
import { LRUCache } from 'lru-cache';
import { listEvents } from './eventsQueries.js';

// Measured as JSON. The parsed snapshots take a few times as much memory.
const MAX_CACHE_BYTE_COUNT = 8_000_000;
const STATE_BYTE_COUNT = 10_000;

// A log is append-only, so a committed snapshot stays a valid start whichever process writes next.
const snapshotsByKey = new LRUCache({ maxSize: MAX_CACHE_BYTE_COUNT });

/** `ordinal` distinguishes a match from a deleted one that had the same id. */
function getCacheKey(match) {
  return `${match.id}:${match.ordinal}`;
}

/** `snapshot` must hold only committed events, whose size is `match.logByteCount`. */
export function cacheSnapshot(match, snapshot) {
  snapshotsByKey.set(getCacheKey(match), snapshot, { size: STATE_BYTE_COUNT + match.logByteCount });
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
