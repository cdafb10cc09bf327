import { cancelGame, finishGame, getGame } from '../server/test/factories/games.js';
import { removeMember } from '../server/test/factories/groups.js';
import {
  claimPayment,
  createPlayedGame,
  createSplitGame,
  findStoredShare,
  listDues,
  recordPayment,
} from '../server/test/factories/payments.js';
import {
  blockApi,
  getButton,
  getSheet,
  getVisibleText,
  pressButton,
  readDevice,
  restartApp,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

function buildPaymentsPath(game) {
  return `/games/${game.id}/payments`;
}

function expectText(page, text) {
  return expect(getVisibleText(page, text)).toBeVisible();
}

async function selectShareAction(page, playerName, actionName) {
  await pressButton(page, new RegExp(`^${playerName}`));
  await pressButton(getSheet(page), actionName);
}

async function readSharedMessage(page) {
  await expect.poll(async () => (await readDevice(page)).sharedItems).toHaveLength(1);
  return (await readDevice(page)).sharedItems[0].message;
}

test('one payment and one confirmation settle two games', async ({ openPhone, server }) => {
  const setup = await createSplitGame(server);
  await createPlayedGame(server, setup);
  const memberPage = await openPhone(setup.member, { path: '/dues' });
  const captainPage = await openPhone(setup.captain, { path: buildPaymentsPath(setup.game) });

  await pressButton(memberPage, 'Pay ₹300 for 2 games');
  await pressButton(memberPage, 'I’ve paid');
  await expectText(captainPage, /₹150, part of ₹300/);
  await pressButton(captainPage, 'Confirm, Arjun Nair');

  await expectText(memberPage, 'All settled');
});

test('a captain adds a cost and a sponsor after the game, and shares the dues', async ({
  openPhone,
  server,
}) => {
  const { captain, game } = await createSplitGame(server, { totalCostPaise: null });
  await finishGame(captain, game);
  const page = await openPhone(captain, { path: `/games/${game.id}` });

  await pressButton(page, /^Add cost/);
  await page.getByLabel('Total cost').fill('Rs. 700/-');
  await pressButton(page, 'Add sponsor');
  await pressButton(getSheet(page), 'Imran Shaikh');
  await page.getByLabel('Amount they cover').fill('210');
  await pressButton(page, 'Save sponsor');
  await pressButton(page, 'Save cost');
  await pressButton(page, 'Share dues on WhatsApp');

  expect(await readSharedMessage(page)).toContain('Arjun Nair: ₹164');
  await expect
    .poll(() => listDues(captain))
    .toMatchObject([{ splitPaise: 16400 }, { splitPaise: 16400 }]);
});

test('a captain makes the member who paid the venue the collector', async ({
  openPhone,
  server,
}) => {
  const { captain, game } = await createSplitGame(server);
  const page = await openPhone(captain, { path: `/games/${game.id}/cost` });

  await pressButton(page, /^You collect/);
  await pressButton(page, 'Change');
  await pressButton(getSheet(page), 'Arjun Nair');
  await page.getByLabel('Collector’s UPI ID').fill(' Arjun@OKBank');
  await pressButton(page, 'Save collector');
  await pressButton(page, 'Save cost');
  await pressButton(page, 'Pay');

  await expect(getButton(page, 'Copy UPI ID arjun@okbank')).toBeVisible();
});

test('a captain rejects a claim, waives a share and undoes it', async ({ openPhone, server }) => {
  const { captain, game, member } = await createSplitGame(server);
  await claimPayment(member, game);
  const page = await openPhone(captain, { path: buildPaymentsPath(game) });

  await selectShareAction(page, 'Arjun Nair', 'The money hasn’t arrived');
  await selectShareAction(page, 'Omkar Jadhav', 'Waive');
  await expectText(page, '1 Waived');
  await selectShareAction(page, 'Omkar Jadhav', 'Undo waiving ₹150');

  await expectText(page, '3 Owed');
  await expect
    .poll(() => getGame(captain, game))
    .toMatchObject({ payments: [{ status: 'void' }, { status: 'void' }] });
});

test('a corrected cost keeps a paid share until the difference is settled', async ({
  openPhone,
  server,
}) => {
  const { captain, game, guestId } = await createSplitGame(server);
  await recordPayment(captain, game, guestId);
  const page = await openPhone(captain, { path: buildPaymentsPath(game) });

  await pressButton(page, 'More');
  await pressButton(page, 'Edit cost and sponsors');
  await page.getByLabel('Total cost').fill('700');
  await pressButton(page, 'Save cost');
  await expectText(page, '₹25 short');
  await pressButton(page, 'Settle the difference');

  await expectText(page, 'Owed · ₹25, ₹150 paid');
  await expect
    .poll(() => findStoredShare(server, game, guestId))
    .toMatchObject({ balancePaise: 2500 });
});

test('a cancellation makes a payment a refund', async ({ openPhone, server }) => {
  const { captain, game, guestId } = await createSplitGame(server);
  await recordPayment(captain, game, guestId);
  await cancelGame(captain, game);
  const page = await openPhone(captain);

  await pressButton(page, /^₹150 to refund/);
  await pressButton(page, 'Mark refunded, Omkar Jadhav');

  await expectText(page, 'All settled');
  await expect.poll(() => listDues(captain)).toEqual([]);
});

test('an offline mark is pending, and merges with a concurrent claim', async ({
  openPhone,
  server,
}) => {
  const { captain, game, member } = await createSplitGame(server);
  const page = await openPhone(captain, { path: buildPaymentsPath(game) });
  await expectText(page, '3 Owed');
  const restoreApi = await blockApi(page, server);

  await selectShareAction(page, 'Arjun Nair', 'Mark paid');
  await expectText(page, 'Pending');
  await restartApp(page);
  await pressButton(page, /^₹300 owed to you.*Pending/);
  await expect(getButton(page, /^Arjun Nair Paid.*Pending/)).toBeVisible();
  await claimPayment(member, game);
  await restoreApi();

  await expect(getVisibleText(page, 'Pending')).toBeHidden();
  expect((await getGame(captain, game)).payments).toMatchObject([
    { status: 'paid', amountPaise: 15000 },
  ]);
});

test('payment requests reach each member who owes', async ({ openPhone, server }) => {
  const { captain, game, member } = await createSplitGame(server);
  const captainPage = await openPhone(captain, { path: buildPaymentsPath(game) });
  const memberPage = await openPhone(member, { path: '/notifications' });

  await pressButton(captainPage, 'Send payment requests');

  await expectText(captainPage, '2 requests sent');
  await expectText(memberPage, 'Rohan requests ₹150');
});

test('a guest opens a shared pay link until it is revoked', async ({ openPhone, page, server }) => {
  const { captain, game } = await createSplitGame(server);
  const captainPage = await openPhone(captain, { path: buildPaymentsPath(game) });
  await selectShareAction(captainPage, 'Omkar Jadhav', 'Request');
  await pressButton(captainPage, 'Share pay link');

  await page.goto((await readSharedMessage(captainPage)).match(/http\S+/)[0]);
  await expect(page.getByRole('heading', { name: 'Omkar, your share is ₹150' })).toBeVisible();
  await pressButton(page, 'Copy');
  await expect(getButton(page, 'Copied')).toBeVisible();

  await selectShareAction(captainPage, 'Omkar Jadhav', 'Turn off the pay link');
  await expectText(captainPage, 'That pay link no longer works');
  expect((await page.reload()).status()).toBe(404);
});

test('a removed member still pays their dues', async ({ openPhone, server }) => {
  const { captain, game, group, member } = await createSplitGame(server);
  await removeMember(captain, group, member.membershipId);
  const page = await openPhone(member);

  await pressButton(page, 'Pay');
  await pressButton(page, 'I’ve paid');

  await expectText(page, 'You paid ₹150');
  await expect
    .poll(() => findStoredShare(server, game, member.membershipId))
    .toMatchObject({ status: 'claimed' });
});
