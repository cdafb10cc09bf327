import { computeShares, formatCount, formatRupees, summarizeCollection } from '@toli/domain';
import { Badge } from '../../../components';

function getBadgeProps({ owedCount, claimedCount, refundCount, shortfallPaise, surplusPaise }) {
  if (owedCount > 0) return { label: formatCount(owedCount, 'owes', 'owe'), tone: 'warning' };
  if (claimedCount > 0) return { label: `${claimedCount} to confirm`, tone: 'info' };
  if (refundCount > 0) return { label: `${refundCount} to refund`, tone: 'info' };
  if (shortfallPaise > 0) {
    return { label: `${formatRupees(shortfallPaise)} short`, tone: 'warning' };
  }
  if (surplusPaise > 0) return { label: `${formatRupees(surplusPaise)} extra`, tone: 'info' };
  return { label: 'Settled', tone: 'success' };
}

/** What is left to do about the money of `game`. Renders nothing if it has no shares. */
export function CollectionBadge({ game }) {
  const shares = computeShares(game);
  if (shares.length === 0) return null;
  return <Badge {...getBadgeProps(summarizeCollection(shares))} />;
}
