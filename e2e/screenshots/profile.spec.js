import { DAY_MS } from '../../server/src/clock.js';
import { setUsage } from '../../server/test/factories/plans.js';
import { createUser } from '../../server/test/factories/users.js';
import { blockApi, getVisibleText, openTab, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { createOwnerAtGroupLimit } from '../support/plans.js';
import { captureScreen } from '../support/screenshots.js';

const PAID_PROFILES = {
  player: {
    displayName: 'Venkatanarasimha Rajuvaripeta Subramaniam',
    email: 'venkatanarasimha.r.subramaniam@example.com',
    plan: 'player',
    planExpiresAt: new Date(Date.now() + 200 * DAY_MS),
  },
  club: { displayName: 'Vikram Rathore', email: 'vikram.rathore@example.com', plan: 'club' },
  expired: {
    displayName: 'Sneha Kale',
    email: 'sneha.kale@example.com',
    plan: 'captain',
    planExpiresAt: new Date(Date.now() - 3 * DAY_MS),
  },
};

/** Opens Profile after Home has loaded the user's groups. */
async function openProfile(openPhone, account) {
  const page = await openPhone(account);
  await expect(getVisibleText(page, 'Aundh Shuttlers')).toBeVisible();
  await openTab(page, 'Profile');
  return page;
}

test('Profile and its sheets', async ({ openPhone, server }) => {
  const captain = await createOwnerAtGroupLimit(server, { email: 'rohan.kulkarni@example.com' });
  await captain.patch('/me', { upiId: 'rohan.k@okbank' });
  await setUsage(server, captain, { gamesCreated: 4 });
  const page = await openProfile(openPhone, captain);
  await captureScreen(page, 'profile-free');

  await pressButton(page, 'Change name');
  await captureScreen(page, 'profile-name');
  await pressButton(page, 'Close');

  await pressButton(page, /^UPI ID/);
  await captureScreen(page, 'profile-upi-id');
  await pressButton(page, 'Close');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'profile-delete-owner');
  await pressButton(page, 'Back');

  await blockApi(page, server);
  await page.getByRole('switch', { name: 'Email reminders' }).click();
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profile-sign-out');
});

for (const [name, owner] of Object.entries(PAID_PROFILES)) {
  test(`Profile with the ${name} plan`, async ({ openPhone, server }) => {
    const captain = await createOwnerAtGroupLimit(server, owner);
    await setUsage(server, captain, { gamesCreated: 9 });
    await captureScreen(await openProfile(openPhone, captain), `profile-${name}`);
  });
}

test('account deletion', async ({ openPhone, server }) => {
  const account = await createUser(server, { email: 'asha.r@example.com', plan: 'player' });
  const page = await openPhone(account, { path: '/profile/delete' });
  await captureScreen(page, 'profile-delete');

  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'profile-delete-confirm');
});
