import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { createSessionLoader } from './features/auth/sessionLoader.js';
import { createHttpServerOptions } from './http/httpServerOptions.js';
import { createSocketRelay } from './live/socketRelay.js';
import { createSocketServer } from './live/socketServer.js';

/**
 * Serves the API and the socket on `listenOptions` (`{ port, host }`).
 * `wrapApp` receives the Express app and returns the request listener to use.
 */
export async function startServer(baseDependencies, listenOptions, wrapApp = (app) => app) {
  const sessionLoader = createSessionLoader(baseDependencies);
  const io = createSocketServer({ ...baseDependencies, sessionLoader });
  const runSocketCommand = createSocketRelay(io);
  const dependencies = { ...baseDependencies, sessionLoader, io, runSocketCommand };
  const app = createApp(dependencies);
  // Mounting `app` in another one changes its prototypes, so it precedes the options.
  const requestListener = wrapApp(app, dependencies);
  const httpServer = createServer(createHttpServerOptions(app), requestListener);
  io.attach(httpServer);
  await once(httpServer.listen(listenOptions), 'listening');

  function closeServer() {
    // Node closes only idle connections, so a proxy's busy one would keep the server open.
    httpServer.prependListener('request', (request, response) =>
      response.setHeader('Connection', 'close'),
    );
    return io.close();
  }
  return { dependencies, port: httpServer.address().port, close: closeServer };
}
