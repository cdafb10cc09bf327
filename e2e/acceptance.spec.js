import { HOUR_MS, MINUTE_MS } from '@toli/domain';
import { createGame, listGames } from '../server/test/factories/games.js';
import { createGroup, createGuests, joinGroup } from '../server/test/factories/groups.js';
import { createPlayedGame, createSplitGame, listDues } from '../server/test/factories/payments.js';
import { createResult, createRivalry } from '../server/test/factories/results.js';
import { createUser } from '../server/test/factories/users.js';
import {
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  pressButtons,
  readDevice,
} from './support/actions.js';
import { createCardMatch, getCardImage, pickCandidate, saveCard } from './support/cards.js';
import { createCricketMatch, getScore } from './support/cricket.js';
import { expect, test } from './support/fixtures.js';
import { getStartTime } from './support/games.js';
import { chooseMatchOption, openScorecard, openScorer, waitForSync } from './support/matches.js';
import {
  createGroupAtGameQuota,
  createOwnerAtGroupLimit,
  requestSixthGroup,
  WATCH_AD_LABEL,
} from './support/plans.js';

const EDIT_BUTTON_PATTERN =
  /^(Add|Edit|Invite|Manage|Mark|New|Schedule|Going|Reply|Group settings)/;

async function createGroupOfFifteen(server) {
  const { captain, group } = await createGroup(server);
  return { captain, group, guestIds: await createGuests(captain, group, 14) };
}

test('1. a free user with 5 groups gets the upgrade sheet and no new group', async ({
  openPhone,
  server,
}) => {
  const captain = await createOwnerAtGroupLimit(server);

  const page = await requestSixthGroup(openPhone, captain);

  await expect(getVisibleText(page, 'Room for a sixth group?')).toBeVisible();
  expect((await captain.get('/groups')).body.groups).toHaveLength(5);
});

test('2. only the 7 attendees of 15 share ₹700, at ₹100 each', async ({ openPhone, server }) => {
  const { captain, group } = await createGroupOfFifteen(server);
  const game = await createGame(captain, group, {
    startsAt: getStartTime(-1),
    totalCostPaise: 70000,
  });
  const page = await openPhone(captain, { path: `/games/${game.id}` });

  await pressButton(page, 'Mark attendance');
  for (let guestNumber = 1; guestNumber <= 7; guestNumber += 1) {
    await page.getByRole('checkbox', { name: `Guest ${guestNumber}`, exact: true }).click();
  }
  await pressButtons(page, ['Save 7 present', /^Payments/]);

  await expect(getButton(page, /^Guest [1-7] Owed · ₹100,/)).toHaveCount(7);
  await expect.poll(() => listDues(captain)).toMatchObject(Array(7).fill({ splitPaise: 10000 }));
});

test('3. a sponsor of ₹210 leaves 6 payers at ₹82 each', async ({ openPhone, server }) => {
  const { captain, group, guestIds } = await createGroupOfFifteen(server);
  const roster = { captain, group, attendeeIds: guestIds.slice(0, 7) };
  const game = await createPlayedGame(server, roster, { totalCostPaise: 70000 });
  const page = await openPhone(captain, { path: `/games/${game.id}/payments` });

  await pressButtons(page, ['More', 'Edit cost and sponsors', 'Add sponsor']);
  await page.getByLabel('Search players').fill('Guest 7');
  await pressButton(page, 'Guest 7');
  await page.getByLabel('Amount they cover').fill('210');
  await pressButtons(page, ['Save sponsor', 'Save cost']);

  await expect(getButton(page, /^Guest [1-6] Owed · ₹82,/)).toHaveCount(6);
  await expect.poll(() => listDues(captain)).toMatchObject(Array(6).fill({ splitPaise: 8200 }));
});

test('4. an ad unlocks game 6 as the bonus, and game 7 is blocked', async ({
  openPhone,
  server,
}) => {
  const { captain, group } = await createGroupAtGameQuota(server);
  const page = await openPhone(captain, { path: `/groups/${group.id}` });

  await pressButtons(page, ['Schedule game', WATCH_AD_LABEL, 'Use my bonus game']);
  await pressButton(page, 'Schedule and notify group');
  await expect.poll(async () => (await listGames(captain, group))[0].isBonus).toBe(true);
  await pressButtons(page, ['Back', 'Schedule game']);

  await expect(getVisibleText(page, /all 5 games on Free, and the bonus game/)).toBeVisible();
  await expect(getButton(page, WATCH_AD_LABEL)).toBeHidden();
});

test('5. a re-bowled wide adds 1 run, 1 extra and no ball', async ({ openPhone, server }) => {
  const matchFields = { rules: { isRebowlEnabled: true }, steps: [0] };
  const { captain, match } = await createCricketMatch(server, matchFields);
  const page = await openScorer(openPhone, captain, match);

  await pressButton(page, 'Wide');

  await expect(getScore(page, '1 for 0 after 0.1 overs')).toBeVisible();
  await chooseMatchOption(page, 'Scorecard');
  await expect(page.getByRole('row', { name: 'Extras 1 1 wd' })).toBeVisible();
});

