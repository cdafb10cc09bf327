import { sendDueMessages } from '../../delivery.js';
import * as queries from './inviteMailQueries.js';

const INVITE_QUEUE = {
  name: 'invite_mails',
  lockDueMessages: queries.lockDueInviteMails,
  sendMessage: ({ mailer }, { email, subject, body }) =>
    mailer.sendMail({ to: email, subject, text: body }),
  storeOutcomes: queries.storeMailOutcomes,
};

function sendDueInvites(context) {
  return sendDueMessages(context, INVITE_QUEUE);
}

export const INVITE_JOBS = [sendDueInvites];
