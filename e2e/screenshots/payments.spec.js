import {
  cancelGame,
  createGame,
  finishGame,
  saveAttendance,
  setRsvp,
  updateGame,
} from '../../server/test/factories/games.js';
import {
  createGroup,
  createGuest,
  createGuests,
  createMember,
  joinGroup,
} from '../../server/test/factories/groups.js';
import {
  claimPayment,
  createPayLink,
  createPlayedGame,
  createSplitGame,
  recordPayment,
} from '../../server/test/factories/payments.js';
import { blockApi, getButton, getSheet, getVisibleText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { getStartTime } from '../support/games.js';
import { captureScreen } from '../support/screenshots.js';

const PAID_NAMES = [
  'Arjun Nair',
  'Vikram Rathore',
  'Aditya Deshmukh',
  'Farhan Qureshi',
  'Pranav Shah',
  'Harpreet Gill',
  'Sameer Rane',
];
const CLAIMED_NAMES = ['Imran Shaikh', 'Karthik Iyer'];
const OWING_NAMES = ['Nikhil Joshi', 'Tejas Patil'];

/** Fourteen players share ₹2,100: eight paid, two claimed, three owed and one waived. */
async function createCricketGame(server) {
  const { captain, group } = await createGroup(server, { owner: { plan: 'captain' } });
  const createMembers = (names) =>
    Promise.all(names.map((displayName) => createMember(server, group, { displayName })));
  const [paid, claimed, owing] = await Promise.all(
    [PAID_NAMES, CLAIMED_NAMES, OWING_NAMES].map(createMembers),
  );
  const guestId = await createGuest(captain, group, 'Joel D’Souza');
  const waivedId = await createGuest(captain, group);
  const memberIds = [captain, ...paid, ...claimed, ...owing].map((account) => account.membershipId);
  const roster = { captain, group, guestId, owing, attendeeIds: [...memberIds, guestId, waivedId] };
  const game = await createPlayedGame(server, roster, { startsAt: getStartTime(-6) });

  for (const account of paid) await recordPayment(captain, game, account.membershipId);
  for (const account of claimed) await claimPayment(account, game);
  await recordPayment(captain, game, waivedId, { status: 'waived' });
  await finishGame(captain, game);
  await server.runDueJobs();
  return { ...roster, game };
}

async function createBadmintonDues(server, account) {
  const { captain, group } = await createGroup(server, {
    name: 'Aundh Shuttlers',
    upiId: 'sneha.kale@okbank',
    owner: { displayName: 'Sneha Kale' },
  });
  const { membershipId } = await joinGroup(account, group);
  const playerIds = [membershipId, ...(await createGuests(captain, group, 5))];
  for (const [dayOffset, playerCount] of [
    [-16, 6],
    [-9, 6],
    [-2, 5],
  ]) {
    await createPlayedGame(
      server,
      { captain, group, attendeeIds: playerIds.slice(0, playerCount) },
      { sport: 'badminton', startsAt: getStartTime(dayOffset), totalCostPaise: 78000 },
    );
  }
}

async function captureWhenVisible(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, `payments-${name}`);
}

test('payments as captain', async ({ openPhone, server }) => {
  const { captain, game } = await createCricketGame(server);
  const page = await openPhone(captain, { path: `/games/${game.id}/payments` });
  await captureWhenVisible(page, '8 Paid', 'captain');

  await pressButton(page, /^Nikhil Joshi/);
  await captureWhenVisible(page, 'Waive', 'share-menu');
  await pressButton(getSheet(page), 'Request');
  await captureWhenVisible(page, 'Share pay link', 'request');
  await pressButton(page, 'Close');

  await updateGame(captain, game, { totalCostPaise: 240000 });
  await captureWhenVisible(page, 'Settle the difference', 'difference');

  await blockApi(page, server);
  await pressButton(page, 'Mark paid, Joel D’Souza');
  await getVisibleText(page, 'Omkar Jadhav').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Pending', 'offline');
});

test('payments as member', async ({ openPhone, server }) => {
  const { game, owing } = await createCricketGame(server);
  const page = await openPhone(owing[0], {
    path: `/games/${game.id}`,
    device: { hasUpiApp: false },
  });
  await captureWhenVisible(page, 'You owe ₹150', 'split-card-member');
  await page.goto(`/games/${game.id}/payments`);
  await captureWhenVisible(page, '8 Paid', 'member');

  await pressButton(page, 'Pay ₹150');
  await pressButton(page, 'Pay ₹150 with a UPI app');
  await captureWhenVisible(page, /No UPI app found/, 'no-upi-app');
});

test('payments without shares', async ({ openPhone, server }) => {
  const { captain, game, group, guestId, member } = await createSplitGame(server);
  const emptyGame = await createGame(captain, group, { startsAt: getStartTime(2) });
  const page = await openPhone(captain, { path: `/games/${emptyGame.id}/payments` });
  await captureWhenVisible(page, 'No cost yet', 'no-cost');
  await updateGame(captain, emptyGame, { totalCostPaise: 240000 });
  await captureWhenVisible(page, 'No payers yet', 'no-payers');

  await recordPayment(captain, game, guestId);
  await claimPayment(member, game);
  await cancelGame(captain, game);
  const restoreApi = await blockApi(page, server);
  await page.goto(`/games/${group.id}/payments`);
  await captureWhenVisible(page, 'Try again', 'error');
  await restoreApi();
  await page.goto(`/games/${game.id}/payments`);
  await captureWhenVisible(page, 'left to refund', 'cancelled');
});

