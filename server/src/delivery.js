import { addDuration, MINUTE_MS } from './clock.js';
import { runInTransaction } from './context.js';

const BATCH_SIZE = 5;
const INITIAL_RETRY_DELAY_MS = MINUTE_MS;
// With a doubling delay, the last attempt is about 8.5 hours after the first.
const MAX_ATTEMPT_COUNT = 10;

/**
 * @typedef {object} MessageQueue
 * @property {string} name Identifies the queue in logs.
 * @property {(database: object, now: Date, maxCount: number) => Promise<object[]>} lockDueMessages
 *   Each message has `id` and `failureCount`. Skips the rows that another process has locked.
 * @property {(context: object, message: object) => Promise<void>} sendMessage
 * @property {(database: object, outcomes: object[]) => Promise<void>} storeOutcomes An outcome is a
 *   message with its new `failureCount` and `dueAt`, which is null if no further attempt follows.
 */

function getRetryTime(now, failureCount) {
  if (failureCount >= MAX_ATTEMPT_COUNT) return null;
  return addDuration(now, INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1));
}

async function attemptDelivery(context, queue, message) {
  try {
    await queue.sendMessage(context, message);
    return { ...message, dueAt: null };
  } catch (error) {
    const logFields = { queue: queue.name, messageId: message.id, reason: error.message };
    context.logger.warn(logFields, 'sendMessage failed');
    const failureCount = message.failureCount + 1;
    return { ...message, failureCount, dueAt: getRetryTime(context.now, failureCount) };
  }
}

/** Returns the batch's size. Its rows stay locked while they are sent, so no other process sends them. */
async function sendBatch(context, queue) {
  const messages = await queue.lockDueMessages(context.database, context.now, BATCH_SIZE);
  const outcomes = await Promise.all(
    messages.map((message) => attemptDelivery(context, queue, message)),
  );
  await queue.storeOutcomes(context.database, outcomes);
  return messages.length;
}

/** @param {MessageQueue} queue */
export async function sendDueMessages(jobContext, queue) {
  let messageCount = BATCH_SIZE;
  while (messageCount === BATCH_SIZE) {
    messageCount = await runInTransaction(jobContext, (context) => sendBatch(context, queue));
  }
}
