import { createGroup } from '../../server/test/factories/groups.js';
import { blockApi, restartApp } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';

/** Replaces the stored row `key` with `text` at the next start. */
function replaceStoredRow(page, key, text) {
  return page.addInitScript((row) => window.localStorage.setItem(row.key, row.text), { key, text });
}

test('unreadable storage', async ({ openPhone, server }) => {
  const { captain } = await createGroup(server);
  const page = await openPhone(captain);
  await replaceStoredRow(page, `user:${captain.user.id}:write:1`, '{"formatVersion":');

  await restartApp(page);
  await expect(page.getByText('Couldn’t open your data')).toBeVisible();
  await captureScreen(page, 'errors-storage');
});

test('error boundary', async ({ openPhone, server }) => {
  const { captain, group } = await createGroup(server);
  const page = await openPhone(captain);
  const row = { formatVersion: 1, savedAt: Date.now(), value: { ...group, name: {} } };
  await replaceStoredRow(page, `user:${captain.user.id}:group:${group.id}`, JSON.stringify(row));
  await blockApi(page, server);

  await restartApp(page);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'errors-render');
});
