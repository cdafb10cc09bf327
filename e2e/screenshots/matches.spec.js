import { buildCricketEntries } from '../../packages/domain/test/cricketFactories.js';
import {
  buildLoveGames,
  buildRallyEntries,
  buildWinners,
} from '../../packages/domain/test/rallyFactories.js';
import {
  buildRaid,
  buildScore,
  PERIOD_ENDED,
  PERIOD_STARTED,
} from '../../packages/domain/test/timedFactories.js';
import { createMember } from '../../server/test/factories/groups.js';
import {
  buildPlayers,
  createLivePath,
  createMatch,
  handOverScoring,
  postEvents,
} from '../../server/test/factories/matches.js';
import { getButton, getVisibleText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import {
  chooseMatchOption,
  createMatchDay,
  openLiveView,
  openMatchSetup,
  openScorer,
} from '../support/matches.js';
import { captureScreen, captureSheet } from '../support/screenshots.js';

const NAMES = [
  'Arjun Nair',
  'Karthik Iyer',
  'Aditya Deshmukh',
  'Farhan Qureshi',
  'Vikram Rathore',
  'Imran Shaikh',
  'Harpreet Gill',
  'Nikhil Joshi',
  'Tejas Patil',
  'Omkar Jadhav',
  'Venkatanarasimha Rajuvaripeta',
];
const BOWLED = { wicketType: 'bowled' };
const WIDE = { extraType: 'wide' };
const FIRST_INNINGS = [1, 4, 0, 6, BOWLED, 2, WIDE, 1, 1, 4, 2, 0, 1, 1, BOWLED, 6, 1, 4, 2];
const CHASE = [4, 1, 6, 0, 2, 1, BOWLED, 1, WIDE, 6, 4, 2, 0, 1, 4, 1];

async function playMatch({ captain, game, playerIds }, buildEntries, { sideSize = 5, ...fields }) {
  const players = buildPlayers({
    A: playerIds.slice(0, sideSize),
    B: playerIds.slice(5, 5 + sideSize),
  });
  const match = await createMatch(captain, game, { players, ...fields });
  return postEvents(captain, match, buildEntries(match));
}

function playCricket(day, steps) {
  return playMatch(day, (match) => buildCricketEntries(match, steps), {
    rulesJson: { overCount: 3 },
  });
}

async function createChase(server) {
  const day = await createMatchDay(server, { names: NAMES });
  const member = await createMember(server, day.group, { displayName: 'Sameer Rao' });
  return { ...day, member, match: await playCricket(day, [...FIRST_INNINGS, ...CHASE]) };
}

test('the scorer’s menu and sheets', async ({ openPhone, server }) => {
  const { captain, match } = await createChase(server);
  const page = await openScorer(openPhone, captain, match);
  await pressButton(page, 'Match options');
  await captureSheet(page, 'matches-menu');
  await chooseMatchOption(page, 'Add a late player');
  await captureSheet(page, 'matches-late-player');
  await chooseMatchOption(page, 'End match');
  await captureSheet(page, 'matches-end');
  await chooseMatchOption(page, 'Delete match');
  await captureSheet(page, 'matches-delete');
  await chooseMatchOption(page, 'Hand over scoring');
  await captureScreen(page, 'matches-hand-over');
  await page.context().setOffline(true);
  await expect(getButton(page, 'Keep scoring')).toBeVisible();
  await captureSheet(page, 'matches-hand-over-offline');
  await pressButton(page, '1 run');
  await captureScreen(page, 'matches-scorer-offline');
  await pressButton(page, '3 runs');
  await captureScreen(page, 'matches-over');
  await page.context().setOffline(false);
  await expect(getButton(page, 'Synced')).toBeVisible();
  await pressButton(page, 'See scorecard');
  await captureScreen(page, 'matches-scorecard');
  await pressButton(page, 'Back');
  await pressButton(page, 'Next match');
  await captureScreen(page, 'matches-setup');
});

test('view only, takeover and refused events', async ({ openPhone, server }) => {
  const { captain, game, member, match } = await createChase(server);
  await handOverScoring(captain, match, member.membershipId);
  const page = await openLiveView(openPhone, captain, match);
  await expect(getButton(page, 'View only')).toBeVisible();
  await captureScreen(page, 'matches-view-only');
  await pressButton(page, 'Take over');
  await captureScreen(page, 'matches-take-over');
  await pressButton(page, 'Take over scoring');

  await expect(getButton(page, '1 run')).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, '1 run');
  await pressButton(page, '2 runs');
  await server.pool.query('UPDATE matches SET scorer_id = $2 WHERE id = $1', [
    match.id,
    member.membershipId,
  ]);
  await page.context().setOffline(false);
  await pressButton(page, '2 not saved');
  await captureSheet(page, 'matches-refused');

  await captain.delete(`/games/${game.id}/matches/${match.id}`);
  await expect(getVisibleText(page, 'This match is gone')).toBeVisible();
  await captureScreen(page, 'matches-deleted');
});

