import {
  createGroup,
  createGuest,
  createMember,
  getGroup,
} from '../server/test/factories/groups.js';
import { createUser, generateEmail } from '../server/test/factories/users.js';
import { getButton, getSheet, getVisibleText, pressButton, readDevice } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { chooseQrImage } from './support/qrImages.js';

const UPI_QR_PAYLOAD = 'upi://pay?pa=sneha-2@okicici&pn=Sneha%20Kale&aid=uGICAg';

function getTabPath(group, tab) {
  return `/groups/${group.id}?tab=${tab}`;
}

test('a captain creates a group with a scanned UPI ID, edits it and deletes it', async ({
  openPhone,
  server,
}) => {
  const captain = await createUser(server);
  const listGroups = async () => (await captain.get('/groups')).body.groups;
  const page = await openPhone(captain, { path: '/groups' });
  await pressButton(page, 'Create group');
  await page.getByLabel('Group name').fill('Aundh Shuttlers');
  await page.getByRole('radio', { name: 'Badminton' }).click();
  await pressButton(page, 'Scan');
  await chooseQrImage(page, 'Simulated camera', UPI_QR_PAYLOAD);
  await pressButton(page, 'Create group');
  await expect
    .poll(listGroups)
    .toMatchObject([
      { sport: 'badminton', upiId: 'sneha-2@okicici', upiQrPayload: UPI_QR_PAYLOAD },
    ]);

  await pressButton(page, 'Group settings');
  await pressButton(page, /Edit group/);
  await page.getByLabel('Group name').fill('Aundh Smashers');
  await pressButton(page, 'Scan');
  await chooseQrImage(page, 'Pick from gallery', 'upi://pay?pa=9000000000@ybl&mc=0000');
  await pressButton(page, 'Save changes');
  await expect
    .poll(listGroups)
    .toMatchObject([{ name: 'Aundh Smashers', upiId: '9000000000@ybl' }]);

  await pressButton(page, 'Group settings');
  await pressButton(page, 'Delete group');
  await pressButton(page, 'Delete for everyone');
  await expect(getVisibleText(page, 'No groups yet')).toBeVisible();
});

test('Type it instead focuses the UPI field', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server), { path: '/groups/new' });
  await pressButton(page, 'Scan');

  await pressButton(page, 'Type it instead');

  await expect(page.getByLabel('UPI ID that collects the money')).toBeFocused();
});

test('a player claims a guest row with a new code, and the captain reverses the claim', async ({
  openPhone,
  server,
}) => {
  const { captain, group } = await createGroup(server);
  await createGuest(captain, group, 'Joel');
  const captainPage = await openPhone(captain, { path: getTabPath(group, 'members') });
  await pressButton(captainPage, 'New code');
  await pressButton(captainPage, 'Get a new code');
  await expect(
    captainPage.getByLabel(`Invite code ${[...group.inviteCode].join(' ')}`),
  ).toBeHidden();
  await pressButton(captainPage, 'Copy');
  const { clipboardText: newCode } = await readDevice(captainPage);

  const page = await openPhone(await createUser(server), { path: `/join/${group.inviteCode}` });
  await expect(page.getByRole('alert')).toContainText('No group has that code');
  await page.getByLabel('6-character code').fill(newCode.toLowerCase());
  await page.getByRole('radio', { name: /Joel/ }).click();
  await pressButton(page, 'Join as Joel');
  await expect(getButton(page, 'Group settings')).toBeVisible();

  await pressButton(captainPage, 'Manage Asha Rao');
  await pressButton(captainPage, /Undo guest claim/);
  await pressButton(captainPage, 'Undo the claim');
  await expect(getButton(captainPage, 'Manage Joel')).toBeVisible();
  await expect(getVisibleText(page, 'You’re not in this group')).toBeVisible();
});

