import { getTeamName, TEAMS } from '@toli/domain';
import { Column, FieldLabel, SegmentedControl } from '../../../components';
import { PlayerPicker } from '../../matches/components/PlayerPicker';

/** `teams` is a match or a lineup. */
export function TeamField({ label, teams, ...controlProps }) {
  const options = TEAMS.map((team) => ({ value: team, label: getTeamName(teams, team) }));
  return (
    <Column gap="xs">
      <FieldLabel>{label}</FieldLabel>
      <SegmentedControl label={label} options={options} {...controlProps} />
    </Column>
  );
}

/** Pressing the selected player clears `value`. */
export function OptionalPlayerField({ value, onChange, ...pickerProps }) {
  return (
    <PlayerPicker
      value={value}
      onChange={(id) => onChange(id === value ? undefined : id)}
      {...pickerProps}
    />
  );
}
