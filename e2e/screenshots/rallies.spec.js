import { buildLoveGames, buildWinners } from '../../packages/domain/test/rallyFactories.js';
import { createMember } from '../../server/test/factories/groups.js';
import { getButton, openTab, pressButton, selectOption } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import {
  chooseMatchOption,
  openLiveView,
  openMatchSetup,
  openScorecard,
} from '../support/matches.js';
import {
  createRallyDay,
  createRallyMatch,
  fillSetScore,
  openNewMatch,
  openRallyScorer,
  scoreRallies,
} from '../support/rallies.js';
import { captureScreen } from '../support/screenshots.js';

const BEST_OF_THREE = { setsToWin: 2 };
// 21–17, 18–21 and 14–11.
const BADMINTON_WINNERS = [
  'AABABBBAABBBABAAAABABBAABABBAAABBAABAA',
  'BBABAABBBAAAABABBBABAABBABBAABABBAABABB',
  'BBABBABBAAABAAABBAABAABAA',
];
const TENNIS_GAMES = { A: 'ABAABA', B: 'BBABB' };
// 6–4, 3–6 and 4–3.
const TENNIS_WINNERS = buildTennisWinners('ABABAABBAABABBABABBABAABAB');

function buildTennisWinners(gameWinners) {
  return [...gameWinners].map((team) => TENNIS_GAMES[team]).join('');
}

test('badminton setup', async ({ openPhone, server }) => {
  const { captain, game } = await createRallyDay(server, 'badminton');
  const page = await openMatchSetup(openPhone, captain, game);
  await captureScreen(page, 'rallies-setup');

  await selectOption(page, 'Custom');
  await pressButton(page, 'Decrease cap');
  await captureScreen(page, 'rallies-setup-custom');

  await pressButton(page, 'Start doubles match');
  await getButton(page, 'Pause').waitFor();
  await captureScreen(page, 'rallies-scorer-start');

  await pressButton(page, 'Pause');
  await captureScreen(page, 'rallies-paused');
});

test('badminton match', async ({ openPhone, server }) => {
  const { page } = await openRallyScorer(openPhone, server, {
    sport: 'badminton',
    rulesJson: BEST_OF_THREE,
    steps: BADMINTON_WINNERS,
    extraNames: ['Kabir Sethi'],
  });
  await pressButton(page.getByRole('group', { name: 'Scored by' }), 'Sneha');
  await captureScreen(page, 'rallies-badminton');

  await chooseMatchOption(page, 'Change server');
  await captureScreen(page, 'rallies-server-sheet');
  await pressButton(page, 'Save server');

  await scoreRallies(page, 'Meera and Dhruv', 5);
  await scoreRallies(page, 'Rohan and Sneha', 6);
  await captureScreen(page, 'rallies-match-point');

  await scoreRallies(page, 'Rohan and Sneha');
  await captureScreen(page, 'rallies-match-over');

  await pressButton(page, 'See scorecard');
  await captureScreen(page, 'rallies-scorecard');
  await openTab(page, 'Charts');
  await captureScreen(page, 'rallies-charts');
  await openTab(page, 'Point by point');
  await captureScreen(page, 'rallies-timeline');

  await chooseMatchOption(page, 'Correct the score');
  await captureScreen(page, 'rallies-correction');
});

test('next doubles match', async ({ openPhone, server }) => {
  const { captain, game } = await createRallyMatch(server, {
    sport: 'pickleball',
    steps: ['A'.repeat(11)],
    extraNames: ['Kabir Sethi'],
  });
  const page = await openNewMatch(openPhone, captain, game);
  await pressButton(page, 'Rotate pairs');
  await captureScreen(page, 'rallies-setup-rotation');
});

