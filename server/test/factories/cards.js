import sharp from 'sharp';
import { readBody } from '../support/apiClient.js';
import { postEvents } from './matches.js';
import { buildGoal, createSampleMatch, END_BY_SCORE } from './sampleMatch.js';

/** Returns createSampleMatch's result after Vikram's goal has won the match 1–0. */
export async function createFinishedMatch(server) {
  const sample = await createSampleMatch(server);
  const entries = [buildGoal('B', sample.vikramId), END_BY_SCORE];
  return { ...sample, match: await postEvents(sample.captain, sample.match, entries) };
}

async function readMatch(request, match) {
  const { game } = await readBody(request);
  return { ...match, ...game.matches.find(({ id }) => id === match.id) };
}

export function requestPick(account, match, membershipId) {
  return account.put(`/matches/${match.id}/player-of-match`, { membershipId });
}

/** Returns the updated match. */
export function pickPlayerOfMatch(captain, match, membershipId) {
  return readMatch(requestPick(captain, match, membershipId), match);
}

export function requestPost(account, match, body = {}) {
  return account.put(`/matches/${match.id}/post`, body);
}

/** Returns the updated match. */
export function postMatch(account, match, body) {
  return readMatch(requestPost(account, match, body), match);
}

/** Returns a sharp pipeline for an image of one colour. */
export function buildImage(width = 108, height = 135) {
  return sharp({ create: { width, height, channels: 3, background: 'gold' } });
}

export function requestUpload(account, match, bytes, contentType = 'image/png') {
  return account.post(`/media?matchId=${match.id}`).type(contentType).send(bytes);
}

/** Returns `{ id, url }`. */
export async function uploadImage(account, match) {
  return readBody(requestUpload(account, match, await buildImage().png().toBuffer()));
}

/** Uploads an image and posts it. Returns the updated match. */
export async function postCard(account, match) {
  const media = await uploadImage(account, match);
  return postMatch(account, match, { mediaId: media.id });
}
