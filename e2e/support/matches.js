import { handOverScoring } from '../../server/test/factories/matches.js';
import { getButton, getSheet, pressButton } from './actions.js';

export { createMatchDay } from '../../server/test/factories/matches.js';

function getMatchPath(match) {
  return `/games/${match.gameId}/matches/${match.id}`;
}

/** Opens the sport's form for the first match of `game`, with the suggested teams. */
export async function openMatchSetup(openPhone, captain, game, mode = 'live') {
  const page = await openPhone(captain, { path: `/games/${game.id}/new-match?mode=${mode}` });
  await pressButton(page, 'Use these teams');
  return page;
}

/** Opens the live screen of a match from the server factories, without its lock. */
export function openLiveView(openPhone, account, match) {
  return openPhone(account, { path: `${getMatchPath(match)}/live` });
}

/** Like openLiveView, with the lock. A handover frees it for the first of the captain's phones. */
export async function openScorer(openPhone, captain, match) {
  if (match.status === 'live') await handOverScoring(captain, match, captain.membershipId);
  return openLiveView(openPhone, captain, match);
}

export function openScorecard(openPhone, account, match) {
  return openPhone(account, { path: getMatchPath(match) });
}

/** Presses the item `name` in the menu of a scorer or a scorecard. */
export async function chooseMatchOption(page, name) {
  await getSheet(page).waitFor({ state: 'hidden' });
  await pressButton(page, 'Match options');
  await pressButton(getSheet(page), name);
}

export function waitForSync(page) {
  return getButton(page, 'Synced').waitFor();
}