test('tennis setup', async ({ openPhone, server }) => {
  const { captain, game } = await createRallyDay(server, 'tennis');
  const page = await openMatchSetup(openPhone, captain, game);
  await selectOption(page, '3');
  await captureScreen(page, 'rallies-tennis-setup');

  await pressButton(page, /Deciding set/);
  await captureScreen(page, 'rallies-tennis-deciding-set');
});

test('tennis scorer', async ({ openPhone, server }) => {
  const { page } = await openRallyScorer(openPhone, server, {
    sport: 'tennis',
    rulesJson: BEST_OF_THREE,
    steps: [TENNIS_WINNERS, 'ABABB'],
  });
  await captureScreen(page, 'rallies-tennis');
});

test('tennis tiebreak', async ({ openPhone, server }) => {
  const steps = [buildLoveGames(buildWinners(6, 6)), buildWinners(6, 5)];
  const { page } = await openRallyScorer(openPhone, server, { sport: 'tennis', steps });
  await captureScreen(page, 'rallies-tennis-tiebreak');
});

test('tennis scorecard', async ({ openPhone, server }) => {
  const steps = [TENNIS_WINNERS, buildTennisWinners('BABAB'), 'ABBAABABABAA'];
  const { captain, match } = await createRallyMatch(server, {
    sport: 'tennis',
    rulesJson: BEST_OF_THREE,
    steps,
  });
  const page = await openScorecard(openPhone, captain, match);
  await openTab(page, 'Scorecard');
  await captureScreen(page, 'rallies-tennis-scorecard');
  await openTab(page, 'Point by point');
  await captureScreen(page, 'rallies-tennis-timeline');
});

test('pickleball scorer', async ({ openPhone, server }) => {
  const { page } = await openRallyScorer(openPhone, server, {
    sport: 'pickleball',
    steps: ['AAAABBBAA'],
  });
  await captureScreen(page, 'rallies-pickleball');

  await page.context().setOffline(true);
  await scoreRallies(page, 'Rohan and Sneha', 2);
  await scoreRallies(page, 'Meera and Dhruv');
  await pressButton(page, /3 to send/);
  await captureScreen(page, 'rallies-unsent');
});

test('volleyball scorer', async ({ openPhone, server }) => {
  const steps = [
    buildWinners(25, 21),
    buildWinners(23, 25),
    buildWinners(18, 25),
    buildWinners(27, 25),
  ];
  const { page } = await openRallyScorer(openPhone, server, {
    sport: 'volleyball',
    rulesJson: { setsToWin: 3 },
    steps,
  });
  await captureScreen(page, 'rallies-volleyball-toss');

  await pressButton(page, 'Block Busters to serve');
  await scoreRallies(page, 'Net Ninjas');
  await captureScreen(page, 'rallies-volleyball');
});

test('table tennis for a viewer', async ({ openPhone, server }) => {
  const { group, match } = await createRallyMatch(server, {
    sport: 'table_tennis',
    steps: [buildWinners(10, 10)],
  });
  const page = await openLiveView(openPhone, await createMember(server, group), match);
  await expect(page.getByText('Deuce')).toBeVisible();
  await captureScreen(page, 'rallies-view-only');
});

test('result entered later', async ({ openPhone, server }) => {
  const { captain, game } = await createRallyDay(server, 'badminton');
  const page = await openMatchSetup(openPhone, captain, game, 'result');
  await fillSetScore(page, 'Game 1', { 'Rohan and Meera': '21', 'Sneha and Dhruv': '20' });
  await pressButton(page, 'Save result');
  await captureScreen(page, 'rallies-result-refused');

  await selectOption(page, '3');
  await fillSetScore(page, 'Game 1', { 'Rohan and Meera': '22' });
  await fillSetScore(page, 'Game 2', { 'Rohan and Meera': '21', 'Sneha and Dhruv': '16' });
  await captureScreen(page, 'rallies-result');

  await pressButton(page, 'Save 2–0 win');
  await getButton(page, 'Share scorecard').waitFor();
  await captureScreen(page, 'rallies-result-scorecard');
});
