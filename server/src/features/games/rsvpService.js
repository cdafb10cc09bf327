import { applyRsvp, isRsvpOpen } from '@toli/domain';
import { ApiError, createNotFoundError } from '../../apiError.js';
import { requireCaptain } from '../groups/groupAccess.js';
import { storeShares } from '../payments/shareStore.js';
import {
  lockGame,
  lockGameAsCaptain,
  lockGameUnchecked,
  requireNotCancelled,
} from './gameAccess.js';
import * as queries from './rsvpQueries.js';
import { notifyPromotedPlayers } from './waitlist.js';

function notifyReplacement(context, game, membershipId) {
  return notifyPromotedPlayers(context, game, (gameWithRsvps) =>
    applyRsvp(gameWithRsvps, { membershipId, response: 'not_going' }),
  );
}

/** A member replies for themselves until the start. A captain replies for anyone, at any time. */
export async function setRsvp(context, gameId, { membershipId, response }) {
  const { database, now } = context;
  const game = await lockGame(context, gameId);
  if (membershipId !== game.actor.id) requireCaptain(game.actor);
  requireNotCancelled(game);
  if (game.actor.role !== 'captain' && !isRsvpOpen(game, now)) {
    throw new ApiError(
      409,
      'rsvp_closed',
      `game ${gameId} has status ${game.status} and startsAt ${game.startsAt}`,
    );
  }

  if (response === 'not_going') await notifyReplacement(context, game, membershipId);
  const isStored = await queries.upsertRsvp(database, game, { membershipId, response, now });
  if (!isStored) throw createNotFoundError('membershipId', membershipId);
  if (game.totalCostPaise !== null) await storeShares(context, gameId);
}

export async function saveAttendance(context, gameId, attendeeIds) {
  const game = await lockGameAsCaptain(context, gameId);
  requireNotCancelled(game);
  await queries.updateAttendance(context.database, game, { attendeeIds, now: context.now });
  await storeShares(context, gameId);
}

/** Removes a departing player's replies and sponsorships from the games that have not started. */
export async function withdrawFutureRsvps(context, groupId, membershipId) {
  const { database, now } = context;
  for (const gameId of await queries.listFutureGameIds(database, { groupId, membershipId, now })) {
    await notifyReplacement(context, await lockGameUnchecked(context, gameId), membershipId);
    await queries.deleteRsvpAndSponsor(database, gameId, membershipId);
    await storeShares(context, gameId);
  }
}
