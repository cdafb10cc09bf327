import { generateEmail } from '../server/test/factories/users.js';
import {
  blockApi,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  pressButtons,
  readDevice,
  restartApp,
  selectOption,
  signIn,
} from './support/actions.js';
import { getScore } from './support/cricket.js';
import { expect, test } from './support/fixtures.js';
import { getStartTime } from './support/games.js';

async function signUp({ openPhone, server }, displayName) {
  const page = await openPhone();
  await signIn(page, server, generateEmail());
  await page.getByLabel('Your name').fill(displayName);
  await pressButton(page, 'Continue');
  return page;
}

/** Returns the invite code. */
async function createGroup(page) {
  await pressButton(page, 'Create a group');
  await page.getByLabel('Group name').fill('Baner Box Cricket');
  await page.getByLabel('UPI ID that collects the money').fill('rohan.k@okbank');
  await pressButtons(page, ['Create group', 'Copy']);
  return (await readDevice(page)).clipboardText;
}

async function joinGroup(page, inviteCode) {
  await pressButton(page, 'Join with code');
  await page.getByLabel('6-character code').fill(inviteCode);
  await pressButton(page, 'Join group');
  await expect(getVisibleText(page, '2 players · Cricket')).toBeVisible();
  await pressButton(page, 'Back');
}

async function addGuest(page) {
  await pressButton(page, 'Add guest');
  await page.getByLabel('Guest’s name').fill('Omkar Jadhav');
  await pressButton(page, 'Add to the group');
  await expect(getButton(page, 'Manage Omkar Jadhav')).toBeVisible();
}

/** Keeps the form's default start: tomorrow at 7:00. */
async function scheduleGame(page) {
  await openTab(page, 'Games');
  await pressButton(page, 'Schedule game');
  await page.getByLabel('Venue').fill('Green Box Turf, Baner');
  await page.getByLabel('Total cost').fill('900');
  await pressButtons(page, ['Schedule and notify group', 'Going']);
}

async function setClocks(server, pages, time) {
  server.clock.setNow(time);
  for (const page of pages) {
    await page.clock.setSystemTime(time);
    await restartApp(page);
  }
}

async function markAttendance(page) {
  await pressButtons(page, ['Open game', 'Mark attendance']);
  await page.getByRole('checkbox', { name: 'Omkar Jadhav' }).click();
  await pressButton(page, 'Save 3 present');
}

/** Rohan and Omkar bat first against Arjun, in a match of one over. */
async function startMatch(page) {
  await pressButtons(page, Array(7).fill('Decrease overs'));
  await selectOption(page, 'Falcons', 'Won by');
  await selectOption(page, 'Bowl', 'Chose to');
  await pressButtons(page, ['Pick openers and start', 'Start the match']);
}

async function scoreMatchAcrossRestart(page) {
  await pressButtons(page, ['1 run', 'Wide', '2 runs']);
  await expect(getScore(page, '4 for 0 after 0.2 overs')).toBeVisible();
  await restartApp(page);
  await pressButton(page, /^Live: Tigers v Falcons/);
  await expect(getScore(page, '4 for 0 after 0.2 overs')).toBeVisible();
  await pressButtons(page, [...Array(4).fill('0 runs'), 'Start the chase', '3 runs', '2 runs']);
}

async function expectScorecard(page) {
  await expect(page.getByRole('heading', { name: 'Falcons won by 1 wicket' })).toBeVisible();
  await expect(page.getByRole('row', { name: 'Arjun Nair not out 5 2' })).toBeVisible();
}

async function finishGame(page) {
  await pressButtons(page, ['Match options', /^Open game/, 'Finish game']);
  await expect(getVisibleText(page, '₹300 each for the whole booking')).toBeVisible();
}

async function payShare(page) {
  await expect(getVisibleText(page, 'You owe ₹300')).toBeVisible();
  await pressButtons(page, ['Pay', 'Pay ₹300 with a UPI app', 'I’ve paid']);
  expect((await readDevice(page)).openedUrls).toEqual([
    expect.stringContaining('upi://pay?pa=rohan.k@okbank&pn=Baner%20Box%20Cricket&am=300'),
  ]);
}

test('two new users complete a game, from sign-in to payment', async ({ openPhone, server }) => {
  const captainPage = await signUp({ openPhone, server }, 'Rohan Kulkarni');
  const memberPage = await signUp({ openPhone, server }, 'Arjun Nair');

  await test.step('create a group with a member and a guest', async () => {
    await joinGroup(memberPage, await createGroup(captainPage));
    await addGuest(captainPage);
  });

  await test.step('schedule a game and RSVP from Home', async () => {
    await scheduleGame(captainPage);
    await pressButton(memberPage, 'Going');
    await expect(captainPage.getByRole('heading', { name: '2 going' })).toBeVisible();
  });

  await test.step('mark attendance and select teams', async () => {
    await setClocks(server, [captainPage, memberPage], getStartTime(1));
    await markAttendance(captainPage);
    await pressButtons(captainPage, ['Start scoring', 'Use these teams']);
  });

  await test.step('score offline from the toss, across a restart', async () => {
    const restoreApi = await blockApi(captainPage, server);
    await startMatch(captainPage);
    await scoreMatchAcrossRestart(captainPage);
    await pressButton(captainPage, 'See scorecard');
    await expectScorecard(captainPage);
    await finishGame(captainPage);
    await restoreApi();
    // Skips the queue's backoff.
    await captainPage.reload();
  });

  await test.step('read the synced scorecard as the member', async () => {
    await openTab(memberPage, 'History');
    await pressButton(memberPage, /Won.*Tigers.*Falcons/);
    await expectScorecard(memberPage);
    await pressButtons(memberPage, ['Match options', /^Open game/]);
  });

  await test.step('pay the share and confirm it', async () => {
    await payShare(memberPage);
    await pressButtons(captainPage, [/^₹300 each/, 'Confirm, Arjun Nair']);
    await expect(getButton(captainPage, 'Arjun Nair ₹300 Paid')).toBeVisible();
    await expect(getVisibleText(memberPage, 'Paid')).toBeVisible();
  });
});
