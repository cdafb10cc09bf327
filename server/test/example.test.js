import { randomUUID } from 'node:crypto';
import { computeShares, getEngine, listShots, reduceMatch } from '@toli/domain';
import { describe, expect, test } from 'vitest';
import { getExampleGroup } from './factories/example.js';
import { createUser } from './factories/users.js';
import { readBody } from './support/apiClient.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

async function openExample() {
  const visitor = await createUser(server);
  const { group, games } = await getExampleGroup(visitor);
  const [upcomingGame, latestGame] = games;
  const matches = games.flatMap((game) => game.matches);
  return { visitor, group, games, upcomingGame, latestGame, matches };
}

describe('GET /example-group', () => {
  test('returns status 401 without a session', async () => {
    expect((await server.anonymous.get('/example-group')).status).toBe(401);
  });

  test('returns a group that has no invite code', async () => {
    const { group } = await openExample();

    expect(group).toMatchObject({
      name: 'Sunday Morning Cricket',
      isExample: true,
      inviteCode: null,
    });
  });

  test('has a completed match for each engine', async () => {
    const { matches } = await openExample();

    const completedMatches = matches.filter((match) => match.status === 'completed');
    expect(new Set(completedMatches.map((match) => getEngine(match.sport).key))).toEqual(
      new Set(['cricket', 'goals', 'kabaddi', 'rallies']),
    );
  });

  test('has a Player of the Match in every match', async () => {
    const { matches } = await openExample();

    expect(matches.map((match) => match.playerOfMatchId)).not.toContain(null);
  });

  test('has shot directions in a cricket log', async () => {
    const { visitor, matches } = await openExample();

    const { matchLog } = await readBody(visitor.get(`/matches/${matches[0].id}/events`));

    const [firstInnings] = reduceMatch(matches[0], matchLog.events).innings;
    expect(listShots(firstInnings).length).toBeGreaterThan(20);
  });

  test('has a share in each status', async () => {
    const { latestGame } = await openExample();

    expect(new Set(computeShares(latestGame).map((share) => share.status))).toEqual(
      new Set(['owed', 'claimed', 'paid', 'waived']),
    );
  });

  test('has polls with votes', async () => {
    const { group } = await openExample();

    expect(group.polls.map((poll) => poll.votes.length).sort()).toEqual([11, 13]);
  });
});

describe('a visitor to the example group', () => {
  test('has none of it in Home or in plan usage', async () => {
    const { visitor } = await openExample();

    expect(await readBody(visitor.get('/home'))).toMatchObject({
      groups: [],
      games: [],
      usage: { gamesCreated: 0 },
    });
  });

  test('has none of it in History or in personal stats', async () => {
    const { visitor } = await openExample();

    expect((await readBody(visitor.get('/history'))).matches).toEqual([]);
    expect((await readBody(visitor.get('/stats'))).sports).toEqual([]);
  });

  test('reads its group stats on the Free plan', async () => {
    const { visitor, group } = await openExample();

    const stats = await readBody(visitor.get(`/groups/${group.id}/stats`));

    expect(stats.sports).toContainEqual({ sport: 'cricket', matchCount: 4 });
  });

  test('gets status 404 for each write, which changes nothing', async () => {
    const { visitor, group, games, upcomingGame, latestGame, matches } = await openExample();
    const rsvpPath = `/games/${upcomingGame.id}/rsvps/${group.memberships[0].id}`;

    const responses = await Promise.all([
      visitor.patch(`/groups/${group.id}`, { name: 'Renamed' }),
      visitor.delete(`/groups/${group.id}`),
      visitor.put(rsvpPath, { response: 'not_going' }),
      visitor.post(`/games/${upcomingGame.id}/cancel`),
      visitor.delete(`/games/${latestGame.id}/matches/${matches[0].id}`),
      visitor.post(`/matches/${matches[0].id}/takeover`, { installationId: randomUUID() }),
    ]);

    expect(responses.map((response) => response.status)).toEqual([404, 404, 404, 404, 404, 404]);
    expect(await getExampleGroup(visitor)).toEqual({ group, games });
  });
});
