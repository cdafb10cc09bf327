import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../src/clock.js';
import {
  createCoCaptain,
  createGroup,
  createMember,
  getGroup,
  joinGroup,
  removeMember,
} from './factories/groups.js';
import { createUser, generateEmail } from './factories/users.js';
import { readBody } from './support/apiClient.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

function sendInvite(account, group, email) {
  return account.post(`/groups/${group.id}/invites`, { email });
}

describe('POST /groups/:groupId/invites', () => {
  test('mails the invite link to the normalized address', async () => {
    const { group, captain } = await createGroup(server);

    await sendInvite(captain, group, ' Meera@Example.com ');
    await server.runDueJobs();

    const [message] = server.inbox.listMessages('meera@example.com');
    expect(message.text).toContain(`${server.url}/invite/${group.inviteCode}`);
  });

  test('adds an inbox row for an existing account', async () => {
    const { group, captain } = await createGroup(server);
    const invitee = await createUser(server);

    await sendInvite(captain, group, invitee.user.email);

    expect((await invitee.get('/notifications')).body.notifications).toMatchObject([
      { type: 'group_invite', subject: { inviteCode: group.inviteCode } },
    ]);
  });

  test.each([
    ['with an account', async () => (await createUser(server)).user.email],
    ['without an account', generateEmail],
  ])('the sender observes the same result for an address %s', async (description, getEmail) => {
    const { group, captain } = await createGroup(server);

    const { status, text } = await sendInvite(captain, group, await getEmail());

    const { version } = await getGroup(captain, group);
    expect({ status, text, version }).toEqual({ status: 204, text: '', version: 2 });
  });

  test('lets a removed member rejoin in the same row', async () => {
    const { group, captain } = await createGroup(server);
    const member = await createMember(server, group);
    await removeMember(captain, group, member.membershipId);

    await sendInvite(captain, group, member.user.email);

    expect((await joinGroup(member, group)).membershipId).toBe(member.membershipId);
  });

  test('an invite sent before the removal does not lift it', async () => {
    const { group, captain } = await createGroup(server);
    const member = await createMember(server, group);
    await sendInvite(captain, group, member.user.email);
    await removeMember(captain, group, member.membershipId);

    const { body } = await member.post('/invites/join', { inviteCode: group.inviteCode });

    expect(body.code).toBe('member_removed');
  });

  test('refuses a member', async () => {
    const { group } = await createGroup(server);
    const member = await createMember(server, group);

    expect((await sendInvite(member, group, generateEmail())).body.code).toBe('captain_required');
  });

  test('refuses two addresses', async () => {
    const { group, captain } = await createGroup(server);

    const { body } = await sendInvite(captain, group, 'a@example.com, b@example.com');

    expect(body.code).toBe('invalid_field');
  });

  test('sends 5 of 7 invites to one address', async () => {
    const { group, captain } = await createGroup(server);
    const email = generateEmail();

    await sendConcurrently(7, () => sendInvite(captain, group, email));
    await server.runDueJobs();

    expect(server.inbox.listMessages(email)).toHaveLength(5);
  });

  test('mails an invite once after an SMTP outage', async () => {
    const { group, captain } = await createGroup(server);
    const email = generateEmail();
    server.inbox.setAvailable(false);
    await sendInvite(captain, group, email);
    await server.runDueJobs();

    server.inbox.setAvailable(true);
    server.clock.advanceBy(MINUTE_MS);
    await Promise.all([server.runDueJobs(), server.runDueJobs()]);

    expect(server.inbox.listMessages(email)).toHaveLength(1);
  });

  test('deletes the address once the invite is mailed', async () => {
    const { group, captain } = await createGroup(server);
    await sendInvite(captain, group, generateEmail());

    await server.runDueJobs();

    expect((await server.pool.query('SELECT email FROM invite_mails')).rows).toEqual([]);
  });

  test('mails nothing after the sender has deleted their account', async () => {
    const { group, captain } = await createGroup(server);
    const sender = await createCoCaptain(server, captain, group);
    const email = generateEmail();
    await readBody(sendInvite(sender, group, email));

    await readBody(sender.delete('/me'));
    await server.runDueJobs();

    expect(server.inbox.listMessages(email)).toEqual([]);
  });
});

describe('GET /invite/:code', () => {
  test('links to the Join screen without a session', async () => {
    const { group } = await createGroup(server);

    const { text } = await server.anonymous.get(`/invite/${group.inviteCode.toLowerCase()}`);

    expect(text).toContain(`href="toli://join/${group.inviteCode}"`);
  });

  test("escapes the group's name", async () => {
    const { group } = await createGroup(server, { name: '<b>Bat & Ball</b>' });

    const { text } = await server.anonymous.get(`/invite/${group.inviteCode}`);

    expect(text).toContain('<h1 class="heading">&lt;b&gt;Bat &amp; Ball&lt;/b&gt;</h1>');
  });

  test('is neither cached nor indexed', async () => {
    const { group } = await createGroup(server);

    const { headers } = await server.anonymous.get(`/invite/${group.inviteCode}`);

    expect(headers).toMatchObject({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
  });

  test.each(['AAAAAA', 'not-a-code'])('returns a 404 page for %s', async (code) => {
    expect(await server.anonymous.get(`/invite/${code}`)).toMatchObject({
      status: 404,
      type: 'text/html',
    });
  });

  test.each(['page.css', 'logo.svg', 'fonts/Outfit-Bold.ttf', 'courts/table_tennis.svg'])(
    'serves the asset %s without a session',
    async (fileName) => {
      expect((await server.anonymous.get(`/assets/${fileName}`)).status).toBe(200);
    },
  );
});
