import { Column, FieldLabel, SegmentedControl } from '../../../components';
import { PlayerPicker } from '../../matches/components/PlayerPicker';
import { listTeamOptions } from '../../matches/matchTeams';

/** `teams` is a match or a lineup. */
export function TeamField({ label, teams, ...controlProps }) {
  return (
    <Column gap="xs">
      <FieldLabel>{label}</FieldLabel>
      <SegmentedControl label={label} options={listTeamOptions(teams)} {...controlProps} />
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
