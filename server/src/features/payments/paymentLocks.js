import { canManagePayments } from '@toli/domain';
import { ApiError, createNotFoundError } from '../../apiError.js';
import { announceGameChange, lockGameUnchecked } from '../games/gameAccess.js';
import * as queries from './paymentsQueries.js';

export function announceGames(context, games) {
  games.forEach((game) => announceGameChange(context, game));
}

/** A user who is not an active member gets status 404, as for everything else in the group. */
export function createAccessError({ id, actor }) {
  if (!actor || actor.isArchived) return createNotFoundError('gameId', id);
  return new ApiError(
    403,
    'payment_forbidden',
    `membership ${actor.id} may not make this change to the payments of game ${id}`,
  );
}

/** Like lockGame, for a captain or the collector. The collector can be archived. */
export async function lockManagedGame(context, gameId) {
  const game = await lockGameUnchecked(context, gameId);
  if (!canManagePayments(game, game.actor)) throw createAccessError(game);
  return game;
}

/**
 * Like lockGame for each of `gameIds`, and admits archived members. Returns the game documents,
 * each with `actor` and `collectorUserId`.
 */
export async function lockPaymentGames(context, gameIds) {
  const { database, user } = context;
  await queries.incrementGameVersions(database, gameIds, user.id);
  // A separate statement, so that it sees what the previous holder of the locks committed.
  const games = await queries.listMemberGames(database, gameIds, user.id);
  const missingId = gameIds.find((gameId) => !games.some((game) => game.id === gameId));
  if (missingId) throw createNotFoundError('gameId', missingId);
  announceGames(context, games);
  return games;
}
