import { computeGameSplit, formatRupees, isMissingPayers } from '@toli/domain';
import { EmptyState } from '../../../components';

function describeGame(game) {
  const split = computeGameSplit(game);
  const cost = formatRupees(split.costPaise);
  if (game.status === 'cancelled') {
    return {
      icon: 'calendar-remove',
      title: 'Nothing to settle',
      message: 'This game was cancelled before anyone paid.',
    };
  }
  if (split.costPaise === 0) {
    return {
      icon: 'wallet-outline',
      title: 'No cost yet',
      message: 'Once this game has a cost, it’s split among those who play.',
    };
  }
  if (isMissingPayers(split)) {
    return {
      icon: 'alert-outline',
      title: 'No payers yet',
      message: `The ${cost} is split once someone other than a sponsor is going or marked present.`,
    };
  }
  return {
    icon: 'hand-heart-outline',
    title: 'This one’s sponsored',
    message: `The whole ${cost} is covered, so everyone’s share is ₹0.`,
  };
}

/** Says why `game` has nothing to collect. */
export function NoSharesState({ game }) {
  return <EmptyState {...describeGame(game)} />;
}