test('a removed member loses the group and rejoins after an email invite', async ({
  openPhone,
  server,
}) => {
  const { captain, group } = await createGroup(server);
  const member = await createMember(server, group);
  const page = await openPhone(member, { path: '/groups' });
  await expect(getVisibleText(page, 'Baner Sunday Cricket')).toBeVisible();
  const captainPage = await openPhone(captain, { path: getTabPath(group, 'members') });

  await pressButton(captainPage, 'Manage Asha Rao');
  await pressButton(captainPage, 'Remove from group');
  await pressButton(captainPage, 'Remove Asha');
  await expect(getVisibleText(page, 'No groups yet')).toBeVisible();
  await page.goto(`/join/${group.inviteCode}`);
  await expect(page.getByRole('alert')).toContainText('A captain removed you');

  await pressButton(captainPage, 'Invite by email');
  await captainPage.getByLabel('Their email').fill(member.user.email);
  await pressButton(captainPage, 'Send invite');
  await expect(captainPage.getByRole('status')).toContainText('Invite sent');
  await page.goto('/notifications');
  await pressButton(page, /Rohan invited you/);
  await pressButton(page, 'Rejoin group');
  await expect(getButton(captainPage, 'Manage Asha Rao')).toBeVisible();
});

test('an emailed link opens a page that leads to the Join screen', async ({
  openPhone,
  server,
}) => {
  const { captain, group } = await createGroup(server);
  const email = generateEmail();
  await captain.post(`/groups/${group.id}/invites`, { email });
  await server.runDueJobs();
  const [inviteUrl] = server.inbox.listMessages(email)[0].text.match(/http\S+/);

  const invitePage = await openPhone(null, { path: inviteUrl });
  const deepLink = await invitePage
    .getByRole('link', { name: 'Join in Toli' })
    .getAttribute('href');
  const page = await openPhone(await createUser(server, { email }), {
    path: deepLink.replace('toli://', '/'),
  });
  await pressButton(page, 'Join group');

  await expect(getVisibleText(page, '2 players · Cricket')).toBeVisible();
});

test('the owner promotes a member, hands the group over and leaves', async ({
  openPhone,
  server,
}) => {
  const { captain, group } = await createGroup(server);
  const member = await createMember(server, group);
  const page = await openPhone(captain, { path: getTabPath(group, 'members') });
  await pressButton(page, 'Manage Asha Rao');
  await pressButton(page, /Make captain/);
  await expect(getSheet(page)).toBeHidden();
  await expect(getVisibleText(page, 'Captain')).toHaveCount(2);

  await pressButton(page, 'Group settings');
  await pressButton(page, /Hand over the group/);
  await pressButton(page, 'Asha Rao');
  await page.getByLabel('Asha’s UPI ID').fill('Asha@YBL');
  await pressButton(page, 'Hand over to Asha');
  await pressButton(page, 'Group settings');
  await pressButton(page, 'Leave group');
  await pressButton(page, 'Leave the group');

  await expect(getVisibleText(page, 'No groups yet')).toBeVisible();
  await expect
    .poll(() => getGroup(member, group))
    .toMatchObject({
      ownerId: member.user.id,
      upiId: 'asha@ybl',
      memberships: [{ isArchived: true }, { isArchived: false }],
    });
});

test('a poll shows live results, including a vote changed offline', async ({
  openPhone,
  server,
}) => {
  const { captain, group } = await createGroup(server);
  const path = getTabPath(group, 'polls');
  const page = await openPhone(await createMember(server, group), { path });
  const captainPage = await openPhone(captain, { path });
  await pressButton(captainPage, 'New poll');
  await captainPage.getByLabel('Question').fill('Which ball?');
  await captainPage.getByLabel('Option 1').fill('Tennis');
  await captainPage.getByLabel('Option 2').fill('Leather');
  await captainPage.getByRole('switch', { name: 'Set a closing time' }).click();
  await pressButton(captainPage, 'Post poll');

  await page.getByRole('radio', { name: 'Tennis, 0 votes' }).click();
  await expect(captainPage.getByRole('radio', { name: 'Tennis, 1 vote' })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Leather, 0 votes' }).click();
  await expect(getButton(page, /1 to send/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(captainPage.getByRole('radio', { name: 'Leather, 1 vote' })).toBeVisible();

  await pressButton(captainPage, 'Manage poll');
  await pressButton(captainPage, 'Close poll');
  await pressButton(captainPage, 'Close the poll');
  await expect(getButton(page, /Leather 1 of 1 vote/)).toBeVisible();

  await pressButton(captainPage, /Leather 1 of 1 vote/);
  await pressButton(captainPage, 'Delete poll');
  await pressButton(captainPage, 'Delete the poll');
  await expect(getVisibleText(page, 'No polls yet')).toBeVisible();
});
