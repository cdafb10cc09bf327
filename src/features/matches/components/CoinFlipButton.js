import { getTeamName } from '@toli/domain';
import { LinkButton, useToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

const COIN_ICON = 'circle-multiple-outline';

/** Calls `onFlip` with a random team of `lineup`, and names it in a toast. */
export function CoinFlipButton({ lineup, onFlip }) {
  const { haptics } = useServices();
  const showToast = useToast();

  function flipCoin() {
    const team = Math.random() < 0.5 ? 'A' : 'B';
    onFlip(team);
    haptics.triggerFeedback('impactLight');
    showToast({ message: `${getTeamName(lineup, team)} won the toss`, icon: COIN_ICON });
  }

  return <LinkButton label="Flip a coin" icon={COIN_ICON} onPress={flipCoin} />;
}
