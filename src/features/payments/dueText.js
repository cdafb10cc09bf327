import { buildUpiLink, formatBalanceArithmetic, formatCount, formatRupees } from '@toli/domain';
import { formatDate, formatDay } from '../../utils/dates';
import { formatNameList } from '../../utils/names';
import { sumDues } from './dueLists';

const MAX_TERM_COUNT = 3;

export const STATE_APPEARANCES = {
  owed: { label: 'Owed', tone: 'warning' },
  claimed: { label: 'Claimed', tone: 'info' },
  refund: { label: 'Refund due', tone: 'info' },
  refunded: { label: 'Refunded', tone: 'neutral' },
  paid: { label: 'Paid', tone: 'success', icon: 'check' },
  waived: { label: 'Waived', tone: 'neutral' },
};

export const PENDING_APPEARANCE = { label: 'Pending', tone: 'warning', icon: 'clock-outline' };

export function formatDuesAmount(dues) {
  return formatRupees(sumDues(dues));
}

/** For example "Thu 14 Jan" or "3 games". */
export function formatDueGames(dues) {
  return dues.length === 1 ? formatDay(dues[0].startsAt) : `${dues.length} games`;
}

export function formatDueGroups(dues) {
  return formatNameList([...new Set(dues.map((due) => due.groupName))]);
}

/** For example "₹780 ÷ 6 players" or "₹150 on 10 Jan + ₹154 on 24 Jan". */
export function formatDuesArithmetic(dues) {
  if (dues.length === 1) return formatBalanceArithmetic(dues[0], dues[0].split);
  if (dues.length > MAX_TERM_COUNT) {
    return `${dues.length} games, ${formatDate(dues[0].startsAt)} to ${formatDate(dues.at(-1).startsAt)}`;
  }
  return dues.map((due) => `${formatDuesAmount([due])} on ${formatDate(due.startsAt)}`).join(' + ');
}

export function formatRefundReason({ gameStatus, splitPaise, split }) {
  if (gameStatus === 'cancelled') return 'the game was cancelled';
  const isFree = split.costPaise === split.sponsoredPaise;
  return splitPaise > 0 || isFree ? 'the share went down' : 'paid, but has no share';
}

/** Returns the UPI link that pays `dues`, which have one collector, in one transfer. */
export function buildDuesLink(dues, baseUrl) {
  return buildUpiLink({
    upiId: dues[0].collectorUpiId,
    payeeName: dues[0].groupName,
    amountPaise: sumDues(dues),
    note: formatDueGames(dues),
    baseUrl,
  });
}

/** For example "₹2,000 ÷ 13 payers". */
export function formatPayerDivision({ remainingPaise, payerCount }) {
  return `${formatRupees(remainingPaise)} ÷ ${formatCount(payerCount, 'payer')}`;
}
