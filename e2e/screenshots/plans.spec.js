import { DAY_MS } from '../../server/src/clock.js';
import {
  createCoCaptain,
  createGroup,
  createGuest,
  createGuests,
} from '../../server/test/factories/groups.js';
import { setUsage } from '../../server/test/factories/plans.js';
import { blockApi, getButton, getVisibleText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { createGroupAtGameQuota, createOwnerAtGroupLimit } from '../support/plans.js';
import { captureScreen } from '../support/screenshots.js';

const GUEST_NAMES = ['Omkar Jadhav', 'Joel D’Souza', 'Manish Yadav', 'Tejas Patil'];

async function openGroupLimitSheet(openPhone, server, device) {
  const page = await openPhone(await createOwnerAtGroupLimit(server), { path: '/groups', device });
  await expect(getVisibleText(page, 'Aundh Shuttlers')).toBeVisible();
  await pressButton(page, 'Create group');
  return page;
}

test('the upgrade sheet and Plans', async ({ openPhone, server }) => {
  const page = await openGroupLimitSheet(openPhone, server);
  await captureScreen(page, 'plans-group-limit');

  await pressButton(page, 'Compare plans');
  await page.getByRole('radio', { name: /^Captain .*a year/ }).click();
  await captureScreen(page, 'plans-comparison');

  await blockApi(page, server);
  await pressButton(page, 'Get Captain for ₹799 a year');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'plans-purchase-unconfirmed');
});

test('the store is unavailable', async ({ openPhone, server }) => {
  const page = await openGroupLimitSheet(openPhone, server, { isStoreAvailable: false });
  await captureScreen(page, 'plans-group-limit-store-unavailable');

  await pressButton(page, 'Compare plans');
  await captureScreen(page, 'plans-store-unavailable');
});

test('the monthly quota and the rewarded ad', async ({ openPhone, server }) => {
  const { captain, group } = await createGroupAtGameQuota(server);
  const page = await openPhone(captain, {
    path: `/groups/${group.id}`,
    device: { rewardedDurationSeconds: 15 },
  });
  await expect(getButton(page, 'Schedule game')).toBeVisible();
  await captureScreen(page, 'plans-ad-banner');

  await pressButton(page, 'Schedule game');
  await captureScreen(page, 'plans-quota');

  await pressButton(page, 'Watch an ad for one bonus game');
  await expect(getButton(page, /^Bonus game in/)).toBeVisible();
  await captureScreen(page, 'plans-rewarded-ad');

  await expect(getButton(page, 'Use my bonus game')).toBeVisible();
  await captureScreen(page, 'plans-rewarded-ad-earned');

  await pressButton(page, 'Use my bonus game');
  await pressButton(page, 'Schedule and notify group');
  await pressButton(page, 'Back');
  await pressButton(page, 'Schedule game');
  await captureScreen(page, 'plans-quota-bonus-used');
});

test('a full group', async ({ openPhone, server }) => {
  const { captain, group } = await createGroup(server);
  for (const guestName of GUEST_NAMES) await createGuest(captain, group, guestName);
  await createGuests(captain, group, 15);
  const page = await openPhone(captain, { path: `/groups/${group.id}?tab=members` });
  await pressButton(page, 'Add guest');
  await captureScreen(page, 'plans-member-limit');
});

test('a group that is read-only after expiry', async ({ openPhone, server }) => {
  server.clock.advanceBy(-2 * DAY_MS);
  const owner = { plan: 'captain', planExpiresAt: new Date(Date.now() - DAY_MS) };
  const { captain, group } = await createGroup(server, { owner });
  await createGuests(captain, group, 24);
  server.clock.setNow(Date.now());
  const page = await openPhone(captain, { path: `/groups/${group.id}` });
  await pressButton(page, 'Schedule game');
  await captureScreen(page, 'plans-read-only-group');
});

test('a refusal for a captain who is not the owner', async ({ openPhone, server }) => {
  const { captain, group } = await createGroup(server);
  await setUsage(server, captain, { gamesCreated: 5 });
  const coCaptain = await createCoCaptain(server, captain, group);
  const page = await openPhone(coCaptain, { path: `/groups/${group.id}/schedule` });
  await page.getByLabel('Venue').fill('Green Box Turf, Baner');
  await pressButton(page, 'Schedule and notify group');
  await expect(getButton(page, 'Got it')).toBeVisible();
  await captureScreen(page, 'plans-owner-limit');
});
