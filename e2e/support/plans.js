import { createGame } from '../../server/test/factories/games.js';
import { createGroup } from '../../server/test/factories/groups.js';
import { createOwnedGroup } from '../../server/test/factories/plans.js';
import { getStartTime } from './games.js';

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
