import { pickPlayerOfMatch } from '../../server/test/factories/cards.js';
import { getSheet, pressButton } from './actions.js';
import { createCricketMatch } from './cricket.js';

const NAMES = [
  ...['Arjun Nair', 'Karthik Iyer', 'Aditya Deshmukh', 'Farhan Qureshi', 'Vikram Rathore'],
  ...['Harpreet Gill', 'Imran Shaikh', 'Tejas Patil', 'Sameer Ranade'],
];
const BOWLED = { wicketType: 'bowled' };
const FIRST_INNINGS_OVERS = [
  [4, 6, 1, 4, 6, 2],
  [BOWLED, 1, BOWLED, 4, 2, BOWLED],
  [6, 4, 6, 1, 4, 6],
];
const CHASE_RUNS = [1, 4, 2, 6, 2, 1, 4, 6, 2, 6, 4, 1, 2, 4, 2, 4, 2, 6];
const CHASE_ANGLES_DEG = [
  300, 292, 40, 100, 205, 15, 256, 122, 330, 142, 240, 75, 170, 318, 225, 200, 58, 162,
];

/** Creates a finished cricket match with the ids of its best batter and its best bowler. */
export async function createCardMatch(server) {
  const matchDay = await createCricketMatch(server, {
    names: NAMES,
    rules: { overCount: 3, tossWinner: 'B' },
    buildSteps: (playerIds) => [
      ...FIRST_INNINGS_OVERS[0],
      { type: 'bowler_changed', payload: { bowlerId: playerIds[2] } },
      ...FIRST_INNINGS_OVERS.slice(1).flat(),
      ...CHASE_RUNS.map((runs, index) => ({ runs, angleDeg: CHASE_ANGLES_DEG[index] })),
    ],
  });
  const [, arjunId, karthikId] = matchDay.playerIds;
  return { ...matchDay, arjunId, karthikId };
}

export function getCardImage(page) {
  return page.getByRole('img', { name: /^Match card\./ });
}

/** Picks `membershipId` through the API, and opens the card as the captain. */
export async function openCard(openPhone, { captain, match }, membershipId, device) {
  await pickPlayerOfMatch(captain, match, membershipId);
  const path = `/games/${match.gameId}/matches/${match.id}/card`;
  const page = await openPhone(captain, { path, device });
  await getCardImage(page).waitFor();
  return page;
}

export function pickCandidate(page, name) {
  return getSheet(page).getByRole('radio', { name }).click();
}

/** Presses Save, and returns the PNG that reached the gallery. */
export async function saveCard(page) {
  const imageIndex = await page.evaluate(() => window.simulatedDevice.savedImages.length);
  await pressButton(page, 'Save');
  const handle = await page.waitForFunction(
    (index) => window.simulatedDevice.savedImages[index],
    imageIndex,
  );
  const [, base64] = (await handle.jsonValue()).split(',');
  return Buffer.from(base64, 'base64');
}
