import { useNavigation } from '@react-navigation/native';
import {
  computeGameSplit,
  formatRupees,
  formatSplitArithmetic,
  isMissingPayers,
  isSplitEstimated,
} from '@toli/domain';
import { Button, IconTile, ListCard, ListRow, useSheet } from '../../../components';
import { useNow } from '../../../utils/useNow';
import { useRoster } from '../../groups/useRoster';
import { sumDues } from '../dueLists';
import { formatDuesAmount } from '../dueText';
import { useCollectionActions } from '../useCollectionActions';
import { useGameDues } from '../useDues';
import { CollectionBadge } from './CollectionBadge';
import { DueBadge } from './DueBadge';
import { PaySheet } from './PaySheet';
import { SplitTable } from './SplitTable';

const ACTION_ROW_HEIGHT = 48;

function OwnShareRow({ due, isEstimated }) {
  const { openSheet } = useSheet();
  const amount = formatDuesAmount([due]);
  const collectorText = `${due.collector.shortName} collects`;
  if (due.status !== 'owed') {
    return (
      <ListRow title={`Your ${amount}`} caption={collectorText} trailing={<DueBadge due={due} />} />
    );
  }
  return (
    <ListRow
      title={isEstimated ? `Your share is about ${amount}` : `You owe ${amount}`}
      caption={isEstimated ? 'It can change until the game starts' : collectorText}
      minHeight={64}
      control={
        <Button
          label="Pay"
          variant={isEstimated ? 'secondary' : 'inverse'}
          isSmall
          onPress={() => openSheet(<PaySheet gameIds={[due.gameId]} />)}
        />
      }
    />
  );
}

function describeSplit(game, split) {
  if (game.status === 'cancelled') {
    return {
      title: 'Refunds',
      caption: 'For those who had paid',
      trailing: <CollectionBadge game={game} />,
    };
  }
  if (split.costPaise === 0) {
    return { title: 'Payments', caption: 'This game no longer has a cost' };
  }
  return {
    title: `${formatRupees(split.sharePaise)} each for the whole booking`,
    caption: formatSplitArithmetic(split),
  };
}

function SummaryRow(rowProps) {
  return (
    <ListRow leading={<IconTile icon="wallet-outline" />} minHeight={68} hasChevron {...rowProps} />
  );
}

/** The split of `game` with the user's share and actions. `isCompact` puts the split on one row. */
export function SplitCard({ game, isCompact }) {
  const navigation = useNavigation();
  const { isCaptain, getPlayer } = useRoster(game.groupId);
  const dues = useGameDues(game.id);
  const actions = useCollectionActions(dues);
  const isEstimated = isSplitEstimated(game, useNow());
  const split = computeGameSplit(game);

  if (split.costPaise === 0 && dues.length === 0) {
    if (!isCaptain || game.status === 'cancelled') return null;
    return (
      <ListCard>
        <SummaryRow
          title="Add cost"
          caption="It’s split among those who play"
          onPress={() => navigation.navigate('GameCost', { gameId: game.id })}
        />
      </ListCard>
    );
  }

  const openPayments = () => navigation.navigate('Payments', { gameId: game.id });
  const hasTable = split.costPaise > 0 && (!isCompact || isMissingPayers(split));
  const ownDue = dues.find(
    (due) => due.payer.isCurrentUser && !due.collector.isCurrentUser && sumDues([due]) > 0,
  );
  return (
    <ListCard>
      {hasTable ? (
        <SplitTable split={split} sponsors={game.sponsors} getPlayer={getPlayer} />
      ) : (
        <SummaryRow {...describeSplit(game, split)} onPress={openPayments} />
      )}
      {ownDue && <OwnShareRow due={ownDue} isEstimated={isEstimated} />}
      {actions.map((action) => (
        <ListRow key={action.title} minHeight={ACTION_ROW_HEIGHT} {...action} />
      ))}
      {hasTable && dues.length > 0 && (
        <ListRow
          icon="wallet-outline"
          title="Payments"
          trailing={!isEstimated && <CollectionBadge game={game} />}
          minHeight={ACTION_ROW_HEIGHT}
          hasChevron
          onPress={openPayments}
        />
      )}
    </ListCard>
  );
}
