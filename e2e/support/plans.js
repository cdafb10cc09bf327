import { createGame } from '../../server/test/factories/games.js';
import { createGroup } from '../../server/test/factories/groups.js';
import { createOwnedGroup } from '../../server/test/factories/plans.js';
import { getVisibleText, pressButton } from './actions.js';
import { getStartTime } from './games.js';

export const WATCH_AD_LABEL = 'Watch an ad for one bonus game';

const OTHER_GROUPS = [
  { name: 'Aundh Shuttlers', sport: 'badminton' },
  { name: 'Saturday Sevens', sport: 'football' },
  { name: 'Kothrud Raiders', sport: 'kabaddi' },
  { name: 'Deccan Doubles', sport: 'tennis' },
];
const GAME_DAY_OFFSETS = [2, 5, 9, 12, 16];

/** Returns a user on the free plan who owns five groups. */
export async function createOwnerAtGroupLimit(server, owner) {
  const { captain } = await createGroup(server, { owner });
  for (const fields of OTHER_GROUPS) await createOwnedGroup(captain, fields);
  return captain;
}

/** Returns `{ captain, group }`, where the captain has scheduled five games on the free plan. */
export async function createGroupAtGameQuota(server) {
  const { captain, group } = await createGroup(server);
  for (const dayOffset of GAME_DAY_OFFSETS) {
    await createGame(captain, group, { startsAt: getStartTime(dayOffset) });
  }
  return { captain, group };
}

/** Presses Create group as the `captain` of createOwnerAtGroupLimit, and returns the page. */
export async function requestSixthGroup(openPhone, captain) {
  const page = await openPhone(captain, { path: '/groups' });
  await getVisibleText(page, 'Deccan Doubles').waitFor();
  await pressButton(page, 'Create group');
  return page;
}
