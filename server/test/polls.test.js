import { describe, expect, test } from 'vitest';
import { createGroup, createMember, getGroup, removeMember } from './factories/groups.js';
import { buildPollFields, castVote, createPoll } from './factories/polls.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

async function createPollScenario(pollFields) {
  const { group, captain } = await createGroup(server);
  const member = await createMember(server, group);
  return { group, captain, member, poll: await createPoll(captain, group, pollFields) };
}

describe('POST /groups/:groupId/polls', () => {
  test('adds the normalized poll to the group document', async () => {
    const { group, member } = await createPollScenario({
      question: ' Which  ball? ',
      options: [' Tennis', '"Leather", {red}'],
    });

    expect((await getGroup(member, group)).polls).toMatchObject([
      {
        question: 'Which ball?',
        options: ['Tennis', '"Leather", {red}'],
        closesAt: null,
        votes: [],
      },
    ]);
  });

  test('notifies the members', async () => {
    const { member, poll } = await createPollScenario();

    expect((await member.get('/notifications')).body.notifications).toMatchObject([
      {
        type: 'poll_created',
        title: 'Rohan asks: Tennis ball or leather?',
        subject: { pollId: poll.id },
      },
    ]);
  });

  test.each([
    ['one option', { options: ['A'] }, 'invalid_request'],
    ['seven options', { options: [...'ABCDEFG'] }, 'invalid_request'],
    ['a blank option', { options: ['A', ' '] }, 'invalid_field'],
    ['a repeated option', { options: ['Leather', ' leather'] }, 'invalid_field'],
    ['a blank question', { question: ' ' }, 'invalid_field'],
    ['a past closesAt', { closesAt: '2027-05-01T04:00:00.000Z' }, 'closing_time_passed'],
  ])('refuses %s', async (description, fields, expectedCode) => {
    const { group, captain } = await createGroup(server);

    const { body } = await captain.post(`/groups/${group.id}/polls`, buildPollFields(fields));

    expect(body.code).toBe(expectedCode);
  });

  test('creates 10 of 14 concurrent polls', async () => {
    const { group, captain } = await createGroup(server);

    const responses = await sendConcurrently(14, () =>
      captain.post(`/groups/${group.id}/polls`, buildPollFields()),
    );

    expect(responses.filter((response) => response.ok)).toHaveLength(10);
  });
});

describe('PUT /groups/:groupId/polls/:pollId/vote', () => {
  test('a second vote replaces the first', async () => {
    const { member, poll } = await createPollScenario();
    await castVote(member, poll, 0);

    const { group } = await castVote(member, poll, 1);

    expect(group.polls[0].votes).toEqual([{ userId: member.user.id, optionIndex: 1 }]);
  });

  test('refuses an optionIndex that the poll does not have', async () => {
    const { member, poll } = await createPollScenario();

    const { body } = await member.put(`${poll.path}/vote`, { optionIndex: 2 });

    expect(body.code).toBe('invalid_field');
  });

  test('refuses a vote at closesAt', async () => {
    const { member, poll } = await createPollScenario({ closesAt: '2027-05-01T15:30:00.000Z' });
    server.clock.setNow('2027-05-01T15:30:00.000Z');

    const { body } = await member.put(`${poll.path}/vote`, { optionIndex: 0 });

    expect(body.code).toBe('poll_closed');
  });

  test("returns 404 for another group's poll", async () => {
    const { poll } = await createPollScenario();
    const { group, captain } = await createGroup(server);

    const response = await captain.put(`/groups/${group.id}/polls/${poll.id}/vote`, {
      optionIndex: 0,
    });

    expect(response.status).toBe(404);
  });
});

test('a member cannot create, close or delete a poll', async () => {
  const { group, member, poll } = await createPollScenario();

  const responses = await Promise.all([
    member.post(`/groups/${group.id}/polls`, buildPollFields()),
    member.post(`${poll.path}/close`),
    member.delete(poll.path),
  ]);

  expect(responses.map((response) => response.status)).toEqual([403, 403, 403]);
});

test('closing a poll twice keeps the first closing time', async () => {
  const { captain, poll } = await createPollScenario();
  await captain.post(`${poll.path}/close`);
  server.clock.advanceBy(1000);

  const { body } = await captain.post(`${poll.path}/close`);

  expect(body.group.polls).toMatchObject([
    { closesAt: '2027-05-01T04:30:00.000Z', isClosedEarly: true },
  ]);
});

test('deleting a poll removes it from the group document', async () => {
  const { captain, member, poll } = await createPollScenario();
  await castVote(member, poll, 0);

  expect((await captain.delete(poll.path)).body.group.polls).toEqual([]);
});

test("a removed member's vote is withdrawn from an open poll", async () => {
  const { group, captain, member, poll } = await createPollScenario();
  await castVote(member, poll, 0);

  const body = await removeMember(captain, group, member.membershipId);

  expect(body.group.polls[0].votes).toEqual([]);
});

test("a removed member's vote stays in a closed poll", async () => {
  const { group, captain, member, poll } = await createPollScenario();
  await castVote(member, poll, 0);
  await captain.post(`${poll.path}/close`);

  const body = await removeMember(captain, group, member.membershipId);

  expect(body.group.polls[0].votes).toHaveLength(1);
});

test('the group document keeps an old open poll among its 15 polls', async () => {
  const { group, captain, poll } = await createPollScenario();
  for (let index = 0; index < 16; index += 1) {
    server.clock.advanceBy(1000);
    await captain.post(`${(await createPoll(captain, group)).path}/close`);
  }

  const { polls } = await getGroup(captain, group);

  expect([polls.length, polls[0].id]).toEqual([15, poll.id]);
});
