import { readBody } from '../support/apiClient.js';

/** Returns the example's `{ group, games }`. `games[0]` is upcoming, and the rest are completed. */
export function getExampleGroup(account) {
  return readBody(account.get('/example-group'));
}
