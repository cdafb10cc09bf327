import { createNotFoundError } from '../../apiError.js';
import * as queries from './cardsQueries.js';
import { reencodeImage } from './imageEncoding.js';

const MAX_MEDIA_COUNT_PER_USER = 200;

export function buildMediaUrl(mediaId) {
  return `/media/${mediaId}.jpg`;
}

/** Runs outside a transaction, so that encoding holds no connection. */
export async function uploadMedia({ database, user }, matchId, bytes) {
  const isMember = await queries.isMatchGroupMember(database, matchId, user.id);
  if (!isMember) throw createNotFoundError('matchId', matchId);
  const media = { matchId, userId: user.id, jpeg: await reencodeImage(bytes) };
  const id = await queries.insertMedia(database, media, MAX_MEDIA_COUNT_PER_USER);
  return { id, url: buildMediaUrl(id) };
}

export async function getJpeg({ database }, mediaId) {
  const jpeg = await queries.findJpeg(database, mediaId);
  if (!jpeg) throw createNotFoundError('mediaId', mediaId);
  return jpeg;
}
