import { buildPickChanges, canPostCard, findCandidate, mergePost } from '@toli/domain';
import { ApiError } from '../../apiError.js';
import { requireCaptain } from '../groups/groupAccess.js';
import { lockMatch } from '../matches/matchAccess.js';
import { loadSnapshot } from '../matches/snapshotCache.js';
import {
  notifyCardPosted,
  notifyPlayerOfMatch,
  notifyScorecardShared,
} from './cardNotifications.js';
import * as queries from './cardsQueries.js';
import { buildMediaUrl } from './mediaService.js';

function requireCompleted(match) {
  if (match.status !== 'completed') {
    throw new ApiError(409, 'match_not_finished', `match ${match.id} has status ${match.status}`);
  }
}

async function loadCandidate(database, match, membershipId) {
  const { state } = await loadSnapshot(database, match);
  return findCandidate(state, membershipId);
}

/** Stores `changes`, and deletes the image of a card that they replace. */
async function storeChanges(database, match, changes) {
  await queries.updateMatch(database, { ...match, ...changes });
  const previousCard = match.post?.card;
  if (previousCard && previousCard.mediaId !== changes.post.card?.mediaId) {
    await queries.deleteMedia(database, previousCard.mediaId);
  }
}

export async function setPlayerOfMatch(context, matchId, { membershipId }) {
  const { database } = context;
  const { match, game } = await lockMatch(context, matchId);
  requireCaptain(game.actor);
  requireCompleted(match);
  const candidate = await loadCandidate(database, match, membershipId);
  if (!candidate) {
    const message = `membershipId ${membershipId} is not a player of match ${matchId}`;
    throw new ApiError(422, 'player_not_in_match', message);
  }
  if (match.playerOfMatchId === membershipId) return;

  await storeChanges(database, match, buildPickChanges(match, membershipId));
  await notifyPlayerOfMatch(context, { match, game }, candidate);
}

async function buildPostedCard({ database, user }, { match, game }, mediaId) {
  if (!canPostCard(match, game.actor)) {
    throw new ApiError(409, 'card_already_posted', `match ${match.id} already has a card`);
  }
  const candidate = await loadCandidate(database, match, match.playerOfMatchId);
  if (!candidate) {
    throw new ApiError(409, 'player_of_match_required', `match ${match.id} has no playerOfMatchId`);
  }
  const media = await queries.findMedia(database, mediaId);
  if (media?.matchId !== match.id || media.userId !== user.id) {
    const message = `mediaId ${mediaId} is not an upload of user ${user.id} for match ${match.id}`;
    throw new ApiError(422, 'invalid_image', message);
  }
  return { mediaId, url: buildMediaUrl(mediaId), summary: candidate.summary };
}

/** The group is notified of a match's first post and of its first card, not of a replacement. */
export async function postMatch(context, matchId, { mediaId }) {
  const target = await lockMatch(context, matchId);
  const { match, game } = target;
  requireCompleted(match);
  const card = mediaId ? await buildPostedCard(context, target, mediaId) : null;
  const post = mergePost(match, { authorId: game.actor.id, card });
  await storeChanges(context.database, match, { post });

  if (card && !match.post?.card) await notifyCardPosted(context, target);
  if (!card && !match.post) await notifyScorecardShared(context, target);
}
