import { addDuration, DAY_MS } from './clock.js';

// A phone that lost a response and then stays offline for longer than this can repeat that write.
const IDEMPOTENCY_KEY_LIFETIME_MS = 180 * DAY_MS;

export async function deleteExpiredRows({ database, now }) {
  await database.executeStatement('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
  await database.executeStatement('DELETE FROM sessions WHERE expires_at <= $1', [now]);
  await database.executeStatement('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
  await database.executeStatement('DELETE FROM idempotency_keys WHERE created_at <= $1', [
    addDuration(now, -IDEMPOTENCY_KEY_LIFETIME_MS),
  ]);
}
