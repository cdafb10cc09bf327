import { MATCH_ENDED } from '../../packages/domain/test/timedFactories.js';
import { getButton, openTab, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { openScorecard, openScorer } from '../support/matches.js';
import { captureScreen } from '../support/screenshots.js';
import { listKabaddiEvents } from '../support/timedEvents.js';
import { createTimedMatch, openNextMatchForm } from '../support/timedMatches.js';

test('kabaddi setup', async ({ openPhone, server }) => {
  const { page } = await openNextMatchForm({ openPhone, server }, 'kabaddi', 'live');
  await captureScreen(page, 'kabaddi-setup');
  await pressButton(page, 'Start the clock');
  await captureScreen(page, 'kabaddi-first-raid');
  await pressButton(page, '4+ touches');
  await captureScreen(page, 'kabaddi-touch-count');
});

test('kabaddi scorer', async ({ openPhone, server }) => {
  const { captain, match } = await createTimedMatch(server, 'kabaddi', listKabaddiEvents);
  const page = await openScorer(openPhone, captain, match);
  await pressButton(page, 'Sagar');
  await captureScreen(page, 'kabaddi-scorer');
  await pressButton(page, 'Who tackled?');
  await captureScreen(page, 'kabaddi-tackler');
  await pressButton(page, 'Close');
  await pressButton(page, 'Match options');
  await pressButton(page, 'Technical point');
  await captureScreen(page, 'kabaddi-technical-point');
});

test('kabaddi scorecard', async ({ openPhone, server }) => {
  const { captain, match } = await createTimedMatch(server, 'kabaddi', (ids) => [
    ...listKabaddiEvents(ids),
    MATCH_ENDED,
  ]);
  const page = await openScorecard(openPhone, captain, match);
  await getButton(page, 'Share scorecard').waitFor();
  await captureScreen(page, 'kabaddi-scorecard');
  await openTab(page, 'Charts');
  await captureScreen(page, 'kabaddi-charts');
  await openTab(page, 'Raid by raid');
  await captureScreen(page, 'kabaddi-timeline');
  await getButton(page, /^Tackle by/)
    .first()
    .click();
  await captureScreen(page, 'kabaddi-edit');
});
