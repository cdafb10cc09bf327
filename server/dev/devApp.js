import cors from 'cors';
import express from 'express';
import { createContext } from '../src/context.js';
import { createSession } from '../src/features/auth/authService.js';
import { TEST_LOGINS } from './testLogins.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Wraps `app` with CORS for the browser preview, and with the test-login picker's routes. */
export function createDevApp(app, dependencies) {
  const devApp = express();
  devApp.use(cors({ origin: LOOPBACK_ORIGIN, maxAge: 600 }));
  devApp.get('/dev/logins', (request, response) => response.json({ logins: TEST_LOGINS }));
  devApp.post('/dev/logins/:email/session', async ({ params }, response) => {
    if (!TEST_LOGINS.some((login) => login.email === params.email)) return response.sendStatus(404);
    return response.json(await createSession(createContext(dependencies), params.email));
  });
  devApp.use(app);
  return devApp;
}
