import nodemailer from 'nodemailer';
import { ApiError } from '../apiError.js';

const SMTP_TIMEOUT_MS = 10_000;

/** Returns a mailer whose `sendMail({ to, subject, text })` rejects with status 503 on failure. */
export function createSmtpMailer({ smtpUrl, from }) {
  const transport = nodemailer.createTransport(addTimeouts(smtpUrl), { from });
  return {
    async sendMail(message) {
      try {
        await transport.sendMail(message);
      } catch (error) {
        const apiError = new ApiError(503, 'mail_unavailable', `SMTP failed with ${error.code}`);
        throw Object.assign(apiError, { cause: error });
      }
    },
  };
}

/** nodemailer reads transport options from the URL's query. Its default timeouts are minutes long. */
function addTimeouts(smtpUrl) {
  const url = new URL(smtpUrl);
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(name, SMTP_TIMEOUT_MS);
  }
  return url.href;
}
