// Asia/Kolkata is UTC+05:30 all year.
const INDIA_OFFSET_MS = 330 * 60_000;

/** Returns the month of `date` in Asia/Kolkata as `YYYY-MM`. */
export function getUsageMonth(date) {
  return new Date(new Date(date).getTime() + INDIA_OFFSET_MS).toISOString().slice(0, 7);
}

/** Returns `storedUsage` if it is for the month of `now`, and otherwise that month with no usage. */
export function getCurrentUsage(storedUsage, now) {
  const month = getUsageMonth(now);
  return storedUsage?.month === month ? storedUsage : { month, gamesCreated: 0, bonusUsed: false };
}
