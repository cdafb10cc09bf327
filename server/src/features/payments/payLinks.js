import { createNotFoundError } from '../../apiError.js';
import { generateToken } from '../../secrets.js';
import { lockManagedGame } from './paymentLocks.js';
import * as queries from './sharesQueries.js';

const TOKEN_BYTE_COUNT = 16;

/** Returns the address of the share's pay page, which stays the same until it is revoked. */
export async function createPayLink(context, shareKey) {
  await lockManagedGame(context, shareKey.gameId);
  const newToken = generateToken(TOKEN_BYTE_COUNT);
  const token = await queries.assignPayToken(context.database, shareKey, newToken);
  if (!token) throw createNotFoundError('membershipId', shareKey.membershipId);
  return `${context.publicUrl}/pay/${token}`;
}

export async function revokePayLink(context, shareKey) {
  await lockManagedGame(context, shareKey.gameId);
  await queries.clearPayToken(context.database, shareKey);
}
