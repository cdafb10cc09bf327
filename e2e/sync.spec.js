import { createGroup, getGroup } from '../server/test/factories/groups.js';
import { blockApi, getButton, getVisibleText, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a write made offline survives a restart and is sent on reconnect', async ({
  openPhone,
  server,
}) => {
  const { captain, group } = await createGroup(server);
  const page = await openPhone(captain, { path: `/groups/${group.id}?tab=members` });
  await pressButton(page, 'Add guest');
  const restoreApi = await blockApi(page, server);
  await page.getByLabel('Guest’s name').fill('Joel D’Souza');
  await pressButton(page, 'Add to the group');
  await expect(getButton(page, /1 to send/)).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, 'Joel D’Souza')).toBeVisible();
  await restoreApi();

  await expect
    .poll(() => getGroup(captain, group))
    .toMatchObject({ memberships: [{ name: 'Rohan Kulkarni' }, { name: 'Joel D’Souza' }] });
  await expect(getButton(page, /No signal/)).toBeHidden();
});
