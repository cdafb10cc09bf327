import { getGame, listGames } from '../server/test/factories/games.js';
import { createGroup, createGuests } from '../server/test/factories/groups.js';
import { createSplitGame } from '../server/test/factories/payments.js';
import { buildReceipt, setUsage } from '../server/test/factories/plans.js';
import { createUser } from '../server/test/factories/users.js';
import { getButton, getSheet, pressButton, pressButtons } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { chooseMatchOption, openMatchSetup } from './support/matches.js';
import { createOwnerAtGroupLimit, requestSixthGroup, WATCH_AD_LABEL } from './support/plans.js';

async function countBonusGames(captain, group) {
  return (await listGames(captain, group)).filter((game) => game.isBonus).length;
}

test('a purchase in the upgrade sheet continues to the form', async ({ openPhone, server }) => {
  const page = await requestSixthGroup(openPhone, await createOwnerAtGroupLimit(server));

  await pressButton(page, 'Get Player for ₹49 a month');

  await expect(page.getByLabel('Group name')).toBeVisible();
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

test('a match is saved when the member limit refuses its offline guest', async ({
  openPhone,
  server,
}) => {
  const { captain, group, game } = await createSplitGame(server, { sport: 'volleyball' });
  const page = await openMatchSetup(openPhone, captain, game);
  await page.context().setOffline(true);
  await pressButton(page, /^Start/);
  await chooseMatchOption(page, 'Add a late player');
  await pressButton(page, 'New guest');
  await page.getByLabel('Guest’s name').fill('Joel D’Souza');
  await pressButtons(page, ['Add to the group', 'Point to Tigers', 'Point to Tigers']);
  await createGuests(captain, group, 16);

  await page.context().setOffline(false);
  await pressButton(getSheet(page), 'Not now');

  await expect
    .poll(async () => (await getGame(captain, game)).matches)
    .toMatchObject([{ scores: { A: { text: '2' } } }]);
  await expect(getButton(page, '1 not saved')).toBeVisible();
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
