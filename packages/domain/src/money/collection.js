import { sumField, sumValues } from '../collections.js';

function sumPositive(shares, fieldName) {
  return sumValues(shares.map((share) => Math.max(share[fieldName], 0)));
}

function sumNegated(shares, fieldName) {
  return sumValues(shares.map((share) => Math.max(-share[fieldName], 0)));
}

/**
 * Returns the totals of one game's `shares`. They reconcile with the split:
 * paid + claimed + owed + waived + shortfall − surplus − refund = sharePaise × payerCount.
 * A share that is partly paid or waived counts there and as owed, like its amounts.
 */
export function summarizeCollection(shares) {
  const countShares = (status) => shares.filter((share) => share.status === status).length;
  return {
    paidPaise: sumField(shares, 'paidPaise'),
    claimedPaise: sumField(shares, 'claimedPaise'),
    waivedPaise: sumField(shares, 'waivedPaise'),
    owedPaise: sumPositive(shares, 'balancePaise'),
    refundPaise: sumNegated(shares, 'balancePaise'),
    shortfallPaise: sumPositive(shares, 'differencePaise'),
    surplusPaise: sumNegated(shares, 'differencePaise'),
    paidCount: shares.filter((share) => share.paidPaise > 0).length,
    claimedCount: countShares('claimed'),
    owedCount: countShares('owed'),
    waivedCount: shares.filter((share) => share.waivedPaise > 0).length,
    refundCount: shares.filter((share) => share.balancePaise < 0).length,
  };
}
