import { buildLoveGames, buildWinners } from '../packages/domain/test/rallyFactories.js';
import { getGame } from '../server/test/factories/games.js';
import {
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  selectOption,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { chooseMatchOption, openMatchSetup, openScorecard } from './support/matches.js';
import {
  createRallyDay,
  createRallyMatch,
  fillSetScore,
  openRallyScorer,
  scoreRallies,
} from './support/rallies.js';

function pollResultText(captain, game) {
  return expect.poll(async () => (await getGame(captain, game)).matches[0]?.resultText);
}

test('a badminton game takes one tap a rally, with an optional scorer', async ({
  openPhone,
  server,
}) => {
  const { captain, game } = await createRallyDay(server, 'badminton');
  const page = await openMatchSetup(openPhone, captain, game);
  await selectOption(page, '15');
  await selectOption(page, 'Sneha and Dhruv');
  await selectOption(page, 'Dhruv');
  await pressButton(page, 'Start doubles match');
  await expect(getVisibleText(page, 'Dhruv serves')).toBeVisible();

  await scoreRallies(page, 'Rohan and Meera', 14);
  await pressButton(page, 'Meera');
  await expect(getButton(page, 'Point to Rohan and Meera')).toContainText('Match point');
  await scoreRallies(page, 'Rohan and Meera');
  await pressButton(page, 'See scorecard');
  await openTab(page, 'Point by point');

  await expect(getVisibleText(page, '14–0 Meera')).toBeVisible();
  await pollResultText(captain, game).toBe('Rohan and Meera won 15–0');
});

test('undo in a tennis tiebreak restores the score and the server', async ({
  openPhone,
  server,
}) => {
  const { page, captain, game } = await openRallyScorer(openPhone, server, {
    sport: 'tennis',
    steps: [buildLoveGames(buildWinners(6, 6))],
  });
  await scoreRallies(page, 'Rohan');
  await expect(getButton(page, 'Point to Ishita')).toContainText('Serving');

  await pressButton(page, 'Undo');
  await expect(getButton(page, 'Point to Rohan')).toContainText(/Rohan0.*Serving/);

  await scoreRallies(page, 'Ishita', 7);
  await pollResultText(captain, game).toBe('Ishita won 7–6');
});

test('table tennis scored offline from deuce reaches the server on reconnect', async ({
  openPhone,
  server,
}) => {
  const { page, captain, game } = await openRallyScorer(openPhone, server, {
    sport: 'table_tennis',
    steps: [buildWinners(10, 10)],
  });
  await expect(getVisibleText(page, 'Deuce')).toBeVisible();

  await page.context().setOffline(true);
  await scoreRallies(page, 'Dhruv', 2);
  await expect(getVisibleText(page, 'Dhruv won 12–10')).toBeVisible();
  await page.context().setOffline(false);

  await pollResultText(captain, game).toBe('Dhruv won 12–10');
});

test('a pickleball side-out passes the serve without a point', async ({ openPhone, server }) => {
  const { page, captain, game } = await openRallyScorer(openPhone, server, {
    sport: 'pickleball',
    steps: ['A'.repeat(10)],
  });

  await scoreRallies(page, 'Meera and Dhruv');
  await expect(getVisibleText(page, 'Side out')).toBeVisible();
  await expect(getVisibleText(page, '0–10–1')).toBeVisible();

  await scoreRallies(page, 'Rohan and Sneha', 3);
  await pollResultText(captain, game).toBe('Rohan and Sneha won 11–0');
});

test('a deciding volleyball set starts with a toss and ends at 15', async ({
  openPhone,
  server,
}) => {
  const { page, captain, game } = await openRallyScorer(openPhone, server, {
    sport: 'volleyball',
    rulesJson: { setsToWin: 2 },
    steps: [buildWinners(25, 20), buildWinners(20, 25)],
  });

  await pressButton(page, 'Block Busters to serve');
  await expect(getButton(page, 'Point to Block Busters')).toContainText('Serving');
  await scoreRallies(page, 'Net Ninjas', 15);

  await pollResultText(captain, game).toBe('Net Ninjas won 2–1');
});

test('a game is paused, corrected to 14–11 and ended early for the leader', async ({
  openPhone,
  server,
}) => {
  const { page, captain, game } = await openRallyScorer(openPhone, server, {
    sport: 'badminton',
    steps: [buildWinners(13, 12)],
  });

  await pressButton(page, 'Pause');
  await expect(getButton(page, 'Point to Rohan and Sneha')).toBeHidden();
  await pressButton(page, 'Resume play');
  await chooseMatchOption(page, 'Correct the score');
  await fillSetScore(page, 'Game 1', { 'Rohan and Sneha': '14', 'Meera and Dhruv': '11' });
  await pressButton(page, 'Save score');
  await chooseMatchOption(page, 'End match');
  await pressButton(page, 'Leader wins: Rohan and Sneha');

  await pollResultText(captain, game).toBe('Rohan and Sneha won 14–11');
});

test('a result of 21–20 is saved only as ended early', async ({ openPhone, server }) => {
  const { captain, game } = await createRallyDay(server, 'badminton');
  const page = await openMatchSetup(openPhone, captain, game, 'result');

  await fillSetScore(page, 'Game 1', { 'Rohan and Meera': '21', 'Sneha and Dhruv': '20' });
  await pressButton(page, 'Save result');
  await expect(page.getByRole('alert')).toContainText('it takes 21 and a lead of 2');
  await page.getByRole('switch', { name: 'Ended early' }).click();
  await pressButton(page, 'Save 21–20 win');

  await expect(getVisibleText(page, 'This match ended early.')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Point by point' })).toBeHidden();
  await pollResultText(captain, game).toBe('Rohan and Meera won 21–20');
});

test('replacing the set scores after the game changes the result', async ({
  openPhone,
  server,
}) => {
  const { captain, game, match } = await createRallyMatch(server, {
    sport: 'table_tennis',
    steps: [buildWinners(11, 9)],
  });
  const page = await openScorecard(openPhone, captain, match);

  await chooseMatchOption(page, 'Correct the score');
  await fillSetScore(page, 'Game 1', { Dhruv: '15' });
  await pressButton(page, 'Save score');
  await expect(page.getByRole('alert')).toHaveText('Game 1 would have ended at 11–13.');
  await fillSetScore(page, 'Game 1', { Dhruv: '13' });
  await pressButton(page, 'Save score');

  await pollResultText(captain, game).toBe('Dhruv won 13–11');
});
