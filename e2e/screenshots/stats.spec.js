import { createGroup } from '../../server/test/factories/groups.js';
import { createUser } from '../../server/test/factories/users.js';
import {
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  selectOption,
} from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { captureLoadingAndError } from '../support/queryStates.js';
import { captureScreen, captureSheet } from '../support/screenshots.js';
import { createFullLeaderboard, createSeason } from '../support/season.js';

const RANK_100_SCROLL_OFFSET = 5700;

test('Stats after a season', async ({ openPhone, server }) => {
  test.slow();
  const { captain, group } = await createSeason(server);
  const page = await openPhone(captain, { path: '/stats' });
  await getVisibleText(page, 'Your cricket').waitFor();
  await captureScreen(page, 'stats-personal');

  await selectOption(page, /^Football/);
  await captureScreen(page, 'stats-personal-football');

  await selectOption(page, 'Group');
  await getVisibleText(page, '1st').waitFor();
  await captureScreen(page, 'stats-group');
  await pressButton(page, /^Group:/);
  await captureSheet(page, 'stats-group-sheet');

  await selectOption(page, 'Club');
  await getVisibleText(page, 'Attendance').waitFor();
  await captureScreen(page, 'stats-club');
  await pressButton(page, 'Last 8 games');
  await captureSheet(page, 'stats-game-count-sheet');

  await pressButton(page, /^Played all/);
  await captureScreen(page, 'stats-regulars');

  await page.goto(`/groups/${group.id}?tab=stats`);
  await getVisibleText(page, '1st').waitFor();
  await captureScreen(page, 'stats-group-tab');
});

test('a leaderboard of 150 players', async ({ openPhone, server }) => {
  const { captain, group } = await createFullLeaderboard(server);
  const page = await openPhone(captain, { path: `/groups/${group.id}?tab=stats` });
  await getVisibleText(page, 'Most points in 15 matches').hover();
  await captureScreen(page, 'stats-group-large');

  await page.mouse.wheel(0, RANK_100_SCROLL_OFFSET);
  await captureScreen(page, 'stats-group-large-scrolled');
});

test('Stats on the Free plan', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server));
  await captureLoadingAndError(page, `${server.url}/stats*`, 'stats', () => openTab(page, 'Stats'));
  await getButton(page, 'Go to your groups').waitFor();
  await captureScreen(page, 'stats-empty');

  await pressButton(page, 'Last 90 days');
  await captureSheet(page, 'stats-period-sheet');
  await selectOption(page, 'Group');
  await captureScreen(page, 'stats-group-locked');
  await selectOption(page, 'Club');
  await captureScreen(page, 'stats-club-locked');

  await page.goto('/example?tab=stats');
  await getButton(page, 'Cricket').waitFor();
  await captureScreen(page, 'stats-example');
  await pressButton(page, 'Cricket');
  await captureSheet(page, 'stats-sport-sheet');
});

test('Stats of a new group', async ({ openPhone, server }) => {
  const { captain } = await createGroup(server, { owner: { plan: 'club' } });
  const page = await openPhone(captain, { path: '/stats' });
  await captureLoadingAndError(page, `${server.url}/groups/*/stats*`, 'stats-group', () =>
    selectOption(page, 'Group'),
  );
  await getVisibleText(page, 'No runs yet').waitFor();
  await captureScreen(page, 'stats-group-empty');

  await selectOption(page, 'Club');
  await getVisibleText(page, 'No games played yet').waitFor();
  await captureScreen(page, 'stats-club-empty');
});
