import { createContext, runInTransaction } from '../../src/context.js';
import { notifyUsers } from '../../src/features/notifications/notify.js';
import { readBody } from '../support/apiClient.js';

/** Stores a notification about `group` for each of `accounts`. An account can be repeated. */
export function createNotifications(server, accounts, group, overrides) {
  return runInTransaction(createContext(server.dependencies), (context) =>
    notifyUsers(
      context,
      accounts.map((account) => account.user.id),
      {
        type: 'poll_created',
        groupId: group.id,
        title: 'Vikram asks where to play',
        body: group.name,
        ...overrides,
      },
    ),
  );
}

export function getInbox(account, cursor) {
  return readBody(account.get('/notifications').query({ cursor }));
}
