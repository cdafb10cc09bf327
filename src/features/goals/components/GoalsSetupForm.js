import { StepperRow } from '../../../components';
import { TimedSetupForm } from '../../timed/components/TimedSetupForm';
import { useFields } from '../../timed/useFields';

const MAX_SHOOTOUT_KICK_COUNT = 11;

export function GoalsSetupForm({ setup }) {
  const [rules, changeRules] = useFields(setup.initialRules);
  const shootoutRow = rules.shootoutKickCount > 0 && (
    <StepperRow
      title="Penalties a side"
      caption="In a shoot-out"
      minHeight={62}
      value={rules.shootoutKickCount}
      min={1}
      max={MAX_SHOOTOUT_KICK_COUNT}
      onChange={(shootoutKickCount) => changeRules({ shootoutKickCount })}
    />
  );
  return (
    <TimedSetupForm setup={setup} rules={rules} ruleRow={shootoutRow} onChange={changeRules} />
  );
}
