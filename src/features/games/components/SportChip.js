import { SPORT_NAMES } from '@toli/domain';
import { useController } from 'react-hook-form';
import { BottomSheet, Chip, useSheet } from '../../../components';
import { sportIcons } from '../../../theme';
import { SportGrid } from '../../groups/components/SportGrid';

/** The form's `sport`, as a chip that opens the grid of sports. */
export function SportChip({ control }) {
  const { openSheet, closeSheet } = useSheet();
  const {
    field: { value: sport, onChange },
  } = useController({ control, name: 'sport' });

  function handleSelect(selectedSport) {
    closeSheet();
    onChange(selectedSport);
  }

  function openSports() {
    openSheet(
      <BottomSheet title="What are you playing?">
        <SportGrid value={sport} note="The group keeps its main sport." onChange={handleSelect} />
      </BottomSheet>,
    );
  }

  return (
    <Chip
      label={SPORT_NAMES[sport]}
      aria-label={`Sport: ${SPORT_NAMES[sport]}`}
      icon={sportIcons[sport]}
      hasMenu
      onPress={openSports}
    />
  );
}
