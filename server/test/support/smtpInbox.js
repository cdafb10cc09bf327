import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that keeps the messages that it receives. */
export async function startSmtpInbox() {
  const messages = [];
  let isAvailable = true;

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (session, callback) => callback(isAvailable ? null : new Error('inbox unavailable')),
    async onData(stream, session, callback) {
      const { subject, text, html } = await simpleParser(stream);
      for (const { address } of session.envelope.rcptTo) {
        messages.push({ to: address, subject, text, html });
      }
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const listMessages = (email) => messages.filter((message) => message.to === email);
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    listMessages,
    getSignInCode: (email) => listMessages(email).at(-1).subject.match(/\d{6}/)[0],
    setAvailable(value) {
      isAvailable = value;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
