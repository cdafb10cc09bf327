import { LinkButton, useToast } from '../../../components';

const COIN_ICON = 'circle-multiple-outline';

/** Calls `onFlip` with a random team, and shows `formatResult(team)` in a toast. */
export function CoinFlipButton({ formatResult, onFlip }) {
  const showToast = useToast();

  function flipCoin() {
    const team = Math.random() < 0.5 ? 'A' : 'B';
    onFlip(team);
    showToast({ message: formatResult(team), icon: COIN_ICON });
  }

  return <LinkButton label="Flip a coin" icon={COIN_ICON} onPress={flipCoin} />;
}
