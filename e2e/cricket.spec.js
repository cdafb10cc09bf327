import {
  getButton,
  getSheet,
  getVisibleText,
  openTab,
  pressButton,
  pressButtons,
  selectOption,
} from './support/actions.js';
import { createCricketMatch, getScore } from './support/cricket.js';
import { expect, test } from './support/fixtures.js';
import {
  chooseMatchOption,
  createMatchDay,
  openLiveView,
  openMatchSetup,
  openScorecard,
  openScorer,
} from './support/matches.js';

/** Rohan and Arjun open, with Karthik next, against Vikram, Imran and Harpreet. */
async function openCricketScorer(openPhone, server, options) {
  const { captain, match } = await createCricketMatch(server, { steps: [0], ...options });
  return openScorer(openPhone, captain, match);
}

/** Presses `names`, and returns the number of taps that the page received. */
async function countTaps(page, names) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.onpointerdown = () => (window.tapCount += 1);
  });
  await pressButtons(page, names);
  await expect(getSheet(page)).toBeHidden();
  return page.evaluate(() => window.tapCount);
}

test('a single, a wide, bowled and the next bowler take 1, 1, 2 and 1 taps', async ({
  openPhone,
  server,
}) => {
  const page = await openCricketScorer(openPhone, server, { steps: [0, 0, 0, 0] });

  expect(await countTaps(page, ['1 run'])).toBe(1);
  await expect(getScore(page, '1 for 0 after 0.5 overs')).toBeVisible();
  expect(await countTaps(page, ['Wide'])).toBe(1);
  await expect(getScore(page, '2 for 0 after 0.5 overs')).toBeVisible();
  expect(await countTaps(page, ['Wicket', 'Record wicket, Karthik in'])).toBe(2);
  await expect(getScore(page, '2 for 1 after 1.0 overs')).toBeVisible();
  expect(await countTaps(page, ['Imran Shaikh'])).toBe(1);
  await expect(getButton(page, 'Imran, 0 for 0, bowling')).toBeVisible();
});

test('a run out takes the completed runs, either batter and who faces next', async ({
  openPhone,
  server,
}) => {
  const page = await openCricketScorer(openPhone, server);

  await pressButton(page, 'Wicket');
  await selectOption(page, 'Run out', 'How out');
  await selectOption(page, 'Arjun', 'Who’s out');
  await selectOption(page, 'Imran Shaikh', 'Run out by');
  await selectOption(page, '1', 'Runs taken');
  await selectOption(page, 'Rohan', 'Faces next');
  await pressButton(page, 'Record wicket, Karthik in');

  await expect(getButton(page, 'Rohan, 1 off 2, on strike')).toBeVisible();
  await expect(getButton(page, 'Vikram, 0 for 1, bowling')).toBeVisible();
  await chooseMatchOption(page, 'Scorecard');
  await expect(getVisibleText(page, 'run out (Imran)')).toBeVisible();
});

test('a wide offers only its own dismissals, and undo removes it whole', async ({
  openPhone,
  server,
}) => {
  const page = await openCricketScorer(openPhone, server);

  await pressButtons(page, ['Wide', 'Wicket off this ball']);
  const dismissals = page.getByRole('radiogroup', { name: 'How out' }).getByRole('radio');
  await expect(dismissals).toHaveText(['Run out', 'Stumped', 'Hit wicket', 'Other']);
  await selectOption(page, 'Stumped', 'How out');
  await pressButton(page, 'Record wicket, Karthik in');
  await expect(getScore(page, '1 for 1 after 0.1 overs')).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(getScore(page, '0 for 0 after 0.1 overs')).toBeVisible();
  await expect(getButton(page, 'Rohan, 0 off 1, on strike')).toBeVisible();
});

test('byes off a no-ball are not the bowler’s, and a free hit follows', async ({
  openPhone,
  server,
}) => {
  const page = await openCricketScorer(openPhone, server, { rules: { isFreeHitEnabled: true } });

  await pressButtons(page, ['No ball', 'Add 2 runs', /Off the bat/]);
  await page.getByRole('radio', { name: 'Byes', exact: true }).click();

  await expect(getScore(page, '3 for 0 after 0.1 overs')).toBeVisible();
  await expect(getButton(page, /Vikram, 0 for 1, bowling/)).toContainText('Free hit');
});

test('the scorer swaps strike, changes bowler, retires, penalizes and revises', async ({
  openPhone,
  server,
}) => {
  const page = await openCricketScorer(openPhone, server, { steps: [2] });

  await pressButtons(page, ['Arjun, 0 off 0, not out', /Vikram.*bowling/, 'Harpreet Gill']);
  await chooseMatchOption(page, 'Retire a batter');
  await selectOption(page, 'Rohan', 'Batter');
  await pressButtons(page, ['Retire Rohan', /Karthik Iyer/, 'Wicket', 'Record wicket, Rohan in']);
  await expect(getButton(page, 'Rohan, 2 off 1, on strike')).toBeVisible();
  await expect(getButton(page, 'Harpreet, 1 for 0, bowling')).toBeVisible();

  await chooseMatchOption(page, 'Penalty runs');
  await pressButton(page, 'Add 5 penalty runs');
  await expect(getScore(page, '7 for 1 after 0.2 overs')).toBeVisible();
  await chooseMatchOption(page, 'End the innings');
  await pressButton(page, 'End the innings');
  await chooseMatchOption(page, 'Revise overs or target');
  await page.getByLabel('Runs to win').fill(' 6 ');
  await pressButtons(page, ['Decrease overs', 'Save changes', 'Start the chase']);
  await expect(getVisibleText(page, 'Need 6 off 6')).toBeVisible();

  await chooseMatchOption(page, 'End match');
  await pressButton(page, 'No result');
  await expect(page.getByRole('heading', { name: 'No result' })).toBeVisible();
  await expect(getButton(page, 'Synced')).toBeVisible();
});

