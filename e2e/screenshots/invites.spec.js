import { createGuest, removeMember } from '../../server/test/factories/groups.js';
import { createUser } from '../../server/test/factories/users.js';
import { expect, test } from '../support/fixtures.js';
import { createSampleGroup } from '../support/sampleGroup.js';
import { captureScreen } from '../support/screenshots.js';

test('joining with a code', async ({ openPhone, server }) => {
  const { captain, group } = await createSampleGroup(server, 'free');
  const page = await openPhone(await createUser(server), { path: '/join' });
  const codeInput = page.getByLabel('6-character code');
  await codeInput.fill('K7');
  await captureScreen(page, 'invites-join');
  await codeInput.fill('K7M4QA');
  await captureScreen(page, 'invites-unknown-code');

  await codeInput.fill(group.inviteCode);
  await page.getByRole('radio', { name: /Joel/ }).click();
  await captureScreen(page, 'invites-preview');
  await page.context().setOffline(true);
  await captureScreen(page, 'invites-offline');
  await page.context().setOffline(false);

  await createGuest(captain, group, 'Lalit Pawar');
  await createGuest(captain, group, 'Kabir Sethi');
  await page.goto(`/join/${group.inviteCode}`);
  await expect(page.getByRole('alert')).toContainText('This group is full');
  await captureScreen(page, 'invites-full');
});

test('joining after a removal', async ({ openPhone, server }) => {
  const { captain, group, members } = await createSampleGroup(server);
  await removeMember(captain, group, members[5].membershipId);
  const page = await openPhone(members[5], { path: `/join/${group.inviteCode}` });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'invites-removed');
});

test('the invite page', async ({ openPhone, server }) => {
  const { group } = await createSampleGroup(server);
  const page = await openPhone(null, { path: `${server.url}/invite/${group.inviteCode}` });
  await captureScreen(page, 'invites-page');
  await page.goto(`${server.url}/invite/AAAAAA`);
  await captureScreen(page, 'invites-page-missing');
});
