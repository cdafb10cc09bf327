import { createGroup } from '../server/test/factories/groups.js';
import { createUser } from '../server/test/factories/users.js';
import { getButton, getSheet, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

/** Opens the Period sheet of Stats, drags its title down by `distance`, and returns the page. */
async function dragSheet({ openPhone, server }, distance) {
  const page = await openPhone(await createUser(server), { path: '/stats' });
  await pressButton(page, 'Last 90 days');
  const title = getSheet(page).getByRole('heading', { name: 'Period' });
  await title.hover();
  const { x, y, width, height } = await title.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 5 });
  await page.mouse.up();
  return page;
}

test('a long drag down closes a sheet', async ({ openPhone, server }) => {
  const page = await dragSheet({ openPhone, server }, 120);

  await expect(getSheet(page)).toBeHidden();
});

test('a sheet stays usable after a short drag', async ({ openPhone, server }) => {
  const page = await dragSheet({ openPhone, server }, 30);

  await getSheet(page).getByRole('radio', { name: 'Last 30 days' }).click();

  await expect(page.getByText('No matches in the last 30 days')).toBeVisible();
});

test('a toast disappears when a sheet opens during its fade', async ({ openPhone, server }) => {
  const { captain, group } = await createGroup(server);
  const page = await openPhone(captain, { path: `/groups/${group.id}?tab=members` });
  await getButton(page, 'Copy').waitFor();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await pressButton(page, 'Copy');
  await page.getByRole('status').waitFor();
  await page.clock.runFor(4100);

  await pressButton(page, 'New code');
  await page.clock.resume();

  await expect(getButton(page, 'Get a new code')).toBeInViewport();
  await expect(page.getByRole('status')).toBeHidden();
});
