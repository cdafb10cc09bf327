import pino from 'pino';
import { systemClock } from './clock.js';
import { loadConfig } from './config.js';
import { createPool } from './database/pool.js';
import { createEmailPushSender } from './features/notifications/emailPushSender.js';
import { rejectingReceiptVerifier } from './features/plans/receiptVerifier.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { startScheduler } from './scheduler.js';
import { startServer } from './server.js';

const config = loadConfig(process.env);
const logger = pino({ level: config.LOG_LEVEL });
const pool = createPool(config.DATABASE_URL, logger);
const mailer = createSmtpMailer({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM });

const server = await startServer(
  {
    pool,
    logger,
    clock: systemClock,
    mailer,
    pushSender: createEmailPushSender({ pool, mailer }),
    receiptVerifier: rejectingReceiptVerifier,
    publicUrl: new URL(config.PUBLIC_URL).origin,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  },
  { host: config.HOST, port: config.PORT },
);
const scheduler = await startScheduler(server.dependencies);

async function shutDown(signal) {
  logger.info({ signal }, 'shutting down');
  await Promise.all([server.close(), scheduler.stop()]);
  await pool.end();
  // The socket.io adapter retries forever if it is closed during a failing connection attempt.
  process.exit();
}

process.once('SIGINT', shutDown);
process.once('SIGTERM', shutDown);
logger.info({ port: server.port }, 'listening');
