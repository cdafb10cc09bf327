import { createGame, getGame, saveAttendance } from '../server/test/factories/games.js';
import { createGroup, createMember } from '../server/test/factories/groups.js';
import { createNotifications } from '../server/test/factories/notifications.js';
import { createPoll } from '../server/test/factories/polls.js';
import { createUser } from '../server/test/factories/users.js';
import { getButton, getVisibleText, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { getStartTime } from './support/games.js';

async function createGroupWithMember(server) {
  const { captain, group } = await createGroup(server);
  return { captain, group, member: await createMember(server, group) };
}

test('a member replies to a new game in the inbox', async ({ openPhone, server }) => {
  const { captain, group, member } = await createGroupWithMember(server);
  const game = await createGame(captain, group, { startsAt: getStartTime(2) });
  const page = await openPhone(member);

  await pressButton(page, 'Notifications, 1 unread');
  await pressButton(page, 'Going');

  await expect
    .poll(async () => (await getGame(captain, game)).rsvps)
    .toContainEqual({ membershipId: member.membershipId, response: 'going', attended: null });
});

test('a row opens its subject', async ({ openPhone, server }) => {
  const { captain, group, member } = await createGroupWithMember(server);
  await createPoll(captain, group);
  const page = await openPhone(member, { path: '/notifications' });

  await pressButton(page, /Rohan asks/);

  await expect(getVisibleText(page, 'Tennis ball or leather?')).toBeVisible();
});

test('Mark all read clears the bell', async ({ openPhone, server }) => {
  const { captain, group } = await createGroup(server);
  await createNotifications(server, Array(25).fill(captain), group);
  const page = await openPhone(captain);

  await pressButton(page, 'Notifications, 25 unread');
  await pressButton(page, 'Mark all read');
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('scrolling the inbox loads the next page', async ({ openPhone, server }) => {
  const { captain, group } = await createGroup(server);
  await createNotifications(server, [captain], group, { title: 'The oldest notification' });
  await createNotifications(server, Array(25).fill(captain), group);
  const page = await openPhone(captain, { path: '/notifications' });
  await getVisibleText(page, '26 unread').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(getVisibleText(page, 'The oldest notification')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a requested payment is claimed and confirmed in the inboxes', async ({
  openPhone,
  server,
}) => {
  const { captain, group, member } = await createGroupWithMember(server);
  const game = await createGame(captain, group, {
    startsAt: getStartTime(-1),
    totalCostPaise: 30000,
  });
  await saveAttendance(captain, game, [captain.membershipId, member.membershipId]);
  await captain.post(`/games/${game.id}/payment-requests`, {
    membershipIds: [member.membershipId],
  });
  const memberPage = await openPhone(member, { path: '/notifications' });
  const captainPage = await openPhone(captain, { path: '/notifications' });

  await pressButton(memberPage, 'Pay');
  await pressButton(memberPage, 'I’ve paid');
  await pressButton(captainPage, 'Confirm');

  await expect
    .poll(async () => (await getGame(captain, game)).payments)
    .toMatchObject([{ amountPaise: 15000, status: 'paid' }]);
});

test('profile changes reach the server', async ({ openPhone, server }) => {
  const account = await createUser(server);
  const page = await openPhone(account, { path: '/profile' });

  await pressButton(page, 'Change name');
  await page.getByLabel('Your name').fill('Asha Deshpande');
  await pressButton(page, 'Save name');
  await pressButton(page, /^UPI ID/);
  await page.getByLabel('Your UPI ID').fill(' Asha@OKBank ');
  await pressButton(page, 'Save UPI ID');
  await page.getByRole('switch', { name: 'Email reminders' }).click();

  await expect
    .poll(async () => (await account.get('/me')).body.user)
    .toMatchObject({ displayName: 'Asha Deshpande', upiId: 'asha@okbank', isEmailEnabled: false });
});

test('the theme survives a restart', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server), { path: '/profile' });
  await page.getByRole('radio', { name: 'Dark' }).check();
  // redux-persist writes on a timer.
  await page.waitForFunction(() => localStorage.getItem('persist:settings').includes('dark'));

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('Sign out revokes the session', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server), { path: '/profile' });
  const revocation = page.waitForResponse(`${server.url}/auth/session`);

  await pressButton(page, 'Sign out');

  await expect(getButton(page, 'Email me a code')).toBeVisible();
  expect((await revocation).status()).toBe(204);
});

test('a member deletes their account', async ({ openPhone, server }) => {
  const { member } = await createGroupWithMember(server);
  const page = await openPhone(member, { path: '/profile' });

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(getButton(page, 'Email me a code')).toBeVisible();
  expect((await member.get('/me')).status).toBe(401);
});
