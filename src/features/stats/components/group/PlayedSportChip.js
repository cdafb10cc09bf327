import { formatCount, SPORT_NAMES } from '@toli/domain';
import { Chip, OptionSheet, useSheet } from '../../../../components';
import { sportIcons } from '../../../../theme';

/** Selects one of `playedSports`: `[{ sport, matchCount }]`. Renders nothing without a choice. */
export function PlayedSportChip({ playedSports, value, onChange }) {
  const { openSheet } = useSheet();
  if (playedSports.every(({ sport }) => sport === value)) return null;

  function handlePress() {
    const options = playedSports.map(({ sport, matchCount }) => ({
      value: sport,
      icon: sportIcons[sport],
      title: SPORT_NAMES[sport],
      caption: formatCount(matchCount, 'match', 'matches'),
    }));
    openSheet(<OptionSheet title="Sport" options={options} value={value} onSelect={onChange} />);
  }

  return <Chip label={SPORT_NAMES[value]} hasMenu onPress={handlePress} />;
}
