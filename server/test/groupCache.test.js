import { expect, onTestFinished, test } from 'vitest';
import { createContext, runInTransaction } from '../src/context.js';
import { getGroup as loadGroupDocument } from '../src/features/groups/groupDocument.js';
import { createGroup, createGuest, getGroup, joinGroup } from './factories/groups.js';
import { castVote, createPoll } from './factories/polls.js';
import { createUser } from './factories/users.js';
import { waitForBlockedQueries } from './faults/databaseFaults.js';
import { useTestServer } from './support/useTestServer.js';

// As in production, documents are sent without being parsed.
const server = useTestServer({ isResponseValidationEnabled: false });

test('a name with quotes and Devanagari reaches the client unchanged', async () => {
  const { group, captain } = await createGroup(server);

  await createGuest(captain, group, 'ओंकार "OJ" \\');

  expect((await getGroup(captain, group)).memberships).toContainEqual(
    expect.objectContaining({ name: 'ओंकार "OJ" \\' }),
  );
});

test('a cached roster follows a rename by another process', async () => {
  const { group, captain } = await createGroup(server);

  await server.pool.query("UPDATE users SET display_name = 'Rohan K' WHERE id = $1", [
    captain.user.id,
  ]);

  expect((await getGroup(captain, group)).memberships[0].name).toBe('Rohan K');
});

test('a roster follows a rename that commits while its user is joining', async () => {
  const { group, captain } = await createGroup(server);
  const account = await createUser(server);
  const client = await server.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query("UPDATE users SET display_name = 'Asha Rao' WHERE id = $1", [account.user.id]);

  const joining = joinGroup(account, group);
  await waitForBlockedQueries(server, 1);
  await client.query('COMMIT');
  const { membershipId } = await joining;

  expect((await getGroup(captain, group)).memberships).toContainEqual(
    expect.objectContaining({ id: membershipId, name: 'Asha Rao' }),
  );
});

test('cached polls follow a vote by another process', async () => {
  const { group, captain } = await createGroup(server);
  const poll = await createPoll(captain, group);
  await castVote(captain, poll, 0);

  await server.pool.query('UPDATE votes SET option_index = 1 WHERE poll_id = $1', [poll.id]);

  expect((await getGroup(captain, group)).polls[0].votes[0].optionIndex).toBe(1);
});

test('a roster that was cached in a rolled-back transaction is not served', async () => {
  const { group, captain } = await createGroup(server);

  const transaction = runInTransaction(
    createContext(server.dependencies, captain.user),
    async (context) => {
      await context.database.executeStatement(
        "UPDATE memberships SET role = 'member' WHERE id = $1",
        [captain.membershipId],
      );
      await loadGroupDocument(context, group.id);
      throw new Error('rollback');
    },
  );

  await expect(transaction).rejects.toThrow('rollback');
  expect((await getGroup(captain, group)).memberships[0].role).toBe('captain');
});
