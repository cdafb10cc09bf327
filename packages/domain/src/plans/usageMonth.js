import { getIndiaFields } from '../games/indiaTime.js';

/** Returns the month of `date` in Asia/Kolkata as `YYYY-MM`. */
export function getUsageMonth(date) {
  return getIndiaFields(date).date.slice(0, 7);
}

/** Returns `storedUsage` if it is for the month of `now`, and otherwise that month with no usage. */
export function getCurrentUsage(storedUsage, now) {
  const month = getUsageMonth(now);
  return storedUsage?.month === month ? storedUsage : { month, gamesCreated: 0, bonusUsed: false };
}
