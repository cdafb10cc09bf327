import { generateToken } from '../../secrets.js';
import { getGame } from '../games/gameDocument.js';
import { requireCaptain } from '../groups/groupAccess.js';
import * as queries from './liveLinkQueries.js';
import { lockMatch } from './matchAccess.js';

const TOKEN_BYTE_COUNT = 16;

/** Returns `{ game, url }`. The link stays the same until it is revoked. */
export async function createLiveLink(context, matchId) {
  const { game } = await lockMatch(context, matchId);
  requireCaptain(game.actor);
  const newToken = generateToken(TOKEN_BYTE_COUNT);
  const token = await queries.ensureLiveToken(context.database, matchId, newToken);
  return { game: await getGame(context, game.id), url: `${context.publicUrl}/live/${token}` };
}

export async function revokeLiveLink(context, matchId) {
  const { game } = await lockMatch(context, matchId);
  requireCaptain(game.actor);
  await queries.clearLiveToken(context.database, matchId);
}
