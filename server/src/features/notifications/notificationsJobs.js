import { addDuration, MINUTE_MS } from '../../clock.js';
import { runInTransaction } from '../../context.js';
import * as queries from './pushQueries.js';

const BATCH_SIZE = 5;
const INITIAL_RETRY_DELAY_MS = MINUTE_MS;
// With a doubling delay, the last attempt is about 8.5 hours after the first.
const MAX_ATTEMPT_COUNT = 10;

function getRetryTime(now, failureCount) {
  if (failureCount >= MAX_ATTEMPT_COUNT) return null;
  return addDuration(now, INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1));
}

/** Returns `{ id, dueAt, failureCount }`, where `dueAt` is null if no further attempt follows. */
async function sendNotification({ pushSender, logger, now }, notification) {
  const { id, userId, title, body, failureCount } = notification;
  try {
    await pushSender.send(userId, title, body);
    return { id, dueAt: null, failureCount };
  } catch (error) {
    logger.warn({ notificationId: id, reason: error.message }, 'pushSender.send failed');
    return { id, dueAt: getRetryTime(now, failureCount + 1), failureCount: failureCount + 1 };
  }
}

/** Returns the batch's size. Its rows stay locked while they are sent, so no other process sends them. */
async function sendBatch(context) {
  const notifications = await queries.lockDueNotifications(
    context.database,
    context.now,
    BATCH_SIZE,
  );
  const outcomes = await Promise.all(
    notifications.map((notification) => sendNotification(context, notification)),
  );
  await queries.updatePushOutcomes(context.database, outcomes);
  return notifications.length;
}

async function sendDueNotifications(context) {
  let rowCount = BATCH_SIZE;
  while (rowCount === BATCH_SIZE) rowCount = await runInTransaction(context, sendBatch);
}

export const NOTIFICATION_JOBS = [sendDueNotifications];
