import DataLoader from 'dataloader';
import { createContext } from '../../context.js';
import { listSessionUsers } from './authQueries.js';

/**
 * Returns a loader from a token hash to its user, or null. Requests that arrive in one event loop
 * turn share a statement. Nothing is cached, so a sign-out applies at once in every process.
 */
export function createSessionLoader(dependencies) {
  function loadUsers(tokenHashes) {
    const { database, now } = createContext(dependencies);
    return listSessionUsers(database, tokenHashes, now);
  }
  return new DataLoader(loadUsers, { cache: false, batchScheduleFn: setImmediate });
}
