import { consumeGameQuota } from '../plans/gameQuota.js';
import { announceGameChange } from './gameAccess.js';
import { notifyGameScheduled } from './gameNotifications.js';
import * as queries from './gamesQueries.js';

/**
 * Stores a game under the quota of `group` (`{ id, ownerId }`), notifies the members and returns
 * the game's columns. Throws `plan_limit_reached` before it writes anything.
 */
export async function addGame(context, group, { sponsors = [], ...fields }) {
  const { isBonus } = await consumeGameQuota(context, group, { isBonus: Boolean(fields.isBonus) });
  const game = await queries.insertGame(context.database, {
    ...fields,
    groupId: group.id,
    isBonus,
    createdAt: context.now,
  });
  if (sponsors.length > 0) await queries.insertSponsors(context.database, game, sponsors);
  announceGameChange(context, game);
  await notifyGameScheduled(context, game);
  return game;
}
