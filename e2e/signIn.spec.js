import { createGroup } from '../server/test/factories/groups.js';
import { generateEmail } from '../server/test/factories/users.js';
import { getButton, pressButton, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a new user signs in by code, enters a name and reaches Home', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone();

  await signIn(page, server, generateEmail());
  await page.getByLabel('Your name').fill('Asha Rao');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a revoked session returns to Sign-in', async ({ openPhone, server }) => {
  const { captain, group } = await createGroup(server);
  const page = await openPhone(captain);
  await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [captain.user.id]);

  await page.goto(`/groups/${group.id}`);

  await expect(getButton(page, 'Email me a code')).toBeVisible();
});
