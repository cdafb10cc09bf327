import { createGame } from '../../server/test/factories/games.js';
import {
  createGroup,
  createGuests,
  joinGroup,
  removeMember,
} from '../../server/test/factories/groups.js';
import { createUser } from '../../server/test/factories/users.js';
import { getButton, getVisibleText, openTab, pressButton, signIn } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { getStartTime } from '../support/games.js';
import { chooseQrImage } from '../support/qrImages.js';
import { createSampleGroup } from '../support/sampleGroup.js';
import { captureScreen } from '../support/screenshots.js';

test('creating a group', async ({ openPhone, server }) => {
  const account = await createUser(server, { displayName: 'Rohan Kulkarni' });
  const page = await openPhone(account, { path: '/groups' });
  await expect(getVisibleText(page, 'No groups yet')).toBeVisible();
  await captureScreen(page, 'groups-empty');

  await pressButton(page, 'Create group');
  await page.getByLabel('Group name').fill('Baner Sunday Cricket');
  await page.getByLabel('UPI ID that collects the money').fill('rohan.k@okbank');
  await captureScreen(page, 'groups-create');

  await pressButton(page, 'Scan');
  await chooseQrImage(page, 'Simulated camera', 'https://example.com/menu');
  await captureScreen(page, 'groups-scan');
  await pressButton(page, 'Type it instead');
  await page.evaluate(() => Object.assign(window.simulatedDevice.permissions, { camera: false }));
  await pressButton(page, 'Scan');
  await captureScreen(page, 'groups-scan-denied');

  await pressButton(page, 'Type it instead');
  await page.context().setOffline(true);
  await pressButton(page, 'Create group');
  await captureScreen(page, 'groups-created-offline');

  await pressButton(page, 'Group settings');
  await pressButton(page, 'Delete group');
  await captureScreen(page, 'groups-delete-offline');
  await pressButton(page, 'Keep the group');
  await pressButton(page, 'Group settings');
  await pressButton(page, /Hand over the group/);
  await captureScreen(page, 'groups-transfer-empty');
});

test('list, detail and settings', async ({ openPhone, server }) => {
  const { captain } = await createSampleGroup(server);
  const shuttlers = await createGroup(server, { name: 'Aundh Shuttlers', sport: 'badminton' });
  const sevens = await createGroup(server, {
    name: 'Hinjewadi Phase 2 Saturday Night Football Sevens',
    sport: 'football',
  });
  await createGame(shuttlers.captain, shuttlers.group, { startsAt: getStartTime(4) });
  await createGuests(shuttlers.captain, shuttlers.group, 6);
  await createGuests(sevens.captain, sevens.group, 12);
  await joinGroup(captain, shuttlers.group);
  await joinGroup(captain, sevens.group);
  const page = await openPhone(captain, { path: '/groups' });
  await expect(getVisibleText(page, 'Aundh Shuttlers')).toBeVisible();
  await captureScreen(page, 'groups-list');

  await pressButton(page, /Baner Sunday Cricket/);
  await expect(getVisibleText(page, 'Results')).toBeVisible();
  await captureScreen(page, 'groups-detail');
  await pressButton(page, 'Group settings');
  await captureScreen(page, 'groups-settings');
  await pressButton(page, /Hand over the group/);
  await captureScreen(page, 'groups-transfer-list');
  await pressButton(page, 'Vikram Rathore');
  await captureScreen(page, 'groups-transfer');
});

test('a captain who is not the owner', async ({ openPhone, server }) => {
  const { captain, group, members } = await createSampleGroup(server);
  const page = await openPhone(members[1], { path: `/groups/${group.id}` });
  await expect(getVisibleText(page, 'Results')).toBeVisible();
  await captureScreen(page, 'groups-detail-ads');
  await openTab(page, 'Members');
  await pressButton(page, 'Group settings');
  await pressButton(page, 'Leave group');
  await captureScreen(page, 'groups-leave');

  await pressButton(page, 'Stay');
  await pressButton(page, 'Group settings');
  await pressButton(page, /Edit group/);
  await captureScreen(page, 'groups-edit');

  await removeMember(captain, group, members[1].membershipId);
  await expect(getButton(page, 'See your groups')).toBeVisible();
  await captureScreen(page, 'groups-removed');
});

test('loading and error', async ({ openPhone, server }) => {
  const { user } = await createUser(server);
  const page = await openPhone(null, { path: '/groups' });
  const heldRoute = new Promise((resolve) => page.route(`${server.url}/home`, resolve));
  await signIn(page, server, user.email);
  const route = await heldRoute;
  await captureScreen(page, 'groups-loading');

  await route.abort();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'groups-error');
});
