import { describe, expect, test } from 'vitest';
import { createFinishedMatch } from './factories/cards.js';
import { createMember } from './factories/groups.js';
import { buildBatch, handOverScoring, INSTALLATION_ID, postEvents } from './factories/matches.js';
import { buildGoal, createSampleMatch, END_BY_SCORE } from './factories/sampleMatch.js';
import { createUser } from './factories/users.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
const GOAL = buildGoal('A');
const SECOND_PHONE = { installationId: '00000000-0000-4000-8000-000000000002' };

function postBatch(account, match, batch) {
  return account.post(`/matches/${match.id}/events`, batch);
}

function postFromSecondPhone(account, match, entries = [GOAL]) {
  return postBatch(account, match, { ...buildBatch(match, entries), ...SECOND_PHONE });
}

function requestTakeover(account, match) {
  return account.post(`/matches/${match.id}/takeover`, SECOND_PHONE);
}

describe('while the match is live', () => {
  test('a second phone of the scorer gets scoring_locked', async () => {
    const { captain, match } = await createSampleMatch(server);

    const response = await postFromSecondPhone(captain, match);

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'scoring_locked', details: { scorerName: 'Rohan' } },
    });
  });

  test('another user with the same installationId gets scoring_locked', async () => {
    const { group, match } = await createSampleMatch(server);
    const member = await createMember(server, group);

    const { body } = await postBatch(member, match, buildBatch(match, [GOAL]));

    expect(body.code).toBe('scoring_locked');
  });

  test('a non-member gets status 404', async () => {
    const { match } = await createSampleMatch(server);

    const { status } = await postFromSecondPhone(await createUser(server), match);

    expect(status).toBe(404);
  });
});

describe('handover', () => {
  async function createHandedOverMatch() {
    const day = await createSampleMatch(server);
    const member = await createMember(server, day.group);
    await handOverScoring(day.captain, day.match, member.membershipId);
    return { ...day, member };
  }

  test('the first phone of the member to write takes the lock', async () => {
    const { member, match } = await createHandedOverMatch();

    const updatedMatch = await postEvents(member, match, [GOAL]);

    expect(updatedMatch).toMatchObject({
      scorerId: member.membershipId,
      scorerInstallationId: INSTALLATION_ID,
    });
  });

  test('the previous scorer gets scoring_locked', async () => {
    const { captain, match } = await createHandedOverMatch();

    const { body } = await postBatch(captain, match, buildBatch(match, [GOAL]));

    expect(body.code).toBe('scoring_locked');
  });

  test('the member is notified', async () => {
    const { member } = await createHandedOverMatch();

    const { rows } = await server.pool.query('SELECT title FROM notifications WHERE user_id = $1', [
      member.user.id,
    ]);

    expect(rows).toEqual([{ title: 'Rohan handed you the scoring' }]);
  });

  test('a guest gets scorer_unavailable', async () => {
    const { captain, match, vikramId } = await createSampleMatch(server);

    await expect(handOverScoring(captain, match, vikramId)).rejects.toThrow('scorer_unavailable');
  });

  test('a member without the lock cannot hand it over', async () => {
    const { group, match } = await createSampleMatch(server);
    const member = await createMember(server, group);

    await expect(handOverScoring(member, match, member.membershipId)).rejects.toThrow(
      'scoring_locked',
    );
  });
});

describe('takeover', () => {
  test('a member gets captain_required', async () => {
    const { group, match } = await createSampleMatch(server);

    const { body } = await requestTakeover(await createMember(server, group), match);

    expect(body.code).toBe('captain_required');
  });

  test('new events from the previous phone get scoring_locked', async () => {
    const { captain, match } = await createSampleMatch(server);
    await requestTakeover(captain, match);

    const { body } = await postBatch(captain, match, buildBatch(match, [GOAL]));

    expect(body.code).toBe('scoring_locked');
  });

  test('stored events from the previous phone succeed', async () => {
    const { captain, match } = await createSampleMatch(server);
    const batch = buildBatch(match, [GOAL]);
    await postBatch(captain, match, batch);
    await requestTakeover(captain, match);

    const { status } = await postBatch(captain, match, batch);

    expect(status).toBe(200);
  });

  test.each([
    ['whose seq is taken', 1],
    ['whose seq is the next one', 2],
  ])('after the end, a refused event %s gets sequence_conflict', async (title, index) => {
    const { captain, match } = await createSampleMatch(server);
    const { events } = buildBatch(match, [GOAL, GOAL, GOAL]);
    await requestTakeover(captain, match);
    await postFromSecondPhone(captain, match, [buildGoal('B'), END_BY_SCORE]);

    const { body } = await postBatch(captain, match, {
      installationId: INSTALLATION_ID,
      previousEventId: events[index - 1].id,
      events: [events[index]],
    });

    expect(body.code).toBe('sequence_conflict');
  });
});

describe('after the end', () => {
  test('voiding the end from another phone makes the match live and locks it there', async () => {
    const { captain, match } = await createFinishedMatch(server);
    const undo = { type: 'void', payload: { eventIds: [match.events[1].id] } };

    const { body } = await postFromSecondPhone(captain, match, [undo]);

    expect(body.game.matches[0]).toMatchObject({
      status: 'live',
      winner: null,
      scorerInstallationId: SECOND_PHONE.installationId,
    });
  });

  test('a member who did not score cannot correct the match', async () => {
    const { group, match } = await createFinishedMatch(server);

    const { status } = await postFromSecondPhone(await createMember(server, group), match);

    expect(status).toBe(409);
  });

  test('a takeover gets match_finished', async () => {
    const { captain, match } = await createFinishedMatch(server);

    const { body } = await requestTakeover(captain, match);

    expect(body.code).toBe('match_finished');
  });
});