test('a late player on both sides comes in to bat and hands the over on', async ({
  openPhone,
  server,
}) => {
  const page = await openCricketScorer(openPhone, server, { steps: [{ wicketType: 'bowled' }, 0] });

  await chooseMatchOption(page, 'Add a late player');
  await pressButtons(page, ['Vikram Rathore', 'Wicket', 'Record wicket, Vikram in']);
  await expect(getVisibleText(page, 'Batting right now')).toBeVisible();
  await pressButtons(page, ['Imran Shaikh', '2 runs']);

  await expect(getButton(page, 'Vikram, 2 off 1, on strike')).toBeVisible();
  await expect(getButton(page, 'Synced')).toBeVisible();
});

test('a tap on the field adds a counted shot to the wagon wheel', async ({ openPhone, server }) => {
  const page = await openCricketScorer(openPhone, server);

  await pressButton(page, '4 runs');
  await getButton(page, 'Mid-wicket').hover();
  const { x, y } = await getButton(page, 'Mid-wicket').boundingBox();
  await page.mouse.click(x - 20, y);
  await pressButtons(page, ['6 runs', 'Stop asking', '6 runs']);
  await expect(getScore(page, '16 for 0 after 0.4 overs')).toBeVisible();

  await chooseMatchOption(page, 'Scorecard');
  await openTab(page, 'Charts');
  await expect(page.getByRole('img', { name: 'Wagon wheel, 1 shot' })).toBeVisible();
  await expect(getVisibleText(page, '4 on the leg side')).toBeVisible();
});

test('editing and removing balls after the match changes the result', async ({
  openPhone,
  server,
}) => {
  const { captain, match } = await createCricketMatch(server, {
    rules: { overCount: 1 },
    steps: [2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 3],
  });
  const page = await openScorecard(openPhone, captain, match);
  await openTab(page, 'Ball by ball');

  await pressButtons(page, [/2 runs to Rohan/, 'Increase runs', 'Increase runs', 'Save ball']);
  await expect(getVisibleText(page, 'Chai Chargers won by 1 run')).toBeVisible();
  await pressButtons(page, [/Four to Rohan/, 'Remove', 'Remove ball']);
  await expect(getVisibleText(page, 'Misal Kings won by 2 wickets')).toBeVisible();
});

test('a second phone watches and takes over, and refused balls stay readable', async ({
  openPhone,
  server,
}) => {
  const { captain, match } = await createCricketMatch(server, { steps: [0] });
  const firstPhone = await openScorer(openPhone, captain, match);
  await pressButton(firstPhone, '1 run');
  const secondPhone = await openLiveView(openPhone, captain, match);
  await pressButton(firstPhone, '2 runs');
  await expect(getScore(secondPhone, '3 for 0 after 0.3 overs')).toBeVisible();
  await expect(getButton(secondPhone, 'Wicket')).toBeHidden();

  await firstPhone.context().setOffline(true);
  await pressButton(firstPhone, '5 runs');
  await pressButtons(secondPhone, ['Take over', 'Take over scoring', '3 runs']);
  await firstPhone.context().setOffline(false);

  await expect(getScore(firstPhone, '6 for 0 after 0.4 overs')).toBeVisible();
  await expect(getButton(firstPhone, 'Wicket')).toBeHidden();
  await pressButton(firstPhone, '1 not saved');
  await expect(getVisibleText(getSheet(firstPhone), '1 ball scored')).toBeVisible();
  await expect(getVisibleText(getSheet(firstPhone), '5')).toBeVisible();
});

test('a result entered later refuses an impossible chase, and can be edited', async ({
  openPhone,
  server,
}) => {
  const { captain, game } = await createMatchDay(server);
  const page = await openMatchSetup(openPhone, captain, game, 'result');

  await page.getByLabel('Tigers runs').fill('40');
  await page.getByLabel('Falcons runs').fill('62');
  await pressButton(page, 'Save result');
  await expect(page.getByText('The chase ends at 41, so it can’t reach 62.')).toBeVisible();
  await selectOption(page, 'Falcons', 'Batted first');
  await pressButton(page, 'Save result');
  await expect(getVisibleText(page, 'Falcons won by 22 runs')).toBeVisible();

  await pressButton(page, 'Edit result');
  await page.getByLabel('Tigers runs').fill('62');
  await pressButton(page, 'Save result');
  await expect
    .poll(async () => (await captain.get(`/games/${game.id}`)).body.game.matches[0]?.resultText)
    .toBe('Match tied');
});
