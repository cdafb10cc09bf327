import { beforeEach, expect, test } from 'vitest';
import { getExampleGroup } from './factories/example.js';
import { createUser } from './factories/users.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

async function openExample() {
  return getExampleGroup(await createUser(server));
}

function deleteExample() {
  return server.pool.query('DELETE FROM groups WHERE is_example');
}

function listScores({ games }) {
  return games.flatMap((game) => game.matches).map((match) => match.scores);
}

beforeEach(async () => {
  await deleteExample();
});

test('concurrent first requests create one example group', async () => {
  const examples = await Promise.all([openExample(), openExample(), openExample()]);

  expect(new Set(examples.map(({ group }) => group.id)).size).toBe(1);
  expect(examples.map(({ games }) => games.length)).toEqual([7, 7, 7]);
});

test('the example has the same scores whenever it is created', async () => {
  const firstExample = await openExample();
  await deleteExample();
  server.clock.setNow('2027-08-18T12:00:00.000Z');

  expect(listScores(await openExample())).toEqual(listScores(firstExample));
});

test('the upcoming game moves to the next Sunday when it starts, with a new version', async () => {
  const [game] = (await openExample()).games;
  server.clock.setNow('2027-05-02T01:30:00.000Z');

  expect((await openExample()).games[0]).toMatchObject({
    id: game.id,
    version: game.version + 1,
    startsAt: '2027-05-09T01:30:00.000Z',
  });
});

test('concurrent requests a year later move the games and the open poll once', async () => {
  await openExample();
  server.clock.setNow('2028-05-03T04:30:00.000Z');

  await Promise.all([openExample(), openExample(), openExample()]);

  const { group, games } = await openExample();
  expect(games[0].startsAt).toBe('2028-05-07T01:30:00.000Z');
  expect(games[1].startsAt).toBe('2028-04-30T01:30:00.000Z');
  expect(group.polls.map((poll) => poll.closesAt)).toContain('2028-05-07T01:30:00.000Z');
});

test('the example’s users have no sign-in identity or email address', async () => {
  const { group } = await openExample();

  const { rows } = await server.pool.query(
    'SELECT DISTINCT auth_id, email FROM users WHERE id = ANY($1)',
    [group.memberships.map((membership) => membership.userId)],
  );

  expect(rows).toEqual([{ auth_id: null, email: null }]);
});

test('the example’s users get no notification when RSVP and payment reminders are due', async () => {
  await openExample();

  await server.runDueJobs();

  expect((await server.pool.query('SELECT FROM notifications')).rowCount).toBe(0);
  expect(server.pushSender.messages).toEqual([]);
});

test('the jobs leave the example unchanged', async () => {
  const example = await openExample();

  await server.runDueJobs();

  expect(await openExample()).toEqual(example);
});

test('the weekly series adds no game after the upcoming game starts', async () => {
  await openExample();
  server.clock.setNow('2027-05-03T04:30:00.000Z');

  await server.runDueJobs();

  expect((await openExample()).games).toHaveLength(7);
});
