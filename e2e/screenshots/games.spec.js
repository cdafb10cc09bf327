import { addDuration, HOUR_MS } from '../../server/src/clock.js';
import {
  cancelGame,
  createGame,
  finishGame,
  setRsvp,
  updateGame,
} from '../../server/test/factories/games.js';
import { createGroup, createGuest } from '../../server/test/factories/groups.js';
import { buildPlayers, createMatch, postEvents } from '../../server/test/factories/matches.js';
import { setUsage } from '../../server/test/factories/plans.js';
import { getButton, getSheet, getVisibleText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import {
  createSampleGame,
  createSampleRoster,
  getStartTime,
  setReplies,
} from '../support/games.js';
import { captureScreen, captureSheet } from '../support/screenshots.js';

const LONG_NAMES = ['Venkatanarasimha Subramaniam', 'Lakshmi Narayanan', 'ऋषिकेश देशपांडे'];

async function recordCricketResult({ captain, ids }, game, runs) {
  const players = buildPlayers({ A: [ids.Rohan, ids.Arjun], B: [ids.Vikram, ids.Imran] });
  const match = await createMatch(captain, game, { players, rulesJson: { overCount: 8 } });
  const scores = {
    A: { runs: runs.A, wickets: 3, legalBallCount: 46 },
    B: { runs: runs.B, wickets: 5, legalBallCount: 48 },
  };
  const payload = { battingFirst: 'B', playersPerSide: 7, scores, performances: [] };
  await postEvents(captain, match, [{ type: 'result_entered', payload }]);
}

test('Games tab and form', async ({ openPhone, server }) => {
  const sampleRoster = await createSampleRoster(server);
  const { group, captain } = sampleRoster;
  await createSampleGame(sampleRoster, { isRepeating: true });
  await createSampleGame(sampleRoster, { startsAt: getStartTime(4, '21:00') });
  const lastGame = await createSampleGame(sampleRoster, { startsAt: getStartTime(-6) });
  await recordCricketResult(sampleRoster, lastGame, { A: 89, B: 86 });
  await createSampleGame(sampleRoster, { startsAt: getStartTime(-13), totalCostPaise: null });
  const page = await openPhone(captain, { path: `/groups/${group.id}` });
  await expect(getVisibleText(page, 'Results')).toBeVisible();
  await getButton(page, /^Reply for/)
    .first()
    .click();
  await pressButton(getSheet(page), 'Going');
  await captureScreen(page, 'games-tab');

  await pressButton(page, 'Schedule game');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await captureScreen(page, 'games-form');
  await pressButton(page, 'Sport: Cricket');
  await captureSheet(page, 'games-form-sport');
  await pressButton(page, /^Player cap/);
  await captureSheet(page, 'games-form-cap');
});

test('a group’s first game', async ({ openPhone, server }) => {
  const { group, captain } = await createGroup(server);
  const page = await openPhone(captain, { path: `/groups/${group.id}` });
  await expect(getVisibleText(page, 'No games yet')).toBeVisible();
  await captureScreen(page, 'games-tab-empty');

  await pressButton(page, 'Schedule game');
  await pressButton(page, 'Schedule and notify group');
  await captureScreen(page, 'games-form-invalid');

  const game = await createGame(captain, group, { startsAt: getStartTime(1), isRepeating: true });
  await setUsage(server, captain, { gamesCreated: 5 });
  await cancelGame(captain, game);
  await pressButton(page, 'Close');
  await expect(getVisibleText(page, 'The weekly game is paused')).toBeVisible();
  await captureScreen(page, 'games-tab-paused');

  await pressButton(page, /Cancelled/);
  await captureScreen(page, 'games-detail-cancelled');
});

test('Game detail for a captain', async ({ openPhone, server }) => {
  const sampleRoster = await createSampleRoster(server);
  const game = await createSampleGame(sampleRoster, { isRepeating: true });
  const page = await openPhone(sampleRoster.captain, { path: `/games/${game.id}` });
  await pressButton(page, 'Going');
  await captureScreen(page, 'games-detail');
  await pressButton(page, /yet to reply/);
  await captureSheet(page, 'games-replies');
  await pressButton(page, 'Game options');
  await captureScreen(page, 'games-menu');
  await pressButton(page, /^Skip this week/);
  await captureSheet(page, 'games-skip');

  await pressButton(page, 'Game options');
  await pressButton(page, 'Edit or move game');
  await captureScreen(page, 'games-edit');
  await pressButton(page, 'Close');

  await setReplies(sampleRoster, game, 'going', ['Sameer', 'Tejas', 'Gaurav', 'Rahul']);
  await expect(getButton(page, /2 on the waitlist/)).toBeVisible();
  await pressButton(page, 'Mark attendance');
  await page.getByRole('checkbox', { name: 'Tejas Patil' }).click();
  await page.getByRole('checkbox', { name: 'Gaurav Sawant' }).click();
  await captureScreen(page, 'games-attendance');
  await pressButton(page, 'Save 14 present');

  await recordCricketResult(sampleRoster, game, { A: 53, B: 52 });
  await recordCricketResult(sampleRoster, game, { A: 47, B: 58 });
  await recordCricketResult(sampleRoster, game, { A: 64, B: 61 });
  await expect(getVisibleText(page, 'Chargers lead 2–1')).toBeVisible();
  await captureScreen(page, 'games-detail-matches');
});

test('Game detail for a member', async ({ openPhone, server }) => {
  const sampleRoster = await createSampleRoster(server);
  const { captain, members } = sampleRoster;
  const game = await createSampleGame(sampleRoster, { playerCap: 10 });
  const page = await openPhone(members.Gaurav, { path: `/games/${game.id}` });
  await expect(getButton(page, 'Join waitlist')).toBeVisible();
  await captureScreen(page, 'games-detail-full');

  await pressButton(page, 'Join waitlist');
  await captureScreen(page, 'games-detail-waitlisted');

  await updateGame(captain, game, { startsAt: addDuration(Date.now(), -HOUR_MS), playerCap: 12 });
  await expect(getVisibleText(page, 'Replies are closed')).toBeVisible();
  await captureScreen(page, 'games-detail-started');

  await finishGame(captain, game);
  await expect(getVisibleText(page, 'Finished')).toBeVisible();
  await captureScreen(page, 'games-detail-finished');
});

test('a roster of 150 with long names', async ({ openPhone, server }) => {
  const { group, captain } = await createGroup(server, {
    name: 'Hinjewadi Phase 3 Tech Park Weekend Kabaddi League',
    owner: { plan: 'club' },
  });
  const game = await createGame(captain, group, {
    sport: 'kabaddi',
    venue: 'Shree Shiv Chhatrapati Sports Complex, Hall 2, Mahalunge Road, Balewadi',
    startsAt: getStartTime(-1, '22:30'),
  });
  for (let index = 1; index < 150; index += 1) {
    const guestId = await createGuest(
      captain,
      group,
      `${LONG_NAMES[index % LONG_NAMES.length]} ${index}`,
    );
    await setRsvp(captain, game, index < 100 ? 'going' : 'not_going', guestId);
  }
  const page = await openPhone(captain, { path: `/games/${game.id}` });
  await expect(getButton(page, 'Mark attendance')).toBeVisible();
  await captureScreen(page, 'games-detail-large');
  await pressButton(page, 'Mark attendance');
  await captureSheet(page, 'games-attendance-large');
});
