import { Column, FieldLabel, SegmentedControl } from '../../../components';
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
