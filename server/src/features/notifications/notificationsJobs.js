import { sendDueMessages } from '../../delivery.js';
import { distributeAllNotifications } from './groupNotificationsQueries.js';
import * as queries from './pushQueries.js';

const PUSH_QUEUE = {
  name: 'notifications',
  lockDueMessages: queries.lockDueNotifications,
  sendMessage: ({ pushSender }, { userId, title, body }) => pushSender.send(userId, title, body),
  storeOutcomes: queries.updatePushOutcomes,
};

async function sendDueNotifications(context) {
  await distributeAllNotifications(context.database);
  await sendDueMessages(context, PUSH_QUEUE);
}

export const NOTIFICATION_JOBS = [sendDueNotifications];
