import { ApiError } from '../../apiError.js';
import { findMembership } from '../members/membersQueries.js';
import { replaceCollectorUpiId, requireCollectorChangeable } from '../payments/collector.js';

/** Throws unless `changes` keeps the collector of `game`, or validly names another one. */
export async function requireValidCollector(context, game, { collectorId, collectorUpiId }) {
  if (collectorId === undefined || collectorId === game.collectorId) return;
  if (collectorUpiId === undefined) {
    throw new ApiError(
      400,
      'invalid_request',
      `collectorId ${collectorId} requires collectorUpiId`,
    );
  }
  await requireCollectorChangeable(context, game.id);
}

/**
 * Applies a corrected UPI ID to the collector's other unsettled games. Only the collector can do
 * that, or a captain on behalf of a guest.
 */
export async function propagateUpiIdCorrection(context, previousGame, game) {
  const { groupId, collectorId, collectorUpiId: oldUpiId, actor } = previousGame;
  if (game.collectorId !== collectorId || game.collectorUpiId === oldUpiId) return;
  const collector = await findMembership(context.database, groupId, collectorId);
  if (collectorId === actor.id || collector.role === 'guest') {
    await replaceCollectorUpiId(context, { collectorId, oldUpiId, newUpiId: game.collectorUpiId });
  }
}
