import { formatCount, getPeriodName, getPeriodNoun } from '@toli/domain';
import { StyleSheet } from 'react-native';
import {
  Card,
  ListCard,
  SectionHeader,
  SegmentedControl,
  StepperRow,
  SwitchRow,
} from '../../../components';
import { spacing } from '../../../theme';
import { SetupFrame } from '../../matches/components/SetupFrame';

const PERIOD_OPTIONS = [
  { value: 1, label: 'No break' },
  { value: 2, label: 'Halves' },
  { value: 4, label: 'Quarters' },
];
const PERIOD_LENGTHS = [
  1, 2, 3, 4, 5, 6, 7, 8, 10, 12, 15, 20, 25, 30, 35, 40, 45, 50, 60, 90, 120,
];

/** Steps through PERIOD_LENGTHS, so that any usual length is a few presses away. */
function LengthRow({ minutes, onChange, ...rowProps }) {
  return (
    <StepperRow
      minHeight={62}
      value={PERIOD_LENGTHS.findIndex((length) => length >= minutes)}
      min={0}
      max={PERIOD_LENGTHS.length - 1}
      formatValue={() => minutes}
      onChange={(index) => onChange(PERIOD_LENGTHS[index])}
      {...rowProps}
    />
  );
}

/** The setup of a sport with a match clock. `children` precede the rules, and `ruleRow` joins them. */
export function TimedSetupForm({ setup, rules, ruleRow, onChange, children }) {
  function startMatch() {
    setup.createMatch({ rulesJson: rules, events: [{ type: 'period_started' }] });
  }

  return (
    <SetupFrame setup={setup} submitLabel="Start the clock" onSubmit={startMatch}>
      <Card gap="xs" style={styles.periodCard}>
        <SegmentedControl
          label="Periods"
          options={PERIOD_OPTIONS}
          value={rules.periodCount}
          onChange={(periodCount) => onChange({ periodCount })}
        />
        <LengthRow
          title={rules.periodCount === 1 ? 'Minutes' : `Minutes a ${getPeriodNoun(rules).singular}`}
          caption={`${formatCount(rules.periodCount * rules.periodMinutes, 'minute')} in all`}
          minutes={rules.periodMinutes}
          onChange={(periodMinutes) => onChange({ periodMinutes })}
        />
      </Card>
      {children}
      <SectionHeader title="Rules" note={setup.hasLastRules && 'From your last match'} />
      <ListCard>
        {ruleRow}
        <LengthRow
          title={`${getPeriodName(rules, rules.periodCount + 1)} minutes`}
          caption={rules.extraPeriodCount === 1 ? 'If the scores are level' : 'Each way, if level'}
          minutes={rules.extraPeriodMinutes}
          onChange={(extraPeriodMinutes) => onChange({ extraPeriodMinutes })}
        />
        <SwitchRow
          title="Clock counts down"
          value={rules.isCountdown}
          onChange={(isCountdown) => onChange({ isCountdown })}
        />
      </ListCard>
    </SetupFrame>
  );
}

const styles = StyleSheet.create({ periodCard: { paddingBottom: spacing.xs } });