test('cost and sponsors', async ({ openPhone, server }) => {
  const { attendeeIds, captain, group } = await createCricketGame(server);
  const game = await createGame(captain, group, { startsAt: getStartTime(1), playerCap: 14 });
  for (const id of attendeeIds.slice(0, 12)) await setRsvp(captain, game, 'going', id);
  const page = await openPhone(captain, { path: `/games/${game.id}` });
  await pressButton(page, /^Add cost/);
  await page.getByLabel('Total cost').fill('24,00');
  await pressButton(page, 'Save cost');
  await captureWhenVisible(page, /out of place/, 'cost-invalid');

  await page.getByLabel('Total cost').fill('2,400');
  await pressButton(page, 'Add sponsor');
  await captureWhenVisible(page, 'Who’s sponsoring?', 'sponsor-list');
  await page.getByLabel('Search players').fill('vik');
  await pressButton(page, 'Vikram Rathore');
  await page.getByLabel('Amount they cover').fill('400');
  await captureScreen(page, 'payments-sponsor');
  await pressButton(page, 'Save sponsor');
  await captureWhenVisible(page, '₹182', 'cost');

  await pressButton(page, /^You collect/);
  await captureWhenVisible(page, 'Who collects?', 'collector');
  await pressButton(page, 'Save collector');
  await pressButton(page, 'Save cost');
  await getButton(page, 'Payments').scrollIntoViewIfNeeded();
  await captureScreen(page, 'payments-split-card');
});

test('dues', async ({ openPhone, server }) => {
  const { attendeeIds, captain, game, group, guestId, member, otherMember } = await createSplitGame(
    server,
    { startsAt: getStartTime(-6), totalCostPaise: null },
  );
  const page = await openPhone(captain, { path: '/dues' });
  await captureWhenVisible(page, 'All settled', 'dues-empty');

  await createBadmintonDues(server, captain);
  await createPlayedGame(
    server,
    { captain, group, attendeeIds: [guestId] },
    { startsAt: getStartTime(-13) },
  );
  await recordPayment(captain, game, member.membershipId);
  await recordPayment(captain, game, otherMember.membershipId);
  await updateGame(captain, game, { totalCostPaise: 60000 });
  await saveAttendance(
    captain,
    game,
    attendeeIds.filter((id) => id !== member.membershipId),
  );
  await page.goto(`/games/${game.id}/payments`);
  await pressButton(page, 'Settle the difference');
  await captureWhenVisible(page, 'Mark refunded', 'settled-difference');
  await pressButton(page, 'Back');
  await captureWhenVisible(page, 'You owe ₹416', 'home');

  await pressButton(page, /^You owe ₹416/);
  await captureWhenVisible(page, 'Owed to you', 'dues');
  await pressButton(page, 'Pay ₹416 for 3 games');
  await captureWhenVisible(page, 'I’ve paid', 'pay-sheet');
  await pressButton(page, 'Pay ₹416 with a UPI app');
  await captureWhenVisible(page, /If your bank declined/, 'pay-sheet-returned');
  await blockApi(page, server);
  await pressButton(page, 'I’ve paid');
  await captureWhenVisible(page, 'Pending', 'dues-offline');
});

test('payments of a full roster', async ({ openPhone, server }) => {
  const { captain, group } = await createGroup(server, { owner: { plan: 'club' } });
  const member = await createMember(server, group, {
    displayName: 'Venkatanarasimha Rajuvaripeta Subramaniam',
  });
  const attendeeIds = [member.membershipId, ...(await createGuests(captain, group, 148))];
  const sponsors = [{ membershipId: captain.membershipId, mode: 'fixed', amountPaise: 2500000 }];
  const game = await createPlayedGame(
    server,
    { captain, group, attendeeIds },
    { totalCostPaise: 22000000, sponsors },
  );
  await claimPayment(member, game, { amountPaise: 130900 });
  const page = await openPhone(captain, { path: `/games/${game.id}/payments` });
  await captureWhenVisible(page, '148 Owed', 'full-roster');
});

test('pay page', async ({ page, server }) => {
  const setup = await createCricketGame(server);
  const { captain, game, guestId } = setup;
  await page.goto(await createPayLink(captain, game, guestId));
  await captureScreen(page, 'payments-page');

  const earlierGame = await createPlayedGame(server, setup, { startsAt: getStartTime(-13) });
  await page.reload();
  await captureScreen(page, 'payments-page-several-games');

  await recordPayment(captain, game, guestId);
  await recordPayment(captain, earlierGame, guestId);
  await page.reload();
  await captureScreen(page, 'payments-page-paid');
});
