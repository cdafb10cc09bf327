import { createGroup } from '../../server/test/factories/groups.js';
import { getButton, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';

test('sync banner and sheet', async ({ openPhone, server }) => {
  const { captain, group } = await createGroup(server);
  const page = await openPhone(captain, { path: `/groups/${group.id}?tab=members` });
  await pressButton(page, 'Add guest');
  await page.context().setOffline(true);
  await page.getByLabel('Guest’s name').fill('Joel D’Souza');
  await pressButton(page, 'Add to the group');
  await pressButton(page, /1 to send/);
  await captureScreen(page, 'sync-offline');

  await server.pool.query("UPDATE memberships SET role = 'member' WHERE id = $1", [
    captain.membershipId,
  ]);
  await page.context().setOffline(false);
  await expect(getButton(page, 'Discard')).toBeVisible();
  await captureScreen(page, 'sync-refused');
});
