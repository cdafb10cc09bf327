import { getCurrentUsage, getUsageMonth } from '@toli/domain';
import * as queries from './usageQueries.js';

const MAX_START_TIME_COUNT = 5;

/** Returns `{ user, usage }`, from which the app checks plan limits before a form opens. */
export async function loadAccount({ database, now, user }) {
  const storedUsage = await queries.findUsage(database, user.id, getUsageMonth(now));
  return { user, usage: getCurrentUsage(storedUsage, now) };
}

export function listCountedStartTimes({ database, now, user }) {
  return queries.listGameStartTimes(database, {
    ownerId: user.id,
    month: getUsageMonth(now),
    maxCount: MAX_START_TIME_COUNT,
  });
}
