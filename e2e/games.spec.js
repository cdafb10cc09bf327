import { formatIndiaDay, getIndiaFields, listAttendeeIds } from '@toli/domain';
import {
  createGame,
  createGameWithMember,
  getGame,
  listGames,
  setRsvp,
} from '../server/test/factories/games.js';
import { createGroup, createGuest, createMember } from '../server/test/factories/groups.js';
import {
  blockApi,
  getButton,
  getSheet,
  getVisibleText,
  pressButton,
  restartApp,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { getStartTime } from './support/games.js';

async function pickDate(page, startsAt) {
  await pressButton(page, 'Pick another date');
  await page.getByLabel('Date', { exact: true }).fill(getIndiaFields(startsAt).date);
  await pressButton(page, 'Done');
}

test('a scheduled game and its reply appear on the other phone', async ({ openPhone, server }) => {
  const { group, captain } = await createGroup(server);
  const memberPage = await openPhone(await createMember(server, group));
  const captainPage = await openPhone(captain);

  await pressButton(captainPage, 'Schedule game');
  await captainPage.getByLabel('Venue').fill('Green Box Turf, Baner');
  await captainPage.getByLabel('Total cost').fill('Rs. 1,800/-');
  await pressButton(captainPage, 'Schedule and notify group');
  await pressButton(captainPage, 'Going');
  await expect(getButton(memberPage, /900 if you join/)).toBeVisible();
  await pressButton(memberPage, 'Going');

  await expect(captainPage.getByRole('heading', { name: '2 going' })).toBeVisible();
});

test('a captain withdraws a guest and the waiting member is promoted', async ({
  openPhone,
  server,
}) => {
  const { group, captain, member, game } = await createGameWithMember(server, {
    startsAt: getStartTime(2),
    playerCap: 2,
  });
  await setRsvp(captain, game, 'going');
  await setRsvp(captain, game, 'going', await createGuest(captain, group));
  const memberPage = await openPhone(member);
  await pressButton(memberPage, 'Join waitlist');
  const captainPage = await openPhone(captain, { path: `/games/${game.id}` });

  await pressButton(captainPage, /Omkar/);
  await pressButton(captainPage, 'Omkar Jadhav is out');

  await expect(getButton(memberPage, 'You’re going')).toBeVisible();
  await expect(getButton(memberPage, 'Notifications, 1 unread')).toBeVisible();
});

test('a captain skips one week, moves the next game and stops repeating', async ({
  openPhone,
  server,
}) => {
  const { group, captain, game } = await createGameWithMember(server, {
    startsAt: getStartTime(2),
    isRepeating: true,
  });
  const page = await openPhone(captain, { path: `/games/${game.id}` });

  await pressButton(page, 'Game options');
  await pressButton(page, /^Skip this week/);
  await pressButton(page, 'Skip this week');
  await expect(getVisibleText(page, 'This game is cancelled')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /^Next game/i);

  await pressButton(page, 'Game options');
  await pressButton(page, 'Edit or move game');
  await page.getByRole('radio', { name: formatIndiaDay(getStartTime(10)) }).click();
  await pressButton(page, 'Save changes');

  await pressButton(page, 'Game options');
  await pressButton(page, 'Stop repeating');
  await expect(getVisibleText(page, 'Stop repeating?')).toBeVisible();
  await pressButton(page, 'Stop repeating');

  await expect
    .poll(() => listGames(captain, group))
    .toMatchObject([
      { startsAt: getStartTime(10), status: 'scheduled', series: null },
      { startsAt: getStartTime(2), status: 'cancelled' },
    ]);
});

test('a past game is recorded, attended and finished offline', async ({ openPhone, server }) => {
  const { group, captain } = await createGroup(server);
  const page = await openPhone(captain);
  await expect(getButton(page, 'Schedule game')).toBeVisible();
  const restoreApi = await blockApi(page, server);

  await pressButton(page, 'Schedule game');
  await pickDate(page, getStartTime(-3));
  await page.getByLabel('Venue').fill('Green Box Turf, Baner');
  await pressButton(page, 'Save past game');
  await pressButton(page, 'Mark attendance');
  await page.getByRole('checkbox', { name: 'Rohan Kulkarni' }).click();
  await pressButton(page, 'Add guest');
  await page.getByLabel('Guest’s name').fill('Joel D’Souza');
  await pressButton(page, 'Add to the group');
  await pressButton(getSheet(page), 'Save 2 present');
  await pressButton(page, 'Finish game');
  await expect(getButton(page, /4 to send/)).toBeVisible();
  await restartApp(page);
  await restoreApi();

  await expect
    .poll(() => listGames(captain, group))
    .toMatchObject([{ startsAt: getStartTime(-3), status: 'completed' }]);
  const [game] = await listGames(captain, group);
  expect(listAttendeeIds(game)).toHaveLength(2);
});

test('Home opens from the cache and queues a reply without a signal', async ({
  openPhone,
  server,
}) => {
  const { member, game } = await createGameWithMember(server, { startsAt: getStartTime(2) });
  const page = await openPhone(member);
  await expect(getButton(page, 'Going')).toBeVisible();
  const restoreApi = await blockApi(page, server);
  await restartApp(page);

  await pressButton(page, 'Going');
  await expect(getButton(page, 'You’re going')).toBeVisible();
  await restoreApi();

  await expect.poll(() => getGame(member, game)).toMatchObject({ rsvps: [{ response: 'going' }] });
});

test('the Games tab loads older games at the end of the list', async ({ openPhone, server }) => {
  const { group, captain } = await createGroup(server, { owner: { plan: 'club' } });
  for (let dayCount = 1; dayCount <= 25; dayCount += 1) {
    await createGame(captain, group, {
      startsAt: getStartTime(-dayCount),
      venue: `Turf ${dayCount}`,
    });
  }
  const page = await openPhone(captain, { path: `/groups/${group.id}` });
  await getVisibleText(page, 'Turf 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getVisibleText(page, 'Turf 25')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});
