import { createDatabase } from '../../database/database.js';
import * as queries from './pushQueries.js';

const EMAIL_FOOTER =
  'Open Toli to see more. To stop these emails, turn off Email reminders in Profile.';

/**
 * @typedef {object} PushSender
 * @property {(userId: string, title: string, body: string) => Promise<void>} send Rejects if the
 *   message must be sent again later.
 * @property {(token: string, userId: string) => Promise<void>} registerToken
 */

/**
 * Delivers notifications by email. It stores device tokens for a push provider to use.
 * @returns {PushSender}
 */
export function createEmailPushSender({ pool, mailer }) {
  const database = createDatabase(pool);
  return {
    async send(userId, title, body) {
      const email = await queries.findNotificationEmail(database, userId);
      if (!email) return;
      await mailer.sendMail({
        to: email,
        subject: title,
        text: [title, body, EMAIL_FOOTER].join('\n\n'),
      });
    },
    async registerToken(token, userId) {
      await queries.assignPushToken(database, token, userId);
    },
  };
}
