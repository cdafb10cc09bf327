import { getTeamName, TEAMS, ZERO_SCORE } from '@toli/domain';
import { ListCard, StepperRow, SwitchRow, TeamBadge } from '../../../components';

const MAX_SHOOTOUT_GOAL_COUNT = 50;

/** `value` is the shoot-out's `{ A, B }`, or null without one. `teams` is a match or a lineup. */
export function ShootoutScoreField({ teams, value, onChange }) {
  function renderTeamRow(team) {
    const teamName = getTeamName(teams, team);
    return (
      <StepperRow
        key={team}
        leading={<TeamBadge team={team} name={teamName} />}
        title={teamName}
        label={`${teamName} penalties`}
        minHeight={62}
        value={value[team]}
        min={0}
        max={MAX_SHOOTOUT_GOAL_COUNT}
        onChange={(goalCount) => onChange({ ...value, [team]: goalCount })}
      />
    );
  }

  return (
    <ListCard>
      <SwitchRow
        icon="bullseye"
        title="Decided on penalties"
        value={value !== null}
        onChange={(isEnabled) => onChange(isEnabled ? ZERO_SCORE : null)}
      />
      {value && TEAMS.map(renderTeamRow)}
    </ListCard>
  );
}
