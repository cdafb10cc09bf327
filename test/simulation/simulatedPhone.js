import { persistStore } from 'redux-persist';
import { createHttpClient } from '../../src/api/httpClient';
import { selectToken, sessionStarted } from '../../src/features/auth/authSlice';
import { createStore } from '../../src/store/createStore';
import { startSync } from '../../src/sync/startSync';
import { createFakeServices } from '../fakeServices';

const MAX_RETRY_DELAY_MS = 30_000;

function flushTimers() {
  return jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
}

/**
 * Starts the app's store on a copy of `storedEntries`. A request that the app sends waits in
 * `exchanges`, as `{ request, resolve, reject }`, until a step decides its outcome.
 */
export async function launchApp(storedEntries = []) {
  const exchanges = [];
  const holdRequest = (request) =>
    new Promise((resolve, reject) => exchanges.push({ request, resolve, reject }));
  const services = createFakeServices({ httpClient: createHttpClient({ adapter: holdRequest }) });
  await services.storage.setMany(Object.fromEntries(storedEntries));
  const store = createStore(services);
  await new Promise((resolve) => persistStore(store, null, resolve));
  return { store, services, exchanges, syncController: null };
}

/** Runs the app until it is idle or has a request in flight. It signs in if it has no session. */
export async function runUntilIdle({ app, server, user }) {
  await flushTimers();
  if (!selectToken(app.store.getState())) {
    app.syncController?.abort();
    app.syncController = null;
    app.store.dispatch(sessionStarted(await server.createSession(user.email)));
  }
  if (!app.syncController) {
    app.syncController = new AbortController();
    await startSync(app.store, app.services, app.syncController.signal);
    await flushTimers();
  }
}
