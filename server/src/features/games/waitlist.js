import { isGameUpcoming, listPromotedIds } from '@toli/domain';
import { notifyPromotion } from './gameNotifications.js';
import * as queries from './rsvpQueries.js';

/**
 * Notifies the players whom `applyChange(gameWithRsvps)` moves off the waitlist of the locked
 * `game`. It reads the stored RSVPs, so it precedes the statement that changes them.
 */
export async function notifyPromotedPlayers(context, game, applyChange) {
  const { database, now } = context;
  if (game.playerCap === null) return;
  const previousGame = { ...game, rsvps: await queries.listRsvps(database, game.id) };
  const changedGame = applyChange(previousGame);
  const promotedIds = listPromotedIds(previousGame, changedGame);
  if (promotedIds.length > 0 && isGameUpcoming(changedGame, now)) {
    await notifyPromotion(context, await queries.listUserIds(database, promotedIds), changedGame);
  }
}
