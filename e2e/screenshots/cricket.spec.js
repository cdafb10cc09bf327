import { joinGroup } from '../../server/test/factories/groups.js';
import { createUser } from '../../server/test/factories/users.js';
import {
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  pressButtons,
  selectOption,
} from '../support/actions.js';
import { createCricketMatch } from '../support/cricket.js';
import { test } from '../support/fixtures.js';
import {
  chooseMatchOption,
  createMatchDay,
  openLiveView,
  openMatchSetup,
  openScorecard,
  openScorer,
  waitForSync,
} from '../support/matches.js';
import { captureScreen, captureSheet } from '../support/screenshots.js';

const NAMES = [
  ...['Arjun Nair', 'Karthik Iyer', 'Aditya Deshmukh', 'Farhan Qureshi', 'Pranav Shinde'],
  ...['Omkar Jadhav', 'Vikram Rathore', 'Harpreet Gill', 'Imran Shaikh', 'Tejas Patil'],
  ...['Sameer Ranade', 'Venkataraghavan Subramaniam', 'Joel D’Souza'],
];
const WIDE = { extraType: 'wide' };
const BOWLED = { wicketType: 'bowled' };

/** Returns the steps of each over of a whole match. Every scoring shot has a direction. */
function listSampleOvers(ids) {
  const buildCatch = (index) => ({ wicketType: 'caught', fielderId: ids[index] });
  const buildChange = (index) => ({ type: 'bowler_changed', payload: { bowlerId: ids[index] } });
  const overs = [
    [1, 4, 0, 2, 1, 1],
    [buildChange(4), 6, 4, BOWLED, 1, 4, 0],
    [buildChange(5), 1, WIDE, 2, 4, 1, 0, 1],
    [buildChange(4), 4, 2, buildCatch(1), 0, 1, 6],
    [buildChange(5), 1, 1, 4, BOWLED, 2, 0],
    [buildChange(6), 0, 1, 1, 2, 1, 1],
    [buildChange(0), 4, 1, { wicketType: 'lbw' }, 0, 2, 4],
    [buildChange(6), 6, 1, buildCatch(2), 1, 2, 4],
    [4, 1, 0, 4, 0, 1],
    [buildChange(8), 4, 1, 2, WIDE, 1, 1, 1],
    [buildChange(7), 2, buildCatch(11), 0, 4, 0, 1],
    [buildChange(10), 1, 6, 2, { extraType: 'legbye' }, 2, 1],
    [buildChange(9), 1, 2, { extraType: 'noball' }, 1, 0, 1, 1],
    [buildChange(8), BOWLED, 1, WIDE, 6, 1, 4, buildCatch(13)],
    [buildChange(10), 6, 4, 1, 1, 2, 2],
    [buildChange(9), 1, 4, 1, 6],
  ];
  return overs.map((steps, overIndex) =>
    steps.map((step, index) =>
      typeof step === 'number'
        ? { runs: step, angleDeg: (overIndex * 47 + index * 71) % 360 }
        : step,
    ),
  );
}

/** Creates the sample match after `overCount` overs of both innings and `stepCount` more steps. */
async function createSampleMatch(server, overCount, stepCount = 0) {
  const matchDay = await createCricketMatch(server, {
    names: NAMES,
    rules: { overCount: 8, tossWinner: 'B', isFreeHitEnabled: true },
    buildSteps(playerIds) {
      const overs = listSampleOvers(playerIds);
      return [...overs.slice(0, overCount).flat(), ...(overs[overCount] ?? []).slice(0, stepCount)];
    },
  });
  // Everyone but the last player claims their guest row.
  for (const [index, displayName] of NAMES.slice(0, -1).entries()) {
    await server.resetRateLimits();
    await joinGroup(
      await createUser(server, { displayName }),
      matchDay.group,
      matchDay.playerIds[index + 1],
    );
  }
  return matchDay;
}

test('cricket setup', async ({ openPhone, server }) => {
  const { captain, game } = await createMatchDay(server, { names: NAMES });
  const page = await openMatchSetup(openPhone, captain, game);
  await captureScreen(page, 'cricket-setup');
  await pressButtons(page, [
    'Increase overs for each bowler',
    'Increase runs lost for each wicket',
  ]);
  await captureScreen(page, 'cricket-custom-rules');
  await pressButton(page, /Ask where the shot went/);
  await captureSheet(page, 'cricket-shot-setting');
  await pressButton(page, 'Pick openers and start');
  await captureScreen(page, 'cricket-openers');
  await pressButton(page, /^Bowling:/);
  await captureSheet(page, 'cricket-opening-bowler');
  await pressButton(page, 'Start the match');
  await captureScreen(page, 'cricket-first-ball');
  await chooseMatchOption(page, 'Scorecard');
  await captureScreen(page, 'cricket-scorecard-start');
  await openTab(page, 'Charts');
  await captureScreen(page, 'cricket-no-charts');
  await openTab(page, 'Ball by ball');
  await captureScreen(page, 'cricket-no-balls');
  await pressButtons(page, ['Back to scoring', '2 runs']);
  await chooseMatchOption(page, 'Scorecard');
  await openTab(page, 'Charts');
  await captureScreen(page, 'cricket-no-shots');
});

