import { isCollectorChangeable } from '@toli/domain';
import { ApiError } from '../../apiError.js';
import { findGame } from '../games/gameDocument.js';
import { announceGames } from './paymentLocks.js';
import * as queries from './paymentsQueries.js';

export async function requireCollectorChangeable({ database }, gameId) {
  if (!isCollectorChangeable(await findGame(database, gameId))) {
    throw new ApiError(409, 'collector_locked', `game ${gameId} has a payment that is not void`);
  }
}

/**
 * Replaces `oldUpiId` with `newUpiId` in the unsettled games of one collector: the membership
 * `collectorId`, or `userId` in `groupId`, or `userId` in every group.
 */
export async function replaceCollectorUpiId(context, correction) {
  if (correction.oldUpiId === correction.newUpiId) return;
  const games = await queries.updateCollectorUpiId(context.database, correction, context.now);
  announceGames(context, games);
}
