import { ANALYTICS_GAME_COUNTS } from '@toli/domain';
import { Chip, OptionSheet, useSheet } from '../../../../components';

function formatGameCount(gameCount) {
  return `Last ${gameCount} games`;
}

const OPTIONS = ANALYTICS_GAME_COUNTS.map((value) => ({ value, title: formatGameCount(value) }));

export function GameCountChip({ value, onChange }) {
  const { openSheet } = useSheet();

  function handlePress() {
    openSheet(<OptionSheet title="Period" options={OPTIONS} value={value} onSelect={onChange} />);
  }

  return <Chip label={formatGameCount(value)} hasMenu onPress={handlePress} />;
}
