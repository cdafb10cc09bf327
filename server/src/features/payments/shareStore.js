import { computeGameSplit, computeShares, isShareOpen } from '@toli/domain';
import { ApiError } from '../../apiError.js';
import * as queries from './sharesQueries.js';

function requirePayable(game, shares) {
  if (game.collectorUpiId === null && shares.some((share) => share.balancePaise > 0)) {
    const message = `game ${game.id} has no collectorUpiId, so no share can be owed`;
    throw new ApiError(409, 'collector_upi_id_required', message);
  }
}

function buildShareRow(game, share) {
  return {
    membership_id: share.membershipId,
    amount_paise: share.amountPaise,
    status: share.status,
    split_paise: share.splitPaise,
    paid_paise: share.paidPaise,
    balance_paise: share.balancePaise,
    is_difference_settled: share.isDifferenceSettled,
    is_open: isShareOpen(share),
    settled_paise: game.shareDetails[share.membershipId]?.settledPaise,
  };
}

/** Stores the shares of a locked `game`, which has at least the fields of findShareInputs. */
export function storeGameShares({ database, now }, game) {
  const { costPaise, sponsoredPaise, payerCount, roundingPaise } = computeGameSplit(game);
  const shares = computeShares(game);
  requirePayable(game, shares);
  return queries.replaceShares(database, game, {
    rows: shares.map((share) => buildShareRow(game, share)),
    split: { costPaise, sponsoredPaise, payerCount, roundingPaise },
    now,
  });
}

/** Call it after changing the attendees, cost, sponsors or collector of a locked game, or cancelling it. */
export async function storeShares(context, gameId) {
  await storeGameShares(context, await queries.findShareInputs(context.database, gameId));
}
