export { DAY_MS, HOUR_MS, MINUTE_MS } from '@toli/domain';

export const systemClock = { getNow: () => new Date() };

/** Returns the Date that is `durationMs` after `time`, a Date or an ISO string. */
export function addDuration(time, durationMs) {
  return new Date(new Date(time).getTime() + durationMs);
}
