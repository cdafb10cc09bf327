import { convertPlayersToSides, listAttendeeIds } from '../packages/domain/src/index.js';
import { createGame, getGame } from '../server/test/factories/games.js';
import { getButton, getSheet, getVisibleText, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { waitForSync } from './support/matches.js';
import { createRallyDay, createRallyMatch, holdButton, openNewMatch } from './support/rallies.js';

test('a captain renames a team, moves a player, sits one out and shares one', async ({
  openPhone,
  server,
}) => {
  const { captain, game, playerIds } = await createRallyDay(server, 'volleyball');
  const [rohan, arjun, farhan, venkataraman, imran, harpreet, nikhil] = playerIds;
  const page = await openNewMatch(openPhone, captain, game);

  await pressButton(page, 'Rename Tigers');
  await page.getByLabel('Team name').fill('  Net   Ninjas ');
  await pressButton(page, 'Save name');
  await pressButton(page, 'Arjun Nair, Falcons');
  await holdButton(page, 'Tejas Patil, Falcons');
  await pressButton(page, 'Sit out');
  await holdButton(page, 'Imran Shaikh, Net Ninjas');
  await pressButton(page, 'Play for both sides');
  await expect(getVisibleText(page, '8 here · 7 playing · 1 sitting out')).toBeVisible();
  await pressButton(page, 'Use these teams');
  await pressButton(page, 'Start 5 v 3 match');
  await waitForSync(page);

  const [match] = (await getGame(captain, game)).matches;
  expect(match.teamA).toBe('Net Ninjas');
  expect(convertPlayersToSides(match.players)).toEqual({
    A: [rohan, farhan, nikhil, arjun, imran],
    B: [venkataraman, harpreet, imran],
  });
});

test('players and a guest added to a game without replies are marked present', async ({
  openPhone,
  server,
}) => {
  const { captain, group } = await createRallyDay(server, 'badminton');
  const game = await createGame(captain, group, {
    sport: 'badminton',
    startsAt: new Date().toISOString(),
  });
  const page = await openNewMatch(openPhone, captain, game);

  await pressButton(page, 'Add players');
  await page.getByRole('checkbox', { name: 'Sneha Joshi' }).click();
  await pressButton(page, 'New guest');
  await page.getByLabel('Guest’s name').fill('Joel D’Souza');
  await pressButton(page, 'Add to the group');
  await pressButton(page, 'Use these teams');
  await pressButton(page, 'Start singles match');
  await waitForSync(page);

  const savedGame = await getGame(captain, game);
  expect(savedGame.matches).toMatchObject([{ teamA: 'Sneha', teamB: 'Joel' }]);
  expect(listAttendeeIds(savedGame)).toHaveLength(2);
});

test('Balance separates the last winners, and Same teams restores them', async ({
  openPhone,
  server,
}) => {
  const { captain, game } = await createRallyMatch(server, {
    sport: 'badminton',
    steps: ['B'.repeat(21)],
  });
  const page = await openNewMatch(openPhone, captain, game);
  await pressButton(page, 'Change teams');

  await pressButton(page, 'Balance');
  await expect(getButton(page, 'Rename Meera and Rohan')).toBeVisible();

  await pressButton(page, 'Same teams');
  await expect(getButton(page, 'Rename Meera and Dhruv')).toBeVisible();
});

test('Rotate pairs brings in the player who rested', async ({ openPhone, server }) => {
  const { captain, game } = await createRallyMatch(server, {
    sport: 'badminton',
    steps: ['A'.repeat(21)],
    extraNames: ['Kabir Sethi'],
  });
  const page = await openNewMatch(openPhone, captain, game);
  await expect(getVisibleText(page, 'Resting: Kabir')).toBeVisible();

  await pressButton(page, 'Rotate pairs');
  await expect(getVisibleText(page, 'Resting: Dhruv')).toBeVisible();
  await pressButton(page, 'Start doubles match');

  await expect(getButton(page, 'Point to Kabir and Rohan')).toBeVisible();
});

test('a substitute takes the outgoing player’s side and renames the pair', async ({
  openPhone,
  server,
}) => {
  const { captain, game } = await createRallyDay(server, 'badminton', ['Kabir Sethi']);
  const page = await openNewMatch(openPhone, captain, game);

  await pressButton(page, 'Bring in Kabir Sethi');
  await pressButton(getSheet(page), 'Dhruv Shah');

  await expect(getButton(page, 'Kabir Sethi, Sneha and Kabir')).toBeVisible();
  await expect(getButton(page, 'Bring in Dhruv Shah')).toBeVisible();
});
