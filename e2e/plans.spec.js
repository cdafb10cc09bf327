import { listGames } from '../server/test/factories/games.js';
import { createGroup } from '../server/test/factories/groups.js';
import { buildReceipt, setUsage } from '../server/test/factories/plans.js';
import { createUser } from '../server/test/factories/users.js';
import { getButton, getVisibleText, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createGroupAtGameQuota, createOwnerAtGroupLimit } from './support/plans.js';

const WATCH_AD_LABEL = 'Watch an ad for one bonus game';

async function countBonusGames(captain, group) {
  return (await listGames(captain, group)).filter((game) => game.isBonus).length;
}

async function requestSixthGroup(openPhone, captain) {
  const page = await openPhone(captain, { path: '/groups' });
  await expect(getVisibleText(page, 'Deccan Doubles')).toBeVisible();
  await pressButton(page, 'Create group');
  return page;
}

test('Create group shows the upgrade sheet to a free user with five groups', async ({
  openPhone,
  server,
}) => {
  const captain = await createOwnerAtGroupLimit(server);

  const page = await requestSixthGroup(openPhone, captain);

  await expect(getVisibleText(page, 'Room for a sixth group?')).toBeVisible();
  expect((await captain.get('/groups')).body.groups).toHaveLength(5);
});

test('a purchase in the upgrade sheet continues to the form', async ({ openPhone, server }) => {
  const page = await requestSixthGroup(openPhone, await createOwnerAtGroupLimit(server));

  await pressButton(page, 'Get Player for ₹49 a month');

  await expect(page.getByLabel('Group name')).toBeVisible();
});

test('an ad unlocks the sixth game of the month, and the seventh is blocked', async ({
  openPhone,
  server,
}) => {
  const { captain, group } = await createGroupAtGameQuota(server);
  const page = await openPhone(captain, { path: `/groups/${group.id}` });

  await pressButton(page, 'Schedule game');
  await pressButton(page, WATCH_AD_LABEL);
  await pressButton(page, 'Use my bonus game');
  await pressButton(page, 'Schedule and notify group');
  await expect.poll(() => countBonusGames(captain, group)).toBe(1);
  await pressButton(page, 'Back');
  await pressButton(page, 'Schedule game');

  await expect(getVisibleText(page, /all 5 games on Free, and the bonus game/)).toBeVisible();
  await expect(getButton(page, WATCH_AD_LABEL)).toBeHidden();
});

test('a queued game that the server refuses is saved as the bonus game', async ({
  openPhone,
  server,
}) => {
  const { captain, group } = await createGroup(server);
  const device = { rewardedAdResult: 'earned' };
  const page = await openPhone(captain, { path: `/groups/${group.id}/schedule`, device });
  await page.getByLabel('Venue').fill('Green Box Turf');
  await page.context().setOffline(true);
  await pressButton(page, 'Schedule and notify group');
  await setUsage(server, captain, { gamesCreated: 5 });

  await page.context().setOffline(false);
  await pressButton(page, WATCH_AD_LABEL);

  await expect.poll(() => countBonusGames(captain, group)).toBe(1);
  await expect(getButton(page, /didn’t save/)).toBeHidden();
});

test('buying Captain from the ad banner removes the banner', async ({ openPhone, server }) => {
  const { captain } = await createGroup(server);
  const page = await openPhone(captain);

  await pressButton(page, /^Ad:/);
  await page.getByRole('radio', { name: 'Lifetime' }).click();
  await pressButton(page, 'Get Captain for ₹1,999 once');

  await expect(getButton(page, 'Notifications')).toBeVisible();
  await expect(getButton(page, /^Ad:/)).toBeHidden();
  expect((await captain.get('/me')).body.user).toMatchObject({
    plan: 'captain',
    planPeriod: 'lifetime',
  });
});

test('Restore applies an earlier purchase', async ({ openPhone, server }) => {
  const device = { storeReceipts: [buildReceipt('club_lifetime')] };
  const page = await openPhone(await createUser(server), { path: '/profile', device });

  await pressButton(page, 'See plans');
  await pressButton(page, 'Restore');

  await expect(page.getByRole('radio', { name: /^Club Your plan/ })).toBeVisible();
});
