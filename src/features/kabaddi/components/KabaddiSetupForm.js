import { Card, StepperRow } from '../../../components';
import { TeamField } from '../../timed/components/TeamField';
import { TimedSetupForm } from '../../timed/components/TimedSetupForm';
import { useFields } from '../../timed/useFields';

const MAX_PLAYERS_PER_SIDE = 15;

export function KabaddiSetupForm({ setup }) {
  const [rules, changeRules] = useFields({ ...setup.initialRules, firstRaidingTeam: 'A' });
  const sideSizeRow = (
    <StepperRow
      title="Players on the mat"
      caption="A smaller side fields all"
      minHeight={62}
      value={rules.playersPerSide}
      min={1}
      max={MAX_PLAYERS_PER_SIDE}
      onChange={(playersPerSide) => changeRules({ playersPerSide })}
    />
  );

  return (
    <TimedSetupForm setup={setup} rules={rules} ruleRow={sideSizeRow} onChange={changeRules}>
      <Card>
        <TeamField
          label="First raid"
          teams={setup.lineup}
          value={rules.firstRaidingTeam}
          onChange={(firstRaidingTeam) => changeRules({ firstRaidingTeam })}
        />
      </Card>
    </TimedSetupForm>
  );
}
