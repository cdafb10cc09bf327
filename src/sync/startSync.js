import { selectToken, selectUser } from '../features/auth/authSlice';
import { persistUserData, readUserData, restoreUserData } from '../store/userStorage';
import { watchConnectivity } from './connectivity';
import { watchLiveUpdates } from './liveUpdates';
import { startQueueRunner } from './queueRunner';

/**
 * Restores the signed-in user's queue and cache, then keeps them in step with storage and the
 * server until `signal` aborts. Rejects, and writes nothing, if the queue cannot be read.
 */
export async function startSync(store, services, signal) {
  const token = selectToken(store.getState());
  const userData = await readUserData(services.storage, selectUser(store.getState()).id);
  if (signal.aborted) return;

  store.dispatch(restoreUserData(userData));
  const stopFunctions = [
    persistUserData(store, services.storage, userData),
    watchConnectivity(store, services.networkStatus),
    watchLiveUpdates(store, services.openSocket(token)),
    startQueueRunner(store),
  ];
  signal.addEventListener('abort', () => stopFunctions.forEach((stopTask) => stopTask()));
}
