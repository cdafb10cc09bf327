import { computeGameSplit, computeShares, isShareOpen } from '@toli/domain';
import { ApiError } from '../../apiError.js';
import { findGame } from '../games/gameDocument.js';
import * as queries from './sharesQueries.js';

function requirePayable(game, shares) {
  if (game.collectorUpiId === null && shares.some((share) => share.balancePaise > 0)) {
    const message = `game ${game.id} has no collectorUpiId, so no share can be owed`;
    throw new ApiError(409, 'collector_upi_id_required', message);
  }
}

function buildShareRows(game) {
  const { costPaise, sponsoredPaise, payerCount, roundingPaise } = computeGameSplit(game);
  const shares = computeShares(game);
  requirePayable(game, shares);
  return shares.map((share) => ({
    group_id: game.groupId,
    game_id: game.id,
    membership_id: share.membershipId,
    amount_paise: share.amountPaise,
    status: share.status,
    split_paise: share.splitPaise,
    paid_paise: share.paidPaise,
    balance_paise: share.balancePaise,
    is_difference_settled: share.isDifferenceSettled,
    is_open: isShareOpen(share),
    collector_id: game.collectorId,
    split: { costPaise, sponsoredPaise, payerCount, roundingPaise },
    settled_paise: game.shareDetails[share.membershipId]?.settledPaise,
  }));
}

/** Stores the shares of the game documents `games`, which the transaction has locked. */
export function storeGameShares({ database, now }, games) {
  const gameIds = games.map((game) => game.id);
  return queries.replaceShares(database, gameIds, games.flatMap(buildShareRows), now);
}

/** Call it after changing the attendees, cost, sponsors, collector or status of a locked game. */
export async function storeShares(context, gameId) {
  await storeGameShares(context, [await findGame(context.database, gameId)]);
}
