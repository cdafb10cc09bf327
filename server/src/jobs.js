import { deleteExpiredRows } from './cleanup.js';
import { createContext } from './context.js';
import { GAME_JOBS } from './features/games/gamesJobs.js';
import { INVITE_JOBS } from './features/invites/invitesJobs.js';
import { NOTIFICATION_JOBS } from './features/notifications/notificationsJobs.js';
import { PAYMENT_JOBS } from './features/payments/paymentsJobs.js';
import { STATS_JOBS } from './features/stats/statsJobs.js';

// Notification jobs come last, so that they send what the earlier jobs create.
const JOBS = [
  deleteExpiredRows,
  ...INVITE_JOBS,
  ...GAME_JOBS,
  ...PAYMENT_JOBS,
  ...STATS_JOBS,
  ...NOTIFICATION_JOBS,
];

/**
 * Runs every job for the work that is due at `now`. A job takes a context and is safe to run in
 * several processes at once. One job's failure does not stop the others; it is rethrown at the end.
 */
export async function runDueJobs(dependencies, now) {
  const context = { ...createContext(dependencies), now };
  const errors = [];
  for (const runJob of JOBS) {
    await runJob(context).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, errors.map((error) => error.message).join('; '));
  }
}
