import { createUser } from '../server/test/factories/users.js';
import { getButton, getVisibleText, openTab, pressButton } from './support/actions.js';
import { openExampleGame, openExampleGroup } from './support/example.js';
import { expect, test } from './support/fixtures.js';

// A visitor's Match options menu only links to the game.
const EDITING_CONTROL_PATTERN =
  /^(add|can’t make it|change|confirm|edit|enter|finish|going|invite|mark|new|pay|pick|post|reply|request|schedule|send|start scoring|undo)\b|(?<!match )options|settings/i;

async function expectReadOnlyScreen(page) {
  await expect(getVisibleText(page, 'Read only.')).toBeVisible();
  await expect(getButton(page, EDITING_CONTROL_PATTERN)).toHaveCount(0);
}

test('every tab of the example group shows data and no editing control', async ({
  openPhone,
  server,
}) => {
  const page = await openExampleGroup(openPhone, server);

  for (const [tabName, expectedText] of [
    ['Games', '₹2,100 ÷ 14 = ₹150 each'],
    ['Members', 'Sameer Deshpande'],
    ['Polls', 'Where’s breakfast after the game?'],
    ['Stats', 'Most runs'],
  ]) {
    await openTab(page, tabName);

    await expect(page.getByText(expectedText).first()).toBeVisible();
    await expectReadOnlyScreen(page);
  }
});

test('the upcoming game, the split and the match card are read-only', async ({
  openPhone,
  server,
}) => {
  const page = await openExampleGroup(openPhone, server);

  await pressButton(page, /7:00 am/);
  await expect(page.getByText('Riverside Turf, Kothrud')).toBeVisible();
  await expectReadOnlyScreen(page);

  await pressButton(page, 'Back');
  await getButton(page, /^Cost split/)
    .first()
    .click();
  await expect(getVisibleText(page, 'Faisal Khan')).toBeVisible();
  await expectReadOnlyScreen(page);

  await pressButton(page, 'Back');
  await getButton(page, /^Match card/)
    .first()
    .click();
  await expect(page.getByRole('img', { name: /^Match card/ })).toBeVisible();
  await expectReadOnlyScreen(page);
});

test('the Club dashboard is read-only and open on the free plan', async ({ openPhone, server }) => {
  const page = await openExampleGroup(openPhone, server);
  await openTab(page, 'Stats');

  await pressButton(page, /^Club dashboard/);

  await expect(getVisibleText(page, 'Collection')).toBeVisible();
  await expectReadOnlyScreen(page);
});

for (const sport of ['cricket', 'football', 'kabaddi', 'badminton']) {
  test(`the ${sport} game and its scorecard are read-only`, async ({ openPhone, server }) => {
    const page = await openExampleGame(openPhone, server, sport);
    await expectReadOnlyScreen(page);

    await pressButton(page, / won /);

    await expect(getButton(page, 'Share scorecard')).toBeVisible();
    await expectReadOnlyScreen(page);
  });
}

test('the example stays out of the Groups tab that opened it', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server), { path: '/groups' });
  await pressButton(page, /^View example group/);
  await expect(getVisibleText(page, 'Sunday Morning Cricket')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'No groups yet')).toBeVisible();
});

test('Start your own group opens the form, without the banner', async ({ openPhone, server }) => {
  const page = await openExampleGroup(openPhone, server);

  await pressButton(page, 'Start your own group');

  await expect(page.getByLabel('Group name')).toBeVisible();
  await expect(getVisibleText(page, 'Read only.')).toBeHidden();
});
