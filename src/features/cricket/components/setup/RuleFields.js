import { useSelector } from 'react-redux';
import { ListCard, ListRow, StepperRow, SwitchRow, Text, useSheet } from '../../../../components';
import { selectShotPrompt } from '../../../../store/settingsSlice';
import { SHOT_PROMPTS, ShotPromptSheet } from '../sheets/ShotPromptSheet';

const COUNT_RULES = [
  { name: 'maxOversPerBowler', title: 'Overs for each bowler', max: 10 },
  { name: 'retirementRuns', title: 'Batters retire at', max: 100, step: 5 },
  { name: 'runsLostPerWicket', title: 'Runs lost for each wicket', max: 10 },
];

export function RuleFields({ rules, onChange }) {
  const { openSheet } = useSheet();
  const shotPrompt = SHOT_PROMPTS[useSelector(selectShotPrompt)];
  return (
    <ListCard>
      <SwitchRow
        title="Re-bowl wides and no-balls"
        value={rules.isRebowlEnabled}
        onChange={(isRebowlEnabled) => onChange({ isRebowlEnabled })}
      />
      <SwitchRow
        title="Last man stands"
        caption="The final batter bats alone"
        value={rules.isLastManStanding}
        onChange={(isLastManStanding) => onChange({ isLastManStanding })}
      />
      <ListRow
        title="Ask where the shot went"
        trailing={<Text color="textSubtle">{shotPrompt.title}</Text>}
        hasChevron
        onPress={() => openSheet(<ShotPromptSheet />)}
      />
    </ListCard>
  );
}

export function CustomRuleFields({ rules, onChange }) {
  return (
    <ListCard>
      <SwitchRow
        title="Free hit"
        caption="After every no-ball"
        value={rules.isFreeHitEnabled}
        onChange={(isFreeHitEnabled) => onChange({ isFreeHitEnabled })}
      />
      {COUNT_RULES.map(({ name, title, max, step }) => (
        <StepperRow
          key={name}
          title={title}
          minHeight={64}
          value={rules[name]}
          min={0}
          max={max}
          step={step}
          formatValue={(value) => (value === 0 ? 'Off' : String(value))}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
    </ListCard>
  );
}
