import { createUser } from '../../server/test/factories/users.js';
import { blockApi, getButton, getVisibleText, openTab, pressButton } from '../support/actions.js';
import { openExampleGame, openExampleGroup } from '../support/example.js';
import { test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';

test('entry points and a failed load', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server));
  await getButton(page, /^View example group/).waitFor();
  await captureScreen(page, 'example-entry-home');
  await openTab(page, 'Groups');
  await getVisibleText(page, 'No groups yet').waitFor();
  await captureScreen(page, 'example-entry-groups');

  await blockApi(page, server);
  await pressButton(page, /^View example group/);
  await getVisibleText(page, 'Couldn’t load the example').waitFor();
  await captureScreen(page, 'example-error');
});

test('the tabs', async ({ openPhone, server }) => {
  const page = await openExampleGroup(openPhone, server);
  for (const tabName of ['Games', 'Members', 'Polls']) {
    await openTab(page, tabName);
    await captureScreen(page, `example-${tabName.toLowerCase()}`);
  }
  await openTab(page, 'Stats');
  await page.getByText('Most runs').waitFor();
  await captureScreen(page, 'example-stats');
  await pressButton(page, /^Club dashboard/);
  await getVisibleText(page, 'Collection').waitFor();
  await captureScreen(page, 'example-dashboard');
});

test('the upcoming game and the latest game’s shortcuts', async ({ openPhone, server }) => {
  const page = await openExampleGroup(openPhone, server);
  await pressButton(page, /7:00 am/);
  await captureScreen(page, 'example-upcoming-game');
  await pressButton(page, 'Back');
  await getButton(page, /^Cost split/)
    .first()
    .click();
  await captureScreen(page, 'example-payments');
  await pressButton(page, 'Back');
  await getButton(page, /^Match card/)
    .first()
    .click();
  await page.getByRole('img', { name: /^Match card/ }).waitFor();
  await captureScreen(page, 'example-match-card');
});

for (const sport of ['cricket', 'football', 'kabaddi', 'badminton']) {
  test(`a ${sport} game and its scorecard`, async ({ openPhone, server }) => {
    const page = await openExampleGame(openPhone, server, sport);
    await getButton(page, / won /).waitFor();
    await captureScreen(page, `example-${sport}-game`);
    await pressButton(page, / won /);
    await getButton(page, 'Share scorecard').waitFor();
    await captureScreen(page, `example-${sport}-scorecard`);
  });
}
