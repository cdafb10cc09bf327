import { buildRallyEntries, buildWinners } from '../packages/domain/test/rallyFactories.js';
import { getGame } from '../server/test/factories/games.js';
import { createMember } from '../server/test/factories/groups.js';
import { postEvents } from '../server/test/factories/matches.js';
import { createSampleMatch } from '../server/test/factories/sampleMatch.js';
import {
  blockApi,
  getButton,
  getSheet,
  getVisibleText,
  pressButton,
  readDevice,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import {
  chooseMatchOption,
  createMatchDay,
  openLiveView,
  openMatchSetup,
  openScorer,
} from './support/matches.js';

const POINT_TO_A = 'Point to Chai Chargers';
const POINT_TO_B = 'Point to Misal Kings';

async function createBadmintonMatch(server, winners = '', rulesJson = {}) {
  const day = await createSampleMatch(server, { sport: 'badminton', rulesJson });
  return { ...day, match: await postEvents(day.captain, day.match, buildRallyEntries([winners])) };
}

/** Returns the winners of the stored rallies in the game's last match, for example "ABA". */
async function fetchRallyWinners({ captain, game }) {
  const match = (await getGame(captain, game)).matches.at(-1);
  const { body } = await captain.get(`/matches/${match.id}/events`);
  const rallies = body.matchLog.events.filter((event) => event.type === 'rally');
  return rallies.map((event) => event.payload.team).join('');
}

async function pressSixTimes(button) {
  for (let index = 0; index < 6; index += 1) await button.click();
}

test('a match started offline survives a restart and is sent', async ({ openPhone, server }) => {
  const day = await createMatchDay(server, { sport: 'badminton', names: ['Vikram Rathore'] });
  const page = await openMatchSetup(openPhone, day.captain, day.game);
  const restoreApi = await blockApi(page, server);
  await pressButton(page, 'Start singles match');
  await pressSixTimes(getButton(page, /Point to Vikram/));

  await page.reload();
  await expect(getButton(page, '8 to send')).toBeVisible();
  await pressButton(page, /Point to Vikram/);
  await restoreApi();

  await expect(getButton(page, 'Synced')).toBeVisible();
  expect(await fetchRallyWinners(day)).toHaveLength(7);
});

test('lost responses leave exactly six events', async ({ openPhone, server }) => {
  const day = await createBadmintonMatch(server);
  const page = await openScorer(openPhone, day.captain, day.match);
  await page.route('**/events', async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });

  await pressSixTimes(getButton(page, POINT_TO_A));
  await expect.poll(() => fetchRallyWinners(day)).toBe('AAAAAA');
  await expect(getButton(page, '6 to send')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  await expect(getButton(page, 'Synced')).toBeVisible();
  expect(await fetchRallyWinners(day)).toBe('AAAAAA');
});

test('after a takeover, refused events stay on the old phone and out of the log', async ({
  openPhone,
  server,
}) => {
  const day = await createBadmintonMatch(server);
  const oldPhone = await openScorer(openPhone, day.captain, day.match);
  await pressButton(oldPhone, POINT_TO_A);
  await expect.poll(() => fetchRallyWinners(day)).toBe('A');
  const restoreApi = await blockApi(oldPhone, server);
  await pressSixTimes(getButton(oldPhone, POINT_TO_A));

  const newPhone = await openLiveView(openPhone, day.captain, day.match);
  await pressButton(newPhone, 'Take over');
  await pressButton(newPhone, 'Take over scoring');
  await pressButton(newPhone, POINT_TO_B);
  await restoreApi();

  await expect(getVisibleText(oldPhone, 'You’re scoring on another phone')).toBeVisible();
  await pressButton(oldPhone, '6 not saved');
  await expect(getVisibleText(oldPhone, '6 rallies')).toBeVisible();

  await chooseMatchOption(newPhone, 'End match');
  await pressButton(newPhone, 'No result');
  await expect(getVisibleText(oldPhone, 'No result')).toBeVisible();
  await pressButton(oldPhone, 'Retry');
  await expect(getSheet(oldPhone).getByRole('alert')).toContainText('no longer fit');
  await pressButton(oldPhone, 'Discard');
  await expect(getSheet(oldPhone)).toBeHidden();
  expect(await fetchRallyWinners(day)).toBe('AB');
});

test('a member watches, takes the handover and finishes the match', async ({
  openPhone,
  server,
}) => {
  const { captain, group, match } = await createBadmintonMatch(server, buildWinners(20, 9));
  const member = await createMember(server, group, { displayName: 'Sneha Kale' });
  const memberPhone = await openLiveView(openPhone, member, match);
  await expect(getButton(memberPhone, 'View only')).toBeVisible();
  const captainPhone = await openScorer(openPhone, captain, match);
  await pressButton(captainPhone, POINT_TO_B);

  await chooseMatchOption(captainPhone, 'Hand over scoring');
  await pressButton(captainPhone, 'Sneha Kale');
  await expect(getVisibleText(captainPhone, 'Sneha is scoring')).toBeVisible();
  await pressButton(memberPhone, POINT_TO_A);

  await expect(getVisibleText(captainPhone, 'Chai Chargers won 21–10')).toBeVisible();
});

test('the leader wins at 14–11, and the next match keeps teams and rules', async ({
  openPhone,
  server,
}) => {
  const { captain, game, match } = await createBadmintonMatch(server, buildWinners(14, 11), {
    setsToWin: 2,
  });
  const page = await openScorer(openPhone, captain, match);

  await chooseMatchOption(page, 'End match');
  await pressButton(page, 'Leader wins: Chai Chargers');
  await pressButton(page, 'Next match');
  await pressButton(page, 'Start singles match');

  await expect(getButton(page, 'Synced')).toBeVisible();
  expect((await getGame(captain, game)).matches).toMatchObject([
    { resultText: 'Chai Chargers won 14–11' },
    { status: 'live', players: match.players, rulesJson: { setsToWin: 2 } },
  ]);
});

test('late arrivals come from the roster or as a new guest', async ({ openPhone, server }) => {
  const { captain, match } = await createSampleMatch(server);
  const page = await openScorer(openPhone, captain, match);

  await chooseMatchOption(page, 'Add a late player');
  await pressButton(page, 'Imran Shaikh');
  await chooseMatchOption(page, 'Add a late player');
  await pressButton(page, 'New guest');
  await page.getByLabel('Guest’s name').fill('Joel D’Souza');
  await pressButton(page, 'Add to the group');

  await expect(getVisibleText(page, 'Added to Misal Kings')).toBeVisible();
  await expect(getButton(page, 'Synced')).toBeVisible();
  const { rows } = await server.pool.query(
    'SELECT team FROM match_players WHERE match_id = $1 ORDER BY team',
    [match.id],
  );
  expect(rows.map((row) => row.team)).toEqual(['A', 'A', 'B', 'B']);
});

test('deleting a match from its scorecard also closes its scorer', async ({
  openPhone,
  server,
}) => {
  const { captain, game, match } = await createBadmintonMatch(server, 'ABA');
  const page = await openScorer(openPhone, captain, match);
  await chooseMatchOption(page, 'Scorecard');

  await chooseMatchOption(page, 'Delete match');
  await pressButton(page, 'Delete match');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect.poll(async () => (await getGame(captain, game)).matches).toEqual([]);
});

test('the live page follows the score until its link is turned off', async ({
  openPhone,
  page: livePage,
  server,
}) => {
  const { captain, match } = await createBadmintonMatch(server, 'ABA');
  const phone = await openScorer(openPhone, captain, match);
  await chooseMatchOption(phone, /^Share live link/);
  await expect.poll(async () => (await readDevice(phone)).sharedItems).toHaveLength(1);
  const [{ message }] = (await readDevice(phone)).sharedItems;
  await livePage.goto(message.split(' ').at(-1));

  await pressButton(phone, POINT_TO_A);
  await expect(livePage.getByRole('cell', { name: '3–1' })).toBeVisible();
  await chooseMatchOption(phone, 'Turn off live link');

  await expect(livePage.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
});
