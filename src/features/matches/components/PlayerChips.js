import { Chip, ChipRow } from '../../../components';

/** A keypad's row of optional players. Pressing the selected one clears `value`. */
export function PlayerChips({ players, value, selectedIcon, onChange }) {
  return (
    <ChipRow inset="md">
      {players.map(({ id, shortName }) => (
        <Chip
          key={id}
          label={shortName}
          icon={id === value ? selectedIcon : undefined}
          isSelected={id === value}
          onPress={() => onChange(id === value ? undefined : id)}
        />
      ))}
    </ChipRow>
  );
}
