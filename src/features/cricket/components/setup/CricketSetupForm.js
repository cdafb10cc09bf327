import { getMaxPlayersPerSide, MAX_OVER_COUNT, MIN_PLAYERS_PER_SIDE } from '@toli/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Card, FieldLabel, Row, SectionHeader, Stepper } from '../../../../components';
import { spacing } from '../../../../theme';
import { SetupFrame } from '../../../matches/components/SetupFrame';
import { CustomRuleFields, RuleFields } from './RuleFields';
import { TossFields } from './TossFields';

function StepperCard({ title, ...stepperProps }) {
  return (
    <Card gap="sm" style={styles.card}>
      <FieldLabel>{title}</FieldLabel>
      <Stepper label={title.toLowerCase()} {...stepperProps} />
    </Card>
  );
}

export function CricketSetupForm({ setup }) {
  const { lineup, initialRules, hasLastRules, createMatch } = setup;
  const maxPlayersPerSide = getMaxPlayersPerSide(lineup);
  const [overCount, setOverCount] = useState(initialRules.overCount);
  const [editedSideSize, setEditedSideSize] = useState(null);
  const playersPerSide = Math.min(editedSideSize ?? maxPlayersPerSide, maxPlayersPerSide);
  const [toss, setToss] = useState({ tossWinner: 'A', tossDecision: 'bat' });
  const [ruleChanges, setRuleChanges] = useState({});
  const rules = { ...initialRules, ...ruleChanges };
  const isUnchanged = shallowEqual(rules, initialRules);

  function handleRuleChange(changes) {
    setRuleChanges({ ...ruleChanges, ...changes });
  }

  return (
    <SetupFrame
      setup={setup}
      submitLabel="Pick openers and start"
      onSubmit={() => createMatch({ rulesJson: { ...rules, ...toss, overCount, playersPerSide } })}
    >
      <Row>
        <StepperCard
          title="Overs"
          value={overCount}
          min={1}
          max={MAX_OVER_COUNT}
          onChange={setOverCount}
        />
        <StepperCard
          title="Players a side"
          value={playersPerSide}
          min={MIN_PLAYERS_PER_SIDE}
          max={maxPlayersPerSide}
          onChange={setEditedSideSize}
        />
      </Row>
      <TossFields lineup={lineup} toss={toss} onChange={setToss} />
      <SectionHeader title="Rules" note={hasLastRules && isUnchanged && 'Same as last match'} />
      <RuleFields rules={rules} onChange={handleRuleChange} />
      <SectionHeader title="Custom rules" />
      <CustomRuleFields rules={rules} onChange={handleRuleChange} />
    </SetupFrame>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, paddingVertical: spacing.md } });
