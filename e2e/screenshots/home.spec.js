import { addDuration, HOUR_MS } from '../../server/src/clock.js';
import { createGame, saveAttendance, setRsvp } from '../../server/test/factories/games.js';
import { createGroup, joinGroup } from '../../server/test/factories/groups.js';
import {
  buildPlayers,
  createMatch,
  createMatchDay,
  postEvents,
} from '../../server/test/factories/matches.js';
import { createOwnedGroup } from '../../server/test/factories/plans.js';
import { buildGoal } from '../../server/test/factories/sampleMatch.js';
import { createUser } from '../../server/test/factories/users.js';
import { getButton, getVisibleText, pressButton, signIn } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { createSampleGame, createSampleRoster, getStartTime } from '../support/games.js';
import { captureScreen } from '../support/screenshots.js';

async function joinBadmintonGroup(server, account) {
  const sport = 'badminton';
  const { group, captain } = await createGroup(server, {
    name: 'Aundh Shuttlers',
    sport,
    owner: { displayName: 'Sneha Kale' },
  });
  const member = await joinGroup(account, group);
  const booking = { sport, venue: 'Smash Arena, Aundh', totalCostPaise: 26000 };
  const lastGame = await createGame(captain, group, { ...booking, startsAt: getStartTime(-2) });
  await saveAttendance(captain, lastGame, [captain.membershipId, member.membershipId]);
  await setRsvp(
    member,
    await createGame(captain, group, { ...booking, startsAt: getStartTime(5, '20:00') }),
  );
}

async function joinGroupWithLiveMatch(server, account) {
  const { captain, group, game, playerIds } = await createMatchDay(server, {
    sport: 'football',
    groupName: 'Saturday Sevens',
  });
  await joinGroup(account, group);
  const players = buildPlayers({ A: playerIds.slice(0, 3), B: playerIds.slice(3) });
  const match = await createMatch(captain, game, {
    teamA: 'Wakad Utd',
    teamB: 'Pashan FC',
    players,
  });
  await postEvents(
    captain,
    match,
    ['A', 'B', 'A', 'B', 'A'].map((team) => buildGoal(team)),
  );
}

test('Home with games', async ({ openPhone, server }) => {
  const sampleRoster = await createSampleRoster(server);
  const { group, captain } = sampleRoster;
  await createSampleGame(sampleRoster);
  await createSampleGame(sampleRoster, { startsAt: getStartTime(4, '21:00') });
  await createGame(captain, group, { startsAt: getStartTime(36) });
  await joinBadmintonGroup(server, captain);
  await joinGroupWithLiveMatch(server, captain);
  const page = await openPhone(captain);
  await expect(getButton(page, 'Going')).toBeVisible();
  await captureScreen(page, 'home-unanswered');

  await pressButton(page, 'Going');
  await captureScreen(page, 'home-going');

  await pressButton(page, /^All \d/);
  await captureScreen(page, 'home-coming-up');

  await getButton(page, /^Reply for/)
    .first()
    .click();
  await captureScreen(page, 'home-reply-sheet');
});

test('Home without games', async ({ openPhone, server }) => {
  const account = await createUser(server, { displayName: 'Rohan Kulkarni' });
  const page = await openPhone();
  const homeUrl = `${server.url}/home`;
  const pendingRoute = new Promise((resolve) => page.route(homeUrl, resolve));
  await signIn(page, server, account.user.email);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'home-loading');

  await (await pendingRoute).abort();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'home-error');

  await page.unroute(homeUrl);
  await pressButton(page, 'Try again');
  await expect(getButton(page, 'Create a group')).toBeVisible();
  await captureScreen(page, 'home-empty');

  const group = await createOwnedGroup(account);
  await expect(getButton(page, 'Schedule game')).toBeVisible();
  await captureScreen(page, 'home-nothing-scheduled');

  await createGame(account, group, {
    sport: 'football',
    startsAt: addDuration(Date.now(), -HOUR_MS),
  });
  await expect(getVisibleText(page, 'On now')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getButton(page, /No signal/)).toBeVisible();
  await captureScreen(page, 'home-in-progress-offline');
});