test('a game’s matches', async ({ openPhone, server }) => {
  const day = await createMatchDay(server, { names: NAMES });
  await playCricket(day, [...FIRST_INNINGS, ...CHASE, 4]);
  await playCricket(day, [...FIRST_INNINGS, ...CHASE, 0, 1, 0]);
  await playCricket(day, [...FIRST_INNINGS, ...CHASE, BOWLED, 6]);
  await playCricket(day, CHASE);
  const page = await openPhone(day.captain, { path: `/games/${day.game.id}` });
  await expect(getVisibleText(page, '4 matches')).toBeVisible();
  await captureScreen(page, 'matches-game-list');
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Live: /)).toBeVisible();
  await captureScreen(page, 'matches-home-card');
});

test('a result entered later', async ({ openPhone, server }) => {
  const { captain, game } = await createMatchDay(server, {
    sport: 'football',
    groupName: 'Saturday Sevens',
  });
  const page = await openMatchSetup(openPhone, captain, game, 'result');
  await getButton(page, /^Increase/)
    .first()
    .click();
  await captureScreen(page, 'matches-result-form');
  await pressButton(page, /^Save/);
  await expect(getVisibleText(page, 'Entered after the game')).toBeVisible();
  await captureScreen(page, 'matches-result-scorecard');
});

test('the live page of a cricket match', async ({ page, server }) => {
  const day = await createChase(server);
  await page.goto(server.url + (await createLivePath(day.captain, day.match)));
  await captureScreen(page, 'matches-live-page-cricket');
  const finishedMatch = await playCricket(day, [...FIRST_INNINGS, ...CHASE, 4]);
  await page.goto(server.url + (await createLivePath(day.captain, finishedMatch)));
  await captureScreen(page, 'matches-live-page-finished');
});

const LIVE_PAGES = {
  football: {
    groupName: 'Saturday Sevens',
    teamA: 'Wakad Utd',
    teamB: 'Pashan FC',
    buildEntries: (ids) => [
      PERIOD_STARTED,
      buildScore('A', { scorerId: ids[1], clock: '6' }),
      buildScore('B', { scorerId: ids[5], clock: '14' }),
      buildScore('A', { scorerId: ids[2], clock: '21' }),
      PERIOD_ENDED,
      PERIOD_STARTED,
    ],
  },
  kabaddi: {
    groupName: 'Kothrud Kabaddi',
    teamA: 'Mavale',
    teamB: 'Garuds',
    buildEntries: (ids) => [
      PERIOD_STARTED,
      buildRaid('A', { scorerId: ids[1], points: 2, clock: '1' }),
      buildRaid('B', { scorerId: ids[5], points: 1, clock: '1' }),
    ],
  },
  badminton: {
    groupName: 'Aundh Shuttlers',
    teamA: 'Rohan and Arjun',
    teamB: 'Vikram and Imran',
    sideSize: 2,
    rulesJson: { setsToWin: 2 },
    buildEntries: () =>
      buildRallyEntries([buildWinners(21, 17), buildWinners(18, 21), buildWinners(14, 11)]),
  },
  tennis: {
    groupName: 'Deccan Tennis Crew',
    teamA: 'Rohan',
    teamB: 'Vikram',
    sideSize: 1,
    buildEntries: () => buildRallyEntries([buildLoveGames('ABAABAB'), 'ABABB']),
  },
};

for (const [sport, { groupName, buildEntries, ...fields }] of Object.entries(LIVE_PAGES)) {
  test(`the live page of a ${sport} match`, async ({ page, server }) => {
    const day = await createMatchDay(server, { sport, groupName, names: NAMES });
    const match = await playMatch(day, () => buildEntries(day.playerIds), fields);
    await page.goto(server.url + (await createLivePath(day.captain, match)));
    await expect(page.getByText('Open Toli')).toBeVisible();
    await captureScreen(page, `matches-live-page-${sport}`);
  });
}
