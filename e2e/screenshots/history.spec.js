import { createUser } from '../../server/test/factories/users.js';
import { getButton, openTab, pressButton, selectOption } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { captureLoadingAndError } from '../support/queryStates.js';
import { captureScreen } from '../support/screenshots.js';
import { createSeason } from '../support/season.js';

test('History after a season', async ({ openPhone, server }) => {
  test.slow();
  const { captain } = await createSeason(server);
  const page = await openPhone(captain, { path: '/history' });
  await getButton(page, /Mavale/).waitFor();
  await getButton(page, 'All groups').waitFor();
  await captureScreen(page, 'history-list');

  await pressButton(page, 'All groups');
  await captureScreen(page, 'history-group-sheet');

  await selectOption(page, /^Kothrud/);
  await pressButton(page, 'Football');
  await getButton(page, 'Show all matches').waitFor();
  await captureScreen(page, 'history-empty-filter');

  await page.context().setOffline(true);
  await pressButton(page, 'Show all matches');
  await getButton(page, /No signal/).waitFor();
  await captureScreen(page, 'history-offline');
});

test('History without matches', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server));
  await captureLoadingAndError(page, `${server.url}/history*`, 'history', () =>
    openTab(page, 'History'),
  );
  await getButton(page, 'Go to your groups').waitFor();
  await captureScreen(page, 'history-empty');
});
