export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const systemClock = { getNow: () => new Date() };

/** Returns the Date that is `durationMs` after `time`, a Date or an ISO string. */
export function addDuration(time, durationMs) {
  return new Date(new Date(time).getTime() + durationMs);
}
