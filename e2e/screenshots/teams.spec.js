import { createGame } from '../../server/test/factories/games.js';
import { buildPlayers, createMatch, createMatchDay } from '../../server/test/factories/matches.js';
import { getButton, getSheet, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { FULL_ROSTER_NAMES, NAMES } from '../support/names.js';
import { createRallyDay, holdButton, openNewMatch } from '../support/rallies.js';
import { captureScreen } from '../support/screenshots.js';

test('team picker', async ({ openPhone, server }) => {
  const { captain, game, playerIds } = await createMatchDay(server, { names: NAMES });
  await createMatch(captain, game, {
    players: buildPlayers({ A: playerIds.slice(0, 7), B: playerIds.slice(7, 13) }),
  });
  const page = await openNewMatch(openPhone, captain, game);
  await pressButton(page, 'Change teams');
  await holdButton(page, 'Omkar Jadhav, Chai Chargers');
  await captureScreen(page, 'teams-player-menu');

  await pressButton(page, 'Play for both sides');
  await expect(getSheet(page)).toBeHidden();
  await captureScreen(page, 'teams-picker');

  await pressButton(page, 'Rename Misal Kings');
  await page.getByLabel('Team name').fill('chai chargers');
  await pressButton(page, 'Save name');
  await captureScreen(page, 'teams-rename');
});

test('doubles picker', async ({ openPhone, server }) => {
  const { captain, game } = await createRallyDay(server, 'badminton', [
    'Meera Krishnamurthy',
    'Kabir Sethi',
  ]);
  const page = await openNewMatch(openPhone, captain, game);
  await getButton(page, 'Rotate pairs').waitFor();
  await captureScreen(page, 'teams-doubles');

  await pressButton(page, 'Bring in Kabir Sethi');
  await captureScreen(page, 'teams-substitution');

  await pressButton(page, 'Dhruv Shah');
  await pressButton(page, /^Rohan Kulkarni, /);
  await captureScreen(page, 'teams-too-many');
});

test('picker with 150 players', async ({ openPhone, server }) => {
  const { captain, game } = await createMatchDay(server, {
    sport: 'badminton',
    names: FULL_ROSTER_NAMES,
  });
  const page = await openNewMatch(openPhone, captain, game);
  await getButton(page, '134 more').waitFor();
  await captureScreen(page, 'teams-large-roster');
});

test('picker without replies', async ({ openPhone, server }) => {
  const { captain, group } = await createMatchDay(server, { names: NAMES });
  const game = await createGame(captain, group, { startsAt: new Date().toISOString() });
  const page = await openNewMatch(openPhone, captain, game);
  await getButton(page, 'Add players').waitFor();
  await captureScreen(page, 'teams-empty');

  await pressButton(page, 'Add players');
  await page.getByRole('checkbox', { name: 'Rohan Kulkarni' }).click();
  await page.getByRole('checkbox', { name: 'Karthik Iyer' }).click();
  await captureScreen(page, 'teams-add-players');
});
