import { createGuests } from '../../server/test/factories/groups.js';
import { getButton, getVisibleText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { createSampleGroup } from '../support/sampleGroup.js';
import { captureScreen } from '../support/screenshots.js';

test('the roster as a captain', async ({ openPhone, server }) => {
  const { captain, group } = await createSampleGroup(server, 'club');
  const page = await openPhone(captain, { path: `/groups/${group.id}?tab=members` });
  await expect(getVisibleText(page, 'You · 4 games')).toBeVisible();
  await captureScreen(page, 'members-captain');

  const namesByButton = {
    'New code': 'members-new-code',
    'Add guest': 'members-add-guest',
    'Invite by email': 'members-invite',
    'Manage Arjun Nair': 'members-menu',
  };
  for (const [buttonName, name] of Object.entries(namesByButton)) {
    await pressButton(page, buttonName);
    await captureScreen(page, name);
    await pressButton(page, 'Close');
  }
  await pressButton(page, 'Manage Joel D’Souza');
  await pressButton(page, 'Remove from group');
  await captureScreen(page, 'members-remove');
  await pressButton(page, 'Close');

  await createGuests(captain, group, 132);
  await pressButton(page, 'All 15');
  await expect(getVisibleText(page, '15 members · 135 guests')).toBeVisible();
  await captureScreen(page, 'members-all');
  await page.getByLabel('Search players').fill('ma');
  await captureScreen(page, 'members-search');
  await page.getByLabel('Search players').fill('Zubin');
  await captureScreen(page, 'members-search-empty');
});

test('the roster as a member', async ({ openPhone, server }) => {
  const { group, members } = await createSampleGroup(server);
  const page = await openPhone(members[3], { path: `/groups/${group.id}?tab=members` });
  await expect(getButton(page, 'All 15')).toBeVisible();
  await captureScreen(page, 'members-read-only');
});
