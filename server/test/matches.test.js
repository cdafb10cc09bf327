import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { cancelGame, finishGame, getGame } from './factories/games.js';
import { createGroup, createMember } from './factories/groups.js';
import { buildMatchFields, buildPlayers, createMatch, postEvents } from './factories/matches.js';
import { buildGoal, createSampleMatch, END_BY_SCORE } from './factories/sampleMatch.js';
import { createUser } from './factories/users.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

function requestNextMatch(account, { game, match }, overrides) {
  const fields = buildMatchFields(game, { players: match.players, ...overrides });
  return account.post(`/games/${game.id}/matches`, fields);
}

describe('creating a match', () => {
  test('the first match makes the game live', async () => {
    const { captain, game } = await createSampleMatch(server);

    expect(await getGame(captain, game)).toMatchObject({
      status: 'live',
      matches: [{ status: 'live', lastSeq: 0, scorerId: captain.membershipId }],
    });
  });

  test('a finished game stays completed', async () => {
    const day = await createSampleMatch(server);
    await finishGame(day.captain, day.game);

    const { body } = await requestNextMatch(day.captain, day);

    expect(body.game.status).toBe('completed');
  });

  test('matches are listed in creation order, with normalized team names', async () => {
    const day = await createSampleMatch(server);

    const { body } = await requestNextMatch(day.captain, day, { teamA: '  Wakad   Utd ' });

    expect(body.game.matches.map((match) => match.teamA)).toEqual(['Chai Chargers', 'Wakad Utd']);
  });

  test('a repeated Idempotency-Key creates one match', async () => {
    const day = await createSampleMatch(server);
    const id = randomUUID();
    await requestNextMatch(day.captain, day, { id }).set('Idempotency-Key', id);

    const { body } = await requestNextMatch(day.captain, day, { id }).set('Idempotency-Key', id);

    expect(body.game.matches).toHaveLength(2);
  });

  test('a member gets captain_required', async () => {
    const day = await createSampleMatch(server);

    const { body } = await requestNextMatch(await createMember(server, day.group), day);

    expect(body.code).toBe('captain_required');
  });

  test('a cancelled game gets game_cancelled', async () => {
    const day = await createSampleMatch(server);
    await cancelGame(day.captain, day.game);

    const { body } = await requestNextMatch(day.captain, day);

    expect(body.code).toBe('game_cancelled');
  });

  test.each([
    ['a rule of another engine', { rulesJson: { overCount: 8 } }, 'invalid_rules'],
    ['a rule out of range', { rulesJson: { periodMinutes: 0 } }, 'invalid_rules'],
    ['a blank team name', { teamB: '   ' }, 'invalid_field'],
  ])('%s is refused', async (title, overrides, expectedCode) => {
    const day = await createSampleMatch(server);

    const { body } = await requestNextMatch(day.captain, day, overrides);

    expect(body.code).toBe(expectedCode);
  });

  test('a team without players is refused', async () => {
    const day = await createSampleMatch(server);
    const players = buildPlayers({ A: day.playerIds, B: [] });

    const { body } = await requestNextMatch(day.captain, day, { players });

    expect(body).toMatchObject({ code: 'invalid_field', details: { field: 'players' } });
  });

  test('a player of another group is refused', async () => {
    const day = await createSampleMatch(server);
    const { captain: outsider } = await createGroup(server);
    const players = buildPlayers({ A: [day.vikramId], B: [outsider.membershipId] });

    const { body } = await requestNextMatch(day.captain, day, { players });

    expect(body.code).toBe('invalid_reference');
  });

  test('match 101 of a game gets match_limit_reached', async () => {
    const day = await createSampleMatch(server);
    for (let index = 0; index < 11; index += 1) {
      await sendConcurrently(9, () => requestNextMatch(day.captain, day));
    }

    const { body } = await requestNextMatch(day.captain, day);

    expect(body.code).toBe('match_limit_reached');
  });
});

describe('deleting a match', () => {
  test('deleting the only match makes the game scheduled again', async () => {
    const { captain, game, match } = await createSampleMatch(server);
    await postEvents(captain, match, [buildGoal('A')]);

    const { body } = await captain.delete(`/games/${game.id}/matches/${match.id}`);

    expect(body.game).toMatchObject({ status: 'scheduled', matches: [] });
  });

  test('a member gets captain_required', async () => {
    const { group, game, match } = await createSampleMatch(server);
    const member = await createMember(server, group);

    const { body } = await member.delete(`/games/${game.id}/matches/${match.id}`);

    expect(body.code).toBe('captain_required');
  });

  test('the match of another game is not deleted', async () => {
    const { captain, game, match } = await createSampleMatch(server);
    const otherDay = await createSampleMatch(server);

    await otherDay.captain.delete(`/games/${otherDay.game.id}/matches/${match.id}`);

    expect((await getGame(captain, game)).matches).toHaveLength(1);
  });
});

describe('match defaults', () => {
  test('lastMatch is the newest match of the sport', async () => {
    const { captain, group, game, match } = await createSampleMatch(server);
    await createMatch(captain, game, { players: match.players, rulesJson: { periodMinutes: 12 } });
    await createMatch(captain, game, { players: match.players, sport: 'badminton' });

    const { body } = await captain.get(`/groups/${group.id}/match-defaults?sport=football`);

    expect(body.lastMatch.rulesJson).toEqual({ periodMinutes: 12 });
  });

  test('recordsById counts wins and losses', async () => {
    const { captain, group, match, vikramId } = await createSampleMatch(server);
    await postEvents(captain, match, [buildGoal('A'), END_BY_SCORE]);

    const { body } = await captain.get(`/groups/${group.id}/match-defaults?sport=football`);

    expect(body.recordsById).toEqual({
      [captain.membershipId]: { winCount: 1, lossCount: 0 },
      [vikramId]: { winCount: 0, lossCount: 1 },
    });
  });

  test('a sport without matches has empty defaults', async () => {
    const { captain, group } = await createGroup(server);

    const { body } = await captain.get(`/groups/${group.id}/match-defaults?sport=tennis`);

    expect(body).toEqual({ lastMatch: null, recordsById: {} });
  });

  test('a non-member gets status 404', async () => {
    const { group } = await createGroup(server);
    const outsider = await createUser(server);

    const { status } = await outsider.get(`/groups/${group.id}/match-defaults?sport=tennis`);

    expect(status).toBe(404);
  });
});