test('6. 6 balls scored offline reach the server in sequence', async ({ openPhone, server }) => {
  const { captain, match } = await createCricketMatch(server, { steps: [{ extraType: 'wide' }] });
  const page = await openScorer(openPhone, captain, match);
  await waitForSync(page);

  await page.context().setOffline(true);
  await pressButtons(page, ['1 run', '2 runs', '0 runs', '3 runs', '5 runs', '1 run']);
  await expect(getVisibleText(page, '6 to send')).toBeVisible();
  await page.context().setOffline(false);

  await waitForSync(page);
  const { body } = await captain.get(`/matches/${match.id}/events`);
  const events = body.matchLog.events.slice(match.lastSeq);
  expect(events.map(({ seq }) => seq - match.lastSeq)).toEqual([1, 2, 3, 4, 5, 6]);
  expect(events.map(({ payload }) => payload.runs)).toEqual([1, 2, 0, 3, 5, 1]);
});

test('7. a payment is Claimed, and Paid once confirmed', async ({ openPhone, server }) => {
  const { captain, game, member } = await createSplitGame(server);
  const captainPage = await openPhone(captain, { path: `/games/${game.id}/payments` });
  const memberPage = await openPhone(member);

  await pressButtons(memberPage, ['Pay', 'Pay ₹150 with a UPI app']);
  expect((await readDevice(memberPage)).openedUrls[0]).toContain('upi://pay?pa=rohan.k@okbank&');
  await expect(memberPage.getByRole('img', { name: 'QR code to pay ₹150' })).toBeVisible();
  await expect(getButton(captainPage, /^Arjun Nair Owed/)).toBeVisible();

  await pressButton(memberPage, 'I’ve paid');
  await expect(getVisibleText(memberPage, 'You paid ₹150')).toBeVisible();
  await expect(getButton(captainPage, /^Arjun Nair Claimed/)).toBeVisible();
  await pressButton(captainPage, 'Confirm, Arjun Nair');

  await expect(getButton(captainPage, 'Arjun Nair ₹150 Paid')).toBeVisible();
  await expect(getVisibleText(memberPage, 'You paid ₹150')).toBeHidden();
});

test('8. a reminder is pushed after 24 hours, then after 48 more', async ({
  openPhone,
  server,
}) => {
  const { game, member } = await createSplitGame(server);
  const page = await openPhone(member, { path: '/notifications' });
  const isReminder = ({ userId, title }) => userId === member.user.id && /^Reminder/.test(title);
  async function countRemindersAt(elapsedMs) {
    server.clock.setNow(Date.parse(game.startsAt) + elapsedMs);
    await server.runDueJobs();
    return server.pushSender.messages.filter(isReminder).length;
  }

  expect(await countRemindersAt(24 * HOUR_MS - MINUTE_MS)).toBe(0);
  expect(await countRemindersAt(24 * HOUR_MS)).toBe(1);
  await expect(getVisibleText(page, 'Reminder: ₹150 to pay')).toBeVisible();
  expect(await countRemindersAt(72 * HOUR_MS - MINUTE_MS)).toBe(1);
  expect(await countRemindersAt(72 * HOUR_MS + MINUTE_MS)).toBe(2);
});

test('9. the saved card names the Player of the Match', async ({ openPhone, server }) => {
  const { captain, match } = await createCardMatch(server);
  const page = await openScorecard(openPhone, captain, match);

  await pressButton(page, 'Pick Player of the Match');
  await pickCandidate(page, 'Arjun Nair');
  const image = await saveCard(page);

  await expect(getCardImage(page)).toContainText('ARJUN NAIR');
  expect(image.toString('ascii', 1, 4)).toBe('PNG');
});

test('10. the Football filter lists only football, from all groups', async ({
  openPhone,
  server,
}) => {
  const ownedRivalry = await createRivalry(server);
  const joinedRivalry = await createRivalry(server, { plan: 'club' }, 'Saturday Sevens');
  await joinGroup(ownedRivalry.captain, joinedRivalry.group);
  await createResult(server, ownedRivalry, { sport: 'hockey' });
  await createResult(server, ownedRivalry, { sport: 'football' });
  await createResult(server, joinedRivalry, { sport: 'football' });
  const page = await openPhone(ownedRivalry.captain, { path: '/history' });
  const matchCards = getButton(page, /Chai Chargers/);
  await expect(matchCards).toHaveCount(3);

  await pressButton(page, 'Football');

  await expect(matchCards).toHaveText([/Saturday Sevens/, /Baner Sunday Cricket/]);
  await expect(matchCards.getByRole('img', { name: 'Football' })).toHaveCount(2);
});

test('11. the example group shows data and no edit buttons', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server));
  const expectedTextByTab = { Games: 'Results', Members: 'Guests', Polls: /\d+ votes/ };

  await pressButton(page, /^View example group/);

  for (const [tabName, expectedText] of Object.entries(expectedTextByTab)) {
    await openTab(page, tabName);
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
    await expect(getButton(page, EDIT_BUTTON_PATTERN)).toHaveCount(0);
  }
});

test('12. the Captain plan has no ads and shows group stats', async ({ openPhone, server }) => {
  const rivalry = await createRivalry(server, { plan: 'captain' });
  await createResult(server, rivalry);
  const page = await openPhone(rivalry.captain);
  await expect(getVisibleText(page, 'Your groups')).toBeVisible();
  await expect(getButton(page, /^Ad:/)).toBeHidden();

  await pressButton(page, /^Baner Sunday Cricket/);
  await openTab(page, 'Stats');

  await expect(page.getByRole('heading', { name: 'Most goals' })).toBeVisible();
  await expect(getButton(page, /^Ad:/)).toBeHidden();
});
