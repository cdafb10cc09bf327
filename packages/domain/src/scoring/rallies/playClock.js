/** `elapsedMs` is the playing time up to `updatedAtMs`, which is null before the first event. */
export const INITIAL_CLOCK = { elapsedMs: 0, updatedAtMs: null, isPaused: false };

/** Returns the playing time at `timeMs`, without pauses. */
export function getPlayDurationMs({ elapsedMs, updatedAtMs, isPaused }, timeMs) {
  if (isPaused || updatedAtMs === null) return elapsedMs;
  // After a takeover, the new phone's clock can be behind the old one's.
  return elapsedMs + Math.max(timeMs - updatedAtMs, 0);
}

export function advanceClock(clock, occurredAt, isPaused) {
  const timeMs = Date.parse(occurredAt);
  return { elapsedMs: getPlayDurationMs(clock, timeMs), updatedAtMs: timeMs, isPaused };
}
