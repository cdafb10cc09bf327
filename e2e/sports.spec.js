import { getGame } from '../server/test/factories/games.js';
import {
  getButton,
  getSheet,
  getVisibleText,
  openTab,
  pressButton,
  pressButtons,
  selectOption,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { openScorer } from './support/matches.js';
import { createRallyMatch, scoreRallies } from './support/rallies.js';
import { finishMatch, openNextMatchForm } from './support/timedMatches.js';

const RALLY_MATCHES = [
  { sport: 'badminton', winningRallyCount: 21 },
  { sport: 'tennis', winningRallyCount: 24 },
  { sport: 'table_tennis', winningRallyCount: 11 },
  { sport: 'volleyball', winningRallyCount: 25 },
  { sport: 'pickleball', winningRallyCount: 11 },
];

function getGroup(page, name) {
  return page.getByRole('group', { name, exact: true });
}

async function readStoredMatch({ captain, game }) {
  return (await getGame(captain, game)).matches.at(-1);
}

function expectStoredMatch(matchDay, expected) {
  return expect.poll(() => readStoredMatch(matchDay)).toMatchObject(expected);
}

test('football is scored with a scorer and an assist, then corrected', async ({
  openPhone,
  server,
}) => {
  const { page, ...matchDay } = await openNextMatchForm({ openPhone, server }, 'football', 'live');
  await pressButtons(page, ['Start the clock', '+ Goal Wakad Utd']);
  await selectOption(page, 'Kabir Sethi', 'Scored by');
  await selectOption(page, 'Yash Pawar', 'Assist');
  await page.getByLabel('Minute', { exact: true }).fill('6');
  await pressButtons(page, ['Save goal', 'End half', 'Start 2nd half']);
  await pressButtons(page, ['End match', 'Leader wins: Wakad Utd', 'See scorecard']);
  await expect(getGroup(page, 'Yash Pawar, Goals 0, Assists 1')).toBeVisible();
  await expectStoredMatch(matchDay, { resultText: 'Wakad Utd won 1–0' });

  await pressButton(page, "Goal by Kabir, 6'");
  await selectOption(page, 'Pashan FC', 'Counts for');
  await selectOption(page, 'Lalit Negi', 'Scored by');
  await pressButton(page, 'Save goal');

  await expect(getButton(page, "Goal by Lalit, 6'")).toBeVisible();
  await expectStoredMatch(matchDay, { resultText: 'Pashan FC won 1–0' });
});

test('futsal goes through extra time to a shoot-out', async ({ openPhone, server }) => {
  const { page, ...matchDay } = await openNextMatchForm({ openPhone, server }, 'futsal', 'live');
  await selectOption(page, 'No break', 'Periods');
  await pressButtons(page, ['Start the clock', 'Full-time', 'Start extra time', 'End period']);
  await pressButtons(page, ['Start extra time 2', 'Full-time', 'Start shoot-out', 'Pashan FC']);

  await pressButtons(page, Array(3).fill(['Scored Pashan FC', 'Missed Wakad Utd']).flat());

  await expectStoredMatch(matchDay, { resultText: 'Pashan FC won 3–0 on penalties' });
});

test('hockey keeps a card, an own goal and its paused clock over a restart', async ({
  openPhone,
  server,
}) => {
  const { page, ...matchDay } = await openNextMatchForm({ openPhone, server }, 'hockey', 'live');
  await pressButtons(page, ['Start the clock', 'Own goal', 'Save own goal', 'Card']);
  await selectOption(page, 'Green card', 'Card');
  await pressButton(page, 'Save card');
  await expect(page.getByRole('timer')).not.toHaveText('00:00');
  await pressButton(page, 'Pause the clock');
  await getButton(page, 'Resume the clock').waitFor();
  const pausedText = await page.getByRole('timer').textContent();

  await page.reload();

  await expect(page.getByRole('timer')).toHaveText(pausedText);
  await expect(getButton(page, /^Green card for Wakad Utd/)).toBeVisible();
  await finishMatch(page);
  await expectStoredMatch(matchDay, { resultText: 'Wakad Utd won 1–0' });
});

test('basketball is scored by player and won in overtime', async ({ openPhone, server }) => {
  const { page, ...matchDay } = await openNextMatchForm(
    { openPhone, server },
    'basketball',
    'live',
  );
  await selectOption(page, 'No break', 'Periods');
  await pressButtons(page, ['Start the clock', '+3 Hawks', 'Kabir', '+2 Bisons', '+1 Bisons']);
  await pressButtons(page, ['Pause the clock', 'Full-time', 'Start overtime', '+3 Hawks', 'Kabir']);

  await finishMatch(page);

  await expect(getGroup(page, 'Kabir Sethi, Points 6, Three-pointers 2')).toBeVisible();
  await expect(getVisibleText(page, 'OT1')).toBeVisible();
  await expectStoredMatch(matchDay, { resultText: 'Hawks won 6–3' });
});

test('kabaddi derives a super tackle, and drops it when an earlier raid is removed', async ({
  openPhone,
  server,
}) => {
  const { page, ...matchDay } = await openNextMatchForm({ openPhone, server }, 'kabaddi', 'live');
  await pressButtons(page, ['Start the clock', 'Sagar']);
  await page.getByRole('switch', { name: 'Bonus' }).click();
  await pressButton(page, '4+ touches');
  await pressButton(getSheet(page), '4 touches');
  await expect(getGroup(page, 'Garuds raiding, 3 on the mat')).toBeVisible();
  await pressButtons(page, ['Empty No touch', 'Tackled +2 to Garuds']);
  await finishMatch(page);
  await expectStoredMatch(matchDay, { resultText: 'Mavale won 5–2' });

  await openTab(page, 'Raid by raid');
  await pressButtons(page, [/^4 touches and bonus by Sagar/, 'Remove']);

  await expectStoredMatch(matchDay, { resultText: 'Garuds won 1–0' });
});

test('a football result is entered later, and a goal is added to it', async ({
  openPhone,
  server,
}) => {
  const { page, ...matchDay } = await openNextMatchForm(
    { openPhone, server },
    'football',
    'result',
  );
  await pressButtons(page, ['Increase Wakad Utd goals', 'Increase Pashan FC goals']);
  await pressButtons(page, [/^Wakad Utd goal 1/, 'Yash Pawar']);
  await page.getByLabel('Wakad Utd goal 1 minute').fill('12’');
  await pressButton(page, 'Save 1–1 draw');
  await expect(getButton(page, "Goal by Yash, 12'")).toBeVisible();
  await expectStoredMatch(matchDay, { enteredLive: false, winner: 'draw' });

  await pressButtons(page, ['Add a goal', 'Save goal']);

  await expectStoredMatch(matchDay, { resultText: 'Wakad Utd won 2–1' });
});

for (const { sport, winningRallyCount } of RALLY_MATCHES) {
  test(`${sport} ends on its winning rally`, async ({ openPhone, server }) => {
    const steps = ['A'.repeat(winningRallyCount - 2)];
    const matchDay = await createRallyMatch(server, { sport, steps });
    const page = await openScorer(openPhone, matchDay.captain, matchDay.match);

    await scoreRallies(page, matchDay.match.teamA, 2);

    await expect(getButton(page, 'See scorecard')).toBeVisible();
    await expectStoredMatch(matchDay, { status: 'completed', winner: 'A' });
  });
}
