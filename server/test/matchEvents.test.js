import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createGroup } from './factories/groups.js';
import { buildBatch, postEvents } from './factories/matches.js';
import { buildGoal, createSampleMatch, END_BY_SCORE } from './factories/sampleMatch.js';
import { createUser } from './factories/users.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
const GOAL = buildGoal('A');

function postBatch({ captain, match }, batch) {
  return captain.post(`/matches/${match.id}/events`, batch);
}

async function listStoredSeqs({ captain, match }, afterSeq = 0) {
  const { body } = await captain.get(`/matches/${match.id}/events?afterSeq=${afterSeq}`);
  return body.matchLog.events.map((event) => event.seq);
}

async function findPlayerRow(match, membershipId) {
  const { rows } = await server.pool.query(
    'SELECT team, result, figures FROM match_players WHERE match_id = $1 AND membership_id = $2',
    [match.id, membershipId],
  );
  return rows[0];
}

function buildArrival(team, membershipId) {
  return { type: 'player_added', payload: { team, membershipId } };
}

describe('sequence', () => {
  test('a batch of six that is sent twice is stored once', async () => {
    const day = await createSampleMatch(server);
    const batch = buildBatch(day.match, Array(6).fill(GOAL));
    await postBatch(day, batch);

    await postBatch(day, batch).expect(200);

    expect(await listStoredSeqs(day)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test('a batch that grew after a lost response stores its new events', async () => {
    const day = await createSampleMatch(server);
    const batch = buildBatch(day.match, [GOAL, GOAL, GOAL]);
    await postBatch(day, { ...batch, events: batch.events.slice(0, 2) });

    await postBatch(day, batch);

    expect(await listStoredSeqs(day)).toEqual([1, 2, 3]);
  });

  test('a gap gets sequence_gap with expectedSeq', async () => {
    const day = await createSampleMatch(server);
    const match = await postEvents(day.captain, day.match, [GOAL]);

    const response = await postBatch(day, buildBatch(match, [{ ...GOAL, seq: 4 }]));

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'sequence_gap', details: { expectedSeq: 2 } },
    });
  });

  test('a batch that is not contiguous gets status 400', async () => {
    const day = await createSampleMatch(server);

    const { status } = await postBatch(day, buildBatch(day.match, [GOAL, { ...GOAL, seq: 3 }]));

    expect(status).toBe(400);
  });

  test('of concurrent events with one seq, one is stored', async () => {
    const day = await createSampleMatch(server);

    const responses = await sendConcurrently(4, () =>
      postBatch(day, buildBatch(day.match, [GOAL])),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409, 409]);
  });

  test('an event that another process stored counts in the next summary', async () => {
    const day = await createSampleMatch(server);
    await postEvents(day.captain, day.match, [GOAL]);
    await server.pool.query(
      `WITH updated AS (UPDATE matches SET last_seq = 2 WHERE id = $1)
       INSERT INTO match_events
       SELECT match_id, 2, gen_random_uuid(), version, type, payload, occurred_at
       FROM match_events WHERE match_id = $1`,
      [day.match.id],
    );

    const match = await postEvents(day.captain, { ...day.match, lastSeq: 2 }, [GOAL]);

    expect(match.scores.A.text).toBe('3');
  });

  test('event 3001 gets event_limit_reached', async () => {
    const day = await createSampleMatch(server);
    const match = await postEvents(
      day.captain,
      day.match,
      Array(3000).fill({ type: 'clock_paused' }),
    );

    const { body } = await postBatch(day, buildBatch(match, [GOAL]));

    expect(body.code).toBe('event_limit_reached');
  });
});

describe('validation', () => {
  test.each([
    ['an event type of another engine', { type: 'rally', payload: { team: 'A' } }],
    ['an event type that is a property of Object', { type: 'constructor' }],
    ['an unknown payload key', { type: 'score', payload: { ...GOAL.payload, note: 'header' } }],
    ['a player outside the match', buildGoal('A', randomUUID())],
    [
      'a nested player outside the match',
      {
        type: 'result_entered',
        payload: { totals: [{ team: 'A', points: 1, scorerId: randomUUID() }] },
      },
    ],
    ['a void of an unknown event', { type: 'void', payload: { eventIds: [randomUUID()] } }],
    [
      'an amendment of an unknown event',
      { type: 'amend', payload: { eventId: randomUUID(), replacement: {} } },
    ],
  ])('%s gets invalid_event', async (title, entry) => {
    const day = await createSampleMatch(server);

    const { body } = await postBatch(day, buildBatch(day.match, [GOAL, entry]));

    expect(body).toMatchObject({ code: 'invalid_event', details: { seq: 2 } });
  });

  test('a replacement is checked against the schema of the amended event', async () => {
    const day = await createSampleMatch(server);
    const match = await postEvents(day.captain, day.match, [GOAL]);
    const payload = { eventId: match.events[0].id, replacement: { ...GOAL.payload, points: 9 } };

    const { body } = await postBatch(day, buildBatch(match, [{ type: 'amend', payload }]));

    expect(body.code).toBe('invalid_event');
  });

  test('a late arrival from another group rolls back the whole batch', async () => {
    const day = await createSampleMatch(server);
    const { captain: outsider } = await createGroup(server);
    const entries = [GOAL, buildArrival('A', outsider.membershipId)];

    await postBatch(day, buildBatch(day.match, entries)).expect(422);

    expect(await listStoredSeqs(day)).toEqual([]);
  });
});

describe('summary and figures', () => {
  test('the summary has the result of the log', async () => {
    const { captain, match } = await createSampleMatch(server);

    const finishedMatch = await postEvents(captain, match, [GOAL, END_BY_SCORE]);

    expect(finishedMatch).toMatchObject({
      status: 'completed',
      winner: 'A',
      resultText: 'Chai Chargers won 1–0',
      lastSeq: 2,
    });
  });

  test('a late arrival gets a result and figures', async () => {
    const { captain, match, imranId } = await createSampleMatch(server);

    await postEvents(captain, match, [
      buildArrival('B', imranId),
      buildGoal('B', imranId),
      END_BY_SCORE,
    ]);

    expect(await findPlayerRow(match, imranId)).toMatchObject({
      team: 'B',
      result: 'won',
      figures: { goalCount: 1 },
    });
  });

  test('voiding an arrival deletes the player row', async () => {
    const day = await createSampleMatch(server);
    const match = await postEvents(day.captain, day.match, [buildArrival('B', day.imranId)]);

    await postEvents(day.captain, match, [
      { type: 'void', payload: { eventIds: [match.events[0].id] } },
    ]);

    expect(await findPlayerRow(match, day.imranId)).toBeUndefined();
  });

  test('an amendment after the end changes the stored results', async () => {
    const day = await createSampleMatch(server);
    const match = await postEvents(day.captain, day.match, [GOAL, END_BY_SCORE]);
    const payload = { eventId: match.events[0].id, replacement: buildGoal('B').payload };

    await postEvents(day.captain, match, [{ type: 'amend', payload }]);

    expect(await findPlayerRow(match, day.vikramId)).toMatchObject({ result: 'won' });
  });
});

describe('reading', () => {
  test('afterSeq returns only later events', async () => {
    const day = await createSampleMatch(server);
    await postEvents(day.captain, day.match, [GOAL, GOAL, GOAL]);

    expect(await listStoredSeqs(day, 2)).toEqual([3]);
  });

  test('a non-member gets status 404', async () => {
    const { match } = await createSampleMatch(server);
    const outsider = await createUser(server);

    const { status } = await outsider.get(`/matches/${match.id}/events`);

    expect(status).toBe(404);
  });
});
