import { createGame } from '../server/test/factories/games.js';
import { joinGroup } from '../server/test/factories/groups.js';
import { postEvents } from '../server/test/factories/matches.js';
import { createPlayedGame } from '../server/test/factories/payments.js';
import {
  createResult,
  createRivalry,
  enterResult,
  getPastTime,
} from '../server/test/factories/results.js';
import { getButton, getVisibleText, pressButton, selectOption } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('History filters by sport and by group, and opens a scorecard', async ({
  openPhone,
  server,
}) => {
  const owned = await createRivalry(server);
  const joined = await createRivalry(server, { plan: 'club' }, 'Saturday Sevens');
  await joinGroup(owned.captain, joined.group);
  await createResult(server, owned, { sport: 'hockey' });
  await createResult(server, owned);
  await createResult(server, joined, { score: { A: 0, B: 4 } });
  const page = await openPhone(owned.captain, { path: '/history' });
  const matchCards = getButton(page, /Chai Chargers/);
  await expect(matchCards).toHaveCount(3);

  await pressButton(page, 'Football');
  await expect(matchCards).toHaveText([/Saturday Sevens/, /Baner Sunday Cricket/]);

  await pressButton(page, 'All groups');
  await selectOption(page, 'Saturday Sevens');
  await expect(matchCards).toHaveText([/Saturday Sevens/]);

  await matchCards.click();
  await expect(page.getByRole('heading', { name: 'Misal Kings won 4–0' })).toBeVisible();
});

test('scrolling History loads the next page', async ({ openPhone, server }) => {
  const rivalry = await createRivalry(server);
  const game = await createGame(rivalry.captain, rivalry.group, {
    sport: 'football',
    startsAt: getPastTime(server, 1),
  });
  for (let index = 0; index <= 20; index += 1) {
    await enterResult(rivalry, game, { A: 1, B: 0 }, { teamB: `Team ${index}` });
  }
  const page = await openPhone(rivalry.captain, { path: '/history' });
  await getButton(page, /Team 20/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getVisibleText(page, 'Team 0')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a correction from another phone updates the open Stats', async ({ openPhone, server }) => {
  const rivalry = await createRivalry(server);
  const match = await createResult(server, rivalry);
  const page = await openPhone(rivalry.captain, { path: '/stats' });
  await expect(page.getByRole('radio', { name: 'Football: 1 won' })).toBeVisible();

  const replacement = { totals: [{ team: 'B', points: 1 }] };
  await postEvents(rivalry.captain, match, [
    { type: 'amend', payload: { eventId: match.events[0].id, replacement } },
  ]);

  await expect(page.getByRole('radio', { name: 'Football: 1 lost' })).toBeVisible();
});

test('buying Captain from the locked section shows the leaderboard and removes the ad', async ({
  openPhone,
  server,
}) => {
  const rivalry = await createRivalry(server, { plan: 'free' });
  await createResult(server, rivalry);
  const page = await openPhone(rivalry.captain, { path: '/stats' });
  await expect(getButton(page, /^Ad:/)).toBeVisible();

  await selectOption(page, 'Group');
  await pressButton(page, 'See the Captain plan');
  await pressButton(page, /^Get Captain/);

  await expect(page.getByLabel('1st: You, 2 in 1 match')).toBeVisible();
  await expect(getButton(page, /^Ad:/)).toBeHidden();
});

test('the club dashboard opens the payments of a game with a pending share', async ({
  openPhone,
  server,
}) => {
  const { captain, group, idsByTeam } = await createRivalry(server);
  await createPlayedGame(server, { captain, group, attendeeIds: [...idsByTeam.A, ...idsByTeam.B] });
  const page = await openPhone(captain, { path: '/stats' });

  await selectOption(page, 'Club');
  await expect(getVisibleText(page, 'of ₹300')).toBeVisible();
  await pressButton(page, /^Review payments/);

  await expect(page.getByRole('heading', { name: 'Payments' })).toBeVisible();
});
