import { formatCount } from '../input/text.js';
import { formatRupees } from './rupees.js';

function formatDividend({ costPaise, sponsoredPaise }) {
  if (sponsoredPaise === 0) return formatRupees(costPaise);
  return `(${formatRupees(costPaise)} − ${formatRupees(sponsoredPaise)})`;
}

/** For example "₹780 ÷ 6" or "(₹2,400 − ₹400) ÷ 13". */
export function formatSplitFormula(split) {
  return `${formatDividend(split)} ÷ ${split.payerCount}`;
}

/** For example "₹780 ÷ 6 players" or "(₹2,400 − ₹400) ÷ 13 payers, rounded up". */
export function formatSplitArithmetic(split) {
  const divisor = formatCount(split.payerCount, split.sponsoredPaise > 0 ? 'payer' : 'player');
  return `${formatDividend(split)} ÷ ${divisor}${split.roundingPaise > 0 ? ', rounded up' : ''}`;
}

/** Explains the balance of `share`: the split's arithmetic, or "₹125 share − ₹100 paid". */
export function formatBalanceArithmetic(share, split) {
  const coveredPaise = share.splitPaise - share.balancePaise;
  if (coveredPaise === 0) return formatSplitArithmetic(split);
  const verb = share.waivedPaise > 0 ? 'settled' : 'paid';
  return `${formatRupees(share.splitPaise)} share − ${formatRupees(coveredPaise)} ${verb}`;
}
