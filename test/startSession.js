import { sessionStarted } from '../src/features/auth/authSlice';
import { createStore } from '../src/store/createStore';
import { startSync } from '../src/sync/startSync';
import { buildUser } from './factories/users';
import { createFakeServices } from './fakeServices';

/** Starts the real store and sync without screens. Returns the services, `store` and `stopSync`. */
export async function startSession({ user = buildUser(), ...serviceOptions } = {}) {
  const services = createFakeServices(serviceOptions);
  const store = createStore(services);
  const controller = new AbortController();
  store.dispatch(sessionStarted({ token: 'token', user }));
  await startSync(store, services, controller.signal);
  return { ...services, store, stopSync: () => controller.abort() };
}
