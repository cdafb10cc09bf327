import {
  computeGameSplit,
  isSplitEstimated,
  listSettlements,
  summarizeCollection,
} from '@toli/domain';
import { Column } from '../../../components';
import { useNow } from '../../../utils/useNow';
import { useGameWrite } from '../../games/useGameWrite';
import { CollectionSummary, RefundSummary } from './CollectionSummary';
import { DifferenceCard } from './DifferenceCard';

/** The cards above the `dues` of `game`. */
export function PaymentsSummary({ game, dues }) {
  const enqueueGameWrite = useGameWrite(game);
  const now = useNow();
  const totals = summarizeCollection(dues);
  const settlements = listSettlements(dues);
  const settleDifference = () => enqueueGameWrite('settleDifference', { settlements });

  if (game.status === 'cancelled') return <RefundSummary refundPaise={totals.refundPaise} />;
  return (
    <Column gap="md">
      <CollectionSummary
        totals={totals}
        split={computeGameSplit(game)}
        isEstimated={isSplitEstimated(game, now)}
      />
      {settlements.length > 0 && (
        <DifferenceCard
          totals={totals}
          shareCount={settlements.length}
          onSettle={dues[0].isManaged ? settleDifference : undefined}
        />
      )}
    </Column>
  );
}
