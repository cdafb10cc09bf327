import { ApiError, createNotFoundError } from '../../apiError.js';
import { announceToGroup } from '../../live/announcements.js';
import { requireCaptain } from '../groups/groupAccess.js';
import * as queries from './gamesQueries.js';

export function announceGameChange(context, { id, groupId, version }) {
  announceToGroup(context, groupId, { entity: 'game', id, seq: version });
}

/**
 * Starts a write to a game document: locks the row, increments its version and announces the
 * change. Returns the game's columns with the user's membership as `actor`:
 * `{ id, role, isArchived }`, or null for a job, a public page or a non-member. The caller checks
 * access.
 */
export async function lockGameUnchecked(context, gameId) {
  const game = await queries.incrementGameVersion(context.database, gameId, context.user?.id);
  if (!game) throw createNotFoundError('gameId', gameId);
  announceGameChange(context, game);
  return game;
}

/** Like lockGameUnchecked, and throws status 404 unless the user is an active member. */
export async function lockGame(context, gameId) {
  const game = await lockGameUnchecked(context, gameId);
  if (!game.actor || game.actor.isArchived) throw createNotFoundError('gameId', gameId);
  return game;
}

/** Like lockGame, and throws status 403 unless the user is a captain. */
export async function lockGameAsCaptain(context, gameId) {
  const game = await lockGame(context, gameId);
  requireCaptain(game.actor);
  return game;
}

export function requireNotCancelled(game) {
  if (game.status === 'cancelled') {
    throw new ApiError(409, 'game_cancelled', `game ${game.id} has status cancelled`);
  }
}
