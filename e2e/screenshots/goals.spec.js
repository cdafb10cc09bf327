import { buildScore, PERIOD_ENDED } from '../../packages/domain/test/timedFactories.js';
import { createMember } from '../../server/test/factories/groups.js';
import { getButton, openTab, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { openLiveView, openScorer } from '../support/matches.js';
import { captureScreen } from '../support/screenshots.js';
import {
  buildPeriodStart,
  listBasketballEvents,
  listFootballEvents,
} from '../support/timedEvents.js';
import { createTimedMatch, finishMatch, openNextMatchForm } from '../support/timedMatches.js';

test('football setup and first half', async ({ openPhone, server }) => {
  const { page } = await openNextMatchForm({ openPhone, server }, 'football', 'live');
  await captureScreen(page, 'goals-setup');
  await pressButton(page, 'Start the clock');
  await captureScreen(page, 'goals-kick-off');
  await pressButton(page, 'End half');
  await captureScreen(page, 'goals-half-time');
});

test('football scorer and scorecard', async ({ openPhone, server }) => {
  const { captain, match } = await createTimedMatch(server, 'football', listFootballEvents);
  const page = await openScorer(openPhone, captain, match);
  await getButton(page, 'Card').waitFor();
  await captureScreen(page, 'goals-scorer');
  await pressButton(page, '+ Goal Wakad Utd');
  await page.getByRole('radio', { name: 'Dev Malhotra' }).first().click();
  await captureScreen(page, 'goals-scorer-sheet');
  await pressButton(page, 'Save goal');
  await pressButton(page, 'Own goal');
  await captureScreen(page, 'goals-own-goal');
  await pressButton(page, 'Close');

  await finishMatch(page);
  await captureScreen(page, 'goals-scorecard');
  await pressButton(page, /^Goal by Yash/);
  await page.getByLabel('Minute', { exact: true }).fill('70');
  await pressButton(page, 'Save goal');
  await captureScreen(page, 'goals-edit');
  await pressButton(page, 'Close');
  await openTab(page, 'Charts');
  await captureScreen(page, 'goals-charts');
});

test('football shoot-out', async ({ openPhone, server }) => {
  const { captain, match } = await createTimedMatch(server, 'football', (ids) => [
    ...listFootballEvents(ids),
    buildScore('A', { kind: 'own_goal', scorerId: ids.A[4], clock: '50+2' }),
    PERIOD_ENDED,
  ]);
  const page = await openScorer(openPhone, captain, match);
  await getButton(page, 'Start extra time').waitFor();
  await captureScreen(page, 'goals-full-time-level');
  await pressButton(page, 'Start shoot-out');
  await captureScreen(page, 'goals-shootout-start');
  await pressButton(page, 'Wakad Utd');
  for (const name of ['Kabir', /^Scored/, 'Lalit', /^Missed/, 'Yash', /^Scored/, 'Zaid']) {
    await pressButton(page, name);
  }
  await captureScreen(page, 'goals-shootout');
  await pressButton(page, 'Lalit missed');
  await captureScreen(page, 'goals-shootout-edit');
  await pressButton(page, 'Close');
  for (const name of [/^Missed/, /^Scored/, /^Missed/]) await pressButton(page, name);
  await captureScreen(page, 'goals-match-over');
});

test('football live view', async ({ openPhone, server }) => {
  const { group, match } = await createTimedMatch(server, 'football', listFootballEvents, {
    teamA: 'Pimpri-Chinchwad Wanderers',
    teamB: 'Koregaon Park Rangers',
  });
  const page = await openLiveView(openPhone, await createMember(server, group), match);
  await page.getByRole('timer').waitFor();
  await captureScreen(page, 'goals-view-only');
  await openTab(page, 'Players');
  await captureScreen(page, 'goals-players');
});

test('football result', async ({ openPhone, server }) => {
  const { page } = await openNextMatchForm({ openPhone, server }, 'football', 'result');
  await captureScreen(page, 'goals-result-empty');
  for (const teamName of ['Wakad Utd', 'Wakad Utd', 'Pashan FC', 'Pashan FC']) {
    await pressButton(page, `Increase ${teamName} goals`);
  }
  await pressButton(page, /^Wakad Utd goal 1/);
  await captureScreen(page, 'goals-result-scorer');
  await pressButton(page, 'Yash Pawar');
  await page.getByLabel('Wakad Utd goal 1 minute').fill('12');
  await pressButton(page, /^Pashan FC goal 1/);
  await pressButton(page, 'Lalit Negi');
  await captureScreen(page, 'goals-result');
  await pressButton(page, 'Save 2–2 draw');
  await getButton(page, 'Share scorecard').waitFor();
  await captureScreen(page, 'goals-result-scorecard');
  await pressButton(page, 'Match options');
  await pressButton(page, 'Edit the shoot-out');
  await page.getByRole('switch').click();
  await pressButton(page, 'Save result');
  await captureScreen(page, 'goals-result-shootout');
});

test('hockey', async ({ openPhone, server }) => {
  const { captain, match } = await createTimedMatch(server, 'hockey', ({ B }) => [
    buildPeriodStart(16),
    buildScore('B', { scorerId: B[0], clock: '9' }),
  ]);
  const page = await openScorer(openPhone, captain, match);
  await pressButton(page, 'Card');
  await page.getByRole('radio', { name: 'Green card' }).click();
  await captureScreen(page, 'goals-card');
  await page.context().setOffline(true);
  await pressButton(page, 'Save card');
  await captureScreen(page, 'goals-time-up');
  await pressButton(page, /to send/);
  await captureScreen(page, 'goals-sync');
});

test('basketball scorer and scorecard', async ({ openPhone, server }) => {
  const { captain, match } = await createTimedMatch(server, 'basketball', listBasketballEvents);
  const page = await openScorer(openPhone, captain, match);
  await pressButton(page, 'Pause the clock');
  await captureScreen(page, 'basketball-scorer');
  await finishMatch(page);
  await captureScreen(page, 'basketball-scorecard');
  await openTab(page, 'Charts');
  await captureScreen(page, 'basketball-charts');
  await openTab(page, 'Play by play');
  await captureScreen(page, 'basketball-timeline');
});

test('basketball result', async ({ openPhone, server }) => {
  const { page } = await openNextMatchForm({ openPhone, server }, 'basketball', 'result');
  await page.getByLabel('Hawks score').fill('14');
  await page.getByLabel('Bisons score').fill('98');
  await page.getByLabel('Kabir Sethi’s points').fill('22');
  await pressButton(page, /^Save/);
  await captureScreen(page, 'basketball-result-refused');
  await page.getByLabel('Hawks score').fill('104');
  await pressButton(page, /^Save/);
  await getButton(page, 'Share scorecard').waitFor();
  await captureScreen(page, 'basketball-result-scorecard');
  await pressButton(page, 'Match options');
  await pressButton(page, 'Edit the score');
  await captureScreen(page, 'basketball-result-edit');
});
