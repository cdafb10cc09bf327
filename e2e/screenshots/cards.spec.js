import { mkdir, writeFile } from 'node:fs/promises';
import { buildWinners } from '../../packages/domain/test/rallyFactories.js';
import { MATCH_ENDED } from '../../packages/domain/test/timedFactories.js';
import { finishGame } from '../../server/test/factories/games.js';
import {
  blockApi,
  getButton,
  getSheet,
  getVisibleText,
  pressButton,
  selectOption,
} from '../support/actions.js';
import { createCardMatch, openCard, pickCandidate, saveCard } from '../support/cards.js';
import { createCricketMatch } from '../support/cricket.js';
import { test } from '../support/fixtures.js';
import { openScorecard } from '../support/matches.js';
import { createRallyMatch } from '../support/rallies.js';
import { captureScreen } from '../support/screenshots.js';
import { listFootballEvents, listKabaddiEvents } from '../support/timedEvents.js';
import { createTimedMatch, openNextMatchForm } from '../support/timedMatches.js';

const OUTPUT_DIRECTORY = 'screenshots/cards';
const VARIANTS = [
  ['Black', 'Post'],
  ['Yellow', 'Post'],
  ['White', 'Post'],
  ['Black', 'Story'],
];

/** Writes the images that Save exports to `<name>-<colour>-<format>.png`. */
async function exportCards(page, name) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [color, format] of VARIANTS) {
    await selectOption(page, color);
    await selectOption(page, format);
    const path = `${OUTPUT_DIRECTORY}/${name}-${color}-${format}.png`.toLowerCase();
    await writeFile(path, await saveCard(page));
  }
}

test.describe('exported card', () => {
  test('of a batter and of a bowler', async ({ openPhone, server }) => {
    const matchDay = await createCardMatch(server);
    const page = await openCard(openPhone, matchDay, matchDay.arjunId);
    await exportCards(page, 'cricket');
    await pressButton(page, 'Change player');
    await pickCandidate(page, 'Karthik Iyer');
    await exportCards(page, 'bowler');
  });

  for (const [sport, listEvents] of [
    ['football', listFootballEvents],
    ['kabaddi', listKabaddiEvents],
  ]) {
    test(`of ${sport}`, async ({ openPhone, server }) => {
      const matchDay = await createTimedMatch(server, sport, (ids) => [
        ...listEvents(ids),
        MATCH_ENDED,
      ]);
      await exportCards(await openCard(openPhone, matchDay, matchDay.playerIds[1]), sport);
    });
  }

  test('of badminton', async ({ openPhone, server }) => {
    const matchDay = await createRallyMatch(server, {
      sport: 'badminton',
      rulesJson: { setsToWin: 2, pointsPerSet: 21, finalSetPoints: 21, pointCap: 30 },
      steps: [buildWinners(21, 17), buildWinners(18, 21), buildWinners(21, 16)],
    });
    await exportCards(await openCard(openPhone, matchDay, matchDay.playerIds[1]), 'badminton');
  });

  test('of a draw with only a result', async ({ openPhone, server }) => {
    const totals = [
      { team: 'A', points: 2 },
      { team: 'B', points: 2 },
    ];
    const matchDay = await createTimedMatch(
      server,
      'hockey',
      () => [{ type: 'result_entered', payload: { totals } }],
      { enteredLive: false },
    );
    await exportCards(await openCard(openPhone, matchDay, matchDay.playerIds[5]), 'draw');
  });

  test('of no result, with long and Devanagari names', async ({ openPhone, server }) => {
    const matchDay = await createCricketMatch(server, {
      names: ['Venkatanarasimha Subramaniam Krishnamurthy', 'श्रीकृष्ण कुलकर्णी', 'Om Naik'],
      steps: [1, 4, 6, 2, 4, { type: 'match_ended', payload: { ending: 'no_result' } }],
    });
    const page = await openCard(openPhone, matchDay, matchDay.playerIds[1]);
    await exportCards(page, 'long-name');
    await pressButton(page, 'Change player');
    await pickCandidate(page, 'श्रीकृष्ण कुलकर्णी');
    await exportCards(page, 'devanagari');
  });
});

test('picking and posting', async ({ openPhone, server }) => {
  const { captain, group, game, match } = await createCardMatch(server);
  await finishGame(captain, game);
  const gamePage = await openPhone(captain, { path: `/games/${game.id}` });
  const page = await openScorecard(openPhone, captain, match);
  await pressButton(page, 'Share scorecard');
  await captureScreen(page, 'cards-share-scorecard');
  await pressButton(getSheet(page), /^Post to group/);
  await getButton(gamePage, /^You shared the scorecard/).waitFor();
  await captureScreen(gamePage, 'cards-game-shared');

  await pressButton(page, 'Pick Player of the Match');
  await captureScreen(page, 'cards-candidates');
  await pickCandidate(page, 'Arjun Nair');
  await getVisibleText(page, `Posted to ${group.name}`).waitFor({ state: 'hidden' });
  await captureScreen(page, 'cards-post');
  await pressButton(page, 'Post to group');
  await getButton(gamePage, 'Share card').waitFor();
  await captureScreen(gamePage, 'cards-game-posted');
  await selectOption(page, 'Story');
  await selectOption(page, 'Yellow');
  await captureScreen(page, 'cards-story');
  await pressButton(page, 'Close');
  await captureScreen(page, 'cards-scorecard');
  await page.goto(`/groups/${group.id}`);
  await getVisibleText(page, 'Arjun Nair').waitFor();
  await captureScreen(page, 'cards-group-games');
});

test('denied gallery and failed upload', async ({ openPhone, server }) => {
  const matchDay = await createCardMatch(server);
  const page = await openCard(openPhone, matchDay, matchDay.karthikId, {
    permissions: { gallery: false },
  });
  await pressButton(page, 'Save');
  await captureScreen(page, 'cards-save-denied');
  await blockApi(page, server);
  await pressButton(page, 'Post to group');
  await getButton(page, 'Retry post').waitFor();
  await captureScreen(page, 'cards-upload-failed');
});

test('card before the pick', async ({ openPhone, server }) => {
  const { captain, game, match } = await createCardMatch(server);
  const page = await openPhone(captain, { path: `/games/${game.id}/matches/${match.id}/card` });
  await getVisibleText(page, 'No match card yet').waitFor();
  await captureScreen(page, 'cards-unavailable');
});

test('pick in the result form', async ({ openPhone, server }) => {
  const { page } = await openNextMatchForm({ openPhone, server }, 'football', 'result');
  await pressButton(page, /^Player of the Match/);
  await pickCandidate(page, 'Kabir Sethi');
  await captureScreen(page, 'cards-result-form');
});
