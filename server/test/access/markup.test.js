import { beforeAll, expect, test } from 'vitest';
import { createEmailPushSender } from '../../src/features/notifications/emailPushSender.js';
import { runDueJobs } from '../../src/jobs.js';
import { createGame } from '../factories/games.js';
import { createGroup, createGuest, createMember } from '../factories/groups.js';
import { buildPlayers, createLivePath, createMatch, postEvents } from '../factories/matches.js';
import { createPayLink, createPlayedGame } from '../factories/payments.js';
import { buildGoal, END_BY_SCORE } from '../factories/sampleMatch.js';
import { generateEmail } from '../factories/users.js';
import { useTestServer } from '../support/useTestServer.js';

// Without spaces, so that it is also a whole first name.
const MARKUP = '"><marquee>R&D</marquee>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;marquee&gt;R&amp;D&lt;/marquee&gt;';

const server = useTestServer();
let captain;
let group;
let pagePaths;
beforeAll(async () => {
  ({ captain, group } = await createGroup(server, {
    name: MARKUP,
    owner: { displayName: MARKUP },
  }));
  const guestId = await createGuest(captain, group, MARKUP);
  const roster = { captain, group, attendeeIds: [captain.membershipId, guestId] };
  const game = await createPlayedGame(server, roster, { sport: 'football', venue: MARKUP });
  const players = buildPlayers({ A: [captain.membershipId], B: [guestId] });
  const match = await createMatch(captain, game, { players, teamA: MARKUP, teamB: MARKUP });
  await postEvents(captain, match, [buildGoal('B', guestId), END_BY_SCORE]);
  pagePaths = {
    invite: `/invite/${group.inviteCode}`,
    live: await createLivePath(captain, match),
    pay: new URL(await createPayLink(captain, game, guestId)).pathname,
  };
});

test.each(['invite', 'live', 'pay'])('the %s page escapes markup in names', async (pageName) => {
  const { text } = await server.anonymous.get(pagePaths[pageName]);

  expect(text).toContain(ESCAPED_MARKUP);
  expect(text).not.toContain('<marquee');
});

test('an invite mails markup in names as plain text', async () => {
  const email = generateEmail();

  await captain.post(`/groups/${group.id}/invites`, { email });
  await server.runDueJobs();

  expect(server.inbox.listMessages(email)).toMatchObject([
    { subject: `${MARKUP} invited you to ${MARKUP} on Toli`, html: false },
  ]);
});

test('a notification mails markup in names as plain text', async () => {
  const { user } = await createMember(server, group);
  await createGame(captain, group, { venue: MARKUP });
  const pushSender = createEmailPushSender(server.dependencies);

  await runDueJobs({ ...server.dependencies, pushSender }, server.clock.getNow());

  expect(server.inbox.listMessages(user.email)).toMatchObject([
    { text: expect.stringContaining(`${MARKUP} · ${MARKUP}`), html: false },
  ]);
});

test('a line break in a name adds no mail header', async () => {
  const inviter = await createGroup(server, { name: 'Baner\r\nBcc: other@example.com' });
  const email = generateEmail();

  await inviter.captain.post(`/groups/${inviter.group.id}/invites`, { email });
  await server.runDueJobs();

  expect(server.inbox.listMessages(email)).toMatchObject([
    { subject: 'Rohan Kulkarni invited you to Baner Bcc: other@example.com on Toli' },
  ]);
  expect(server.inbox.listMessages('other@example.com')).toEqual([]);
});
