import {
  createFinishedMatch,
  pickPlayerOfMatch,
  postCard,
} from '../server/test/factories/cards.js';
import { createMember } from '../server/test/factories/groups.js';
import {
  blockApi,
  getButton,
  getVisibleText,
  pressButton,
  pressButtons,
  selectOption,
} from './support/actions.js';
import {
  createCardMatch,
  getCardImage,
  openCard,
  pickCandidate,
  saveCard,
} from './support/cards.js';
import { expect, test } from './support/fixtures.js';
import { openScorecard } from './support/matches.js';
import { openNextMatchForm } from './support/timedMatches.js';

function readPngSize(png) {
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}

test('a captain picks a player and saves their card in both sizes', async ({
  openPhone,
  server,
}) => {
  const { captain, match } = await createCardMatch(server);
  const page = await openScorecard(openPhone, captain, match);

  await pressButton(page, 'Pick Player of the Match');
  await pickCandidate(page, 'Arjun Nair');

  await expect(getCardImage(page)).toContainText('ARJUN NAIR');
  expect(readPngSize(await saveCard(page))).toEqual({ width: 1080, height: 1350 });
  await selectOption(page, 'Story');
  expect(readPngSize(await saveCard(page))).toEqual({ width: 1080, height: 1920 });
});

test('a card whose upload failed reaches a member after a retry', async ({ openPhone, server }) => {
  const matchDay = await createCardMatch(server);
  const member = await createMember(server, matchDay.group);
  const memberPage = await openPhone(member, { path: `/games/${matchDay.game.id}` });
  const page = await openCard(openPhone, matchDay, matchDay.arjunId);
  const restoreApi = await blockApi(page, server);
  await pressButton(page, 'Post to group');
  await getButton(page, 'Retry post').waitFor();
  await restoreApi();

  const imageResponse = memberPage.waitForResponse(/\/media\/.+\.jpg$/);
  await pressButton(page, 'Retry post');

  expect((await imageResponse).status()).toBe(200);
  await expect(getVisibleText(memberPage, 'Posted to group')).toBeVisible();
  await expect(getVisibleText(memberPage, '58* off 17 balls')).toBeVisible();
});

test('a correction removes the posted card from a member’s phone', async ({
  openPhone,
  server,
}) => {
  const { captain, group, match, vikramId } = await createFinishedMatch(server);
  await pickPlayerOfMatch(captain, match, vikramId);
  await postCard(captain, match);
  const member = await createMember(server, group);
  const memberPage = await openPhone(member, { path: `/games/${match.gameId}` });
  await expect(getVisibleText(memberPage, 'Posted to group')).toBeVisible();
  const page = await openScorecard(openPhone, captain, match);

  await pressButtons(page, [/^Goal by Vikram/, 'Remove']);

  await expect(getButton(memberPage, /^Rohan shared the scorecard/)).toContainText('Match drawn');
  await expect(getVisibleText(memberPage, 'Posted to group')).toBeHidden();
});

test('a pick in the result form is saved with the result', async ({ openPhone, server }) => {
  const { page } = await openNextMatchForm({ openPhone, server }, 'football', 'result');
  await pressButton(page, /^Player of the Match/);
  await pickCandidate(page, 'Kabir Sethi');

  const pickResponse = page.waitForResponse(/\/player-of-match$/);
  await pressButton(page, /^Save/);
  await pressButton(page, 'Make match card');

  expect((await pickResponse).status()).toBe(200);
  await expect(getCardImage(page)).toHaveAccessibleName(
    'Match card. Player of the Match: Kabir Sethi. Match drawn.',
  );
});
