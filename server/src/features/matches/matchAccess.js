import { canWriteEvents, getFirstName } from '@toli/domain';
import { ApiError, createNotFoundError } from '../../apiError.js';
import { announceGameChange } from '../games/gameAccess.js';
import * as queries from './matchesQueries.js';

/**
 * Starts a write to a match: locks its row and then its game. Returns `{ match, game }`.
 * Throws status 404 unless the user is an active member.
 */
export async function lockMatch(context, matchId) {
  const { match, game } =
    (await queries.lockMatchAndGame(context.database, matchId, context.user.id)) ?? {};
  if (!game?.actor || game.actor.isArchived) throw createNotFoundError('matchId', matchId);
  announceGameChange(context, game);
  return { match, game };
}

export function buildWriter(actor, installationId) {
  return { membershipId: actor.id, installationId, isCaptain: actor.role === 'captain' };
}

export async function requireScoringLock({ database }, match, writer) {
  if (canWriteEvents(match, writer)) return;
  const scorer = await queries.findPlayer(database, match.groupId, match.scorerId);
  throw new ApiError(409, 'scoring_locked', `match ${match.id} has scorerId ${match.scorerId}`, {
    scorerName: getFirstName(scorer.name),
  });
}
