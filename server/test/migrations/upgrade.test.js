import { readFile } from 'node:fs/promises';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { migrateDatabase } from '../../dev/databaseSetup.js';
import { getGroup } from '../factories/groups.js';
import { getInbox } from '../factories/notifications.js';
import { getPersonalStats } from '../factories/results.js';
import { createApiClient, readBody } from '../support/apiClient.js';
import { createTestClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';

const GROUP = { id: '00000000-0000-4000-8000-000000000002' };
const GAME_ID = '00000000-0000-4000-8000-000000000006';
const MATCH_ID = '00000000-0000-4000-8000-000000000007';

describe('a database upgraded from migration 0014', () => {
  let server;
  let captain;
  beforeEach(async () => {
    const clock = createTestClock(() => Date.parse('2027-05-01T04:30:00.000Z'));
    server = await startTestServer({ clock, migrationCount: 14 });
    await server.pool.query(await readFile(new URL('./rowsAt0014.sql', import.meta.url), 'utf8'));
    await migrateDatabase(server.databaseUrl);
    captain = createApiClient(server.url, { Authorization: 'Bearer stored-token' });
  });
  afterEach(() => server.close());

  test('keeps its roster', async () => {
    expect((await getGroup(captain, GROUP)).memberships).toMatchObject([
      { name: 'Rohan Kulkarni', role: 'captain', isArchived: false },
      { name: 'ओंकार "OJ"', role: 'guest', isArchived: true },
    ]);
  });

  test('keeps its votes', async () => {
    expect((await getGroup(captain, GROUP)).polls).toMatchObject([
      { question: 'Where next?', votes: [{ optionIndex: 1 }] },
    ]);
  });

  test('keeps its inbox', async () => {
    expect(await getInbox(captain)).toMatchObject({
      notifications: [{ id: 1, title: 'New venue', isRead: false }],
    });
  });

  test('sends its unsent notification', async () => {
    await server.runDueJobs();

    expect(server.pushSender.messages).toMatchObject([{ title: 'New venue' }]);
  });

  test('counts a stored match once', async () => {
    await server.runDueJobs();

    expect((await getPersonalStats(captain)).sports).toMatchObject([
      { totals: { matchCount: 1, goalCount: 2 } },
    ]);
  });

  test('keeps an award when its game is moved', async () => {
    await server.pool.query("UPDATE games SET starts_at = '2027-04-26T01:30:00Z'");

    expect((await getPersonalStats(captain)).sports).toMatchObject([
      { totals: { winCount: 1, awardCount: 1 } },
    ]);
  });

  test('subtracts a stored match that is deleted', async () => {
    await readBody(captain.delete(`/games/${GAME_ID}/matches/${MATCH_ID}`));

    expect((await getPersonalStats(captain)).sports).toEqual([]);
  });
});
