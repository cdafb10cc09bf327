import { useNavigation } from '@react-navigation/native';
import { findPeriodUpgrade, PLAN_NAMES, STATS_PERIODS } from '@toli/domain';
import { Badge, Chip, OptionSheet, useSheet } from '../../../../components';
import { STATS_PERIOD_LABELS } from '../../statsText';

function buildPeriodOption(plan, period) {
  const option = { value: period, title: STATS_PERIOD_LABELS[period] };
  const requiredPlan = findPeriodUpgrade(plan, period);
  if (!requiredPlan) return option;
  const label = `${PLAN_NAMES[requiredPlan]} plan`;
  return { ...option, trailing: <Badge label={label} icon="lock" tone="primary" /> };
}

/** Selects a period. One that is beyond the window of `plan` opens Plans instead. */
export function PeriodChip({ plan, value, onChange }) {
  const navigation = useNavigation();
  const { openSheet, closeAllSheets } = useSheet();

  async function openPlans(requiredPlan) {
    await closeAllSheets();
    navigation.navigate('Plans', { plan: requiredPlan });
  }

  function handleSelect(period) {
    const requiredPlan = findPeriodUpgrade(plan, period);
    if (requiredPlan) openPlans(requiredPlan);
    else onChange(period);
  }

  function handlePress() {
    const options = STATS_PERIODS.map((period) => buildPeriodOption(plan, period));
    openSheet(
      <OptionSheet title="Period" options={options} value={value} onSelect={handleSelect} />,
    );
  }

  return <Chip label={STATS_PERIOD_LABELS[value]} hasMenu onPress={handlePress} />;
}
