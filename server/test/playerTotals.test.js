import { expect, test } from 'vitest';
import { postEvents } from './factories/matches.js';
import {
  createResult,
  createRivalry,
  getGroupStats,
  getPersonalStats,
} from './factories/results.js';
import { readBody } from './support/apiClient.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

/** Returns a rivalry with `match`, a 2–1 win by the captain that is in player_totals. */
async function createTotalledResult() {
  const rivalry = await createRivalry(server);
  const match = await createResult(server, rivalry, { ageDays: 2 });
  await server.runDueJobs();
  return { ...rivalry, match };
}

async function getStoredCounters({ membershipId }) {
  const { rows } = await server.pool.query(
    'SELECT counters FROM player_totals WHERE membership_id = $1',
    [membershipId],
  );
  return rows[0].counters;
}

test('concurrent runs of the job total a match once', async () => {
  const rivalry = await createRivalry(server);
  await createResult(server, rivalry, { ageDays: 2 });

  await Promise.all([server.runDueJobs(), server.runDueJobs()]);

  expect(await getStoredCounters(rivalry.captain)).toMatchObject({ matchCount: 1, goalCount: 2 });
});

test('personal stats add a match that is not yet totalled', async () => {
  const rivalry = await createTotalledResult();

  await createResult(server, rivalry, { score: { A: 3, B: 4 } });

  expect((await getPersonalStats(rivalry.captain)).sports).toMatchObject([
    {
      totals: { matchCount: 2, goalCount: 5 },
      recentFigures: [{ goalCount: 2 }, { goalCount: 3 }],
    },
  ]);
});

test('group stats add a match that is not yet totalled', async () => {
  const rivalry = await createTotalledResult();

  await createResult(server, rivalry, { score: { A: 3, B: 4 } });

  expect((await getGroupStats(rivalry.captain, rivalry.group)).players).toMatchObject([
    { matchCount: 2, goalCount: 5 },
    { matchCount: 2, goalCount: 5 },
  ]);
});

test('correcting a totalled match changes the totals', async () => {
  const { captain, match } = await createTotalledResult();

  await postEvents(captain, match, [{ type: 'void', payload: { eventIds: [match.events[0].id] } }]);

  expect(await getStoredCounters(captain)).toMatchObject({ winCount: 0, goalCount: 0 });
});

test('deleting a totalled match removes it from the stats', async () => {
  const { captain, match } = await createTotalledResult();

  await readBody(captain.delete(`/games/${match.gameId}/matches/${match.id}`));

  expect((await getPersonalStats(captain)).sports).toEqual([]);
});

test('deleting the group of a totalled match removes it from the stats', async () => {
  const { captain, group } = await createTotalledResult();

  await readBody(captain.delete(`/groups/${group.id}`));

  expect((await getPersonalStats(captain)).sports).toEqual([]);
});
