import express from 'express';
import helmet from 'helmet';
import { createAuthentication } from './features/auth/authentication.js';
import { handleError } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createValidator } from './http/validator.js';
import { API_ROUTERS, PAGE_PATHS, PAGE_ROUTERS } from './routers.js';

const MAX_JSON_BODY_SIZE = '256kb';

/**
 * @param {object} dependencies `pool`, `logger`, `clock`, `mailer`, `io`, `publicUrl` and the other
 *   services. Every request context carries them.
 */
export function createApp(dependencies) {
  const app = express();
  app.locals.dependencies = dependencies;
  app.set('trust proxy', dependencies.trustedProxyCount ?? 0);
  // The app keeps its own cache and sends no conditional requests.
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.get(PAGE_PATHS, PAGE_ROUTERS);
  app.use(createAuthentication(dependencies));
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(createValidator(dependencies));
  app.use(API_ROUTERS);
  app.use(handleError);
  return app;
}