test('cricket scorer', async ({ openPhone, server }) => {
  const { captain, match } = await createSampleMatch(server, 13, 3);
  const page = await openScorer(openPhone, captain, match);
  await pressButton(page, 'Wide');
  await captureScreen(page, 'cricket-wide');
  await page.context().setOffline(true);
  await pressButtons(page, ['6 runs', 'Long on', '1 run', '4 runs']);
  await captureScreen(page, 'cricket-shot');
  await pressButtons(page, ['Cover', /to send/]);
  await captureSheet(page, 'cricket-offline');
  await page.context().setOffline(false);
  await waitForSync(page);
  await captureScreen(page, 'cricket-scorer');
  await pressButton(page, 'Wicket');
  await selectOption(page, 'Run out', 'How out');
  await captureScreen(page, 'cricket-run-out');
  await selectOption(page, 'Caught', 'How out');
  await selectOption(page, 'Imran Shaikh', 'Caught by');
  await captureScreen(page, 'cricket-wicket');
  await pressButton(page, /Record wicket/);
  await captureScreen(page, 'cricket-end-of-over');
  await pressButtons(page, [/Tejas Patil/, 'No ball', 'Add 2 runs']);
  await captureScreen(page, 'cricket-free-hit');
});

test('cricket match options', async ({ openPhone, server }) => {
  const { captain, match } = await createSampleMatch(server, 13, 7);
  const page = await openScorer(openPhone, captain, match);
  await pressButton(page, 'Match options');
  await captureSheet(page, 'cricket-options');
  for (const [title, name] of [
    ['Change batters', 'batters'],
    ['Change bowler', 'bowler'],
    ['Penalty runs', 'penalty'],
    ['Revise overs or target', 'revision'],
    ['End the innings', 'end-innings'],
  ]) {
    await chooseMatchOption(page, title);
    await captureSheet(page, `cricket-${name}`);
  }
  await pressButton(page, 'Edit ball 5.5: 4');
  await captureSheet(page, 'cricket-edit-ball');
  await chooseMatchOption(page, 'Retire a batter');
  await captureScreen(page, 'cricket-retire');
  await pressButton(page, /^Retire /);
  await captureScreen(page, 'cricket-next-batter');
});

test('cricket innings break', async ({ openPhone, server }) => {
  const { captain, match } = await createSampleMatch(server, 8);
  const page = await openScorer(openPhone, captain, match);
  await getButton(page, 'Start the chase').waitFor();
  await captureScreen(page, 'cricket-innings-break');
});

test('cricket view only and match over', async ({ openPhone, server }) => {
  const { captain, match } = await createSampleMatch(server, 15, 4);
  const page = await openLiveView(openPhone, captain, match);
  await getButton(page, 'Take over').waitFor();
  await captureScreen(page, 'cricket-view-only');
  await pressButtons(page, ['Take over', 'Take over scoring', '6 runs', 'Mid-wicket']);
  await captureScreen(page, 'cricket-match-over');
});

test('cricket scorecard', async ({ openPhone, server }) => {
  const { captain, match } = await createSampleMatch(server, 16);
  const page = await openScorecard(openPhone, captain, match);
  await getVisibleText(page, 'Extras').waitFor();
  await captureScreen(page, 'cricket-scorecard');
  await page.getByText(/won the toss/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'cricket-partnerships');
  await openTab(page, 'Charts');
  await pressButton(page, 'Chargers');
  await page.getByRole('radio', { name: /Arjun Nair/ }).click();
  await captureScreen(page, 'cricket-charts');
  await openTab(page, 'Ball by ball');
  await captureScreen(page, 'cricket-ball-by-ball');
});

test('cricket result entered later', async ({ openPhone, server }) => {
  const { captain, game } = await createMatchDay(server, { names: NAMES });
  const page = await openMatchSetup(openPhone, captain, game, 'result');
  await pressButtons(page, ['Add a player', /Arjun Nair/]);
  await page.getByLabel('Arjun Nair runs').fill('51');
  await page.getByLabel('Tigers runs').fill('86');
  await page.getByLabel('Tigers wickets').fill('5');
  await page.getByLabel('Tigers overs').fill('8');
  await page.getByLabel('Falcons runs').fill('89');
  await page.getByLabel('Falcons wickets').fill('3');
  await page.getByLabel('Falcons overs').fill('7.8');
  await pressButton(page, 'Save result');
  await captureScreen(page, 'cricket-result-error');
  await page.getByLabel('Falcons overs').fill('7.4');
  await captureScreen(page, 'cricket-result');
  await pressButton(page, 'Save result');
  await captureScreen(page, 'cricket-result-scorecard');
  await pressButton(page, 'Edit result');
  await captureScreen(page, 'cricket-result-edit');
});
